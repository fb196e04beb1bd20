import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from repbook.deposits.models import DepositStatus
from repbook.deposits.service import get_deposit
from repbook.errors import ApiError
from tests.support.deposits import create_deposit, set_status
from tests.support.sign_in import get_error

ALLOWED_TRANSITIONS = {
    ("Submitted", "UnderReview"),
    ("Submitted", "Accepted"),
    ("Submitted", "Rejected"),
    ("Submitted", "Cancelled"),
    ("UnderReview", "Accepted"),
    ("UnderReview", "Rejected"),
}


@settings(deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(statuses=st.lists(st.sampled_from(DepositStatus), max_size=4))
def test_timeline_holds_exactly_the_allowed_transitions(advisor, account, statuses):
    deposit_id = create_deposit(advisor, account).id
    expected_timeline = ["Submitted"]

    for status in statuses:
        if (expected_timeline[-1], status) in ALLOWED_TRANSITIONS:
            set_status(deposit_id, status)
            expected_timeline.append(status)
        else:
            with pytest.raises(ApiError, match="already"):
                set_status(deposit_id, status)

    deposit = get_deposit(advisor.id, deposit_id)
    assert [event.status for event in deposit.events] == expected_timeline
    assert deposit.status == expected_timeline[-1]


def test_submitted_deposit_can_be_cancelled(api, advisor, account):
    deposit = create_deposit(advisor, account)

    assert api.post(f"/deposits/{deposit.id}/cancel").json["status"] == "Cancelled"


@pytest.mark.parametrize("status", ["UnderReview", "Accepted", "Rejected", "Cancelled"])
def test_deposit_in_any_other_status_cannot_be_cancelled(api, advisor, account, status):
    deposit = create_deposit(advisor, account, status=status)

    assert get_error(api.post(f"/deposits/{deposit.id}/cancel")) == (409, "invalid_status_change")


def test_another_advisor_cannot_cancel(api, advisor, account, other_api):
    deposit = create_deposit(advisor, account)

    assert other_api.post(f"/deposits/{deposit.id}/cancel").status_code == 404
    assert api.get(f"/deposits/{deposit.id}").json["status"] == "Submitted"


def test_updated_at_is_the_time_of_the_last_event(advisor, account):
    deposit = set_status(create_deposit(advisor, account).id, "Accepted")

    assert deposit.created_at < deposit.updated_at == deposit.events[-1].occurred_at
