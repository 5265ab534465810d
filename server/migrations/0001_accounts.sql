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
CREATE INDEX users_push_token ON users (push_token) WHERE push_token IS NOT NULL;

-- Keyed by SHA-256, so an address that never signs in is not stored.
CREATE TABLE sign_in_codes (
    email_digest bytea PRIMARY KEY,
    code_hash text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_expires_at ON sign_in_codes (expires_at);

-- key_digest is the SHA-256 of an email address, an IP address or a user ID.
CREATE TABLE rate_limits (
    name text NOT NULL,
    key_digest bytea NOT NULL,
    attempt_count bigint NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (name, key_digest)
);
CREATE INDEX rate_limits_expires_at ON rate_limits (expires_at);

CREATE TABLE auth_tokens (
    digest bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX auth_tokens_user_id ON auth_tokens (user_id);
CREATE INDEX auth_tokens_last_used_at ON auth_tokens (last_used_at);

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
CREATE INDEX email_outbox_next_attempt_at ON email_outbox (next_attempt_at);
