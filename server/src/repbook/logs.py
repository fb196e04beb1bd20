"""JSON logs with a request ID, and with no secret or client data.

An exception's message can quote its input, as a duplicate-key error or a validation error does.
Exceptions are therefore logged by type, error number and stack, and never by message.
"""

import logging
import time
from collections.abc import Mapping
from traceback import walk_tb
from uuid import uuid4

import structlog
from celery import signals
from flask import Flask, Response, g, has_app_context, request
from pymysql import MySQLError
from structlog.typing import EventDict, ExcInfo

logger = structlog.get_logger(__name__)

# Celery passes these to its log templates as text that it has already rendered.
CELERY_PRIVATE_ARGUMENTS = ("exc", "return_value", "args", "kwargs", "traceback")


def init_logging(app: Flask) -> None:
    """Log to standard error, unless the entry point has already given the root logger a handler."""
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.getLogger("repbook").setLevel(logging.INFO)
    # Each of these adds a plain-text handler of its own when it finds its level unset.
    for name in ("engineio.server", "socketio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)
    # gunicorn logs an exception that escapes Flask through handlers of its own.
    for gunicorn_handler in logging.getLogger("gunicorn.error").handlers:
        gunicorn_handler.setFormatter(create_log_formatter())
    signals.setup_logging.connect(_set_celery_log_level)

    app.before_request(_start_request)
    app.after_request(_log_request)


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        pass_foreign_args=True,
        foreign_pre_chain=[_redact_library_message],
        processors=[
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.TimeStamper(fmt="iso"),
            _add_request_id,
            structlog.processors.ExceptionRenderer(_describe_exception_chain),
            structlog.processors.JSONRenderer(default=lambda value: str(_redact_exception(value))),
        ],
    )


def _set_celery_log_level(loglevel: int, **_: object) -> None:
    """Honor `--loglevel`. Celery replaces the root handler unless this signal has a receiver."""
    logging.getLogger("celery").setLevel(loglevel)


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    """Log the route's pattern: the path and query string are the caller's own text."""
    response.headers["X-Request-ID"] = g.request_id
    logger.info(
        "request",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
        advisor_id=g.get("advisor_id"),
    )
    return response


def _add_request_id(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    if has_app_context() and "request_id" in g:
        event["request_id"] = g.request_id
    return event


def _redact_library_message(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """Render a standard-library record again, without the exception messages in its arguments."""
    template = str(_redact_exception(event["_record"].msg))
    arguments = event.pop("positional_args")
    if not arguments:
        event["event"] = template
    elif isinstance(arguments, Mapping):
        event["event"] = template % {
            name: "[redacted]" if name in CELERY_PRIVATE_ARGUMENTS else _redact_exception(value)
            for name, value in arguments.items()
        }
    else:
        event["event"] = template % tuple(map(_redact_exception, arguments))
    return event


def _redact_exception(value: object) -> object:
    return type(value).__name__ if isinstance(value, BaseException) else value


def _describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Describe the exception, then each of its causes."""
    chain: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [_describe_exception(error) for error in chain]


def _describe_exception(error: BaseException) -> dict[str, object]:
    has_error_number = isinstance(error, MySQLError | OSError) and error.args
    error_number = error.args[0] if has_error_number else None
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "errno": error_number if isinstance(error_number, int) else None,
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in walk_tb(error.__traceback__)
        ],
    }
