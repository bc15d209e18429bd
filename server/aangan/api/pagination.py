"""Keyset pagination, newest first, over a timestamp column and a UUID column."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from aangan.api.schemas import RequestSchema
from aangan.database import db

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

RowT = TypeVar("RowT")

# The last row's timestamp in microseconds since EPOCH, and its ID.
Cursor = Annotated[str, Field(pattern=r"^[0-9]{1,16}_[0-9a-f]{32}$")]


class PageQuery(RequestSchema):
    cursor: Cursor | None = None


@dataclass(frozen=True)
class Page(Generic[RowT]):
    items: list[RowT]
    next_cursor: str | None


def fetch_page(
    statement: Select[RowT],
    timestamp_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
    page_size: int,
) -> Page[RowT]:
    if cursor:
        microseconds, last_id = cursor.split("_")
        position = tuple_(literal(EPOCH + int(microseconds) * MICROSECOND), literal(UUID(last_id)))
        statement = statement.where(tuple_(timestamp_column, id_column) < position)
    ordered = statement.order_by(timestamp_column.desc(), id_column.desc())
    rows = list(db.session.scalars(ordered.limit(page_size + 1)))
    if len(rows) <= page_size:
        return Page(rows, None)
    last_row = rows[page_size - 1]
    last_microseconds = (getattr(last_row, timestamp_column.key) - EPOCH) // MICROSECOND
    return Page(rows[:page_size], f"{last_microseconds}_{getattr(last_row, id_column.key).hex}")
