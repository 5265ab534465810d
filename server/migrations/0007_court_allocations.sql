CREATE TABLE closures (
    id uuid PRIMARY KEY,
    club_id uuid NOT NULL REFERENCES clubs,
    court_ids uuid[] NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    reason text NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    CHECK (start_at < end_at)
);
CREATE INDEX closures_club_id ON closures (club_id, start_at);

-- Every use of a court is a row here, so one constraint prevents every double sale.
-- A row past expires_at is an expired hold: reads ignore it and the next writer deletes it.
CREATE TABLE court_allocations (
    club_id uuid NOT NULL,
    court_id uuid NOT NULL REFERENCES courts,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    period tstzrange NOT NULL GENERATED ALWAYS AS (tstzrange(start_at, end_at)) STORED,
    expires_at timestamptz,
    booking_id uuid REFERENCES bookings,
    session_id uuid REFERENCES sessions,
    coach_request_id uuid REFERENCES coach_requests,
    closure_id uuid REFERENCES closures,
    CHECK (num_nonnulls(booking_id, session_id, coach_request_id, closure_id) = 1),
    -- The upper bound lets a B-tree range on start_at find every row that overlaps a period.
    CHECK (start_at < end_at AND end_at - start_at <= interval '26 hours'),
    CONSTRAINT court_allocations_no_overlap EXCLUDE USING gist (court_id WITH =, period WITH &&)
);
CREATE INDEX court_allocations_club_id ON court_allocations (club_id, start_at)
    INCLUDE (end_at, court_id, expires_at);
CREATE UNIQUE INDEX court_allocations_booking_id ON court_allocations (booking_id)
    WHERE booking_id IS NOT NULL;
CREATE INDEX court_allocations_session_id ON court_allocations (session_id)
    WHERE session_id IS NOT NULL;
CREATE UNIQUE INDEX court_allocations_coach_request_id ON court_allocations (coach_request_id)
    WHERE coach_request_id IS NOT NULL;
CREATE INDEX court_allocations_closure_id ON court_allocations (closure_id)
    WHERE closure_id IS NOT NULL;
