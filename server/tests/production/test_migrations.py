import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from aangan.database import Base, db


def get_schema_differences():
    with db.engine.connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def test_migrations_match_models(app):
    assert get_schema_differences() == []


@pytest.mark.usefixtures("starter_catalog")
def test_downgrade_removes_every_table_and_upgrade_restores_schema():
    flask_migrate.downgrade(revision="base")
    remaining_tables = inspect(db.engine).get_table_names()
    flask_migrate.upgrade()

    assert remaining_tables == ["alembic_version"]
    assert get_schema_differences() == []


def test_every_foreign_key_to_users_leads_an_index(app):
    inspector = inspect(db.engine)
    unindexed_columns = []
    for table in Base.metadata.sorted_tables:
        column_lists = [index["column_names"] for index in inspector.get_indexes(table.name)]
        column_lists.append(inspector.get_pk_constraint(table.name)["constrained_columns"])
        leading_columns = {columns[0] for columns in column_lists}
        unindexed_columns += [
            str(key.parent)
            for key in table.foreign_keys
            if key.target_fullname == "users.id" and key.parent.name not in leading_columns
        ]

    assert unindexed_columns == []
