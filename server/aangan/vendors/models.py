from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.catalog.models import City
from aangan.database import Base, create_enum_array_type
from aangan.enums import MaterialCategory
from aangan.media.models import CatalogImageMixin


class Vendor(CatalogImageMixin, Base):
    """A listing. Its inbox belongs to whichever account `owner_user_id` currently names."""

    __tablename__ = "vendors"
    __table_args__ = (CheckConstraint("rating BETWEEN 0 AND 5", name="rating"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), index=True)
    categories: Mapped[list[MaterialCategory]] = mapped_column(
        create_enum_array_type(MaterialCategory)
    )
    # 0 means not rated.
    rating: Mapped[float] = mapped_column(default=0)
    phone_number: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    # The listing is catalog data and outlives its owner's account.
    owner_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )

    city: Mapped[City] = relationship(lazy="joined", innerjoin=True)

    @property
    def accepts_requests(self) -> bool:
        return self.active and self.owner_user_id is not None
