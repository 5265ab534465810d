-- A shared table scatters one club's rows over as many pages. These indexes keep together what the
-- console reads, so that it reads a few adjacent pages whatever the size of the table.

-- An event carries its payment's immutable columns, so that a report needs no join.
DROP INDEX payment_events_club_id, payment_events_desk;
ALTER TABLE payment_events
    ADD user_id uuid,
    ADD target_type target_type,
    ADD amount bigint,
    ADD discount bigint,
    ADD settlement_mode settlement_mode,
    DISABLE TRIGGER append_only;
UPDATE payment_events
SET (user_id, target_type, amount, discount, settlement_mode) = (
    payments.user_id, payments.target_type, payments.amount, payments.discount,
    payments.settlement_mode
)
FROM payments WHERE payments.id = payment_id;
ALTER TABLE payment_events
    ALTER target_type SET NOT NULL,
    ALTER amount SET NOT NULL,
    ALTER discount SET NOT NULL,
    ALTER settlement_mode SET NOT NULL,
    ENABLE TRIGGER append_only;
CREATE INDEX payment_events_club_id ON payment_events (club_id, created_at, id)
    INCLUDE (payment_id, kind, actor_id, user_id, target_type, amount, discount, settlement_mode);

DROP INDEX payments_unsettled;
CREATE INDEX payments_unsettled ON payments (club_id, settlement)
    INCLUDE (id, user_id, target_type, target_id, amount) WHERE settlement IN ('due', 'owed');

ALTER TABLE receipts
    DROP CONSTRAINT receipts_payment_id_key,
    ADD CONSTRAINT receipts_payment_id_key UNIQUE (payment_id) INCLUDE (title, start_at);

DROP INDEX court_allocations_club_id;
CREATE INDEX court_allocations_club_id ON court_allocations (club_id, start_at)
    INCLUDE (end_at, court_id, expires_at, booking_id, session_id, coach_request_id, closure_id);

-- A charge that was refunded because its hold had ended has no receipt, and so no title.
CREATE OR REPLACE VIEW payment_details AS
SELECT payments.*, receipts.title, receipts.start_at, receipts.end_at,
    CASE WHEN payments.user_id IS NULL
        THEN (SELECT guest_name FROM bookings WHERE id = payments.target_id)
        ELSE users.display_name
    END AS player_name
FROM payments
LEFT JOIN receipts ON receipts.payment_id = payments.id
LEFT JOIN users ON users.id = payments.user_id;

CREATE VIEW payment_event_details AS
SELECT events.*, receipts.title, actors.display_name AS actor_name,
    CASE WHEN events.user_id IS NULL
        THEN (SELECT player_name FROM payment_details WHERE id = events.payment_id)
        ELSE players.display_name
    END AS player_name
FROM payment_events AS events
LEFT JOIN receipts ON receipts.payment_id = events.payment_id
LEFT JOIN users AS players ON players.id = events.user_id
LEFT JOIN users AS actors ON actors.id = events.actor_id;
