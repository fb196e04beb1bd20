import re
from datetime import UTC, date, datetime
from io import BytesIO

import pytest
from sqlalchemy import select

from repbook.audit.models import AuditEvent
from repbook.database import db
from repbook.deposits.models import Deposit
from repbook.deposits.routes import MAX_UPLOAD_BYTE_COUNT
from repbook.deposits.schemas import DepositForm
from repbook.deposits.submission import submit_deposit
from tests.support.check_images import create_back_image, create_front_image
from tests.support.deposits import build_allocation, create_deposit, post_deposit
from tests.support.factories import create_account


def test_submission_answers_201_with_a_reference(api, account):
    response = post_deposit(api, account)

    assert response.status_code == 201
    assert re.fullmatch(r"DEP-[2-9A-Z]{4}-[2-9A-Z]{4}", response.json["reference"])


def test_submission_list_and_detail_share_one_body(api, account):
    deposit = post_deposit(api, account).json

    assert api.get(f"/deposits/{deposit['id']}").json == deposit
    assert api.get("/deposits").json["items"] == [deposit]


def test_split_check_keeps_the_order_of_its_allocations(api, client, account):
    trust = create_account(client, number="4440001", registration="Trust")
    allocations = [build_allocation(trust, "199.9"), build_allocation(account, "300.10")]

    deposit = post_deposit(api, account, allocations=allocations).json

    assert [(item["numberLast4"], item["amount"]) for item in deposit["allocations"]] == [
        ("0001", "199.90"),
        ("3645", "300.10"),
    ]


def test_coordinates_keep_their_precision(api, account):
    deposit = post_deposit(api, account, capturedLat=37.7749295, capturedLon=-122.4194155).json

    assert (deposit["capturedLat"], deposit["capturedLon"]) == (37.7749295, -122.4194155)


def test_coordinates_are_null_when_omitted(api, account):
    deposit = post_deposit(api, account).json

    assert (deposit["capturedLat"], deposit["capturedLon"]) == (None, None)


def test_submission_is_audited(api, account):
    reference = post_deposit(api, account).json["reference"]

    event = db.session.scalars(select(AuditEvent).filter_by(action="deposit.submitted")).one()
    assert event.details == {"reference": reference}


def test_deposit_is_dated_by_the_given_time(advisor, account):
    friday_evening = datetime(2026, 3, 6, 23, tzinfo=UTC)
    form = DepositForm(
        front_image=create_front_image(),
        back_image=create_back_image(),
        metadata={"checkAmount": "500.00", "allocations": [build_allocation(account)]},
    )

    deposit = submit_deposit(advisor.id, "draft-1", form, friday_evening).deposit

    assert (deposit.created_at, deposit.processing_date) == (friday_evening, date(2026, 3, 9))


def test_reference_collision_is_retried(api, advisor, account, monkeypatch):
    references = iter([create_deposit(advisor, account).reference, "DEP-2222-3333"])
    monkeypatch.setattr("repbook.deposits.submission.generate_reference", lambda: next(references))

    assert post_deposit(api, account).json["reference"] == "DEP-2222-3333"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("capturedLat", 90.1),
        ("capturedLon", -180.1),
        ("checkNumber", "12a"),
        ("checkNumber", "1" * 21),
        ("frontCorners", [{"x": 0, "y": 0}] * 3),
    ],
)
def test_invalid_metadata_field_is_named(api, account, field, value):
    response = post_deposit(api, account, **{field: value})

    assert response.status_code == 422
    assert response.json["message"].startswith(f"metadata.{field}:")


@pytest.mark.parametrize(
    "metadata", ["{", "[" * 5000, "9" * 5000], ids=["truncated", "deep nesting", "huge integer"]
)
def test_malformed_metadata_is_refused(api, metadata):
    response = api.post("/deposits", data={"metadata": metadata})

    assert response.status_code == 422
    assert response.json["message"].startswith("metadata: Invalid JSON")


def test_both_images_are_required(api):
    data = {"frontImage": (BytesIO(create_front_image()), "front.jpg")}

    response = api.post("/deposits", headers={"Idempotency-Key": "draft-1"}, data=data)

    assert "backImage: Field required" in response.json["message"]


def test_image_sent_as_a_text_field_is_refused(api):
    data = {"frontImage": "file:///front.jpg"}

    response = api.post("/deposits", headers={"Idempotency-Key": "draft-1"}, data=data)

    assert response.json["message"].startswith("frontImage:")


def test_body_over_the_upload_limit_is_refused(api):
    body = bytes(MAX_UPLOAD_BYTE_COUNT + 1)

    response = api.post("/deposits", data=body, content_type="multipart/form-data; boundary=x")

    assert response.status_code == 413


def test_refused_submission_stores_no_deposit(api, account):
    post_deposit(api, account, back=b"not an image")

    assert db.session.scalar(select(Deposit)) is None
