"""Conversations, messages and the daily count of model calls."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def create_enum(name, *values):
    return sa.Enum(*values, name=name, native_enum=False, create_constraint=True, length=32)


def create_parent_column(name, target):
    return sa.Column(name, sa.Uuid(), sa.ForeignKey(target, ondelete="CASCADE"), nullable=False)


def upgrade():
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_parent_column("user_id", "users.id"),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("preview", sa.Text()),
        sa.Column("cover_item_id", sa.Uuid()),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Index(None, "user_id", "updated_at", "id"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_parent_column("conversation_id", "conversations.id"),
        sa.Column("role", create_enum("messagerole", "user", "assistant"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "photo_id", sa.Uuid(), sa.ForeignKey("media.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("focus_item_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("item_refs", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status", create_enum("messagestatus", "sending", "sent", "failed"), nullable=False
        ),
        sa.Column(
            "reply_to_id", sa.Uuid(), sa.ForeignKey("messages.id", ondelete="CASCADE"), unique=True
        ),
        sa.Column("model_call_id", sa.Uuid()),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index(None, "conversation_id", "created_at", "id"),
    )
    op.create_table(
        "model_calls",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_parent_column("user_id", "users.id"),
        sa.Column("kind", create_enum("modelcallkind", "message", "note"), nullable=False),
        sa.Column("ist_date", sa.Date(), nullable=False),
        sa.Column("expires_at", TIMESTAMP),
        sa.Index(None, "user_id"),
    )


def downgrade():
    op.drop_table("model_calls")
    op.drop_table("messages")
    op.drop_table("conversations")
