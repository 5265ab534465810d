CREATE TYPE target_type AS ENUM ('booking', 'session', 'coaching');
CREATE TYPE payment_status AS ENUM ('started', 'authorised', 'refused', 'refunded');
CREATE TYPE settlement_mode AS ENUM ('immediate', 'at_club');
CREATE TYPE settlement AS ENUM ('due', 'collected', 'written_off', 'voided', 'owed', 'returned');

-- user_id is null for a booking that staff made for a caller with no account.
CREATE TABLE payments (
    id uuid PRIMARY KEY,
    club_id uuid NOT NULL REFERENCES clubs,
    user_id uuid REFERENCES users,
    target_type target_type NOT NULL,
    target_id uuid NOT NULL,
    amount bigint NOT NULL CHECK (amount >= 0),
    discount bigint NOT NULL CHECK (discount BETWEEN 0 AND amount),
    currency text NOT NULL,
    redeemed_points bigint NOT NULL CHECK (redeemed_points >= 0),
    earned_points bigint NOT NULL CHECK (earned_points >= 0),
    status payment_status NOT NULL,
    settlement_mode settlement_mode NOT NULL,
    settlement settlement,
    provider_ref text,
    created_at timestamptz NOT NULL,
    CHECK ((settlement IS NULL) = (status IN ('started', 'refused')))
);
CREATE UNIQUE INDEX payments_one_active ON payments (target_type, target_id)
    WHERE status IN ('started', 'authorised');
CREATE INDEX payments_target_id ON payments (target_id);
CREATE INDEX payments_user_id ON payments (user_id, club_id);
CREATE INDEX payments_started ON payments (created_at) WHERE status = 'started';
CREATE INDEX payments_unsettled ON payments (club_id) WHERE settlement IN ('due', 'owed');

CREATE TYPE payment_event_kind AS ENUM (
    'authorised', 'collected', 'written_off', 'refunded', 'returned'
);

-- actor_id is the staff member, coach or player who caused the event, or null for the system.
CREATE TABLE payment_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    payment_id uuid NOT NULL REFERENCES payments,
    club_id uuid NOT NULL REFERENCES clubs,
    kind payment_event_kind NOT NULL,
    actor_id uuid REFERENCES users,
    created_at timestamptz NOT NULL,
    UNIQUE (payment_id, kind)
);
CREATE INDEX payment_events_club_id ON payment_events (club_id, created_at);
CREATE INDEX payment_events_desk ON payment_events (club_id, created_at, id)
    WHERE kind IN ('collected', 'written_off', 'returned') AND actor_id IS NOT NULL;

CREATE TABLE receipts (
    id uuid PRIMARY KEY,
    payment_id uuid NOT NULL UNIQUE REFERENCES payments,
    user_id uuid REFERENCES users,
    title text NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    lines jsonb NOT NULL,
    total bigint NOT NULL CHECK (total >= 0),
    issued_at timestamptz NOT NULL
);
CREATE INDEX receipts_user_id ON receipts (user_id, issued_at, id);

CREATE TABLE refund_outbox (
    payment_id uuid PRIMARY KEY REFERENCES payments,
    provider_ref text NOT NULL,
    next_attempt_at timestamptz NOT NULL
);

CREATE TYPE reward_reason AS ENUM ('earned', 'redeemed', 'reversed', 'restored', 'adjusted');

CREATE TABLE reward_ledger (
    id uuid PRIMARY KEY,
    club_id uuid NOT NULL REFERENCES clubs,
    user_id uuid NOT NULL REFERENCES users,
    points bigint NOT NULL CHECK (points <> 0),
    reason reward_reason NOT NULL,
    payment_id uuid REFERENCES payments,
    note text,
    actor_id uuid REFERENCES users,
    created_at timestamptz NOT NULL,
    UNIQUE (payment_id, reason)
);
CREATE INDEX reward_ledger_user_id ON reward_ledger (user_id, club_id, created_at, id);

-- The sum of the ledger. Redemption locks this row.
CREATE TABLE reward_balances (
    user_id uuid NOT NULL REFERENCES users,
    club_id uuid NOT NULL REFERENCES clubs,
    points bigint NOT NULL,
    PRIMARY KEY (user_id, club_id)
);

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only, got %', TG_TABLE_NAME, TG_OP;
END
$$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON payment_events
    FOR EACH ROW EXECUTE FUNCTION reject_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON receipts
    FOR EACH ROW EXECUTE FUNCTION reject_modification();
-- note is free text that may name the member, so account deletion can erase it.
CREATE TRIGGER append_only
    BEFORE UPDATE OF club_id, user_id, points, reason, payment_id, actor_id, created_at OR DELETE
    ON reward_ledger FOR EACH ROW EXECUTE FUNCTION reject_modification();

-- A charge that was refunded because its hold had ended has no receipt, and so no title.
CREATE VIEW payment_details AS
SELECT payments.*, receipts.title, receipts.start_at, receipts.end_at,
    coalesce(users.display_name, bookings.guest_name) AS player_name
FROM payments
LEFT JOIN receipts ON receipts.payment_id = payments.id
LEFT JOIN users ON users.id = payments.user_id
LEFT JOIN bookings ON bookings.id = payments.target_id AND payments.user_id IS NULL;

CREATE FUNCTION is_written_off(checked_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM payment_events WHERE payment_id = checked_id AND kind = 'written_off');
