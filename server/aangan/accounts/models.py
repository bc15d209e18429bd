from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.catalog.models import City
from aangan.clock import get_current_time
from aangan.database import Base
from aangan.enums import BudgetBand, ClimateZone, Role


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        # A deleted account frees its address at once, before the purge removes the row.
        Index("ix_users_email", "email", unique=True, postgresql_where=text("deleted_at IS NULL")),
        Index("ix_users_deleted_at", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    display_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.HOMEOWNER)
    city_id: Mapped[UUID | None] = mapped_column(ForeignKey("cities.id"))
    climate_zone: Mapped[ClimateZone | None]
    budget_band: Mapped[BudgetBand | None]
    has_pets: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]

    city: Mapped[City | None] = relationship()


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInChallenge(Base):
    """A mailed code. The row outlives the code because the rate limits count rows."""

    __tablename__ = "sign_in_challenges"
    __table_args__ = (
        Index(None, "email", "created_at"),
        Index(None, "client_ip", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    client_ip: Mapped[str]
    code_hmac: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    consumed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
