"""Every way in which authentication can refuse a request."""

from enum import Enum
from http import HTTPStatus

from repbook.errors import ApiError


class AuthErrorCode(Enum):
    """An HTTP status and a message. The member's name, in lower case, is the error's `code`."""

    INVALID_CREDENTIALS = HTTPStatus.UNAUTHORIZED, "Invalid credentials"
    INVALID_CODE = HTTPStatus.UNAUTHORIZED, "That code is incorrect or was already used."
    CHALLENGE_EXPIRED = HTTPStatus.UNAUTHORIZED, "That code has expired. Start again."
    ACCOUNT_LOCKED = HTTPStatus.LOCKED, "This account is locked after too many failed attempts."
    INVALID_TOKEN = HTTPStatus.UNAUTHORIZED, "The bearer token is missing, invalid or expired."
    SESSION_EXPIRED = HTTPStatus.UNAUTHORIZED, "Sessions end after 12 hours. Sign in again."
    SESSION_ENDED = HTTPStatus.UNAUTHORIZED, "The session has ended. Sign in again."
    SESSION_LOCKED = HTTPStatus.FORBIDDEN, "The session is locked after inactivity."
    INVALID_UNLOCK_SECRET = HTTPStatus.UNAUTHORIZED, "Biometric unlock failed. Sign in again."
    SECOND_FACTOR_STALE = HTTPStatus.FORBIDDEN, "Enter a new code to turn on biometric unlock."
    SMS_UNAVAILABLE = (
        HTTPStatus.SERVICE_UNAVAILABLE,
        "The code could not be sent. Try again, or contact your administrator.",
    )
    RESEND_TOO_SOON = HTTPStatus.TOO_MANY_REQUESTS, "Wait before asking for another code."
    RESEND_LIMIT_REACHED = HTTPStatus.CONFLICT, "No more codes can be sent. Start again."
    RESEND_UNSUPPORTED = HTTPStatus.CONFLICT, "Use the code in your authenticator app."


class AuthError(ApiError):
    def __init__(self, code: AuthErrorCode, retry_after: int | None = None) -> None:
        status, message = code.value
        super().__init__(status, code.name.lower(), message, retry_after=retry_after)
