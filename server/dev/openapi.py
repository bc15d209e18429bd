"""Writes server/openapi.json: `python -m dev.openapi`. Needs no database and no settings."""

import json

from flask import Flask

from aangan.api.openapi import build_openapi_document
from aangan.blueprints import register_blueprints
from aangan.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def write_openapi_document() -> None:
    app = Flask("aangan", static_folder=None)
    register_blueprints(app)
    document = json.dumps(build_openapi_document(app), indent=2, ensure_ascii=False)
    OPENAPI_PATH.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    write_openapi_document()
