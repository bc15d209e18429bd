from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from aangan.api.operations import operation
from aangan.api.schemas import ResponseSchema
from aangan.database import db

blueprint = Blueprint("health", __name__)


class Health(ResponseSchema):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@operation(public=True)
def get_health() -> Health:
    """Responds with 503 while the database is unreachable."""
    db.session.execute(select(1))
    return Health()
