-- Rows in every table, as the server wrote them at schema version 9. See upgrade.rs.

INSERT INTO users (id, email, display_name, skill, push_token, created_at, deleted_at) VALUES
    ('01a30264-757d-72a8-880b-054293cd13ee', 'staffmember@example.com', 'Staff Member', 3.5, NULL, '2027-06-01 12:00:00Z', NULL),
    ('01a30264-7622-743f-8964-7a2c7e1136d8', 'player1@example.com', 'Player 1', 3.5, NULL, '2027-06-01 12:00:00Z', NULL),
    ('01a30264-7628-71c8-8f34-d9bfe1d2a372', 'player2@example.com', 'Player 2', 3.5, NULL, '2027-06-01 12:00:00Z', NULL),
    ('01a30264-789f-7442-b0a4-6de3a6895c77', 'rosa@example.com', 'Rosa', 3.5, NULL, '2027-06-01 12:00:00Z', NULL);

INSERT INTO auth_tokens (digest, user_id, last_used_at) VALUES
    ('\xedc4b9035c24b07e559af2131157b7a2a070b60ffed795e0e3b5fe759aeaf4d5', '01a30264-757d-72a8-880b-054293cd13ee', '2027-06-01 12:00:00Z'),
    (sha256('schema-9-player-token'), '01a30264-7622-743f-8964-7a2c7e1136d8', '2027-06-01 12:00:00Z'),
    ('\x6802968b2ea81a97cbe463dce4cc6de1b7aad73d46e4fd5f10d2e6fb400697f2', '01a30264-7628-71c8-8f34-d9bfe1d2a372', '2027-06-01 12:00:00Z'),
    ('\x65d0889b0b6fb8efe3e6087070e0b9b46668986a57f8346547dc4513ce9b6119', '01a30264-789f-7442-b0a4-6de3a6895c77', '2027-06-01 12:00:00Z');

INSERT INTO clubs (id, name, city, address, lat, lng, timezone, currency, slot_price, cancel_hours, booking_window_days, max_active_bookings, booking_enabled, open_play_enabled, coaching_enabled, rewards_enabled, queue_enabled, points_per_unit, redeem_rate, photo_file_name, created_at) VALUES
    ('01a30264-7551-74de-929b-5595f4b54952', 'Riverside', 'Austin', '1 River Road', 30.26, -97.75, 'America/Chicago', 'USD', 1000, 24, 14, 4, true, true, true, true, true, 1, 20, NULL, '2027-06-01 12:00:00Z');

INSERT INTO courts (id, club_id, label, indoor, active, sort_index) VALUES
    ('4270caff-8a63-42bf-8d11-03279b6248d7', '01a30264-7551-74de-929b-5595f4b54952', 'Court 1', false, true, 1),
    ('bc4905cc-4ead-448d-b246-495b64f7835a', '01a30264-7551-74de-929b-5595f4b54952', 'Court 2', false, true, 2),
    ('9a3c2545-a44f-4202-801d-4de9f64d2d8c', '01a30264-7551-74de-929b-5595f4b54952', 'Court 3', false, true, 3),
    ('b6c15fd8-23fe-40c1-aa11-6dc7ab62385a', '01a30264-7551-74de-929b-5595f4b54952', 'Court 4', false, true, 4);

INSERT INTO bookings (id, club_id, court_id, user_id, guest_name, start_at, end_at, status, price, lines, currency, expires_at, cancel_deadline, no_show, series_id, created_at, confirmed_at) VALUES
    ('01a30264-7935-753b-8712-1341f5e54224', '01a30264-7551-74de-929b-5595f4b54952', 'bc4905cc-4ead-448d-b246-495b64f7835a', '01a30264-7622-743f-8964-7a2c7e1136d8', NULL, '2027-06-03 15:00:00Z', '2027-06-03 16:00:00Z', 'confirmed', 2000, '[{"amount": 2000, "description": "Court, 2 × 30 min"}]', 'USD', NULL, '2027-06-02 15:00:00Z', false, NULL, '2027-06-01 12:00:00Z', '2027-06-01 12:00:00Z'),
    ('01a30264-7b88-71c6-bf62-c62256c07a9f', '01a30264-7551-74de-929b-5595f4b54952', '9a3c2545-a44f-4202-801d-4de9f64d2d8c', '01a30264-7628-71c8-8f34-d9bfe1d2a372', NULL, '2027-06-03 15:00:00Z', '2027-06-03 15:30:00Z', 'cancelled', 1000, '[{"amount": 1000, "description": "Court, 1 × 30 min"}]', 'USD', NULL, '2027-06-02 15:00:00Z', false, NULL, '2027-06-01 12:00:00Z', '2027-06-01 12:00:00Z');

INSERT INTO closures (id, club_id, court_ids, start_at, end_at, reason, created_by, created_at) VALUES
    ('01a30264-7992-76ec-aa36-93b97b8634ac', '01a30264-7551-74de-929b-5595f4b54952', '{4270caff-8a63-42bf-8d11-03279b6248d7}', '2027-06-04 01:00:00Z', '2027-06-04 02:00:00Z', 'Rain', '01a30264-757d-72a8-880b-054293cd13ee', '2027-06-01 12:00:00Z');

