from sqlalchemy import select

from repbook.audit.models import AuditEvent
from repbook.database import Base, db
from tests.support.sign_in import PASSWORD


def list_actions(advisor):
    statement = select(AuditEvent.action).filter_by(advisor_id=advisor.id)
    return db.session.scalars(statement.order_by(AuditEvent.id)).all()


def test_session_events_are_audited(device, advisor):
    device.sign_in()
    device.unlock_session(device.enable_biometrics())
    device.unlock_session("wrong")
    device.send_request("DELETE", "/auth/biometrics")
    device.post("/auth/logout")

    assert list_actions(advisor) == [
        "auth.challenge_issued",
        "auth.signed_in",
        "auth.biometrics_enabled",
        "auth.unlocked",
        "auth.unlock_failed",
        "auth.biometrics_disabled",
        "auth.signed_out",
    ]


def test_failures_and_the_lock_are_audited(device, advisor):
    device.submit_wrong_passwords(6)

    assert list_actions(advisor) == [
        *["auth.attempt_failed"] * 5,
        "auth.account_locked",
        "auth.attempt_refused",
    ]


def test_no_table_holds_a_credential_in_plain_text(device):
    device.submit_password(user_id=PASSWORD)
    device.sign_in()
    unlock_secret = device.enable_biometrics()
    device.post("/auth/step-up")

    rows = repr([db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables])

    credentials = (PASSWORD, device.get_sms_code(), unlock_secret, device.refresh_token)
    assert [credential for credential in credentials if credential in rows] == []
