"""The load balancer's health check."""

from typing import Literal

from flask import Response
from flask_openapi3.blueprint import APIBlueprint

from repbook.context import get_cipher
from repbook.responses import create_json_response
from repbook.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health", responses={200: Health})
def get_health() -> Response:
    """Answer 200 when the database answers and the encryption key matches its data."""
    get_cipher()  # Queries the database to verify the key.
    return create_json_response(Health())
