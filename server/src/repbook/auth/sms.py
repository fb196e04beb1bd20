"""Delivery of codes through the firm's mail-to-SMS gateway."""

import structlog
from flask import g
from flask_mail import Message

from repbook.advisors.models import Advisor
from repbook.audit.service import commit_audit_event
from repbook.auth.errors import AuthError, AuthErrorCode
from repbook.context import get_dependencies, get_settings
from repbook.extensions import limiter

logger = structlog.get_logger(__name__)

_sms_rate_limit = limiter.shared_limit(
    lambda: get_settings().sms_rate_limit, scope="sms", key_func=lambda: str(g.sms_advisor_id)
)


def enforce_sms_rate_limit(advisor: Advisor) -> None:
    """Count one message to `advisor`, or raise `RateLimitExceeded`."""
    g.sms_advisor_id = advisor.id
    with _sms_rate_limit:
        pass


def send_code(advisor: Advisor, code: str) -> None:
    """Send `code` to the advisor's phone. Call it outside a transaction: SMTP can be slow."""
    template = get_settings().sms_address_template
    if template is None or advisor.phone is None:
        logger.error("sms_not_configured", setting="SMS_ADDRESS_TEMPLATE")
        raise _record_delivery_failure(advisor)
    message = Message(
        recipients=[template.replace("{number}", advisor.phone)],
        body=f"Your Repbook code is {code}. Never share it.",
    )
    try:
        get_dependencies().send_mail(message)
    except OSError as error:  # Includes SMTP, TLS and timeout errors.
        logger.error("sms_delivery_failed", exc_info=error)
        raise _record_delivery_failure(advisor) from error


def _record_delivery_failure(advisor: Advisor) -> AuthError:
    commit_audit_event("auth.sms_failed", advisor.id)
    return AuthError(AuthErrorCode.SMS_UNAVAILABLE)
