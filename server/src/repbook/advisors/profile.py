"""What a signed-in advisor reads and changes about themselves."""

from datetime import datetime

from repbook.advisors import schemas
from repbook.audit.service import commit_audit_event
from repbook.auth.biometrics import find_enrollment
from repbook.auth.models import AdvisorSession
from repbook.auth.sessions import apply_timeout_setting
from repbook.context import get_settings


def build_profile(session: AdvisorSession) -> schemas.Advisor:
    advisor = session.advisor
    settings = get_settings()
    return schemas.Advisor(
        id=advisor.id,
        user_id=advisor.user_id,
        rep_code=advisor.rep_code,
        display_name=advisor.display_name,
        mfa_enrolled=advisor.uses_authenticator or advisor.phone is not None,
        biometric_enabled=find_enrollment(session) is not None,
        session_timeout_min=advisor.session_timeout_min,
        deposit_notifications_enabled=advisor.deposit_notifications_enabled,
        policy=schemas.Policy(
            deposit_limit=round(settings.deposit_limit, 2),
            deposit_cutoff_time=settings.deposit_cutoff_time,
            endorsement=settings.deposit_endorsement,
            prior_year_contribution_deadline=settings.prior_year_contribution_deadline,
        ),
    )


def update_profile(session: AdvisorSession, changes: schemas.AdvisorUpdate, now: datetime) -> None:
    advisor = session.advisor
    if changes.deposit_notifications_enabled is not None:
        advisor.deposit_notifications_enabled = changes.deposit_notifications_enabled
    if changes.session_timeout_min is not None:
        advisor.session_timeout_min = changes.session_timeout_min
        apply_timeout_setting(advisor, now)
    details = changes.model_dump(exclude_none=True)
    commit_audit_event("advisor.settings_changed", advisor.id, **details)
