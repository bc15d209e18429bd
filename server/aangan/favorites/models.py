from uuid import UUID

from sqlalchemy import ForeignKey, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from aangan.enums import ItemType
from aangan.sync.models import SyncedRecord


class Favorite(SyncedRecord):
    __tablename__ = "favorites"
    __table_args__ = (PrimaryKeyConstraint("user_id", "item_type", "item_id"),)

    # Redeclared without an index: the primary key starts with this column.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    item_type: Mapped[ItemType]
    item_id: Mapped[UUID]
