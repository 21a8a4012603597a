-- A small company in the schema of revision 0001. Later migrations must not change this file.

INSERT INTO companies (id, domain, name, region, time_zone, contact_center_enabled, international_calls_enabled, default_extension, created_at) VALUES
  ('3f29de8f-6bbc-47ff-9461-78e202938889', 'company1.example', 'Test Company', 'US', 'America/New_York', true, false, NULL, '2027-01-05 15:00:00+00');

INSERT INTO users (id, company_id, username, extension, display_name, email, role, time_zone, password_hash, mfa_enabled, is_active, created_at) VALUES
  ('888ba653-5271-4247-9dd7-c0be146fe467', '3f29de8f-6bbc-47ff-9461-78e202938889', 'user2', '10002', 'User 2', 'user2@company1.example', 'admin', 'America/New_York', NULL, false, true, '2027-01-05 15:00:00+00'),
  ('a987fb03-2bff-49b6-a9b9-2077249d2b63', '3f29de8f-6bbc-47ff-9461-78e202938889', 'user3', '10003', 'User 3', 'user3@company1.example', 'user', 'America/New_York', NULL, false, true, '2027-01-05 15:00:00+00'),
  ('59201863-f5b4-4211-b4a5-144dccf94e51', '3f29de8f-6bbc-47ff-9461-78e202938889', 'user5', '10005', 'User 5', 'user5@company1.example', 'user', 'America/New_York', NULL, false, true, '2027-01-05 15:00:00+00');

INSERT INTO agents (user_id, company_id, state, reason, state_changed_at, wrap_up_ends_at, idle_since, missed_offer_count, version) VALUES
  ('888ba653-5271-4247-9dd7-c0be146fe467', '3f29de8f-6bbc-47ff-9461-78e202938889', 'ready', NULL, '2027-01-05 15:00:00+00', NULL, '2027-01-05 15:00:00+00', 0, 3);

INSERT INTO media_files (id, type, size_bytes, duration_sec, amplitudes, created_at) VALUES
  ('3eb6ad80-38eb-487b-afc8-a16e2a4fd8e3', 'wav', 48044, 3, '{0.5,1}', '2027-01-05 15:00:00+00'),
  ('8b5df0eb-e548-465c-a9fd-44c5ed691020', 'wav', 48044, 3, '{0.5,1}', '2027-01-05 15:00:00+00'),
  ('99d94cc4-a0e0-49da-b9c5-eb6382a6a2d8', 'jpg', 755, 0, '{}', '2027-01-05 15:00:00+00'),
  ('74d0290b-a9ba-4737-bf36-1e5783a2ed18', 'jpg', 747, 0, '{}', '2027-01-05 15:00:00+00'),
  ('bae7d889-ce19-43c9-9ac5-a8b24c53ab12', 'wav', 32044, 2, '{0.5,1}', '2027-01-05 15:00:00+00'),
  ('e97dec43-8eae-4eaf-8aac-f3d3f8ec1d2d', 'wav', 48044, 3, '{0.5,1}', '2027-01-05 15:00:00+00');

INSERT INTO greetings (id, user_id, name, media_file_id, is_default, created_at) VALUES
  ('a84e9371-0ed9-43af-bca9-f29bf25d6f69', '888ba653-5271-4247-9dd7-c0be146fe467', 'Standard', '8b5df0eb-e548-465c-a9fd-44c5ed691020', false, '2027-01-05 15:00:00+00');

INSERT INTO answering_rules (id, user_id, name, priority, enabled, days, start, "end", action, forward_to, ring_timeout_sec, greeting_id, star_code_feature, created_at) VALUES
  ('7fae5cc9-5750-43d3-bc63-3717b3aa6588', '888ba653-5271-4247-9dd7-c0be146fe467', 'Office hours', 1, true, NULL, NULL, NULL, 'simultaneous', NULL, 30, NULL, NULL, '2027-01-05 15:00:00+00');

INSERT INTO business_numbers (id, company_id, e164, label, destination_type, destination_id) VALUES
  ('9e96b43c-9955-489e-b4b1-c4d74ece9717', '3f29de8f-6bbc-47ff-9461-78e202938889', '+14152000004', 'Direct line', 'user', '888ba653-5271-4247-9dd7-c0be146fe467'),
  ('8c474286-519f-42c6-b4b4-9f33283d0495', '3f29de8f-6bbc-47ff-9461-78e202938889', '+14153000006', 'Support', 'queue', 'bd796d18-21c6-490a-bf31-2fddd2434ff3');

