from datetime import UTC, datetime, timedelta

import pytest

from repbook.context import get_settings
from repbook.database import db
from tests.support.deposits import create_deposit

# One minute before midnight, Eastern.
pytestmark = pytest.mark.time_machine(datetime(2026, 3, 17, 3, 59, tzinfo=UTC))


@pytest.fixture
def get_revalidation_status(api):
    headers = {"If-None-Match": api.get("/alerts").headers["ETag"]}
    return lambda: api.get("/alerts", headers=headers).status_code


def test_unchanged_alerts_answer_304(get_revalidation_status):
    assert get_revalidation_status() == 304


def test_etag_changes_with_an_import(advisor, get_revalidation_status):
    advisor.data_version += 1
    db.session.commit()

    assert get_revalidation_status() == 200


def test_etag_changes_with_a_rejected_deposit(advisor, account, get_revalidation_status):
    create_deposit(advisor, account, status="Rejected")

    assert get_revalidation_status() == 200


def test_etag_changes_with_the_eastern_date(time_machine, get_revalidation_status):
    time_machine.shift(timedelta(minutes=2))

    assert get_revalidation_status() == 200


def test_etag_changes_with_a_threshold(monkeypatch, get_revalidation_status):
    monkeypatch.setattr(get_settings(), "alert_cash_minimum", get_settings().alert_cash_minimum + 1)

    assert get_revalidation_status() == 200
