"""The declarative base, the scoped session and the column types that models share."""

import enum
from datetime import datetime
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import ARRAY, DateTime, Double, Enum, MetaData, Text, Uuid, func, select
from sqlalchemy.orm import DeclarativeBase, registry

CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}
MAX_ENUM_VALUE_LENGTH = 32


def _get_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


def _create_enum_type(enum_class: type[enum.Enum], *, create_constraint: bool) -> Enum:
    # VARCHAR instead of a native enum type, which would outlive its table in a downgrade.
    return Enum(
        enum_class,
        native_enum=False,
        length=MAX_ENUM_VALUE_LENGTH,
        create_constraint=create_constraint,
        values_callable=_get_enum_values,
    )


def create_enum_array_type(enum_class: type[enum.StrEnum]) -> ARRAY[str]:
    return ARRAY(_create_enum_type(enum_class, create_constraint=False))


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            str: Text(),
            float: Double(),
            datetime: DateTime(timezone=True),
            enum.StrEnum: _create_enum_type(enum.Enum, create_constraint=True),
            list[str]: ARRAY(Text()),
            list[UUID]: ARRAY(Uuid()),
        },
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def enable_autocommit() -> None:
    """Omit BEGIN and ROLLBACK until the session ends or commits. Call before its first statement.

    At READ COMMITTED, a transaction changes nothing for statements that take no lock.
    """
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def acquire_transaction_lock(lock_name: str) -> None:
    """Block until the advisory lock `lock_name` is held. Commit or rollback releases it."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))
