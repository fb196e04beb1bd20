"""The client routes."""

from flask import Response

from repbook.auth.guard import create_advisor_blueprint, get_current_advisor
from repbook.clients import service
from repbook.clients.schemas import Client, ClientList, ClientPath
from repbook.responses import create_conditional_response, create_json_response

blueprint = create_advisor_blueprint("clients")


@blueprint.get("/clients", responses={200: ClientList, 304: None})
def list_clients() -> Response:
    """List the advisor's clients, each with its open accounts."""
    advisor = get_current_advisor()
    return create_conditional_response(
        f"{advisor.id}-{advisor.data_version}", lambda: service.list_clients(advisor.id)
    )


@blueprint.get("/clients/<int:client_id>", responses={200: Client})
def get_client(path: ClientPath) -> Response:
    """Read one client with its open accounts."""
    return create_json_response(service.get_client(get_current_advisor().id, path.client_id))
