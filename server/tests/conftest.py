import os
from datetime import datetime
from uuid import uuid4

import flask_migrate
import pytest
import time_machine
from sqlalchemy import text

from aangan.app import create_app
from aangan.assistant.model_calls import IST
from aangan.catalog.models import CatalogVersion
from aangan.catalog.starter_import import import_starter_catalog
from aangan.clock import get_current_time
from aangan.database import Base, db
from aangan.dependencies import Dependencies
from aangan.enums import Role
from aangan.media.storage import DirectoryStorage
from aangan.settings import Settings
from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.fake_model import FakeModel
from tests.factories import create_user
from tests.support import SECRET_KEY, SIGN_IN_CODE, ApiClient, RecordingMailer, create_client

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")


def build_settings(database_url, **overrides):
    defaults = {
        "database_url": database_url,
        # On a slow machine, the requests of a concurrency test wait long for a pooled connection.
        "database_timeout_seconds": 60,
        "secret_key": SECRET_KEY,
    }
    return Settings(**defaults | overrides)


@pytest.fixture(scope="session", autouse=True)
def isolated_environment():
    """Keeps the developer's environment variables out of the settings under test."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for field_name in Settings.model_fields:
            monkeypatch.delenv(field_name.upper(), raising=False)
        # Otherwise httpx and websocket-client would reach the tests' servers through HTTP_PROXY.
        monkeypatch.setenv("no_proxy", "*")
        yield


@pytest.fixture(scope="session")
def database_url(tmp_path_factory):
    """A migrated database that only this test process uses."""
    url = replace_database_name(SERVER_URL, f"aangan_test_{uuid4().hex[:12]}")
    create_database_if_missing(url)
    try:
        storage = DirectoryStorage(tmp_path_factory.mktemp("media"))
        dependencies = Dependencies(FakeModel(), RecordingMailer(), storage, lambda: SIGN_IN_CODE)
        app = create_app(build_settings(url), dependencies)
        with app.app_context():
            flask_migrate.upgrade()
            db.engine.dispose()
        yield url
    finally:
        drop_database(url)


@pytest.fixture
def settings_overrides():
    """Override or parametrize this fixture to change settings."""
    return {}


@pytest.fixture
def settings(database_url, settings_overrides):
    return build_settings(database_url, **settings_overrides)


@pytest.fixture
def assistant_model():
    return FakeModel()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def dependencies(assistant_model, mailer, media_directory):
    return Dependencies(
        assistant_model=assistant_model,
        mailer=mailer,
        media_storage=DirectoryStorage(media_directory),
        generate_sign_in_code=lambda: SIGN_IN_CODE,
    )


@pytest.fixture
def app(settings, dependencies):
    """The application on empty tables, with an app context pushed for the test's own queries."""
    app = create_app(settings, dependencies)
    app.test_client_class = ApiClient
    with app.app_context():
        delete_all_rows()
        yield app
        db.session.remove()
        db.engine.dispose()


def delete_all_rows():
    tables = [
        table for table in Base.metadata.sorted_tables if table is not CatalogVersion.__table__
    ]
    db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in reversed(tables))))
    db.session.commit()


@pytest.fixture
def clock():
    """Starts at noon IST, so that no test crosses midnight by accident."""
    today = get_current_time().astimezone(IST).date()
    noon = datetime(today.year, today.month, today.day, 12, tzinfo=IST)
    with time_machine.travel(noon.timestamp()) as clock:
        yield clock


@pytest.fixture
def starter_catalog(app):
    import_starter_catalog()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def client(user):
    """Signed in as `user`, a homeowner."""
    return create_client(user)


@pytest.fixture
def other_client(app):
    """Signed in as a homeowner other than `user`."""
    return create_client(create_user())


@pytest.fixture
def curator(app):
    return create_user(role=Role.CURATOR)


@pytest.fixture
def curator_client(curator):
    return create_client(curator)
