import pytest
from sqlalchemy import select

from repbook.audit.models import AuditEvent
from repbook.database import db
from tests.support.check_images import create_back_image, create_front_image
from tests.support.deposits import build_allocation, create_deposit, post_deposit
from tests.support.factories import create_account, create_advisor, create_client
from tests.support.sign_in import get_error


def list_deposits(back_office, **query):
    return back_office.get("/back-office/deposits", query_string=query).json["items"]


def post_decision(back_office, deposit_id, **body):
    return back_office.post(f"/back-office/deposits/{deposit_id}/status", json=body)


def test_list_covers_every_advisor(back_office, account):
    create_deposit(create_advisor(rep_code="A1"), account)
    create_deposit(create_advisor(rep_code="B2"), account)

    assert [item["repCode"] for item in list_deposits(back_office)] == ["B2", "A1"]


def test_list_has_full_account_numbers(back_office, deposit):
    assert list_deposits(back_office)[0]["allocations"][0]["accountNumber"] == "0918273645"


def test_list_has_the_full_micr_line(back_office, api, account):
    front = create_front_image(2001, routing_number="123456780", account_number="5550126789")
    post_deposit(api, account, front=front)

    assert list_deposits(back_office)[0]["micr"] == {
        "routingNumber": "123456780",
        "accountNumber": "5550126789",
        "checkNumber": "2001",
    }


@pytest.mark.parametrize("field", ["status", "reference"])
def test_list_filters_by_field(back_office, advisor, account, deposit, field):
    create_deposit(advisor, account, status="Accepted")

    items = list_deposits(back_office, **{field: getattr(deposit, field)})

    assert [item["reference"] for item in items] == [deposit.reference]


def test_list_accepts_the_widest_date_range(back_office, deposit):
    assert len(list_deposits(back_office, **{"from": "0001-01-01", "to": "9999-12-31"})) == 1


def test_list_statement_count_is_constant(back_office, deposit, count_statements):
    expected_count = count_statements(lambda: list_deposits(back_office))
    for _ in range(10):
        advisor = create_advisor()
        create_deposit(advisor, create_account(create_client(advisor)))

    assert count_statements(lambda: list_deposits(back_office)) == expected_count


def test_missing_endorsement_is_flagged(back_office, api, account):
    post_deposit(api, account, back=create_back_image(endorsement=None))

    assert list_deposits(back_office)[0]["flags"] == ["endorsement_missing"]


@pytest.mark.parametrize(
    ("check_number", "expected_flags"), [("02001", []), ("2007", ["check_number_corrected"])]
)
def test_check_number_that_differs_from_the_micr_line_is_flagged(
    back_office, api, account, check_number, expected_flags
):
    post_deposit(api, account, front=create_front_image(2001), checkNumber=check_number)

    assert list_deposits(back_office)[0]["flags"] == expected_flags


@pytest.mark.parametrize(
    ("contribution_type", "is_flagged"), [(None, True), ("Contribution", True), ("Rollover", False)]
)
def test_missing_contribution_details_are_flagged(
    back_office, api, advisor, contribution_type, is_flagged
):
    roth = create_account(create_client(advisor), registration="Roth")
    allocation = build_allocation(roth, contributionType=contribution_type)
    post_deposit(api, roth, allocations=[allocation])

    assert ("contribution_details_missing" in list_deposits(back_office)[0]["flags"]) == is_flagged


def test_image_path_serves_the_image_that_the_advisor_sees(back_office, api, account):
    submitted = post_deposit(api, account).json

    image_path = back_office.get(f"/back-office/deposits/{submitted['id']}").json["backImagePath"]

    assert back_office.get(image_path).data == api.get(submitted["backImagePath"]).data


def test_advisor_sees_a_rejection_with_its_reason(back_office, api, deposit):
    post_decision(back_office, deposit.id, status="Rejected", reason=" The check is unsigned. ")

    body = api.get(f"/deposits/{deposit.id}").json
    assert (body["status"], body["rejectReason"]) == ("Rejected", "The check is unsigned.")


@pytest.mark.parametrize(
    "body",
    [
        {"status": "Rejected"},
        {"status": "Rejected", "reason": " "},
        {"status": "Rejected", "reason": "x" * 256},
        {"status": "Accepted", "reason": "Legible."},
        {"status": "Cancelled"},
        {"status": "Submitted"},
    ],
)
def test_invalid_decision_is_refused(back_office, deposit, body):
    assert get_error(post_decision(back_office, deposit.id, **body)) == (422, "invalid_request")


def test_decision_on_an_unknown_deposit_is_not_found(back_office):
    assert post_decision(back_office, 0, status="Accepted").status_code == 404


def test_decision_is_audited_with_the_name_of_the_key(back_office, deposit):
    post_decision(back_office, deposit.id, status="Accepted")

    details = db.session.scalar(select(AuditEvent.details).filter_by(advisor_id=deposit.advisor_id))
    assert details == {
        "reference": deposit.reference,
        "status": "Accepted",
        "actor": "api-key:posting",
    }
