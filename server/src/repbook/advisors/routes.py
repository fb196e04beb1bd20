"""The signed-in advisor's own record."""

from flask import Response

from repbook.advisors import profile
from repbook.advisors.schemas import Advisor, AdvisorUpdate
from repbook.auth.guard import create_advisor_blueprint, get_current_session
from repbook.clock import get_current_time
from repbook.responses import create_json_response

blueprint = create_advisor_blueprint("advisors")


@blueprint.get("/me", responses={200: Advisor})
def get_profile() -> Response:
    """Read the advisor, their settings and the firm's deposit policy."""
    return create_json_response(profile.build_profile(get_current_session()))


@blueprint.patch("/me", responses={200: Advisor})
def update_profile(body: AdvisorUpdate) -> Response:
    """Change the given settings and leave the others."""
    session = get_current_session()
    profile.update_profile(session, body, get_current_time())
    return create_json_response(profile.build_profile(session))