INSERT INTO devices (id, user_id, type, label, sip_username, sip_password, platform, push_token, voip_token, refresh_generation, refreshed_at, created_at, revoked_at) VALUES
  ('1699a600-4391-4234-8b9b-5c2517d965c0', '888ba653-5271-4247-9dd7-c0be146fe467', 'mobile', 'Mobile', 'mobile-4fd1d7f662e92d4c', 'unused', NULL, NULL, NULL, 0, '2027-01-05 15:00:00+00', '2027-01-05 15:00:00+00', NULL);

INSERT INTO call_channels (id, company_id, device_id, kind, status, engine_id, join_token, dialed_number, caller_id, hangup_cause, deadline_at, ended_at, audio, playback_id, pending_dtmf, version, applied_audio, applied_version, needs_bridge_check) VALUES
  ('51e19ffb-45d0-4a44-8c94-775692d8229f', '3f29de8f-6bbc-47ff-9461-78e202938889', NULL, 'inbound', 'ended', NULL, NULL, NULL, NULL, 'normal', NULL, '2027-01-05 15:00:00+00', '{"playback": null, "bridge_id": null, "recording": null, "is_ringing": false, "is_watched": false, "is_answered": false}', NULL, '', 3, '{"playback": null, "bridge_id": null, "recording": null, "is_ringing": false, "is_watched": false, "is_answered": false}', 3, false),
  ('a3bf935b-2e44-4468-a9e3-c894bcd9617c', '3f29de8f-6bbc-47ff-9461-78e202938889', '1699a600-4391-4234-8b9b-5c2517d965c0', 'mobile', 'up', '3e9628d2fa424e1e9c4f88e538183ed3', 'unused', NULL, NULL, NULL, NULL, NULL, '{"playback": null, "bridge_id": "029a8bfb-55f5-4900-8a10-93aafca0aaaa", "recording": null, "is_ringing": false, "is_watched": false, "is_answered": true}', NULL, '', 3, '{"playback": null, "bridge_id": "029a8bfb-55f5-4900-8a10-93aafca0aaaa", "recording": null, "is_ringing": false, "is_watched": false, "is_answered": true}', 3, false),
  ('4a93674a-ed8c-4e5b-b6f7-2e6dd72e9a88', '3f29de8f-6bbc-47ff-9461-78e202938889', NULL, 'inbound', 'up', 'eb0f67447a734e92844f762c9c883617', NULL, NULL, NULL, NULL, NULL, NULL, '{"playback": null, "bridge_id": "029a8bfb-55f5-4900-8a10-93aafca0aaaa", "recording": null, "is_ringing": false, "is_watched": false, "is_answered": true}', NULL, '', 3, '{"playback": null, "bridge_id": "029a8bfb-55f5-4900-8a10-93aafca0aaaa", "recording": null, "is_ringing": false, "is_watched": false, "is_answered": true}', 3, false),
  ('32f44ebc-1dd0-4885-9b47-c3aff19e00b1', '3f29de8f-6bbc-47ff-9461-78e202938889', NULL, 'outbound', 'up', 'e1005639e8724cc9be9b781b960fd6bb', NULL, '+12025550144', '{"name": "Test Company", "number": "+14152000004"}', NULL, NULL, NULL, '{"playback": null, "bridge_id": "029a8bfb-55f5-4900-8a10-93aafca0aaaa", "recording": null, "is_ringing": false, "is_watched": false, "is_answered": true}', NULL, '', 2, '{"playback": null, "bridge_id": "029a8bfb-55f5-4900-8a10-93aafca0aaaa", "recording": null, "is_ringing": false, "is_watched": false, "is_answered": true}', 2, false),
  ('1d379561-d3f8-4f5e-890c-b336e6f66325', '3f29de8f-6bbc-47ff-9461-78e202938889', NULL, 'inbound', 'up', '194f584bf088442a890cd1918bd9fdec', NULL, NULL, NULL, NULL, NULL, NULL, '{"playback": null, "bridge_id": null, "recording": null, "is_ringing": true, "is_watched": false, "is_answered": false}', NULL, '', 2, '{"playback": null, "bridge_id": null, "recording": null, "is_ringing": true, "is_watched": false, "is_answered": false}', 2, false);

