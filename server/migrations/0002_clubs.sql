-- Trusted extensions: the database owner can create them without superuser rights.
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Euclidean distance between unit vectors has the same order as great-circle distance.
CREATE FUNCTION to_unit_vector(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE FUNCTION to_search_key(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent', btrim(value)));

CREATE TABLE clubs (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    city text NOT NULL,
    city_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_key(city)) STORED,
    address text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    position cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED,
    timezone text NOT NULL,
    currency text NOT NULL,
    slot_price bigint NOT NULL CHECK (slot_price >= 0),
    cancel_hours integer NOT NULL DEFAULT 24 CHECK (cancel_hours >= 0),
    booking_window_days integer NOT NULL DEFAULT 14 CHECK (booking_window_days >= 0),
    max_active_bookings integer NOT NULL DEFAULT 4 CHECK (max_active_bookings >= 1),
    booking_enabled boolean NOT NULL DEFAULT true,
    open_play_enabled boolean NOT NULL DEFAULT true,
    coaching_enabled boolean NOT NULL DEFAULT true,
    rewards_enabled boolean NOT NULL DEFAULT true,
    queue_enabled boolean NOT NULL DEFAULT true,
    points_per_unit integer NOT NULL DEFAULT 1 CHECK (points_per_unit >= 0),
    redeem_rate integer NOT NULL DEFAULT 20 CHECK (redeem_rate >= 1),
    photo_file_name text,
    created_at timestamptz NOT NULL,
    CONSTRAINT clubs_queue_requires_open_play CHECK (open_play_enabled OR NOT queue_enabled)
);
CREATE INDEX clubs_position ON clubs USING gist (position);
CREATE INDEX clubs_city_key ON clubs (city_key, id);

CREATE TYPE membership_role AS ENUM ('member', 'staff');

-- Leaving sets left_at instead of deleting the row, so a suspension survives rejoining.
CREATE TABLE memberships (
    club_id uuid NOT NULL REFERENCES clubs,
    user_id uuid NOT NULL REFERENCES users,
    role membership_role NOT NULL DEFAULT 'member',
    suspended boolean NOT NULL DEFAULT false,
    joined_at timestamptz NOT NULL,
    left_at timestamptz,
    PRIMARY KEY (club_id, user_id),
    CHECK (left_at IS NULL OR role = 'member')
);
CREATE INDEX memberships_user_id ON memberships (user_id);
CREATE INDEX memberships_staff ON memberships (club_id) WHERE role = 'staff';

CREATE TABLE courts (
    id uuid PRIMARY KEY,
    club_id uuid NOT NULL REFERENCES clubs,
    label text NOT NULL,
    indoor boolean NOT NULL DEFAULT false,
    active boolean NOT NULL DEFAULT true,
    sort_index integer NOT NULL
);
CREATE INDEX courts_club_id ON courts (club_id, sort_index);

-- Weekday 0 is Sunday. closes <= opens means the next day. A weekday with no row is closed.
CREATE TABLE opening_hours (
    club_id uuid NOT NULL REFERENCES clubs,
    weekday smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    opens time NOT NULL,
    closes time NOT NULL,
    PRIMARY KEY (club_id, weekday)
);

CREATE TABLE price_rules (
    club_id uuid NOT NULL REFERENCES clubs,
    sort_index integer NOT NULL,
    weekdays smallint[] NOT NULL CHECK (weekdays <@ '{0,1,2,3,4,5,6}'),
    start_time time NOT NULL,
    end_time time NOT NULL,
    price bigint NOT NULL CHECK (price >= 0),
    PRIMARY KEY (club_id, sort_index)
);
