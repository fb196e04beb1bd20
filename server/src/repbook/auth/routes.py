"""The authentication routes, grouped by the credential that they require."""

from flask import Response, g, request
from flask_openapi3.blueprint import APIBlueprint

from repbook.auth import biometrics, service
from repbook.auth.guard import create_advisor_blueprint, get_bearer_token, get_current_session
from repbook.auth.schemas import (
    Challenge,
    ChallengeRequest,
    CodeRequest,
    LoginRequest,
    SignInResult,
    TokenPair,
    UnlockSecret,
    VerifyRequest,
)
from repbook.auth.tokens import decode_claims
from repbook.clock import get_current_time
from repbook.context import get_settings
from repbook.errors import ErrorBody
from repbook.extensions import limiter
from repbook.responses import create_empty_response, create_json_response

sign_in_blueprint = APIBlueprint(
    "sign_in", __name__, abp_responses={401: ErrorBody, 423: ErrorBody, 429: ErrorBody}
)
limit_by_address = limiter.limit(lambda: get_settings().sign_in_rate_limit)


@sign_in_blueprint.post("/auth/login", responses={200: Challenge})
@limit_by_address
def start_sign_in(body: LoginRequest) -> Response:
    """Check a user ID and password, and ask for the second factor."""
    challenge = service.start_sign_in(body.user_id, body.password, get_current_time())
    return create_json_response(challenge)


@sign_in_blueprint.post("/auth/resend", responses={200: Challenge, 409: ErrorBody})
@limit_by_address
def resend_code(body: ChallengeRequest) -> Response:
    """Replace the SMS code of a sign-in or step-up challenge."""
    return create_json_response(service.resend_code(body.challenge_id, get_current_time()))


@sign_in_blueprint.post("/auth/verify", responses={200: SignInResult})
@limit_by_address
def complete_sign_in(body: VerifyRequest) -> Response:
    """Check the second factor and start a session."""
    return create_json_response(service.complete_sign_in(body, get_current_time()))


refresh_blueprint = APIBlueprint(
    "refresh", __name__, abp_security=[{"refreshToken": []}], abp_responses={401: ErrorBody}
)


@refresh_blueprint.before_request
def require_refresh_token() -> None:
    if request.method != "OPTIONS":
        g.refresh_claims = decode_claims(get_bearer_token(), "refresh")


@refresh_blueprint.post("/auth/refresh", responses={200: TokenPair, 403: ErrorBody})
def refresh_tokens() -> Response:
    """Exchange the refresh token of an active session. This does not count as activity."""
    return create_json_response(service.refresh_tokens(g.refresh_claims, get_current_time()))


@refresh_blueprint.post("/auth/unlock", responses={200: TokenPair})
def unlock_session(body: UnlockSecret) -> Response:
    """Exchange the refresh token and the device's unlock secret, and reopen a locked session."""
    token_pair = service.unlock_session(g.refresh_claims, body.unlock_secret, get_current_time())
    return create_json_response(token_pair)


session_blueprint = create_advisor_blueprint("session")


@session_blueprint.post("/auth/heartbeat", responses={204: None})
def record_heartbeat() -> Response:
    """Report a touch or keystroke, which postpones the inactivity lock."""
    service.record_heartbeat(get_current_session(), get_current_time())
    return create_empty_response()


@session_blueprint.post("/auth/step-up", responses={200: Challenge, 423: ErrorBody, 429: ErrorBody})
def start_step_up() -> Response:
    """Ask for a fresh second factor within the session."""
    return create_json_response(service.start_step_up(get_current_session(), get_current_time()))


@session_blueprint.post("/auth/step-up/verify", responses={204: None, 423: ErrorBody})
def complete_step_up(body: CodeRequest) -> Response:
    """Check a step-up code. A wrong code counts toward the account lock."""
    service.complete_step_up(get_current_session(), body, get_current_time())
    return create_empty_response()


@session_blueprint.post("/auth/biometrics", responses={200: UnlockSecret})
def enable_biometrics() -> Response:
    """Issue this device's unlock secret. Needs a second factor from the last 5 minutes."""
    unlock_secret = biometrics.enroll_device(get_current_session(), get_current_time())
    return create_json_response(UnlockSecret(unlock_secret=unlock_secret))


@session_blueprint.delete("/auth/biometrics", responses={204: None})
def disable_biometrics() -> Response:
    """Invalidate this device's unlock secret."""
    biometrics.unenroll_device(get_current_session())
    return create_empty_response()


blueprint = APIBlueprint("auth", __name__)
blueprint.register_api(sign_in_blueprint)
blueprint.register_api(refresh_blueprint)
blueprint.register_api(session_blueprint)


@blueprint.post(
    "/auth/logout",
    security=[{"accessToken": []}, {"refreshToken": []}],
    responses={204: None, 401: ErrorBody},
)
def sign_out() -> Response:
    """End the session of either token, even if the session is locked or has already ended."""
    service.sign_out(decode_claims(get_bearer_token(), "access", "refresh"), get_current_time())
    return create_empty_response()
