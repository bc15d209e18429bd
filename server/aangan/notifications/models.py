from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.clock import get_current_time
from aangan.database import Base
from aangan.quotes.models import QuoteRequest


class NotificationKind(StrEnum):
    REQUESTED = auto()
    WITHDRAWN = auto()
    QUOTED = auto()
    CORRECTED = auto()
    DECLINED = auto()


class Notification(Base):
    """An unsent mail. Its recipient and text are derived from the request at delivery."""

    __tablename__ = "notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    quote_request_id: Mapped[UUID] = mapped_column(
        ForeignKey("quote_requests.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

    quote_request: Mapped[QuoteRequest] = relationship()
