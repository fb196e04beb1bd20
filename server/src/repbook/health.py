"""The load balancer's health check."""

from typing import Literal

from flask import Response
from flask_openapi3.blueprint import APIBlueprint
from sqlalchemy import select

from repbook.database import db
from repbook.responses import create_json_response
from repbook.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health", responses={200: Health})
def get_health() -> Response:
    """Answer 200 when the database answers."""
    db.session.execute(select(1))
    return create_json_response(Health())
