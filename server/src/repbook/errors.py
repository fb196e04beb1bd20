"""API errors, and the one place that turns an exception into a JSON response."""

import time
from http import HTTPStatus
from typing import Literal

import structlog
from flask import Flask, Response
from flask_limiter import RateLimitExceeded
from pydantic import ConfigDict, Field, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from repbook.database import db
from repbook.extensions import limiter
from repbook.key_verification import KeyMismatchError
from repbook.schemas import ApiModel

logger = structlog.get_logger(__name__)


class ErrorBody(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    retry_after: int | None = Field(default=None, description="Seconds; sent with 423 and 429.")
    side: Literal["front", "back"] | None = Field(default=None, description="The refused image.")
    reason: str | None = Field(default=None, description="Why the image was refused.")
    reference: str | None = Field(default=None, description="The conflicting deposit.")


class ApiError(Exception):
    """A refusal. `details` sets the optional fields of `ErrorBody`."""

    def __init__(self, status: int, code: str, message: str, **details: object) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorBody.model_validate({"code": code, "message": message, **details})


class NotFoundError(ApiError):
    """The resource does not exist, or belongs to another advisor."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"{resource_name} not found.")


def handle_api_error(error: ApiError) -> Response:
    body = error.body.model_dump_json(by_alias=True, exclude_none=True)
    response = Response(body, error.status, mimetype="application/json")
    if error.body.retry_after is not None:
        response.headers["Retry-After"] = str(error.body.retry_after)
    return response


def handle_validation_error(error: ValidationError) -> Response:
    """Name each invalid field without echoing its value, which may be a password."""
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or 'body'}: {detail['msg']}"
        for detail in error.errors()
    )
    return handle_api_error(ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message))


def handle_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    code = error.name.lower().replace(" ", "_")
    response = handle_api_error(ApiError(status, code, error.description or error.name))
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def handle_rate_limit(error: RateLimitExceeded) -> Response:
    breached_limit = limiter.current_limit
    retry_after = max(1, breached_limit.reset_at - int(time.time())) if breached_limit else 1
    message = "Too many requests. Try again shortly."
    return handle_api_error(
        ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", message, retry_after=retry_after)
    )


def handle_database_outage(error: OperationalError | PoolTimeoutError) -> Response:
    logger.error("database_unavailable", exc_info=error)
    message = "The database is unavailable. Try again."
    return handle_api_error(
        ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", message)
    )


def handle_key_mismatch(_error: KeyMismatchError) -> Response:
    logger.error("encryption_key_mismatch", setting="DATA_ENCRYPTION_KEY")
    message = "The server is misconfigured. Contact your administrator."
    return handle_api_error(
        ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "encryption_key_mismatch", message)
    )


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("unhandled_exception", exc_info=error)
    message = "The server failed to handle the request. Try again."
    return handle_api_error(ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", message))


def close_session(_error: BaseException | None) -> None:
    """Keep a connection that is lost during the final rollback from replacing the response."""
    try:
        db.session.close()
    except OperationalError as error:
        logger.warning("database_unavailable", exc_info=error)


def register_error_handlers(app: Flask) -> None:
    """Call after `db.init_app`, so that `close_session` runs before the extension's teardown."""
    app.teardown_appcontext(close_session)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    app.register_error_handler(KeyMismatchError, handle_key_mismatch)
    app.register_error_handler(Exception, handle_unexpected_error)
