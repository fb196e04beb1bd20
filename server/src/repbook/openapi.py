"""The API's routes and their OpenAPI document. `python -m repbook.openapi` prints the document."""

import json
import sys

from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI

from repbook import health
from repbook.accounts import routes as account_routes
from repbook.activity import routes as activity_routes
from repbook.advisors import routes as advisor_routes
from repbook.alerts import routes as alert_routes
from repbook.auth import routes as auth_routes
from repbook.back_office import routes as back_office_routes
from repbook.clients import routes as client_routes
from repbook.deposits import routes as deposit_routes
from repbook.errors import ErrorBody, handle_validation_error
from repbook.holdings import routes as holding_routes
from repbook.market import routes as market_routes
from repbook.responses import SERVER_VERSION
from repbook.snapshots import routes as snapshot_routes

BLUEPRINTS = (
    health.blueprint,
    auth_routes.blueprint,
    advisor_routes.blueprint,
    client_routes.blueprint,
    account_routes.blueprint,
    activity_routes.blueprint,
    snapshot_routes.blueprint,
    holding_routes.blueprint,
    alert_routes.blueprint,
    deposit_routes.blueprint,
    back_office_routes.blueprint,
    market_routes.blueprint,
)

ERROR_RESPONSE = {
    "description": "The request was refused or failed.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
}


def create_api() -> OpenAPI:
    """Return a Flask application that has every route and no configuration yet."""
    api = OpenAPI(
        "repbook",
        info=Info(title="Repbook API", version=SERVER_VERSION),
        security_schemes={
            "accessToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
            "refreshToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
            "apiKey": {"type": "http", "scheme": "bearer"},
        },
        validation_error_model=ErrorBody,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    for blueprint in BLUEPRINTS:
        api.register_api(blueprint)
    return api


def render_document() -> str:
    document = create_api().api_doc
    for path_item in document["paths"].values():
        for operation in path_item.values():
            # flask-openapi3 declares 422 as an array; every error here is one ErrorBody.
            operation["responses"] |= {"422": ERROR_RESPONSE, "503": ERROR_RESPONSE}
            if "requestBody" in operation:
                operation["responses"]["413"] = ERROR_RESPONSE
    return json.dumps(document, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    sys.stdout.write(render_document())
