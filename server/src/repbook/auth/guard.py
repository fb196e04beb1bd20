"""Authentication of every request that an advisor makes."""

from typing import cast

from flask import g, request
from flask_openapi3.blueprint import APIBlueprint

from repbook.advisors.models import Advisor
from repbook.auth.models import AdvisorSession
from repbook.auth.tokens import authenticate_access_token
from repbook.clock import get_current_time
from repbook.errors import ErrorBody


def create_advisor_blueprint(name: str) -> APIBlueprint:
    """Return a blueprint whose routes all require an active session."""
    blueprint = APIBlueprint(
        name,
        __name__,
        abp_security=[{"accessToken": []}],
        abp_responses={401: ErrorBody, 403: ErrorBody, 404: ErrorBody},
    )
    blueprint.before_request(require_active_session)
    return blueprint


def require_active_session() -> None:
    if request.method != "OPTIONS":
        g.advisor_session = authenticate_access_token(get_bearer_token(), get_current_time())
        g.advisor_id = g.advisor_session.advisor_id  # For the request log.


def get_bearer_token() -> str:
    """Return the request's bearer token, or an empty string, which matches no credential."""
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token if scheme.lower() == "bearer" else ""


def get_current_session() -> AdvisorSession:
    return cast(AdvisorSession, g.advisor_session)


def get_current_advisor() -> Advisor:
    return get_current_session().advisor
