CREATE TABLE coaches (
    id uuid PRIMARY KEY,
    club_id uuid NOT NULL REFERENCES clubs,
    user_id uuid NOT NULL REFERENCES users,
    bio text NOT NULL DEFAULT '',
    rate_per_hour bigint NOT NULL CHECK (rate_per_hour >= 0),
    published boolean NOT NULL DEFAULT false,
    removed_at timestamptz,
    UNIQUE (club_id, user_id)
);
CREATE INDEX coaches_user_id ON coaches (user_id);

CREATE TYPE coach_request_status AS ENUM (
    'requested', 'accepted', 'declined', 'proposed', 'paid', 'completed', 'cancelled'
);

CREATE TABLE coach_requests (
    id uuid PRIMARY KEY,
    club_id uuid NOT NULL REFERENCES clubs,
    coach_id uuid NOT NULL REFERENCES coaches,
    -- Copied from coaches so that the exclusion constraint spans a coach's clubs.
    coach_user_id uuid NOT NULL REFERENCES users,
    player_id uuid NOT NULL REFERENCES users,
    requested_start_at timestamptz NOT NULL,
    -- Equal to requested_start_at until the player accepts a proposed time.
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    proposed_start_at timestamptz,
    note text NOT NULL,
    status coach_request_status NOT NULL,
    price bigint NOT NULL CHECK (price >= 0),
    -- When time alone changes the status: a paid lesson completes and anything else open expires.
    due_at timestamptz,
    cancel_deadline timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (start_at < end_at),
    CHECK ((due_at IS NULL) = (status IN ('declined', 'completed', 'cancelled'))),
    CHECK (status <> 'proposed' OR proposed_start_at IS NOT NULL),
    CONSTRAINT coach_requests_no_overlap EXCLUDE USING gist (
        coach_user_id WITH =, tstzrange(start_at, end_at) WITH &&
    ) WHERE (status IN ('accepted', 'paid'))
);
CREATE INDEX coach_requests_player_id ON coach_requests (player_id, start_at, id);
CREATE INDEX coach_requests_coach_user_id ON coach_requests (coach_user_id, start_at, id);
CREATE INDEX coach_requests_open ON coach_requests (coach_id)
    WHERE status IN ('requested', 'proposed', 'accepted', 'paid');
CREATE INDEX coach_requests_due_at ON coach_requests (due_at) WHERE due_at IS NOT NULL;
