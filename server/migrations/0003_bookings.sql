CREATE TYPE booking_status AS ENUM ('pending', 'confirmed', 'cancelled', 'expired');

-- A booking made by staff for a caller with no account has guest_name instead of user_id.
CREATE TABLE bookings (
    id uuid PRIMARY KEY,
    club_id uuid NOT NULL REFERENCES clubs,
    court_id uuid NOT NULL REFERENCES courts,
    user_id uuid REFERENCES users,
    guest_name text,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    status booking_status NOT NULL,
    price bigint NOT NULL CHECK (price >= 0),
    lines jsonb NOT NULL,
    currency text NOT NULL,
    expires_at timestamptz,
    cancel_deadline timestamptz NOT NULL,
    no_show boolean NOT NULL DEFAULT false,
    series_id uuid,
    created_at timestamptz NOT NULL,
    confirmed_at timestamptz,
    CHECK (start_at < end_at),
    CHECK ((user_id IS NULL) <> (guest_name IS NULL)),
    CHECK (status <> 'pending' OR expires_at IS NOT NULL)
);
CREATE INDEX bookings_user_id ON bookings (user_id, start_at, id);
CREATE INDEX bookings_club_id ON bookings (club_id, start_at);
CREATE INDEX bookings_series_id ON bookings (series_id) WHERE series_id IS NOT NULL;
CREATE UNIQUE INDEX bookings_one_pending ON bookings (user_id, club_id) WHERE status = 'pending';

-- A row is deleted when its notification is created or its time starts.
-- A null court_id watches every court of the club.
CREATE TABLE slot_alerts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    club_id uuid NOT NULL REFERENCES clubs,
    court_id uuid REFERENCES courts,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    CHECK (start_at < end_at),
    UNIQUE NULLS NOT DISTINCT (user_id, start_at, end_at, club_id, court_id)
);
CREATE INDEX slot_alerts_start_at ON slot_alerts (start_at);
