"""Create initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "media_deletions",
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("storage_key", name=op.f("pk_media_deletions")),
    )
    op.create_index(op.f("ix_media_deletions_due_at"), "media_deletions", ["due_at"], unique=False)
    op.create_table(
        "postcodes",
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("key", "country_code", name=op.f("pk_postcodes")),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_hash_expires_at"),
        "rate_limit_events",
        ["key_hash", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "town_names",
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("town_id", sa.Integer(), nullable=False),
        sa.Column("is_alternate", sa.Boolean(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "key",
            "town_id",
            "is_alternate",
            "country_code",
            "population",
            name=op.f("pk_town_names"),
        ),
    )
    op.create_table(
        "towns",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("area_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_towns")),
    )
    op.create_index(op.f("ix_towns_lat_lng"), "towns", ["lat", "lng"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("lost_alerts_enabled", sa.Boolean(), nullable=False),
        sa.Column("alert_radius_km", sa.Integer(), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lng", sa.Double(), nullable=True),
        sa.Column("home_area_label", sa.Text(), nullable=True),
        sa.Column(
            "distance_unit",
            sa.Enum("km", "mi", name="distanceunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_home_lat_home_lng"),
        "users",
        ["home_lat", "home_lng"],
        unique=False,
        postgresql_where=sa.text("lost_alerts_enabled"),
    )
    op.create_table(
        "pets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "species",
            sa.Enum(
                "dog",
                "cat",
                "bird",
                "rabbit",
                "reptile",
                "other",
                name="species",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("species_other", sa.Text(), nullable=True),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("temperament_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("temperament_note", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("age_estimate_months", sa.Integer(), nullable=True),
        sa.Column("age_estimated_on", sa.Date(), nullable=True),
        sa.Column(
            "sex",
            sa.Enum("male", "female", "unknown", name="sex", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("colour", sa.Text(), nullable=True),
        sa.Column("microchip_number", sa.Text(), nullable=True),
        sa.Column("medical_alert_public", sa.Text(), nullable=True),
        sa.Column("public_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("home", "lost", name="petstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_pets_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pets")),
        sa.UniqueConstraint("id", "species", name=op.f("uq_pets_id_species")),
    )
    op.create_index(op.f("ix_pets_cover_photo_id"), "pets", ["cover_photo_id"], unique=False)
    op.create_index(op.f("ix_pets_owner_id"), "pets", ["owner_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_user_sessions_token_hash")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "lost_alerts",
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_lost_alerts_pet_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_lost_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("pet_id", "user_id", name=op.f("pk_lost_alerts")),
    )
    op.create_index(op.f("ix_lost_alerts_user_id"), "lost_alerts", ["user_id"], unique=False)
    op.create_table(
        "lost_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("species", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "resolved",
                "cancelled",
                name="lostreportstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("public_code", sa.Text(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("public_lat", sa.Double(), nullable=False),
        sa.Column("public_lng", sa.Double(), nullable=False),
        sa.Column(
            "location_source",
            sa.Enum("device", "place", name="locationsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("area_label", sa.Text(), nullable=True),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("moderated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_expiry_warning_sent", sa.Boolean(), nullable=False),
        sa.Column("has_pending_alerts", sa.Boolean(), nullable=False),
        sa.Column("alerted_count", sa.Integer(), nullable=False),
        sa.Column("scan_count", sa.Integer(), nullable=False),
        sa.Column("last_scan_alert_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["pet_id", "species"],
            ["pets.id", "pets.species"],
            name=op.f("fk_lost_reports_pet_id"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lost_reports")),
        sa.UniqueConstraint("public_code", name=op.f("uq_lost_reports_public_code")),
    )
    op.create_index(
        op.f("ix_lost_reports_expires_at"),
        "lost_reports",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_lost_reports_opened_at"),
        "lost_reports",
        ["opened_at"],
        unique=False,
        postgresql_where=sa.text("has_pending_alerts"),
    )
    op.create_index(op.f("ix_lost_reports_pet_id"), "lost_reports", ["pet_id"], unique=False)
    op.create_index(
        op.f("ix_lost_reports_public_lat_public_lng"),
        "lost_reports",
        ["public_lat", "public_lng"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_lost_reports_species_public_lat_public_lng"),
        "lost_reports",
        ["species", "public_lat", "public_lng"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "uq_lost_reports_unresolved_pet_id",
        "lost_reports",
        ["pet_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'resolved'"),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("gallery", "vet_attachment", name="phototype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=True),
        sa.Column("album", sa.Text(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_photos_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_pet_id"), "photos", ["pet_id"], unique=False)
    op.create_table(
        "profile_abuse_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("public_code", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "offensive",
                "personal_details",
                "other",
                name="profilereportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"],
            ["pets.id"],
            name=op.f("fk_profile_abuse_reports_pet_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile_abuse_reports")),
    )
    op.create_index(
        op.f("ix_profile_abuse_reports_pet_id"), "profile_abuse_reports", ["pet_id"], unique=False
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(op.f("ix_push_tokens_session_id"), "push_tokens", ["session_id"], unique=False)
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "qr_tags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_qr_tags_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_qr_tags")),
        sa.UniqueConstraint("code", name=op.f("uq_qr_tags_code")),
    )
    op.create_index(op.f("ix_qr_tags_pet_id"), "qr_tags", ["pet_id"], unique=False)
    op.create_index(
        "uq_qr_tags_active_pet_id",
        "qr_tags",
        ["pet_id"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("finder_token_hash", sa.Text(), nullable=True),
        sa.Column("finder_user_id", sa.Text(), nullable=True),
        sa.Column("finder_name", sa.Text(), nullable=True),
        sa.Column("public_code", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("tag", "listing", name="threadsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("owner_emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["finder_user_id"],
            ["users.id"],
            name=op.f("fk_threads_finder_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_threads_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "finder_user_id", "pet_id", name=op.f("uq_threads_finder_user_id_pet_id")
        ),
        sa.UniqueConstraint(
            "pet_id", "finder_token_hash", name=op.f("uq_threads_pet_id_finder_token_hash")
        ),
    )
    op.create_table(
        "vet_info",
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("clinic_name", sa.Text(), nullable=True),
        sa.Column("clinic_phone", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_vet_info_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("pet_id", name=op.f("pk_vet_info")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum("finder", "owner", name="participantrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=True),
        sa.Column("contact_shared", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("seen_location", sa.Text(), nullable=True),
        sa.Column("is_quarantined", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_thread_id_sent_at"), "messages", ["thread_id", "sent_at"], unique=False
    )
    op.create_table(
        "notification_outbox",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "transport",
            sa.Enum("push", "email", name="transport", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "messages",
                "lost-alerts",
                "reminders",
                name="notificationcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["push_token"],
            ["push_tokens.token"],
            name=op.f("fk_notification_outbox_push_token"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_outbox_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_outbox")),
    )
    op.create_index(
        op.f("ix_notification_outbox_push_token"),
        "notification_outbox",
        ["push_token"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_outbox_transport_priority_id"),
        "notification_outbox",
        ["transport", "priority", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_outbox_user_id"), "notification_outbox", ["user_id"], unique=False
    )
    op.create_table(
        "pending_receipts",
        sa.Column("ticket_id", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["push_token"],
            ["push_tokens.token"],
            name=op.f("fk_pending_receipts_push_token"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("ticket_id", name=op.f("pk_pending_receipts")),
    )
    op.create_index(
        op.f("ix_pending_receipts_push_token"), "pending_receipts", ["push_token"], unique=False
    )
    op.create_table(
        "tag_scans",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("finder_token_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["lost_reports.id"],
            name=op.f("fk_tag_scans_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("report_id", "finder_token_hash", name=op.f("pk_tag_scans")),
    )
    op.create_table(
        "thread_abuse_reports",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reporter_role",
            sa.Enum("finder", "owner", name="participantrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_thread_abuse_reports_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("thread_id", "reporter_role", name=op.f("pk_thread_abuse_reports")),
    )
    op.create_table(
        "vet_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "vaccination",
                "visit",
                "medication",
                "allergy",
                "condition",
                name="vetrecordtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("next_due", sa.Date(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("attachment_photo_id", sa.Uuid(), nullable=True),
        sa.Column("next_reminder_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_photo_id"],
            ["photos.id"],
            name=op.f("fk_vet_records_attachment_photo_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["pet_id"], ["pets.id"], name=op.f("fk_vet_records_pet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vet_records")),
        sa.UniqueConstraint("attachment_photo_id", name=op.f("uq_vet_records_attachment_photo_id")),
    )
    op.create_index(
        op.f("ix_vet_records_next_reminder_date"),
        "vet_records",
        ["next_reminder_date"],
        unique=False,
    )
    op.create_index(op.f("ix_vet_records_pet_id"), "vet_records", ["pet_id"], unique=False)
    # Added last, because pets and photos reference each other.
    op.create_foreign_key(
        "fk_pets_cover_photo_id", "pets", "photos", ["cover_photo_id"], ["id"], ondelete="SET NULL"
    )
