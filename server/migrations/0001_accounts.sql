-- A deleted account keeps its row, with every personal field null, so that history stays whole.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text UNIQUE,
    display_name text,
    skill double precision CHECK (skill BETWEEN 2.0 AND 5.5),
    push_token text,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE auth_tokens (
    digest bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX auth_tokens_user_id ON auth_tokens (user_id);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    subject jsonb NOT NULL,
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_user_id ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT read;

CREATE TABLE email_outbox (
    notification_id uuid PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
);
