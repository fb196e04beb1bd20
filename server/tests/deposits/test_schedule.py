from datetime import datetime

import pytest
import time_machine

from repbook.clock import EASTERN
from repbook.deposits.schedule import get_schedule
from tests.support.api import create_signed_in_client

pytestmark = pytest.mark.usefixtures("app")


def get_schedule_at(eastern_time):
    return get_schedule(datetime.fromisoformat(eastern_time).replace(tzinfo=EASTERN))


@pytest.mark.parametrize(
    ("eastern_time", "expected_date"),
    [
        pytest.param("2026-03-03 15:59:59", "2026-03-03", id="before the cut-off"),
        pytest.param("2026-03-03 16:00", "2026-03-04", id="at the cut-off"),
        pytest.param("2026-03-03 23:30", "2026-03-04", id="after midnight UTC"),
        pytest.param("2026-03-07 09:00", "2026-03-09", id="Saturday"),
        pytest.param("2026-10-12 09:00", "2026-10-13", id="Columbus Day"),
        pytest.param("2026-04-03 09:00", "2026-04-03", id="Good Friday"),
        pytest.param("2026-07-03 09:00", "2026-07-03", id="Friday before a Saturday holiday"),
        pytest.param("2027-07-05 09:00", "2027-07-06", id="Monday after a Sunday holiday"),
        pytest.param("2026-12-31 17:00", "2027-01-04", id="year end"),
    ],
)
def test_processing_date_follows_the_federal_reserve_calendar(eastern_time, expected_date):
    assert get_schedule_at(eastern_time).processing_date.isoformat() == expected_date


def test_firm_can_move_the_cutoff(override_settings):
    override_settings(deposit_cutoff_time="14:00")

    assert get_schedule_at("2026-03-03 15:00").processing_date.isoformat() == "2026-03-04"


@pytest.mark.parametrize(
    ("eastern_time", "expected_years"),
    [
        ("2026-01-01 00:00", [2026, 2025]),
        ("2026-04-15 23:59", [2026, 2025]),
        ("2026-04-16 00:00", [2026]),
        ("2026-12-31 23:59", [2026]),
    ],
)
def test_prior_tax_year_is_open_through_the_deadline(eastern_time, expected_years):
    assert get_schedule_at(eastern_time).tax_years == expected_years


def test_route_gives_the_cutoff_in_utc_across_a_daylight_saving_change(app, advisor):
    with time_machine.travel("2026-03-07T15:00:00Z"):
        response = create_signed_in_client(app, advisor).get("/deposits/schedule")

    assert response.json == {
        "processingDate": "2026-03-09",
        "cutoffAt": "2026-03-09T20:00:00Z",
        "taxYears": [2026, 2025],
    }
