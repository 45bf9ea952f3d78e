"""Create the account and record tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    create_account_tables()
    create_record_tables()
    # Keep a typical run (2.5 KB) uncompressed: compression took a quarter of the insert time.
    op.execute("ALTER TABLE runs SET (toast_tuple_target = 8160)")


def downgrade() -> None:
    for table_name in (
        "profiles",
        "reports",
        "skips",
        "runs",
        "photos",
        "taps",
        "locations",
        "contacts",
        "projects",
        "rate_limit_attempts",
        "password_reset_codes",
        "users",
    ):
        op.drop_table(table_name)


def create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("password_hash", sa.Text, nullable=False),
        sa.Column("token_version", sa.Integer, nullable=False, server_default="0"),
        sa.Column("last_synced_at", TIMESTAMP),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
    )
    op.create_table(
        "password_reset_codes",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("guess_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "rate_limit_attempts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("key", sa.Text, nullable=False, index=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )


def create_record_tables() -> None:
    create_synced_table(
        "projects",
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("customer_name", sa.Text, nullable=False),
        sa.Column("street", sa.Text, nullable=False),
        sa.Column("postcode", sa.Text, nullable=False),
        sa.Column("city", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("completed_at", TIMESTAMP),
        sa.Column("heater_reset", sa.Boolean),
        sa.Column("scald_protection_restored", sa.Boolean),
        sa.Column("hot_water_drained", sa.Boolean),
    )
    create_synced_table(
        "contacts",
        sa.Column("project_id", sa.Uuid, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("role", sa.Text),
        sa.Column("phone", sa.Text),
        sa.Column("email", sa.Text),
        sa.Column("sort_index", sa.Integer, nullable=False),
    )
    create_synced_table(
        "locations",
        sa.Column("project_id", sa.Uuid, nullable=False),
        sa.Column("parent_id", sa.Uuid),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("sort_index", sa.Integer, nullable=False),
    )
    create_synced_table(
        "taps",
        sa.Column("project_id", sa.Uuid, nullable=False),
        sa.Column("location_id", sa.Uuid, nullable=False),
        sa.Column("label", sa.Text, nullable=False),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("notes", sa.Text, nullable=False),
        sa.Column("sort_index", sa.Integer, nullable=False),
    )
    create_synced_table(
        "photos",
        sa.Column("tap_id", sa.Uuid, nullable=False),
        sa.Column("remote_key", sa.Text),
        sa.Column("taken_at", TIMESTAMP, nullable=False),
    )
    create_synced_table(
        "runs",
        sa.Column("tap_id", sa.Uuid, nullable=False),
        sa.Column("attempt_no", sa.Integer, nullable=False),
        sa.Column("device_id", sa.Text, nullable=False),
        sa.Column("started_wait_at", TIMESTAMP, nullable=False),
        sa.Column("log_start_at", TIMESTAMP),
        sa.Column("log_end_at", TIMESTAMP),
        sa.Column("result", sa.Text, nullable=False),
        sa.Column("fail_reason", sa.Text),
        sa.Column("min_c", sa.Double),
        sa.Column("max_c", sa.Double),
        sa.Column("mean_c", sa.Double),
        sa.Column("checklist_done", sa.Boolean, nullable=False),
        sa.Column("reading_times_ms", sa.ARRAY(sa.Integer), nullable=False),
        sa.Column("reading_temps_c", sa.ARRAY(sa.Double), nullable=False),
        sa.Column("probe_name", sa.Text, nullable=False),
        sa.Column("probe_firmware", sa.Text, nullable=False),
        sa.Column("probe_serial", sa.Text, nullable=False),
        sa.Column("phone_name", sa.Text, nullable=False),
        sa.Column("technician_name", sa.Text, nullable=False),
        sa.Column("is_simulated", sa.Boolean, nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer, nullable=False),
        sa.Column("sort_timestamp", TIMESTAMP, nullable=False),
    )
    create_synced_table(
        "skips",
        sa.Column("tap_id", sa.Uuid, nullable=False),
        sa.Column("note", sa.Text, nullable=False),
        sa.Column("skipped_at", TIMESTAMP, nullable=False),
        sa.Column("sort_timestamp", TIMESTAMP, nullable=False),
    )
    create_synced_table(
        "reports",
        sa.Column("project_id", sa.Uuid, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("remote_key", sa.Text),
        sa.Column("tap_count", sa.Integer, nullable=False),
        sa.Column("passed_count", sa.Integer, nullable=False),
        sa.Column("results_hash", sa.Text, nullable=False),
        sa.Column("language", sa.Text, nullable=False),
    )
    create_synced_table(
        "profiles",
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("company", sa.Text, nullable=False),
        sa.Column("logo_key", sa.Text),
    )


def create_synced_table(table_name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        table_name,
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("id", sa.Uuid),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("deleted", sa.Boolean, nullable=False),
        sa.Column("synced_at", TIMESTAMP, nullable=False),
        sa.Column("json_bytes", sa.Integer, nullable=False),
        *columns,
        sa.PrimaryKeyConstraint("owner_id", "id"),
    )
    op.create_index(f"ix_{table_name}_owner_id_synced_at", table_name, ["owner_id", "synced_at"])
