from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.accounts.models import User
from aangan.api.language import Language
from aangan.clock import get_current_time
from aangan.database import Base
from aangan.quotes.statuses import REPLIED_STATUSES, QuoteStatus
from aangan.vendors.models import Vendor


class Timeline(StrEnum):
    WITHIN_1_MONTH = "within_1_month"
    ONE_TO_THREE_MONTHS = "1_to_3_months"
    LATER = "later"


class QuoteRequest(Base):
    __tablename__ = "quote_requests"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "vendor_id", "created_at", "id"),
        Index(None, "vendor_id", "status"),
        Index(
            "ix_quote_requests_open",
            "user_id",
            "vendor_id",
            unique=True,
            postgresql_where=text("status IN ('sent', 'viewed')"),
        ),
        CheckConstraint("(status = 'quoted') = (reply_amount_inr IS NOT NULL)", name="amount"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id"))
    estimate_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("estimates.id", ondelete="SET NULL"), index=True
    )
    # An EstimateSchema object as of the request. Later edits to the estimate do not change it.
    estimate_snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    description: Mapped[str]
    timeline: Mapped[Timeline]
    contact_time: Mapped[str]
    mobile_number: Mapped[str | None]
    homeowner_language: Mapped[Language] = mapped_column(Text)

    status: Mapped[QuoteStatus] = mapped_column(default=QuoteStatus.SENT)
    reply_amount_inr: Mapped[int | None]
    previous_amount_inr: Mapped[int | None]
    reply_note: Mapped[str | None]
    decline_reason: Mapped[str | None]
    homeowner_read_at: Mapped[datetime | None]
    # Set between the deletion of the homeowner's account and its purge.
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    homeowner: Mapped[User] = relationship()
    vendor: Mapped[Vendor] = relationship()

    @property
    def has_unread_reply(self) -> bool:
        return self.status in REPLIED_STATUSES and self.homeowner_read_at is None
