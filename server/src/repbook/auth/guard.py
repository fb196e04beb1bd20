"""Authentication of every request that an advisor makes."""

from http import HTTPStatus
from typing import cast

from flask import g, request
from flask_jwt_extended import get_jwt_identity, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_openapi3.blueprint import APIBlueprint
from jwt import PyJWTError

from repbook.advisors.models import Advisor
from repbook.auth.models import AdvisorSession
from repbook.auth.sessions import has_ended
from repbook.clock import get_current_time
from repbook.database import db
from repbook.errors import ApiError, ErrorBody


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
    if request.method == "OPTIONS":
        return
    try:
        verify_jwt_in_request()
    except (JWTExtendedException, PyJWTError) as error:
        message = "The bearer token is missing, invalid or expired."
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_token", message) from error
    session = db.session.get(AdvisorSession, get_jwt_identity())
    if session is None or has_ended(session, get_current_time()):
        raise ApiError(HTTPStatus.UNAUTHORIZED, "session_ended", "The session has ended.")
    g.advisor_session = session


def get_current_advisor() -> Advisor:
    return cast(AdvisorSession, g.advisor_session).advisor
