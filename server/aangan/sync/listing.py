"""The list response of a synced resource. An unchanged list is confirmed without reading rows."""

import json
from functools import cache
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import extract, func, select

from aangan.api.conditional import ConditionalJson, SchemaT
from aangan.database import db
from aangan.sync.models import SyncedRecord, Tombstone


def list_records(
    model: type[SyncedRecord], user_id: UUID, list_schema: type[SchemaT]
) -> ConditionalJson[SchemaT]:
    """Return the records of `user_id`, latest edit first.

    `list_schema.items` must be an `Iterable`, which Pydantic validates and serializes one item at
    a time: a request then never holds the objects of a whole list.
    """

    def load_list() -> SchemaT:
        table = model.__table__
        rows = db.session.connection().execute(
            select(table)
            .where(model.user_id == user_id)
            .order_by(model.updated_at.desc(), *table.primary_key)
        )
        return list_schema.model_validate({"items": (row._asdict() for row in rows)})

    version = f"{user_id} {_load_state_version(model, user_id)} {_describe_schema(list_schema)}"
    return ConditionalJson.from_version(version, load_list)


def _load_state_version(model: type[SyncedRecord], user_id: UUID) -> str:
    """Return a value that changes with every accepted write and never recurs.

    A write raises the sum of the records' and tombstones' timestamps. The exception is a deletion
    at the record's own timestamp, which lowers the record count.
    """
    tombstone_sum = select(func.sum(extract("epoch", Tombstone.updated_at))).where(
        Tombstone.user_id == user_id, Tombstone.record_key.startswith(f"{model.__tablename__}/")
    )
    aggregates = select(
        func.count(), func.sum(extract("epoch", model.updated_at)), tombstone_sum.scalar_subquery()
    ).where(model.user_id == user_id)
    return " ".join(map(str, db.session.execute(aggregates).one()))


@cache
def _describe_schema(list_schema: type[BaseModel]) -> str:
    """Part of the version, so that a release which changes the fields invalidates every ETag."""
    return json.dumps(list_schema.model_json_schema(mode="serialization"))
