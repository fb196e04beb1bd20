"""The client routes."""

from flask import Response

from repbook.auth.guard import get_current_advisor
from repbook.clients import service
from repbook.clients.schemas import ClientDetail, ClientList, ClientPath
from repbook.consistent_reads import create_client_data_blueprint
from repbook.responses import create_conditional_response, create_json_response
from repbook.scope import get_scope_version

blueprint = create_client_data_blueprint("clients")


@blueprint.get("/clients", responses={200: ClientList, 304: None})
def list_clients() -> Response:
    """List the advisor's clients, each with its open accounts."""
    advisor_id = get_current_advisor().id
    return create_conditional_response(
        get_scope_version(advisor_id), lambda: {"items": service.list_clients(advisor_id)}
    )


@blueprint.get("/clients/<int:client_id>", responses={200: ClientDetail})
def get_client(path: ClientPath) -> Response:
    """Read one client with its open accounts."""
    return create_json_response(service.get_client(get_current_advisor().id, path.client_id))