INSERT INTO calls (id, company_id, ended_at, is_bridge_released, pending_destination, queue_id, queue_name, automation, playback, recording, deadline_at) VALUES
  ('5eeee891-95e0-46de-9e45-61c66d64c106', '3f29de8f-6bbc-47ff-9461-78e202938889', '2027-01-05 15:00:00+00', true, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
  ('029a8bfb-55f5-4900-8a10-93aafca0aaaa', '3f29de8f-6bbc-47ff-9461-78e202938889', NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
  ('8bb050ce-6595-42e7-9127-bc49c9a31e30', '3f29de8f-6bbc-47ff-9461-78e202938889', NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL);

INSERT INTO call_parties (id, call_id, first_call_id, user_id, number, name, state, version, direction, remote_number, remote_name, line, queue_id, queue_name, idempotency_key, is_host, is_forwarded, pending_ring_plan, voicemail, linked_party_id, deadline_at, started_at, answered_at, held_at, ended_at, end_reason, timeline) VALUES
  ('fcb68df2-10f3-4166-ae7e-2e1034fdd390', '5eeee891-95e0-46de-9e45-61c66d64c106', '5eeee891-95e0-46de-9e45-61c66d64c106', NULL, '+12025550142', NULL, 'ended', 0, 'out', '+14152000004', NULL, '{"label": "Direct line", "number": "+14152000004"}', NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '2027-01-05 15:00:00+00', NULL, NULL, '2027-01-05 15:00:00+00', 'hungUp', '[]'),
  ('17dc05c3-0cfc-4646-900e-e7aca278b1f7', '5eeee891-95e0-46de-9e45-61c66d64c106', '5eeee891-95e0-46de-9e45-61c66d64c106', '888ba653-5271-4247-9dd7-c0be146fe467', '10002', 'User 2', 'ended', 2, 'in', '+12025550142', NULL, '{"label": "Direct line", "number": "+14152000004"}', NULL, NULL, NULL, false, false, NULL, '{"data": {"user_id": "888ba653-5271-4247-9dd7-c0be146fe467", "greeting_id": null}, "name": "User 2’s voicemail", "number": "10002", "automation_name": "voicemail"}', NULL, NULL, '2027-01-05 15:00:00+00', NULL, NULL, '2027-01-05 15:00:00+00', 'missed', '[{"at": "2027-01-05T15:00:00Z", "kind": "rang", "title": "Rang on Direct line", "detail": "Mobile", "device_id": null}, {"at": "2027-01-05T15:00:00Z", "kind": "missed", "title": "Missed call", "detail": "(202) 555-0142 hung up", "device_id": null}]'),
  ('ff7bce9c-4bed-406f-8f9e-178a61d858aa', '029a8bfb-55f5-4900-8a10-93aafca0aaaa', '029a8bfb-55f5-4900-8a10-93aafca0aaaa', NULL, '+12025550142', NULL, 'active', 0, 'out', '+14152000004', NULL, '{"label": "Direct line", "number": "+14152000004"}', NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '2027-01-05 15:00:00+00', '2027-01-05 15:00:00+00', NULL, NULL, NULL, '[]'),
  ('fe8fb0cf-0f8e-454c-b133-917c2f9b84a6', '029a8bfb-55f5-4900-8a10-93aafca0aaaa', '029a8bfb-55f5-4900-8a10-93aafca0aaaa', '888ba653-5271-4247-9dd7-c0be146fe467', '10002', 'User 2', 'active', 5, 'in', '+12025550142', NULL, '{"label": "Direct line", "number": "+14152000004"}', NULL, NULL, NULL, true, false, NULL, '{"data": {"user_id": "888ba653-5271-4247-9dd7-c0be146fe467", "greeting_id": null}, "name": "User 2’s voicemail", "number": "10002", "automation_name": "voicemail"}', NULL, NULL, '2027-01-05 15:00:00+00', '2027-01-05 15:00:00+00', NULL, NULL, NULL, '[{"at": "2027-01-05T15:00:00Z", "kind": "rang", "title": "Rang on Direct line", "detail": "Mobile", "device_id": null}, {"at": "2027-01-05T15:00:00Z", "kind": "answered", "title": "Answered on mobile", "detail": "After 0 s", "device_id": "1699a600-4391-4234-8b9b-5c2517d965c0"}, {"at": "2027-01-05T15:00:00Z", "kind": "partyAdded", "title": "Added (202) 555-0144", "detail": null, "device_id": null}, {"at": "2027-01-05T15:00:00Z", "kind": "answered", "title": "(202) 555-0144 answered", "detail": "After 0 s", "device_id": null}]'),
  ('4a0c4e17-5c61-4086-bf8a-215f4323dcd8', '8bb050ce-6595-42e7-9127-bc49c9a31e30', '8bb050ce-6595-42e7-9127-bc49c9a31e30', NULL, '+12025550150', NULL, 'dialing', 0, 'out', '+14152000004', NULL, '{"label": "Direct line", "number": "+14152000004"}', NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '2027-01-05 15:00:00+00', NULL, NULL, NULL, NULL, '[]'),
  ('c21c4cf1-d0e7-49f2-a2c8-a71b8b6b5879', '029a8bfb-55f5-4900-8a10-93aafca0aaaa', '029a8bfb-55f5-4900-8a10-93aafca0aaaa', NULL, '+12025550144', NULL, 'active', 0, 'in', '10002', NULL, '{"label": "Direct line", "number": "+14152000004"}', NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '2027-01-05 15:00:00+00', '2027-01-05 15:00:00+00', NULL, NULL, NULL, '[]'),
  ('62e5da4b-8943-47e7-8f1f-de32010855e9', '8bb050ce-6595-42e7-9127-bc49c9a31e30', '8bb050ce-6595-42e7-9127-bc49c9a31e30', '888ba653-5271-4247-9dd7-c0be146fe467', '10002', 'User 2', 'ringing', 1, 'in', '+12025550150', NULL, '{"label": "Direct line", "number": "+14152000004"}', NULL, NULL, NULL, false, false, NULL, '{"data": {"user_id": "888ba653-5271-4247-9dd7-c0be146fe467", "greeting_id": null}, "name": "User 2’s voicemail", "number": "10002", "automation_name": "voicemail"}', NULL, '2027-01-05 15:00:30.00011+00', '2027-01-05 15:00:00+00', NULL, NULL, NULL, NULL, '[{"at": "2027-01-05T15:00:00Z", "kind": "rule", "title": "Answering rule applied", "detail": "Office hours", "device_id": null}, {"at": "2027-01-05T15:00:00Z", "kind": "rang", "title": "Rang on Direct line", "detail": "Mobile", "device_id": null}]');

INSERT INTO call_legs (id, party_id, device_id, channel_id, state) VALUES
  ('b97090b5-cd5a-4829-a510-74fe8cc723ac', '17dc05c3-0cfc-4646-900e-e7aca278b1f7', '1699a600-4391-4234-8b9b-5c2517d965c0', NULL, 'ended'),
  ('d09e4bfc-9a00-4c8e-8ea7-4e85e024e6fb', 'fcb68df2-10f3-4166-ae7e-2e1034fdd390', NULL, '51e19ffb-45d0-4a44-8c94-775692d8229f', 'ended'),
  ('654e2d0b-8472-4827-bf36-3cb16b9c448c', 'ff7bce9c-4bed-406f-8f9e-178a61d858aa', NULL, '4a93674a-ed8c-4e5b-b6f7-2e6dd72e9a88', 'connected'),
  ('a43d69b5-1066-4cf5-bffa-2e412df30165', 'fe8fb0cf-0f8e-454c-b133-917c2f9b84a6', '1699a600-4391-4234-8b9b-5c2517d965c0', NULL, 'ended'),
  ('4696b999-65ca-4563-bb0d-ad3bb397ea86', 'fe8fb0cf-0f8e-454c-b133-917c2f9b84a6', '1699a600-4391-4234-8b9b-5c2517d965c0', 'a3bf935b-2e44-4468-a9e3-c894bcd9617c', 'connected'),
  ('c9f09032-f44e-4039-8dda-42642cd1c419', 'c21c4cf1-d0e7-49f2-a2c8-a71b8b6b5879', NULL, '32f44ebc-1dd0-4885-9b47-c3aff19e00b1', 'connected'),
  ('e17b1fe3-f035-4c80-a39b-442404173ac3', '4a0c4e17-5c61-4086-bf8a-215f4323dcd8', NULL, '1d379561-d3f8-4f5e-890c-b336e6f66325', 'connected'),
  ('224615db-60bd-4cd0-acfd-fd477daa3361', '62e5da4b-8943-47e7-8f1f-de32010855e9', '1699a600-4391-4234-8b9b-5c2517d965c0', NULL, 'ringing');

INSERT INTO call_records (id, user_id, call_id, queue_id, queue_name, direction, remote, remote_name, line_number, line_label, started_at, duration_sec, end_reason, has_voicemail, timeline) VALUES
  ('bf8a4654-84bf-4b09-9fe2-01ab1606f8a2', '888ba653-5271-4247-9dd7-c0be146fe467', '5eeee891-95e0-46de-9e45-61c66d64c106', NULL, NULL, 'missed', '+12025550142', NULL, '+14152000004', 'Direct line', '2027-01-05 15:00:00+00', 0, 'missed', false, '[{"at": "2027-01-05T15:00:00Z", "kind": "rang", "title": "Rang on Direct line", "detail": "Mobile", "device_id": null}, {"at": "2027-01-05T15:00:00Z", "kind": "missed", "title": "Missed call", "detail": "(202) 555-0142 hung up", "device_id": null}]');

INSERT INTO company_greetings (id, company_id, name, media_file_id, created_at) VALUES
  ('ca09606e-fee0-4ade-b168-d97eac50ca92', '3f29de8f-6bbc-47ff-9461-78e202938889', 'Welcome message', 'e97dec43-8eae-4eaf-8aac-f3d3f8ec1d2d', '2027-01-05 15:00:00+00');

INSERT INTO hold_music_tracks (id, company_id, name, upload_size_bytes, media_file_id, created_at) VALUES
  ('dea58b0d-dd90-5a0c-bdb3-77c434b64964', '3f29de8f-6bbc-47ff-9461-78e202938889', 'audio.wav', 48078, '3eb6ad80-38eb-487b-afc8-a16e2a4fd8e3', '2027-01-05 15:00:00+00');

INSERT INTO hold_music_selections (company_id, library_track_id, uploaded_track_id) VALUES
  ('3f29de8f-6bbc-47ff-9461-78e202938889', NULL, 'dea58b0d-dd90-5a0c-bdb3-77c434b64964');

INSERT INTO message_images (id, file_id, thumbnail_file_id, width, height) VALUES
  ('1dd334c1-901d-460e-8aed-3aa9c37b58b6', '99d94cc4-a0e0-49da-b9c5-eb6382a6a2d8', '74d0290b-a9ba-4737-bf36-1e5783a2ed18', 40, 20);

INSERT INTO threads (id, kind, chat_member_ids, title, business_number_id, remote_number, is_opted_out, last_sequence, last_message_at) VALUES
  ('abe4cb7f-93cd-408c-bb8d-b22d125c4197', 'chat', '{888ba653-5271-4247-9dd7-c0be146fe467,a987fb03-2bff-49b6-a9b9-2077249d2b63}', NULL, NULL, NULL, false, 1, '2027-01-05 15:00:00+00'),
  ('2e5c64ad-9369-4d40-866a-dc304bddf8a5', 'sms', NULL, NULL, '9e96b43c-9955-489e-b4b1-c4d74ece9717', '+12025550142', false, 1, '2027-01-05 15:00:00+00');

INSERT INTO messages (id, thread_id, sequence, sender_id, client_id, text, image_id, meeting_title, meeting_starts_at, search_vector, sent_at, status, status_changed_at, version, submission_id) VALUES
  ('734471c9-f981-4214-bafc-9ecad0a277c1', 'abe4cb7f-93cd-408c-bb8d-b22d125c4197', 1, '888ba653-5271-4247-9dd7-c0be146fe467', NULL, NULL, '1dd334c1-901d-460e-8aed-3aa9c37b58b6', NULL, NULL, '', '2027-01-05 15:00:00+00', 'sent', '2027-01-05 15:00:00+00', 1, NULL),
  ('e4d01375-5115-46dc-ba62-693d08ad96cd', '2e5c64ad-9369-4d40-866a-dc304bddf8a5', 1, NULL, NULL, 'Hello', NULL, NULL, NULL, '''hello''', '2027-01-05 15:00:00+00', 'delivered', '2027-01-05 15:00:00+00', 1, NULL);

INSERT INTO notification_settings (user_id, chat, sms, voicemail, missed_calls, previews) VALUES
  ('888ba653-5271-4247-9dd7-c0be146fe467', false, true, true, true, true);

INSERT INTO number_assignments (user_id, number_id, allows_voice, allows_sms, is_primary) VALUES
  ('888ba653-5271-4247-9dd7-c0be146fe467', '9e96b43c-9955-489e-b4b1-c4d74ece9717', true, true, true);

INSERT INTO one_time_codes (id, user_id, purpose, code_hash, attempt_count, created_at, sent_at, expires_at) VALUES
  ('e0db14b8-c836-41c9-a370-422933bf3f1c', '888ba653-5271-4247-9dd7-c0be146fe467', 'invitation', 'unused', 0, '2027-01-05 15:00:00+00', '2027-01-05 15:00:00+00', '2027-01-12 15:00:00+00');

INSERT INTO personal_contacts (id, owner_id, name, numbers, email) VALUES
  ('dc642d17-ad85-409d-a593-2d3581f644fd', '888ba653-5271-4247-9dd7-c0be146fe467', 'Elena', '[{"e164": "+14155550142", "label": "Work", "extension": null}]', NULL);

INSERT INTO presences (user_id, company_id, manual_state, note, is_on_call, online_until, version, updated_at) VALUES
  ('888ba653-5271-4247-9dd7-c0be146fe467', '3f29de8f-6bbc-47ff-9461-78e202938889', 'available', NULL, true, NULL, 1, '2027-01-05 15:00:00+00');

INSERT INTO queues (id, company_id, name, extension, max_wait_sec, voicemail_user_id, version, created_at) VALUES
  ('bd796d18-21c6-490a-bf31-2fddd2434ff3', '3f29de8f-6bbc-47ff-9461-78e202938889', 'Support', '510002', 300, '59201863-f5b4-4211-b4a5-144dccf94e51', 2, '2027-01-05 15:00:00+00');

INSERT INTO queue_members (queue_id, user_id, is_signed_in) VALUES
  ('bd796d18-21c6-490a-bf31-2fddd2434ff3', '888ba653-5271-4247-9dd7-c0be146fe467', true);

INSERT INTO sms_webhook_events (id, created_at) VALUES
  ('message:00aead81-18af-4899-bcff-1c1a1affddce', '2027-01-05 15:00:00+00');

INSERT INTO thread_members (id, thread_id, user_id, last_message_at, unread_count) VALUES
  ('e8b15d83-257e-48b6-9db1-c4799928ff7e', 'abe4cb7f-93cd-408c-bb8d-b22d125c4197', '888ba653-5271-4247-9dd7-c0be146fe467', '2027-01-05 15:00:00+00', 0),
  ('cba39dfd-1f01-4cfc-b0ba-d67e164cb151', 'abe4cb7f-93cd-408c-bb8d-b22d125c4197', 'a987fb03-2bff-49b6-a9b9-2077249d2b63', '2027-01-05 15:00:00+00', 1),
  ('7eff1194-793b-4109-a083-929ab281a3fb', '2e5c64ad-9369-4d40-866a-dc304bddf8a5', '888ba653-5271-4247-9dd7-c0be146fe467', '2027-01-05 15:00:00+00', 1);

INSERT INTO voicemails (id, user_id, from_number, from_name, received_at, wav_file_id, mp3_file_id, transcript, transcript_state, folder, restore_folder, is_read, purge_at) VALUES
  ('2887158e-6ab5-40ab-9c8e-687466b51f49', '888ba653-5271-4247-9dd7-c0be146fe467', '+12025550142', NULL, '2027-01-05 15:00:00+00', 'bae7d889-ce19-43c9-9ac5-a8b24c53ab12', NULL, NULL, 'pending', 'inbox', 'inbox', false, NULL);

INSERT INTO pending_recordings (name, user_id, call_id, from_number, from_name, created_at, is_imported) VALUES
  ('recording', '888ba653-5271-4247-9dd7-c0be146fe467', '5eeee891-95e0-46de-9e45-61c66d64c106', '+12025550142', NULL, '2027-01-05 15:00:00+00', false);

INSERT INTO queue_entries (call_id, queue_id, entered_at, overflows_at) VALUES
  ('8bb050ce-6595-42e7-9127-bc49c9a31e30', 'bd796d18-21c6-490a-bf31-2fddd2434ff3', '2027-01-05 15:00:00+00', '2027-01-05 15:05:00+00');