INSERT INTO coaches (id, club_id, user_id, bio, rate_per_hour, published, removed_at) VALUES
    ('01a30264-78b9-778f-bcb6-8cf8103909b9', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-789f-7442-b0a4-6de3a6895c77', 'Drills', 6000, true, NULL);

INSERT INTO coach_requests (id, club_id, coach_id, coach_user_id, player_id, requested_start_at, start_at, end_at, proposed_start_at, note, status, price, due_at, cancel_deadline, created_at) VALUES
    ('01a30264-79cd-71bc-b3e6-ea968c848ff2', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-78b9-778f-bcb6-8cf8103909b9', '01a30264-789f-7442-b0a4-6de3a6895c77', '01a30264-7622-743f-8964-7a2c7e1136d8', '2027-06-03 17:00:00Z', '2027-06-03 17:00:00Z', '2027-06-03 18:00:00Z', NULL, 'Dinks', 'paid', 6000, '2027-06-03 18:00:00Z', '2027-06-02 17:00:00Z', '2027-06-01 12:00:00Z');

INSERT INTO sessions (id, club_id, series_id, title, format, start_at, end_at, capacity, skill_min, skill_max, price, rotation, status, created_at) VALUES
    ('01a30264-75e1-70e9-80d0-02b526f930a5', '01a30264-7551-74de-929b-5595f4b54952', NULL, 'Saturday Social', 'Doubles', '2027-06-01 12:00:00Z', '2027-06-01 15:00:00Z', 40, 3, 4, 0, 'fifo', 'live', '2027-06-01 12:00:00Z'),
    ('01a30264-79bd-75ec-956c-82423419c1c3', '01a30264-7551-74de-929b-5595f4b54952', NULL, 'Saturday Social', 'Doubles', '2027-06-05 14:00:00Z', '2027-06-05 16:00:00Z', 8, 3, 4, 800, 'fifo', 'scheduled', '2027-06-01 12:00:00Z');

INSERT INTO court_allocations (club_id, court_id, start_at, end_at, expires_at, booking_id, session_id, coach_request_id, closure_id) VALUES
    ('01a30264-7551-74de-929b-5595f4b54952', '4270caff-8a63-42bf-8d11-03279b6248d7', '2027-06-01 12:00:00Z', '2027-06-01 15:00:00Z', NULL, NULL, '01a30264-75e1-70e9-80d0-02b526f930a5', NULL, NULL),
    ('01a30264-7551-74de-929b-5595f4b54952', 'bc4905cc-4ead-448d-b246-495b64f7835a', '2027-06-03 15:00:00Z', '2027-06-03 16:00:00Z', NULL, '01a30264-7935-753b-8712-1341f5e54224', NULL, NULL, NULL),
    ('01a30264-7551-74de-929b-5595f4b54952', '4270caff-8a63-42bf-8d11-03279b6248d7', '2027-06-04 01:00:00Z', '2027-06-04 02:00:00Z', NULL, NULL, NULL, NULL, '01a30264-7992-76ec-aa36-93b97b8634ac'),
    ('01a30264-7551-74de-929b-5595f4b54952', '4270caff-8a63-42bf-8d11-03279b6248d7', '2027-06-05 14:00:00Z', '2027-06-05 16:00:00Z', NULL, NULL, '01a30264-79bd-75ec-956c-82423419c1c3', NULL, NULL),
    ('01a30264-7551-74de-929b-5595f4b54952', 'bc4905cc-4ead-448d-b246-495b64f7835a', '2027-06-05 14:00:00Z', '2027-06-05 16:00:00Z', NULL, NULL, '01a30264-79bd-75ec-956c-82423419c1c3', NULL, NULL),
    ('01a30264-7551-74de-929b-5595f4b54952', 'b6c15fd8-23fe-40c1-aa11-6dc7ab62385a', '2027-06-03 17:00:00Z', '2027-06-03 18:00:00Z', NULL, NULL, NULL, '01a30264-79cd-71bc-b3e6-ea968c848ff2', NULL);

INSERT INTO crews (id, name, invite_code, owner_id, created_at) VALUES
    ('01a30264-78d1-702d-a873-a3616a5ec9b2', 'Net Gains', 'PET7TG', '01a30264-7622-743f-8964-7a2c7e1136d8', '2027-06-01 12:00:00Z');

INSERT INTO crew_members (crew_id, user_id, joined_at, sequence_number) OVERRIDING SYSTEM VALUE VALUES
    ('01a30264-78d1-702d-a873-a3616a5ec9b2', '01a30264-7622-743f-8964-7a2c7e1136d8', '2027-06-01 12:00:00Z', 1),
    ('01a30264-78d1-702d-a873-a3616a5ec9b2', '01a30264-7628-71c8-8f34-d9bfe1d2a372', '2027-06-01 12:00:00Z', 2);

INSERT INTO notifications (id, user_id, kind, title, body, subject, read, created_at) VALUES
    ('01a30264-7712-779d-b1fb-78844a0808c5', '01a30264-7622-743f-8964-7a2c7e1136d8', 'session', 'You''re in', 'Saturday Social at Riverside, Tue, Jun 1 at 7:00 AM.', '{"id": "01a30264-75e1-70e9-80d0-02b526f930a5", "type": "session"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-77b7-73f0-a090-f20f6a852106', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'session', 'You''re in', 'Saturday Social at Riverside, Tue, Jun 1 at 7:00 AM.', '{"id": "01a30264-75e1-70e9-80d0-02b526f930a5", "type": "session"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-77f9-741f-8305-db917cc814ef', '01a30264-7622-743f-8964-7a2c7e1136d8', 'queue', 'You''re on Court 1', 'It''s your turn. Head to Court 1.', '{"id": "01a30264-75e1-70e9-80d0-02b526f930a5", "type": "queue"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-77f9-741f-8305-db92fb674202', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'queue', 'You''re on Court 1', 'It''s your turn. Head to Court 1.', '{"id": "01a30264-75e1-70e9-80d0-02b526f930a5", "type": "queue"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7852-75dd-ba66-b7e8a152e536', '01a30264-7622-743f-8964-7a2c7e1136d8', 'queue', 'You''re on Court 1', 'It''s your turn. Head to Court 1.', '{"id": "01a30264-75e1-70e9-80d0-02b526f930a5", "type": "queue"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7852-75dd-ba66-b7e933296f3f', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'queue', 'You''re on Court 1', 'It''s your turn. Head to Court 1.', '{"id": "01a30264-75e1-70e9-80d0-02b526f930a5", "type": "queue"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7893-71d6-9470-3a07cd51341e', '01a30264-7622-743f-8964-7a2c7e1136d8', 'queue', 'You''re on Court 1', 'It''s your turn. Head to Court 1.', '{"id": "01a30264-75e1-70e9-80d0-02b526f930a5", "type": "queue"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7893-71d6-9470-3a08aa4f9960', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'queue', 'You''re on Court 1', 'It''s your turn. Head to Court 1.', '{"id": "01a30264-75e1-70e9-80d0-02b526f930a5", "type": "queue"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-78f7-7722-a1dd-ac0896d28032', '01a30264-7622-743f-8964-7a2c7e1136d8', 'crew', 'New crew member', 'A player joined Net Gains.', '{"id": "01a30264-78d1-702d-a873-a3616a5ec9b2", "type": "crew"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7918-7685-8132-5707e70acd30', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'crew', 'Match recorded', 'You lost 7–11 in Net Gains.', '{"id": "01a30264-78d1-702d-a873-a3616a5ec9b2", "type": "crew"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-796d-7680-bebe-466e9acb79b5', '01a30264-7622-743f-8964-7a2c7e1136d8', 'booking', 'Court booked', 'Court 2 at Riverside, Thu, Jun 3 at 10:00 AM.', '{"id": "01a30264-7935-753b-8712-1341f5e54224", "type": "booking"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-79de-7010-9c7b-874a1f587d47', '01a30264-789f-7442-b0a4-6de3a6895c77', 'coaching', 'New lesson request', '60 minutes at Riverside, Thu, Jun 3 at 12:00 PM.', '{"id": "01a30264-79cd-71bc-b3e6-ea968c848ff2", "type": "coachRequest"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7a10-77ed-9420-8dd22bc9df81', '01a30264-7622-743f-8964-7a2c7e1136d8', 'coaching', 'Lesson accepted. Pay to keep it', '60 minutes at Riverside, Thu, Jun 3 at 12:00 PM.', '{"id": "01a30264-79cd-71bc-b3e6-ea968c848ff2", "type": "coachRequest"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7a3a-750b-bf89-dda254ad42dc', '01a30264-789f-7442-b0a4-6de3a6895c77', 'coaching', 'Lesson confirmed', '60 minutes at Riverside, Thu, Jun 3 at 12:00 PM.', '{"id": "01a30264-79cd-71bc-b3e6-ea968c848ff2", "type": "coachRequest"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7a59-71d5-92e2-0c3020605c9b', '01a30264-7622-743f-8964-7a2c7e1136d8', 'coaching', 'Lesson booked', 'Lesson at Riverside, Thu, Jun 3 at 12:00 PM.', '{"id": "01a30264-79cd-71bc-b3e6-ea968c848ff2", "type": "coachRequest"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7adb-7056-80e2-6417d7ce34a1', '01a30264-7622-743f-8964-7a2c7e1136d8', 'session', 'You''re in', 'Saturday Social at Riverside, Sat, Jun 5 at 9:00 AM.', '{"id": "01a30264-79bd-75ec-956c-82423419c1c3", "type": "session"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7bce-736d-b842-9493b038e8cb', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'booking', 'Court booked', 'Court 3 at Riverside, Thu, Jun 3 at 10:00 AM.', '{"id": "01a30264-7b88-71c6-bf62-c62256c07a9f", "type": "booking"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7c19-7641-a479-c3cfdeb4cc3d', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'refund', 'Booking cancelled', 'Court 3 at Riverside, Thu, Jun 3 at 10:00 AM. $10.00 is on its way back to you.', '{"id": "01a30264-7b88-71c6-bf62-c62256c07a9f", "type": "booking"}', false, '2027-06-01 12:00:00Z'),
    ('01a30264-7c68-74bc-9e6a-974fa5e6986d', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'slot_alert', 'A court is free', 'Court 2 is free.', '{"id": "00000000-0000-0000-0000-000000000000", "type": "club"}', false, '2027-06-01 12:00:00Z');

INSERT INTO email_outbox (notification_id, attempt_count, next_attempt_at) VALUES
    ('01a30264-79de-7010-9c7b-874a1f587d47', 0, '2027-06-01 12:00:00Z'),
    ('01a30264-7a10-77ed-9420-8dd22bc9df81', 0, '2027-06-01 12:00:00Z'),
    ('01a30264-7a3a-750b-bf89-dda254ad42dc', 0, '2027-06-01 12:00:00Z'),
    ('01a30264-7c19-7641-a479-c3cfdeb4cc3d', 0, '2027-06-01 12:00:00Z'),
    ('01a30264-7c68-74bc-9e6a-974fa5e6986d', 0, '2027-06-01 12:00:00Z');

INSERT INTO match_results (id, crew_id, team_a, team_b, score_a, score_b, recorded_by, played_at) VALUES
    ('01a30264-7911-7516-9bc7-afa990b0fe69', '01a30264-78d1-702d-a873-a3616a5ec9b2', '{01a30264-7622-743f-8964-7a2c7e1136d8}', '{01a30264-7628-71c8-8f34-d9bfe1d2a372}', 11, 7, '01a30264-7622-743f-8964-7a2c7e1136d8', '2027-06-01 12:00:00Z');

INSERT INTO memberships (club_id, user_id, role, suspended, joined_at, left_at) VALUES
    ('01a30264-7551-74de-929b-5595f4b54952', '01a30264-757d-72a8-880b-054293cd13ee', 'staff', false, '2027-06-01 12:00:00Z', NULL),
    ('01a30264-7551-74de-929b-5595f4b54952', '01a30264-7622-743f-8964-7a2c7e1136d8', 'member', false, '2027-06-01 12:00:00Z', NULL),
    ('01a30264-7551-74de-929b-5595f4b54952', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'member', false, '2027-06-01 12:00:00Z', NULL),
    ('01a30264-7551-74de-929b-5595f4b54952', '01a30264-789f-7442-b0a4-6de3a6895c77', 'member', false, '2027-06-01 12:00:00Z', NULL);

INSERT INTO opening_hours (club_id, weekday, opens, closes) VALUES
    ('01a30264-7551-74de-929b-5595f4b54952', 0, '06:00:00', '22:00:00'),
    ('01a30264-7551-74de-929b-5595f4b54952', 1, '06:00:00', '22:00:00'),
    ('01a30264-7551-74de-929b-5595f4b54952', 2, '06:00:00', '22:00:00'),
    ('01a30264-7551-74de-929b-5595f4b54952', 3, '06:00:00', '22:00:00'),
    ('01a30264-7551-74de-929b-5595f4b54952', 4, '06:00:00', '22:00:00'),
    ('01a30264-7551-74de-929b-5595f4b54952', 5, '06:00:00', '22:00:00'),
    ('01a30264-7551-74de-929b-5595f4b54952', 6, '06:00:00', '22:00:00');

INSERT INTO payments (id, club_id, user_id, target_type, target_id, amount, discount, currency, redeemed_points, earned_points, status, settlement_mode, settlement, provider_ref, created_at) VALUES
    ('01a30264-76cb-701b-a3fe-43908f740536', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7622-743f-8964-7a2c7e1136d8', 'session', '01a30264-7676-70fa-bee3-bb8144c0133c', 0, 0, 'USD', 0, 0, 'authorised', 'immediate', 'collected', NULL, '2027-06-01 12:00:00Z'),
    ('01a30264-7792-74f1-8088-daaa877da41f', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'session', '01a30264-774e-7232-8786-7dabeb3a116c', 0, 0, 'USD', 0, 0, 'authorised', 'immediate', 'collected', NULL, '2027-06-01 12:00:00Z'),
    ('01a30264-794e-7728-8269-947a043df9b4', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7622-743f-8964-7a2c7e1136d8', 'booking', '01a30264-7935-753b-8712-1341f5e54224', 2000, 0, 'USD', 0, 20, 'authorised', 'immediate', 'collected', 'fake-01a30264-794e-7728-8269-947a043df9b4', '2027-06-01 12:00:00Z'),
    ('01a30264-7a2e-70fb-a064-bb471e372643', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7622-743f-8964-7a2c7e1136d8', 'coaching', '01a30264-79cd-71bc-b3e6-ea968c848ff2', 6000, 0, 'USD', 0, 60, 'authorised', 'immediate', 'collected', 'fake-01a30264-7a2e-70fb-a064-bb471e372643', '2027-06-01 12:00:00Z'),
    ('01a30264-7ab6-76ff-8b5c-3279676b0441', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7622-743f-8964-7a2c7e1136d8', 'session', '01a30264-7a86-7054-98cd-38df995826a9', 800, 0, 'USD', 0, 8, 'authorised', 'immediate', 'collected', 'fake-01a30264-7ab6-76ff-8b5c-3279676b0441', '2027-06-01 12:00:00Z'),
    ('01a30264-7bb5-707a-a23d-32c325d7ba81', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'booking', '01a30264-7b88-71c6-bf62-c62256c07a9f', 1000, 0, 'USD', 0, 10, 'refunded', 'immediate', 'returned', 'fake-01a30264-7bb5-707a-a23d-32c325d7ba81', '2027-06-01 12:00:00Z');

INSERT INTO payment_events (id, payment_id, club_id, kind, actor_id, created_at) OVERRIDING SYSTEM VALUE VALUES
    (1, '01a30264-76cb-701b-a3fe-43908f740536', '01a30264-7551-74de-929b-5595f4b54952', 'authorised', '01a30264-7622-743f-8964-7a2c7e1136d8', '2027-06-01 12:00:00Z'),
    (2, '01a30264-76cb-701b-a3fe-43908f740536', '01a30264-7551-74de-929b-5595f4b54952', 'collected', NULL, '2027-06-01 12:00:00Z'),
    (3, '01a30264-7792-74f1-8088-daaa877da41f', '01a30264-7551-74de-929b-5595f4b54952', 'authorised', '01a30264-7628-71c8-8f34-d9bfe1d2a372', '2027-06-01 12:00:00Z'),
    (4, '01a30264-7792-74f1-8088-daaa877da41f', '01a30264-7551-74de-929b-5595f4b54952', 'collected', NULL, '2027-06-01 12:00:00Z'),
    (5, '01a30264-794e-7728-8269-947a043df9b4', '01a30264-7551-74de-929b-5595f4b54952', 'authorised', '01a30264-7622-743f-8964-7a2c7e1136d8', '2027-06-01 12:00:00Z'),
    (6, '01a30264-794e-7728-8269-947a043df9b4', '01a30264-7551-74de-929b-5595f4b54952', 'collected', NULL, '2027-06-01 12:00:00Z'),
    (7, '01a30264-7a2e-70fb-a064-bb471e372643', '01a30264-7551-74de-929b-5595f4b54952', 'authorised', '01a30264-7622-743f-8964-7a2c7e1136d8', '2027-06-01 12:00:00Z'),
    (8, '01a30264-7a2e-70fb-a064-bb471e372643', '01a30264-7551-74de-929b-5595f4b54952', 'collected', NULL, '2027-06-01 12:00:00Z'),
    (9, '01a30264-7ab6-76ff-8b5c-3279676b0441', '01a30264-7551-74de-929b-5595f4b54952', 'authorised', '01a30264-7622-743f-8964-7a2c7e1136d8', '2027-06-01 12:00:00Z'),
    (10, '01a30264-7ab6-76ff-8b5c-3279676b0441', '01a30264-7551-74de-929b-5595f4b54952', 'collected', NULL, '2027-06-01 12:00:00Z'),
    (11, '01a30264-7bb5-707a-a23d-32c325d7ba81', '01a30264-7551-74de-929b-5595f4b54952', 'authorised', '01a30264-7628-71c8-8f34-d9bfe1d2a372', '2027-06-01 12:00:00Z'),
    (12, '01a30264-7bb5-707a-a23d-32c325d7ba81', '01a30264-7551-74de-929b-5595f4b54952', 'collected', NULL, '2027-06-01 12:00:00Z'),
    (13, '01a30264-7bb5-707a-a23d-32c325d7ba81', '01a30264-7551-74de-929b-5595f4b54952', 'refunded', '01a30264-7628-71c8-8f34-d9bfe1d2a372', '2027-06-01 12:00:00Z'),
    (14, '01a30264-7bb5-707a-a23d-32c325d7ba81', '01a30264-7551-74de-929b-5595f4b54952', 'returned', '01a30264-7628-71c8-8f34-d9bfe1d2a372', '2027-06-01 12:00:00Z');

INSERT INTO price_rules (club_id, sort_index, weekdays, start_time, end_time, price) VALUES
    ('01a30264-7551-74de-929b-5595f4b54952', 0, '{6}', '17:00:00', '20:00:00', 1500);

INSERT INTO queues (session_id, version, courts, is_deck_short_handed, undo_record) VALUES
    ('01a30264-75e1-70e9-80d0-02b526f930a5', 4, '[{"id": "4270caff-8a63-42bf-8d11-03279b6248d7", "changed_version": 4, "game_started_at": "2027-06-01T12:00:00Z"}]', false, '{"command": {"Advance": {"court_id": "4270caff-8a63-42bf-8d11-03279b6248d7", "expected_version": 3}}, "version": 4, "later_commands": [], "previous_lineup": {"phase": "Live", "stack": [], "courts": [{"id": "4270caff-8a63-42bf-8d11-03279b6248d7", "game": {"entries": [{"id": "520ecbb5-a40c-4cdc-8df7-7af9a9c3292f", "crew_id": null, "players": [{"id": "01a30264-7676-70fa-bee3-bb8144c0133c", "user_id": "01a30264-7622-743f-8964-7a2c7e1136d8", "party_id": "01a30264-7676-70fa-bee3-bb8144c0133c", "game_count": 1, "is_leaving": false, "guest_index": null, "walk_in_name": null}, {"id": "01a30264-7676-70fa-bee3-bb8144c0133d", "user_id": null, "party_id": "01a30264-7676-70fa-bee3-bb8144c0133c", "game_count": 1, "is_leaving": false, "guest_index": 1, "walk_in_name": null}], "is_on_deck": false, "skip_count": 0, "is_on_break": false, "waiting_since": "2027-06-01T12:00:00Z"}, {"id": "a8b1cb85-a051-4b86-a682-15c3e6471d70", "crew_id": null, "players": [{"id": "01a30264-774e-7232-8786-7dabeb3a116c", "user_id": "01a30264-7628-71c8-8f34-d9bfe1d2a372", "party_id": "01a30264-774e-7232-8786-7dabeb3a116c", "game_count": 1, "is_leaving": false, "guest_index": null, "walk_in_name": null}, {"id": "01a30264-774e-7232-8786-7dabeb3a116d", "user_id": null, "party_id": "01a30264-774e-7232-8786-7dabeb3a116c", "game_count": 1, "is_leaving": false, "guest_index": 1, "walk_in_name": null}], "is_on_deck": false, "skip_count": 0, "is_on_break": false, "waiting_since": "2027-06-01T12:00:00Z"}], "started_at": "2027-06-01T12:00:00Z"}}], "departed": [], "is_deck_short_handed": false}, "previous_game_count": 1}');

INSERT INTO queue_entries (id, session_id, players, crew_id, "position", state, court_id, is_on_break, skip_count, waiting_since, updated_at) VALUES
    ('85de8b2f-446f-4661-b0f3-1f83157e7c0e', '01a30264-75e1-70e9-80d0-02b526f930a5', '[{"id": "01a30264-7676-70fa-bee3-bb8144c0133c", "user_id": "01a30264-7622-743f-8964-7a2c7e1136d8", "party_id": "01a30264-7676-70fa-bee3-bb8144c0133c", "game_count": 2, "is_leaving": false, "guest_index": null, "walk_in_name": null}, {"id": "01a30264-7676-70fa-bee3-bb8144c0133d", "user_id": null, "party_id": "01a30264-7676-70fa-bee3-bb8144c0133c", "game_count": 2, "is_leaving": false, "guest_index": 1, "walk_in_name": null}]', NULL, 1, 'on_court', '4270caff-8a63-42bf-8d11-03279b6248d7', false, 0, '2027-06-01 12:00:00Z', '2027-06-01 12:00:00Z'),
    ('ee32495c-3342-448c-a1d5-2e3f961477f9', '01a30264-75e1-70e9-80d0-02b526f930a5', '[{"id": "01a30264-774e-7232-8786-7dabeb3a116c", "user_id": "01a30264-7628-71c8-8f34-d9bfe1d2a372", "party_id": "01a30264-774e-7232-8786-7dabeb3a116c", "game_count": 2, "is_leaving": false, "guest_index": null, "walk_in_name": null}, {"id": "01a30264-774e-7232-8786-7dabeb3a116d", "user_id": null, "party_id": "01a30264-774e-7232-8786-7dabeb3a116c", "game_count": 2, "is_leaving": false, "guest_index": 1, "walk_in_name": null}]', NULL, 2, 'on_court', '4270caff-8a63-42bf-8d11-03279b6248d7', false, 0, '2027-06-01 12:00:00Z', '2027-06-01 12:00:00Z');

INSERT INTO queue_games (id, session_id, game_number, court_id, started_at, ended_at, players, user_ids, crew_ids) VALUES
    ('01a30264-784e-7228-9983-ffa1b94da341', '01a30264-75e1-70e9-80d0-02b526f930a5', 1, '4270caff-8a63-42bf-8d11-03279b6248d7', '2027-06-01 12:00:00Z', '2027-06-01 12:00:00Z', '[{"id": "01a30264-7676-70fa-bee3-bb8144c0133c", "user_id": "01a30264-7622-743f-8964-7a2c7e1136d8", "party_id": "01a30264-7676-70fa-bee3-bb8144c0133c", "game_count": 1, "is_leaving": false, "guest_index": null, "walk_in_name": null}, {"id": "01a30264-7676-70fa-bee3-bb8144c0133d", "user_id": null, "party_id": "01a30264-7676-70fa-bee3-bb8144c0133c", "game_count": 1, "is_leaving": false, "guest_index": 1, "walk_in_name": null}, {"id": "01a30264-774e-7232-8786-7dabeb3a116c", "user_id": "01a30264-7628-71c8-8f34-d9bfe1d2a372", "party_id": "01a30264-774e-7232-8786-7dabeb3a116c", "game_count": 1, "is_leaving": false, "guest_index": null, "walk_in_name": null}, {"id": "01a30264-774e-7232-8786-7dabeb3a116d", "user_id": null, "party_id": "01a30264-774e-7232-8786-7dabeb3a116c", "game_count": 1, "is_leaving": false, "guest_index": 1, "walk_in_name": null}]', '{01a30264-7622-743f-8964-7a2c7e1136d8,01a30264-7628-71c8-8f34-d9bfe1d2a372}', '{}'),
    ('01a30264-7892-76e7-be70-7a4f07bf82e8', '01a30264-75e1-70e9-80d0-02b526f930a5', 2, '4270caff-8a63-42bf-8d11-03279b6248d7', '2027-06-01 12:00:00Z', '2027-06-01 12:00:00Z', '[{"id": "01a30264-7676-70fa-bee3-bb8144c0133c", "user_id": "01a30264-7622-743f-8964-7a2c7e1136d8", "party_id": "01a30264-7676-70fa-bee3-bb8144c0133c", "game_count": 2, "is_leaving": false, "guest_index": null, "walk_in_name": null}, {"id": "01a30264-7676-70fa-bee3-bb8144c0133d", "user_id": null, "party_id": "01a30264-7676-70fa-bee3-bb8144c0133c", "game_count": 2, "is_leaving": false, "guest_index": 1, "walk_in_name": null}, {"id": "01a30264-774e-7232-8786-7dabeb3a116c", "user_id": "01a30264-7628-71c8-8f34-d9bfe1d2a372", "party_id": "01a30264-774e-7232-8786-7dabeb3a116c", "game_count": 2, "is_leaving": false, "guest_index": null, "walk_in_name": null}, {"id": "01a30264-774e-7232-8786-7dabeb3a116d", "user_id": null, "party_id": "01a30264-774e-7232-8786-7dabeb3a116c", "game_count": 2, "is_leaving": false, "guest_index": 1, "walk_in_name": null}]', '{01a30264-7622-743f-8964-7a2c7e1136d8,01a30264-7628-71c8-8f34-d9bfe1d2a372}', '{}');

INSERT INTO rate_limits (name, key_digest, attempt_count, expires_at) VALUES
    ('wrong_invite_codes', '\x901b607a65f508fabd174f7baa70047a02f0730f44e52812b86e9472ffd44951', 0, '2027-06-01 13:00:00Z'),
    ('codes_per_hour', '\xc978e085ae2a06d072a16fbf5011f39024da9a5ea05c936c9d2815b06879d4a9', 1, '2027-06-01 13:00:00Z'),
    ('codes_per_30_seconds', '\xc978e085ae2a06d072a16fbf5011f39024da9a5ea05c936c9d2815b06879d4a9', 1, '2027-06-01 12:00:30+00');

INSERT INTO receipts (id, payment_id, user_id, title, start_at, end_at, lines, total, issued_at) VALUES
    ('01a30264-7709-75af-b85f-8371a106eaf6', '01a30264-76cb-701b-a3fe-43908f740536', '01a30264-7622-743f-8964-7a2c7e1136d8', 'Saturday Social', '2027-06-01 12:00:00Z', '2027-06-01 15:00:00Z', '[{"amount": 0, "description": "Open play, 2 players"}]', 0, '2027-06-01 12:00:00Z'),
    ('01a30264-77b6-72b6-8d7d-b9f2aca5ef23', '01a30264-7792-74f1-8088-daaa877da41f', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'Saturday Social', '2027-06-01 12:00:00Z', '2027-06-01 15:00:00Z', '[{"amount": 0, "description": "Open play, 2 players"}]', 0, '2027-06-01 12:00:00Z'),
    ('01a30264-796a-76cb-a34b-a94856887d4f', '01a30264-794e-7728-8269-947a043df9b4', '01a30264-7622-743f-8964-7a2c7e1136d8', 'Court 2', '2027-06-03 15:00:00Z', '2027-06-03 16:00:00Z', '[{"amount": 2000, "description": "Court, 2 × 30 min"}]', 2000, '2027-06-01 12:00:00Z'),
    ('01a30264-7a51-730f-bb67-ecf6729eff3b', '01a30264-7a2e-70fb-a064-bb471e372643', '01a30264-7622-743f-8964-7a2c7e1136d8', 'Lesson', '2027-06-03 17:00:00Z', '2027-06-03 18:00:00Z', '[{"amount": 6000, "description": "Lesson, 60 min, court included"}]', 6000, '2027-06-01 12:00:00Z'),
    ('01a30264-7ada-734d-8871-0c23a674c1b8', '01a30264-7ab6-76ff-8b5c-3279676b0441', '01a30264-7622-743f-8964-7a2c7e1136d8', 'Saturday Social', '2027-06-05 14:00:00Z', '2027-06-05 16:00:00Z', '[{"amount": 800, "description": "Open play, 1 player"}]', 800, '2027-06-01 12:00:00Z'),
    ('01a30264-7bc5-7446-92b4-d51c2a66daba', '01a30264-7bb5-707a-a23d-32c325d7ba81', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 'Court 3', '2027-06-03 15:00:00Z', '2027-06-03 15:30:00Z', '[{"amount": 1000, "description": "Court, 1 × 30 min"}]', 1000, '2027-06-01 12:00:00Z');

INSERT INTO refund_outbox (payment_id, provider_ref, next_attempt_at) VALUES
    ('01a30264-7bb5-707a-a23d-32c325d7ba81', 'fake-01a30264-7bb5-707a-a23d-32c325d7ba81', '2027-06-01 12:01:00Z');

INSERT INTO reward_balances (user_id, club_id, points) VALUES
    ('01a30264-7622-743f-8964-7a2c7e1136d8', '01a30264-7551-74de-929b-5595f4b54952', 88),
    ('01a30264-7628-71c8-8f34-d9bfe1d2a372', '01a30264-7551-74de-929b-5595f4b54952', 0);

INSERT INTO reward_ledger (id, club_id, user_id, points, reason, payment_id, note, actor_id, created_at) VALUES
    ('01a30264-795a-768e-bfca-eaceff122012', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7622-743f-8964-7a2c7e1136d8', 20, 'earned', '01a30264-794e-7728-8269-947a043df9b4', NULL, NULL, '2027-06-01 12:00:00Z'),
    ('01a30264-7a45-7114-af53-b1bfe5e0333a', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7622-743f-8964-7a2c7e1136d8', 60, 'earned', '01a30264-7a2e-70fb-a064-bb471e372643', NULL, NULL, '2027-06-01 12:00:00Z'),
    ('01a30264-7ad5-76ac-8b3c-58a52d880e43', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7622-743f-8964-7a2c7e1136d8', 8, 'earned', '01a30264-7ab6-76ff-8b5c-3279676b0441', NULL, NULL, '2027-06-01 12:00:00Z'),
    ('01a30264-7bc3-7634-9617-31442182fec0', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 10, 'earned', '01a30264-7bb5-707a-a23d-32c325d7ba81', NULL, NULL, '2027-06-01 12:00:00Z'),
    ('01a30264-7c18-7745-ab47-032a19e53421', '01a30264-7551-74de-929b-5595f4b54952', '01a30264-7628-71c8-8f34-d9bfe1d2a372', -10, 'reversed', '01a30264-7bb5-707a-a23d-32c325d7ba81', NULL, NULL, '2027-06-01 12:00:00Z');

INSERT INTO session_entries (id, sequence_number, session_id, user_id, party_size, guest_names, status, cancel_reason, offered, price, expires_at, cancel_deadline, created_at) OVERRIDING SYSTEM VALUE VALUES
    ('01a30264-7676-70fa-bee3-bb8144c0133c', 1, '01a30264-75e1-70e9-80d0-02b526f930a5', '01a30264-7622-743f-8964-7a2c7e1136d8', 2, '{}', 'joined', NULL, false, 0, NULL, '2027-05-31 12:00:00Z', '2027-06-01 12:00:00Z'),
    ('01a30264-774e-7232-8786-7dabeb3a116c', 2, '01a30264-75e1-70e9-80d0-02b526f930a5', '01a30264-7628-71c8-8f34-d9bfe1d2a372', 2, '{}', 'joined', NULL, false, 0, NULL, '2027-05-31 12:00:00Z', '2027-06-01 12:00:00Z'),
    ('01a30264-7a86-7054-98cd-38df995826a9', 3, '01a30264-79bd-75ec-956c-82423419c1c3', '01a30264-7622-743f-8964-7a2c7e1136d8', 1, '{}', 'joined', NULL, false, 800, NULL, '2027-06-04 14:00:00Z', '2027-06-01 12:00:00Z');

INSERT INTO sign_in_codes (email_digest, code_hash, expires_at) VALUES
    ('\xc978e085ae2a06d072a16fbf5011f39024da9a5ea05c936c9d2815b06879d4a9', '$argon2id$v=19$m=47104,t=1,p=1$OF+z0B4BNjgWUpluNVE8hA$RZXxwFCO6N0B+PpWL7OsntSDLIWD6jrF3/ePNi/0Evk', '2027-06-01 12:10:00Z');

INSERT INTO slot_alerts (id, user_id, club_id, court_id, start_at, end_at) VALUES
    ('01a30264-7b61-70a9-a183-1fccfc6f6722', '01a30264-7628-71c8-8f34-d9bfe1d2a372', '01a30264-7551-74de-929b-5595f4b54952', 'bc4905cc-4ead-448d-b246-495b64f7835a', '2027-06-03 15:00:00Z', '2027-06-03 16:00:00Z');
SELECT setval('crew_members_sequence_number_seq', 2, true);
SELECT setval('payment_events_id_seq', 14, true);
SELECT setval('session_entries_sequence_number_seq', 3, true);
