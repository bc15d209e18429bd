from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aangan.database import Base


class SyncedRecord(Base):
    """A record that devices edit offline. `updated_at` is the client's time of the edit."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    updated_at: Mapped[datetime]


class Tombstone(Base):
    """The time of a record's deletion, kept so that an older write cannot restore it."""

    __tablename__ = "tombstones"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    record_key: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
