-- Every write to these tables happens under the lock of the session's row.
CREATE TABLE queues (
    session_id uuid PRIMARY KEY REFERENCES sessions,
    version bigint NOT NULL CHECK (version > 0),
    -- For each court: its ID, when its game started, and the version at which its game last changed.
    courts jsonb NOT NULL,
    is_deck_short_handed boolean NOT NULL,
    undo_record jsonb
);

CREATE TYPE queue_entry_state AS ENUM ('waiting', 'on_deck', 'on_court', 'done');

-- One row for each current entry. A finished game's entries are replaced by a row in queue_games,
-- so a done row is a party that has left.
CREATE TABLE queue_entries (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES queues,
    -- Account holders and their guests are stored by ID; only a walk-in's name is stored.
    players jsonb NOT NULL CHECK (jsonb_array_length(players) >= 1),
    -- No foreign key: the entry stays together if its crew is deleted.
    crew_id uuid,
    -- One-based, within the stack, the court or the done entries.
    position integer NOT NULL CHECK (position >= 1),
    state queue_entry_state NOT NULL,
    court_id uuid REFERENCES courts,
    is_on_break boolean NOT NULL,
    skip_count integer NOT NULL,
    waiting_since timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK ((state = 'on_court') = (court_id IS NOT NULL)),
    CHECK (state = 'done' OR jsonb_array_length(players) <= 4),
    CHECK (NOT (state = 'on_deck' AND is_on_break))
);
CREATE INDEX queue_entries_session_id ON queue_entries (session_id);

CREATE TABLE queue_games (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES queues,
    -- One-based finishing order within the session.
    game_number integer NOT NULL,
    court_id uuid NOT NULL REFERENCES courts,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    -- In the format of queue_entries.players.
    players jsonb NOT NULL CHECK (jsonb_array_length(players) BETWEEN 1 AND 4),
    user_ids uuid[] NOT NULL,
    crew_ids uuid[] NOT NULL,
    UNIQUE (session_id, game_number),
    CHECK (started_at <= ended_at)
);
CREATE INDEX queue_games_user_ids ON queue_games USING gin (user_ids);
