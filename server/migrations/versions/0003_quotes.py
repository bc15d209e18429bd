"""Vendors, quote requests and the notification outbox."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)


def create_enum(name, values):
    return sa.Enum(*values.split(), name=name, native_enum=False, create_constraint=True, length=32)


def create_vendors_table():
    op.create_table(
        "vendors",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Uuid(), sa.ForeignKey("cities.id"), nullable=False, index=True),
        sa.Column("categories", sa.ARRAY(sa.String(32)), nullable=False),
        sa.Column("rating", sa.Double(), nullable=False),
        sa.Column("phone_number", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "owner_user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), unique=True
        ),
        sa.Column("image_id", sa.Uuid(), sa.ForeignKey("media.id")),
        sa.CheckConstraint("rating BETWEEN 0 AND 5", name="rating"),
    )


def create_quote_requests_table():
    timeline = create_enum("timeline", "within_1_month 1_to_3_months later")
    status = create_enum("quotestatus", "sent viewed quoted declined withdrawn")
    op.create_table(
        "quote_requests",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("vendor_id", sa.Uuid(), sa.ForeignKey("vendors.id"), nullable=False),
        sa.Column(
            "estimate_id", sa.Uuid(), sa.ForeignKey("estimates.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("estimate_snapshot", JSONB()),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("timeline", timeline, nullable=False),
        sa.Column("contact_time", sa.Text(), nullable=False),
        sa.Column("mobile_number", sa.Text()),
        sa.Column("homeowner_language", sa.Text(), nullable=False),
        sa.Column("status", status, nullable=False),
        sa.Column("reply_amount_inr", sa.Integer()),
        sa.Column("previous_amount_inr", sa.Integer()),
        sa.Column("reply_note", sa.Text()),
        sa.Column("decline_reason", sa.Text()),
        sa.Column("homeowner_read_at", TIMESTAMP),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint("(status = 'quoted') = (reply_amount_inr IS NOT NULL)", name="amount"),
        sa.Index(None, "user_id", "created_at", "id"),
        sa.Index(None, "vendor_id", "created_at", "id"),
        sa.Index(None, "vendor_id", "status"),
        sa.Index(
            "ix_quote_requests_open",
            "user_id",
            "vendor_id",
            unique=True,
            postgresql_where=sa.text("status IN ('sent', 'viewed')"),
        ),
    )


def create_notifications_table():
    kind = create_enum("notificationkind", "requested withdrawn quoted corrected declined")
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "quote_request_id",
            sa.Uuid(),
            sa.ForeignKey("quote_requests.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("kind", kind, nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False, index=True),
    )


def upgrade():
    create_vendors_table()
    create_quote_requests_table()
    create_notifications_table()


def downgrade():
    for table_name in ("notifications", "quote_requests", "vendors"):
        op.drop_table(table_name)
