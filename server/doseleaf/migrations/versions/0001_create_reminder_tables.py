"""Create the reminder tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "reminder_registrations",
        sa.Column("secret_hash", sa.String(64), primary_key=True),
        sa.Column("device_address", sa.String(1024), nullable=False),
        sa.Column("platform", sa.String(16), nullable=False),
        sa.Column("time_zone", sa.String(64), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.UniqueConstraint("device_address"),
    )
    op.create_table(
        "reminder_entries",
        sa.Column("id", sa.BigInteger().with_variant(sa.Integer(), "sqlite"), primary_key=True),
        sa.Column("secret_hash", sa.String(64), nullable=False),
        sa.Column("entry_id", sa.String(32), nullable=False),
        sa.Column("item_name", sa.String(120), nullable=False),
        sa.Column("times", sa.JSON(), nullable=False),
        sa.Column("days_of_week", sa.JSON(), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("course_end", sa.Date()),
        sa.Column("push_start_at", sa.DateTime(), nullable=False),
        sa.Column("push_end_at", sa.DateTime()),
        sa.Column("last_sent_local_time", sa.DateTime()),
        sa.Column("due_at", sa.DateTime(), nullable=False),
        sa.Column("leased_until", sa.DateTime()),
        sa.ForeignKeyConstraint(
            ["secret_hash"], ["reminder_registrations.secret_hash"], ondelete="CASCADE"
        ),
        sa.UniqueConstraint("secret_hash", "entry_id"),
        sqlite_autoincrement=True,
    )
    op.create_index("ix_reminder_entries_due_at", "reminder_entries", ["due_at"])


def downgrade() -> None:
    op.drop_table("reminder_entries")
    op.drop_table("reminder_registrations")
