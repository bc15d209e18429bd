import jwt
from flask import Flask
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from pydantic_core import from_json, to_json
from werkzeug.middleware.proxy_fix import ProxyFix

from aangan.accounts.access import enforce_access
from aangan.accounts.commands import commands as account_commands
from aangan.api.errors import register_error_handlers
from aangan.blueprints import register_blueprints
from aangan.catalog.commands import commands as catalog_commands
from aangan.database import db
from aangan.dependencies import Dependencies
from aangan.settings import SERVER_DIRECTORY, Settings

MAX_JSON_BODY_BYTES = 64 * 1024


def create_app(settings: Settings, dependencies: Dependencies) -> Flask:
    app = Flask("aangan", static_folder=None)
    app.extensions["aangan.settings"] = settings
    app.extensions["aangan.dependencies"] = dependencies
    app.config.update(
        JWT_SECRET_KEY=jwt.Key.load(settings.secret_key.get_secret_value(), "HS256"),
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "connect_args": {"connect_timeout": settings.database_timeout_seconds},
            # Keeps users' text out of logged exceptions.
            "hide_parameters": True,
            "json_deserializer": from_json,
            "json_serializer": to_json,
            "max_overflow": 0,
            "pool_pre_ping": True,
            "pool_size": settings.database_pool_size,
            "pool_timeout": settings.database_timeout_seconds,
        },
    )
    # Assigning to wsgi_app is Flask's documented way to install middleware.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )

    db.init_app(app)
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    JWTManager(app)

    app.before_request(enforce_access)
    register_blueprints(app)
    register_error_handlers(app)
    app.cli.add_command(account_commands)
    app.cli.add_command(catalog_commands)
    return app
