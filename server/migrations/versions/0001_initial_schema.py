"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("domain", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("contact_center_enabled", sa.Boolean(), nullable=False),
        sa.Column("international_calls_enabled", sa.Boolean(), nullable=False),
        sa.Column("default_extension", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("domain", name=op.f("uq_companies_domain")),
    )
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("wav", "mp3", "jpg", name="mediatype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("amplitudes", sa.ARRAY(sa.Float()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_table(
        "sms_webhook_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_webhook_events")),
    )
    op.create_table(
        "business_numbers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("e164", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "destination_type",
            sa.Enum(
                "user",
                "queue",
                "companyGreeting",
                name="destinationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("destination_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_business_numbers_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_business_numbers")),
        sa.UniqueConstraint("e164", name=op.f("uq_business_numbers_e164")),
    )
    op.create_index(
        op.f("ix_business_numbers_company_id"), "business_numbers", ["company_id"], unique=False
    )
    op.create_index(
        op.f("ix_business_numbers_destination_id"),
        "business_numbers",
        ["destination_id"],
        unique=False,
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_bridge_released", sa.Boolean(), nullable=False),
        sa.Column("pending_destination", postgresql.JSONB(), nullable=True),
        sa.Column("queue_id", sa.Uuid(), nullable=True),
        sa.Column("queue_name", sa.Text(), nullable=True),
        sa.Column("automation", postgresql.JSONB(), nullable=True),
        sa.Column("playback", postgresql.JSONB(), nullable=True),
        sa.Column("recording", postgresql.JSONB(), nullable=True),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_calls_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(
        op.f("ix_calls_deadline_at"),
        "calls",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_calls_ended_at"), "calls", ["ended_at"], unique=False)
    op.create_index(
        "ix_calls_unreleased",
        "calls",
        ["ended_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_bridge_released"),
    )
    op.create_table(
        "company_greetings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("media_file_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_company_greetings_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_file_id"], ["media_files.id"], name=op.f("fk_company_greetings_media_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company_greetings")),
        sa.UniqueConstraint("company_id", name=op.f("uq_company_greetings_company_id")),
    )
    op.create_index(
        op.f("ix_company_greetings_media_file_id"),
        "company_greetings",
        ["media_file_id"],
        unique=False,
    )
    op.create_table(
        "hold_music_tracks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("upload_size_bytes", sa.Integer(), nullable=False),
        sa.Column("media_file_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_hold_music_tracks_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_file_id"], ["media_files.id"], name=op.f("fk_hold_music_tracks_media_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hold_music_tracks")),
    )
    op.create_index(
        op.f("ix_hold_music_tracks_company_id"), "hold_music_tracks", ["company_id"], unique=False
    )
    op.create_index(
        op.f("ix_hold_music_tracks_media_file_id"),
        "hold_music_tracks",
        ["media_file_id"],
        unique=False,
    )
    op.create_table(
        "message_images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("thumbnail_file_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id"], ["media_files.id"], name=op.f("fk_message_images_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["thumbnail_file_id"],
            ["media_files.id"],
            name=op.f("fk_message_images_thumbnail_file_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_images")),
    )
    op.create_index(op.f("ix_message_images_file_id"), "message_images", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_message_images_thumbnail_file_id"),
        "message_images",
        ["thumbnail_file_id"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("extension", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("mfa_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("company_id", "extension", name=op.f("uq_users_company_id_extension")),
        sa.UniqueConstraint("company_id", "username", name=op.f("uq_users_company_id_username")),
    )
    op.create_table(
        "agents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("ready", "notReady", "wrapUp", name="agentstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wrap_up_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("idle_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("missed_offer_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_agents_company_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_agents_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_agents")),
    )
    op.create_index(
        op.f("ix_agents_wrap_up_ends_at"),
        "agents",
        ["wrap_up_ends_at"],
        unique=False,
        postgresql_where=sa.text("wrap_up_ends_at IS NOT NULL"),
    )
    op.create_table(
        "call_parties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("first_call_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "dialing",
                "ringing",
                "active",
                "held",
                "transferring",
                "conferenced",
                "ended",
                name="callstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="calldirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("remote_number", sa.Text(), nullable=False),
        sa.Column("remote_name", sa.Text(), nullable=True),
        sa.Column("line", postgresql.JSONB(), nullable=True),
        sa.Column("queue_id", sa.Uuid(), nullable=True),
        sa.Column("queue_name", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("is_host", sa.Boolean(), nullable=False),
        sa.Column("is_forwarded", sa.Boolean(), nullable=False),
        sa.Column("pending_ring_plan", postgresql.JSONB(), nullable=True),
        sa.Column("voicemail", postgresql.JSONB(), nullable=True),
        sa.Column("linked_party_id", sa.Uuid(), nullable=True),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("held_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hungUp",
                "remoteHungUp",
                "declined",
                "missed",
                "busy",
                "noAnswer",
                "failed",
                "transferred",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("timeline", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_parties_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_call_parties_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_parties")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_call_parties_user_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_call_parties_call_id"), "call_parties", ["call_id"], unique=False)
    op.create_index(
        op.f("ix_call_parties_deadline_at"),
        "call_parties",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.create_index(
        "ix_call_parties_live",
        "call_parties",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("state <> 'ended'"),
    )
    op.create_table(
        "call_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("queue_id", sa.Uuid(), nullable=True),
        sa.Column("queue_name", sa.Text(), nullable=True),
        sa.Column(
            "direction",
            sa.Enum("in", "out", "missed", name="recorddirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("remote", sa.Text(), nullable=False),
        sa.Column("remote_name", sa.Text(), nullable=True),
        sa.Column("line_number", sa.Text(), nullable=True),
        sa.Column("line_label", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hungUp",
                "remoteHungUp",
                "declined",
                "missed",
                "busy",
                "noAnswer",
                "failed",
                "transferred",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("has_voicemail", sa.Boolean(), nullable=False),
        sa.Column("timeline", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_call_records_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_records")),
        sa.UniqueConstraint("call_id", "user_id", name=op.f("uq_call_records_call_id_user_id")),
    )
    op.create_index(
        "ix_call_records_missed",
        "call_records",
        ["user_id", "started_at", "id"],
        unique=False,
        postgresql_where=sa.text("direction = 'missed'"),
    )
    op.create_index(
        op.f("ix_call_records_user_id_remote_started_at"),
        "call_records",
        ["user_id", "remote", "started_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_call_records_user_id_started_at_id"),
        "call_records",
        ["user_id", "started_at", "id"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("mobile", "desk", name="devicetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("sip_username", sa.Text(), nullable=False),
        sa.Column("sip_password", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("voip_token", sa.Text(), nullable=True),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_devices_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("sip_username", name=op.f("uq_devices_sip_username")),
    )
    op.create_index(
        op.f("ix_devices_push_token"),
        "devices",
        ["push_token"],
        unique=True,
        postgresql_where=sa.text("push_token IS NOT NULL"),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_devices_voip_token"),
        "devices",
        ["voip_token"],
        unique=True,
        postgresql_where=sa.text("voip_token IS NOT NULL"),
    )
    op.create_table(
        "greetings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("media_file_id", sa.Uuid(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_file_id"], ["media_files.id"], name=op.f("fk_greetings_media_file_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_greetings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_greetings")),
    )
    op.create_index(
        "ix_greetings_default",
        "greetings",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_index(
        op.f("ix_greetings_media_file_id"), "greetings", ["media_file_id"], unique=False
    )
    op.create_index(op.f("ix_greetings_user_id"), "greetings", ["user_id"], unique=False)
    op.create_table(
        "hold_music_selections",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("library_track_id", sa.Text(), nullable=True),
        sa.Column("uploaded_track_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(library_track_id, uploaded_track_id) = 1",
            name=op.f("ck_hold_music_selections_one_track"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_hold_music_selections_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_track_id"],
            ["hold_music_tracks.id"],
            name=op.f("fk_hold_music_selections_uploaded_track_id"),
        ),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_hold_music_selections")),
    )
    op.create_table(
        "notification_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("chat", sa.Boolean(), nullable=False),
        sa.Column("sms", sa.Boolean(), nullable=False),
        sa.Column("voicemail", sa.Boolean(), nullable=False),
        sa.Column("missed_calls", sa.Boolean(), nullable=False),
        sa.Column("previews", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_settings_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_settings")),
    )
    op.create_table(
        "number_assignments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("number_id", sa.Uuid(), nullable=False),
        sa.Column("allows_voice", sa.Boolean(), nullable=False),
        sa.Column("allows_sms", sa.Boolean(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["number_id"], ["business_numbers.id"], name=op.f("fk_number_assignments_number_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_number_assignments_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "number_id", name=op.f("pk_number_assignments")),
    )
    op.create_index(
        op.f("ix_number_assignments_number_id"), "number_assignments", ["number_id"], unique=False
    )
    op.create_index(
        op.f("ix_number_assignments_user_id"),
        "number_assignments",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_primary"),
    )
    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "mfa",
                "passwordReset",
                "invitation",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_one_time_codes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_codes")),
    )
    op.create_index(op.f("ix_one_time_codes_user_id"), "one_time_codes", ["user_id"], unique=False)
    op.create_table(
        "pending_recordings",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("from_number", sa.Text(), nullable=False),
        sa.Column("from_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_recordings_user_id")
        ),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_pending_recordings")),
    )
    op.create_table(
        "personal_contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("numbers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_personal_contacts_owner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_personal_contacts")),
    )
    op.create_index(
        op.f("ix_personal_contacts_owner_id_id"),
        "personal_contacts",
        ["owner_id", "id"],
        unique=False,
    )
    op.create_table(
        "presences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "manual_state",
            sa.Enum("available", "busy", "away", name="manualstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_on_call", sa.Boolean(), nullable=False),
        sa.Column("online_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_presences_company_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_presences_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_presences")),
    )
    op.create_index(
        op.f("ix_presences_company_id_updated_at"),
        "presences",
        ["company_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "queues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("extension", sa.Text(), nullable=False),
        sa.Column("max_wait_sec", sa.Integer(), nullable=False),
        sa.Column("voicemail_user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_queues_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["voicemail_user_id"], ["users.id"], name=op.f("fk_queues_voicemail_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queues")),
        sa.UniqueConstraint("company_id", "extension", name=op.f("uq_queues_company_id_extension")),
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("chat", "sms", name="threadkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("chat_member_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("business_number_id", sa.Uuid(), nullable=True),
        sa.Column("remote_number", sa.Text(), nullable=True),
        sa.Column("is_opted_out", sa.Boolean(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_number_id"],
            ["business_numbers.id"],
            name=op.f("fk_threads_business_number_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "business_number_id",
            "remote_number",
            name=op.f("uq_threads_business_number_id_remote_number"),
        ),
        sa.UniqueConstraint("chat_member_ids", name=op.f("uq_threads_chat_member_ids")),
    )
    op.create_table(
        "voicemails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("from_number", sa.Text(), nullable=False),
        sa.Column("from_name", sa.Text(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wav_file_id", sa.Uuid(), nullable=False),
        sa.Column("mp3_file_id", sa.Uuid(), nullable=True),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column(
            "transcript_state",
            sa.Enum(
                "pending",
                "ready",
                "unavailable",
                name="transcriptstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "folder",
            sa.Enum(
                "inbox", "saved", "trash", name="voicemailfolder", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "restore_folder",
            sa.Enum(
                "inbox", "saved", "trash", name="voicemailfolder", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["mp3_file_id"], ["media_files.id"], name=op.f("fk_voicemails_mp3_file_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_voicemails_user_id")),
        sa.ForeignKeyConstraint(
            ["wav_file_id"], ["media_files.id"], name=op.f("fk_voicemails_wav_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_voicemails")),
    )
    op.create_index(op.f("ix_voicemails_mp3_file_id"), "voicemails", ["mp3_file_id"], unique=False)
    op.create_index(op.f("ix_voicemails_purge_at"), "voicemails", ["purge_at"], unique=False)
    op.create_index(
        op.f("ix_voicemails_received_at"),
        "voicemails",
        ["received_at"],
        unique=False,
        postgresql_where=sa.text("transcript_state = 'pending'"),
    )
    op.create_index(
        "ix_voicemails_unread",
        "voicemails",
        ["user_id", "folder"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_voicemails_user_id_folder_received_at_id"),
        "voicemails",
        ["user_id", "folder", "received_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_voicemails_wav_file_id"), "voicemails", ["wav_file_id"], unique=False)
    op.create_table(
        "answering_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("days", sa.ARRAY(sa.Integer()), nullable=True),
        sa.Column("start", sa.Text(), nullable=True),
        sa.Column("end", sa.Text(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "simultaneous",
                "sequential",
                "forward",
                "voicemail",
                name="ringaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("forward_to", sa.Text(), nullable=True),
        sa.Column("ring_timeout_sec", sa.Integer(), nullable=False),
        sa.Column("greeting_id", sa.Uuid(), nullable=True),
        sa.Column(
            "star_code_feature",
            sa.Enum(
                "forwardAll", "doNotDisturb", name="starcodefeature", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["greeting_id"], ["greetings.id"], name=op.f("fk_answering_rules_greeting_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_answering_rules_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_answering_rules")),
        sa.UniqueConstraint(
            "user_id",
            "star_code_feature",
            name=op.f("uq_answering_rules_user_id_star_code_feature"),
        ),
    )
    op.create_index(
        op.f("ix_answering_rules_greeting_id"), "answering_rules", ["greeting_id"], unique=False
    )
    op.create_table(
        "call_channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "mobile", "inbound", "outbound", name="channelkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "joining",
                "rejoining",
                "dialing",
                "earlyMedia",
                "up",
                "ended",
                name="channelstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("engine_id", sa.Text(), nullable=True),
        sa.Column("join_token", sa.Text(), nullable=True),
        sa.Column("dialed_number", sa.Text(), nullable=True),
        sa.Column("caller_id", postgresql.JSONB(), nullable=True),
        sa.Column(
            "hangup_cause",
            sa.Enum(
                "normal",
                "busy",
                "declined",
                "no_answer",
                "not_found",
                "unavailable",
                "answered_elsewhere",
                "media_timeout",
                name="hangupcause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("audio", postgresql.JSONB(), nullable=False),
        sa.Column("playback_id", sa.Text(), nullable=True),
        sa.Column("pending_dtmf", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("applied_audio", postgresql.JSONB(), nullable=True),
        sa.Column("applied_version", sa.Integer(), nullable=False),
        sa.Column("needs_bridge_check", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_call_channels_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_call_channels_device_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_channels")),
        sa.UniqueConstraint("engine_id", name=op.f("uq_call_channels_engine_id")),
    )
    op.create_index(
        "ix_call_channels_changed",
        "call_channels",
        ["id"],
        unique=False,
        postgresql_where=sa.text("version > applied_version"),
    )
    op.create_index(
        op.f("ix_call_channels_deadline_at"),
        "call_channels",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_call_channels_ended_at"), "call_channels", ["ended_at"], unique=False)
    op.create_index(
        "ix_call_channels_live",
        "call_channels",
        ["device_id"],
        unique=False,
        postgresql_where=sa.text("status <> 'ended'"),
    )
    op.create_table(
        "device_sockets",
        sa.Column("sid", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_device_sockets_device_id")
        ),
        sa.PrimaryKeyConstraint("sid", name=op.f("pk_device_sockets")),
    )
    op.create_index(
        op.f("ix_device_sockets_device_id"), "device_sockets", ["device_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("meeting_title", sa.Text(), nullable=True),
        sa.Column("meeting_starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "sending",
                "sent",
                "delivered",
                "failed",
                name="messagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["image_id"], ["message_images.id"], name=op.f("fk_messages_image_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "thread_id",
            "sender_id",
            "client_id",
            name=op.f("uq_messages_thread_id_sender_id_client_id"),
        ),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_index(
        op.f("ix_messages_search_vector"),
        "messages",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_messages_sent_at_id"), "messages", ["sent_at", "id"], unique=False)
    op.create_index(
        op.f("ix_messages_submission_id"),
        "messages",
        ["submission_id"],
        unique=True,
        postgresql_where=sa.text("submission_id IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_undelivered",
        "messages",
        ["status", "thread_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("status IN ('sending', 'sent')"),
    )
    op.create_table(
        "queue_entries",
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("queue_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("overflows_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_queue_entries_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["queue_id"], ["queues.id"], name=op.f("fk_queue_entries_queue_id")
        ),
        sa.PrimaryKeyConstraint("call_id", name=op.f("pk_queue_entries")),
    )
    op.create_index(op.f("ix_queue_entries_queue_id"), "queue_entries", ["queue_id"], unique=False)
    op.create_table(
        "queue_members",
        sa.Column("queue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_signed_in", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["queue_id"], ["queues.id"], name=op.f("fk_queue_members_queue_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["agents.user_id"], name=op.f("fk_queue_members_user_id")
        ),
        sa.PrimaryKeyConstraint("queue_id", "user_id", name=op.f("pk_queue_members")),
    )
    op.create_index(op.f("ix_queue_members_user_id"), "queue_members", ["user_id"], unique=False)
    op.create_table(
        "thread_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_thread_members_thread_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_thread_members_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_thread_members")),
        sa.UniqueConstraint(
            "thread_id", "user_id", name=op.f("uq_thread_members_thread_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_thread_members_user_id_last_message_at_id"),
        "thread_members",
        ["user_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_thread_members_user_id_unread_count"),
        "thread_members",
        ["user_id", "unread_count"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_table(
        "call_legs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("channel_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("ringing", "connected", "ended", name="legstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["call_channels.id"],
            name=op.f("fk_call_legs_channel_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_call_legs_device_id")),
        sa.ForeignKeyConstraint(
            ["party_id"],
            ["call_parties.id"],
            name=op.f("fk_call_legs_party_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_legs")),
    )
    op.create_index(op.f("ix_call_legs_channel_id"), "call_legs", ["channel_id"], unique=False)
    op.create_index(op.f("ix_call_legs_party_id"), "call_legs", ["party_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_call_legs_party_id"), table_name="call_legs")
    op.drop_index(op.f("ix_call_legs_channel_id"), table_name="call_legs")
    op.drop_table("call_legs")
    op.drop_index(
        op.f("ix_thread_members_user_id_unread_count"),
        table_name="thread_members",
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.drop_index(op.f("ix_thread_members_user_id_last_message_at_id"), table_name="thread_members")
    op.drop_table("thread_members")
    op.drop_index(op.f("ix_queue_members_user_id"), table_name="queue_members")
    op.drop_table("queue_members")
    op.drop_index(op.f("ix_queue_entries_queue_id"), table_name="queue_entries")
    op.drop_table("queue_entries")
    op.drop_index(
        "ix_messages_undelivered",
        table_name="messages",
        postgresql_where=sa.text("status IN ('sending', 'sent')"),
    )
    op.drop_index(
        op.f("ix_messages_submission_id"),
        table_name="messages",
        postgresql_where=sa.text("submission_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_messages_sent_at_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_search_vector"), table_name="messages", postgresql_using="gin")
    op.drop_table("messages")
    op.drop_index(op.f("ix_device_sockets_device_id"), table_name="device_sockets")
    op.drop_table("device_sockets")
    op.drop_index(
        "ix_call_channels_live",
        table_name="call_channels",
        postgresql_where=sa.text("status <> 'ended'"),
    )
    op.drop_index(op.f("ix_call_channels_ended_at"), table_name="call_channels")
    op.drop_index(
        op.f("ix_call_channels_deadline_at"),
        table_name="call_channels",
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_call_channels_changed",
        table_name="call_channels",
        postgresql_where=sa.text("version > applied_version"),
    )
    op.drop_table("call_channels")
    op.drop_index(op.f("ix_answering_rules_greeting_id"), table_name="answering_rules")
    op.drop_table("answering_rules")
    op.drop_index(op.f("ix_voicemails_wav_file_id"), table_name="voicemails")
    op.drop_index(op.f("ix_voicemails_user_id_folder_received_at_id"), table_name="voicemails")
    op.drop_index(
        "ix_voicemails_unread", table_name="voicemails", postgresql_where=sa.text("NOT is_read")
    )
    op.drop_index(
        op.f("ix_voicemails_received_at"),
        table_name="voicemails",
        postgresql_where=sa.text("transcript_state = 'pending'"),
    )
    op.drop_index(op.f("ix_voicemails_purge_at"), table_name="voicemails")
    op.drop_index(op.f("ix_voicemails_mp3_file_id"), table_name="voicemails")
    op.drop_table("voicemails")
    op.drop_table("threads")
    op.drop_table("queues")
    op.drop_index(op.f("ix_presences_company_id_updated_at"), table_name="presences")
    op.drop_table("presences")
    op.drop_index(op.f("ix_personal_contacts_owner_id_id"), table_name="personal_contacts")
    op.drop_table("personal_contacts")
    op.drop_table("pending_recordings")
    op.drop_index(op.f("ix_one_time_codes_user_id"), table_name="one_time_codes")
    op.drop_table("one_time_codes")
    op.drop_index(
        op.f("ix_number_assignments_user_id"),
        table_name="number_assignments",
        postgresql_where=sa.text("is_primary"),
    )
    op.drop_index(op.f("ix_number_assignments_number_id"), table_name="number_assignments")
    op.drop_table("number_assignments")
    op.drop_table("notification_settings")
    op.drop_table("hold_music_selections")
    op.drop_index(op.f("ix_greetings_user_id"), table_name="greetings")
    op.drop_index(op.f("ix_greetings_media_file_id"), table_name="greetings")
    op.drop_index(
        "ix_greetings_default", table_name="greetings", postgresql_where=sa.text("is_default")
    )
    op.drop_table("greetings")
    op.drop_index(
        op.f("ix_devices_voip_token"),
        table_name="devices",
        postgresql_where=sa.text("voip_token IS NOT NULL"),
    )
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_index(
        op.f("ix_devices_push_token"),
        table_name="devices",
        postgresql_where=sa.text("push_token IS NOT NULL"),
    )
    op.drop_table("devices")
    op.drop_index(op.f("ix_call_records_user_id_started_at_id"), table_name="call_records")
    op.drop_index(op.f("ix_call_records_user_id_remote_started_at"), table_name="call_records")
    op.drop_index(
        "ix_call_records_missed",
        table_name="call_records",
        postgresql_where=sa.text("direction = 'missed'"),
    )
    op.drop_table("call_records")
    op.drop_index(
        "ix_call_parties_live",
        table_name="call_parties",
        postgresql_where=sa.text("state <> 'ended'"),
    )
    op.drop_index(
        op.f("ix_call_parties_deadline_at"),
        table_name="call_parties",
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_call_parties_call_id"), table_name="call_parties")
    op.drop_table("call_parties")
    op.drop_index(
        op.f("ix_agents_wrap_up_ends_at"),
        table_name="agents",
        postgresql_where=sa.text("wrap_up_ends_at IS NOT NULL"),
    )
    op.drop_table("agents")
    op.drop_table("users")
    op.drop_index(op.f("ix_message_images_thumbnail_file_id"), table_name="message_images")
    op.drop_index(op.f("ix_message_images_file_id"), table_name="message_images")
    op.drop_table("message_images")
    op.drop_index(op.f("ix_hold_music_tracks_media_file_id"), table_name="hold_music_tracks")
    op.drop_index(op.f("ix_hold_music_tracks_company_id"), table_name="hold_music_tracks")
    op.drop_table("hold_music_tracks")
    op.drop_index(op.f("ix_company_greetings_media_file_id"), table_name="company_greetings")
    op.drop_table("company_greetings")
    op.drop_index(
        "ix_calls_unreleased",
        table_name="calls",
        postgresql_where=sa.text("NOT is_bridge_released"),
    )
    op.drop_index(op.f("ix_calls_ended_at"), table_name="calls")
    op.drop_index(
        op.f("ix_calls_deadline_at"),
        table_name="calls",
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.drop_table("calls")
    op.drop_index(op.f("ix_business_numbers_destination_id"), table_name="business_numbers")
    op.drop_index(op.f("ix_business_numbers_company_id"), table_name="business_numbers")
    op.drop_table("business_numbers")
    op.drop_table("sms_webhook_events")
    op.drop_table("media_files")
    op.drop_table("companies")
