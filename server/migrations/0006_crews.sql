CREATE TABLE crews (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    invite_code text NOT NULL UNIQUE,
    owner_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX crews_owner_id ON crews (owner_id);

CREATE TABLE crew_members (
    crew_id uuid NOT NULL REFERENCES crews,
    user_id uuid NOT NULL REFERENCES users,
    joined_at timestamptz NOT NULL,
    -- Joining order. joined_at can tie.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (crew_id, user_id)
);
CREATE INDEX crew_members_user_id ON crew_members (user_id);

CREATE TABLE match_results (
    id uuid PRIMARY KEY,
    crew_id uuid NOT NULL REFERENCES crews,
    team_a uuid[] NOT NULL,
    team_b uuid[] NOT NULL,
    score_a integer NOT NULL CHECK (score_a BETWEEN 0 AND 99),
    score_b integer NOT NULL CHECK (score_b BETWEEN 0 AND 99),
    recorded_by uuid NOT NULL REFERENCES users,
    played_at timestamptz NOT NULL,
    CHECK (cardinality(team_a) IN (1, 2) AND cardinality(team_a) = cardinality(team_b)),
    CHECK (NOT team_a && team_b),
    CHECK (greatest(score_a, score_b) >= 11 AND abs(score_a - score_b) >= 2)
);
CREATE INDEX match_results_crew_id ON match_results (crew_id, played_at, id);
CREATE INDEX match_results_players ON match_results USING gin ((team_a || team_b));
