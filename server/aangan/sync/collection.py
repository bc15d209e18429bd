"""Last-write-wins storage for favorites, air kits, estimates and moodboards."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import func, select

from aangan.api.errors import ApiError, NotFoundError
from aangan.database import acquire_transaction_lock, db
from aangan.sync.models import SyncedRecord, Tombstone
from aangan.sync.schemas import SyncedWrite

RecordT = TypeVar("RecordT", bound=SyncedRecord)
PrimaryKey = Mapping[str, object]


class StaleWriteError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "stale_write", "A newer change was kept")


@dataclass(frozen=True)
class RecordLimit:
    max_count: int
    plural_name: str


@dataclass(frozen=True)
class SyncedCollection(Generic[RecordT]):
    """A key holds a live record or a tombstone, whichever has the latest `updated_at`.

    A deletion wins a tie with a write, so the result never depends on the order of arrival.
    """

    model: type[RecordT]
    limit: RecordLimit | None = None

    def put_record(self, user_id: UUID, key: PrimaryKey, write: SyncedWrite) -> RecordT:
        """Create or replace the record. The fields of `write` are the model's column names."""
        record = self._lock_record(user_id, key)
        if record is None:
            self._remove_older_tombstone(user_id, key, write.updated_at)
            self._enforce_limit(user_id)
            record = self.model(**{**key, "user_id": user_id})
            db.session.add(record)
        elif write.updated_at < record.updated_at:
            raise StaleWriteError
        elif write.updated_at == record.updated_at:
            return record

        for column_name, value in write.model_dump(by_alias=False).items():
            setattr(record, column_name, value)
        db.session.commit()
        return record

    def delete_record(self, user_id: UUID, key: PrimaryKey, deleted_at: datetime) -> None:
        record = self._lock_record(user_id, key)
        current_state = record or self._find_tombstone(user_id, key)
        if current_state and deleted_at < current_state.updated_at:
            raise StaleWriteError
        if record:
            db.session.delete(record)
        db.session.merge(
            Tombstone(user_id=user_id, record_key=self._format_key(key), updated_at=deleted_at)
        )
        db.session.commit()

    def _lock_record(self, user_id: UUID, key: PrimaryKey) -> RecordT | None:
        # One lock per user and collection also covers absent rows and the record limit.
        acquire_transaction_lock(f"sync:{self.model.__tablename__}:{user_id}")
        record = db.session.get(self.model, dict(key))
        if record and record.user_id != user_id:
            raise NotFoundError
        return record

    def _format_key(self, key: PrimaryKey) -> str:
        return "/".join([self.model.__tablename__, *(str(key[name]) for name in sorted(key))])

    def _find_tombstone(self, user_id: UUID, key: PrimaryKey) -> Tombstone | None:
        return db.session.get(Tombstone, (user_id, self._format_key(key)))

    def _remove_older_tombstone(self, user_id: UUID, key: PrimaryKey, written_at: datetime) -> None:
        tombstone = self._find_tombstone(user_id, key)
        if tombstone is None:
            return
        if written_at <= tombstone.updated_at:
            raise StaleWriteError
        db.session.delete(tombstone)

    def _enforce_limit(self, user_id: UUID) -> None:
        if self.limit is None:
            return
        record_count = db.session.execute(
            select(func.count()).where(self.model.user_id == user_id)
        ).scalar_one()
        if record_count >= self.limit.max_count:
            raise ApiError(
                409,
                "limit_reached",
                f"You can keep up to {self.limit.max_count} {self.limit.plural_name}. "
                "Delete one to save another",
            )
