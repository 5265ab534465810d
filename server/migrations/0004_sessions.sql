CREATE TYPE session_status AS ENUM ('scheduled', 'live', 'ended', 'cancelled');
CREATE TYPE rotation AS ENUM ('fifo', 'interleaved');

-- A session's courts are its rows in court_allocations.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    club_id uuid NOT NULL REFERENCES clubs,
    series_id uuid,
    title text NOT NULL,
    format text NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 500),
    skill_min double precision NOT NULL,
    skill_max double precision NOT NULL,
    price bigint NOT NULL CHECK (price >= 0),
    rotation rotation NOT NULL DEFAULT 'fifo',
    status session_status NOT NULL DEFAULT 'scheduled',
    created_at timestamptz NOT NULL,
    CHECK (start_at < end_at),
    CHECK (2.0 <= skill_min AND skill_min <= skill_max AND skill_max <= 5.5)
);
CREATE INDEX sessions_club_id ON sessions (club_id, start_at, id);
CREATE INDEX sessions_series_id ON sessions (series_id) WHERE series_id IS NOT NULL;
CREATE INDEX sessions_open ON sessions (end_at) WHERE status IN ('scheduled', 'live');

CREATE TYPE session_entry_status AS ENUM ('held', 'joined', 'waitlisted', 'cancelled');
CREATE TYPE session_entry_cancel_reason AS ENUM ('requested', 'released', 'expired');

CREATE TABLE session_entries (
    id uuid PRIMARY KEY,
    -- Joining order. created_at can tie.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    session_id uuid NOT NULL REFERENCES sessions,
    user_id uuid NOT NULL REFERENCES users,
    party_size integer NOT NULL CHECK (party_size BETWEEN 1 AND 4),
    guest_names text[] NOT NULL DEFAULT '{}',
    status session_entry_status NOT NULL,
    cancel_reason session_entry_cancel_reason,
    -- True once the entry has been promoted from the waitlist.
    offered boolean NOT NULL DEFAULT false,
    -- For the whole party.
    price bigint NOT NULL CHECK (price >= 0),
    expires_at timestamptz,
    cancel_deadline timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (cardinality(guest_names) < party_size),
    CHECK (status = 'cancelled' OR cancel_reason IS NULL),
    CHECK (status <> 'held' OR expires_at IS NOT NULL)
);
CREATE UNIQUE INDEX session_entries_one_active ON session_entries (session_id, user_id)
    WHERE status <> 'cancelled';
CREATE INDEX session_entries_user_id ON session_entries (user_id, created_at);
CREATE INDEX session_entries_held ON session_entries (expires_at) WHERE status = 'held';
