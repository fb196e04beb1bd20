import pytest

from repbook.database import db
from tests.support.check_images import create_back_image, create_front_image
from tests.support.deposits import build_allocation, list_stored_files, post_deposit, set_status
from tests.support.sign_in import get_error


def test_replay_answers_200_with_the_same_deposit(api, account):
    deposit = post_deposit(api, account, key="draft-1").json

    response = post_deposit(api, account, key="draft-1")

    assert (response.status_code, response.json) == (200, deposit)


def test_replay_succeeds_after_the_account_is_restricted(api, account):
    post_deposit(api, account, key="draft-1")
    account.restriction_type = "Frozen"
    db.session.commit()

    assert post_deposit(api, account, key="draft-1").status_code == 200


def test_replay_does_not_resubmit_a_cancelled_deposit(api, account):
    set_status(post_deposit(api, account, key="draft-1").json["id"], "Cancelled")

    assert post_deposit(api, account, key="draft-1").json["status"] == "Cancelled"


@pytest.mark.parametrize(
    "change", [{"capturedLat": 40.7, "capturedLon": -74.0}, {"checkAmount": "500"}]
)
def test_replay_ignores_coordinates_and_number_format(api, account, change):
    post_deposit(api, account, key="draft-1")

    assert post_deposit(api, account, key="draft-1", **change).status_code == 200


def test_same_key_with_another_amount_names_the_existing_deposit(api, account):
    reference = post_deposit(api, account, key="draft-1").json["reference"]
    allocations = [build_allocation(account, "50")]

    response = post_deposit(api, account, key="draft-1", checkAmount="50", allocations=allocations)

    assert get_error(response) == (409, "idempotency_conflict")
    assert response.json["reference"] == reference


def test_same_key_with_another_front_photo_is_a_conflict(api, account):
    post_deposit(api, account, key="draft-1")

    response = post_deposit(api, account, key="draft-1", front=create_front_image(2001))

    assert get_error(response) == (409, "idempotency_conflict")


def test_same_key_with_another_back_photo_is_a_conflict(api, account):
    post_deposit(api, account, key="draft-1", back=create_back_image(endorsement=None))

    response = post_deposit(api, account, key="draft-1")

    assert get_error(response) == (409, "idempotency_conflict")


def test_key_is_scoped_to_its_advisor(api, account, other_api, other_account):
    post_deposit(other_api, other_account, key="draft-1", front=create_front_image(2001))

    assert post_deposit(api, account, key="draft-1").status_code == 201


def test_key_is_required(api):
    assert api.post("/deposits").json["message"] == "Idempotency-Key: Field required"


def test_key_over_64_characters_is_refused(api, account):
    assert post_deposit(api, account, key="k" * 65).status_code == 422


def test_own_duplicate_names_the_earlier_deposit(api, account):
    reference = post_deposit(api, account).json["reference"]

    response = post_deposit(api, account)

    assert get_error(response) == (409, "duplicate_check")
    assert response.json["reference"] == reference


def test_duplicate_reveals_nothing_of_another_advisor(api, account, other_api, other_account):
    post_deposit(other_api, other_account)

    assert post_deposit(api, account).json == {
        "code": "duplicate_check",
        "message": "This check has already been deposited.",
    }


def test_same_photo_is_a_duplicate_without_a_readable_micr_line(api, account):
    front = create_front_image(routing_number="000000000")
    post_deposit(api, account, front=front)

    assert get_error(post_deposit(api, account, front=front)) == (409, "duplicate_check")


def test_new_photo_of_the_same_micr_line_is_a_duplicate(api, account):
    post_deposit(api, account)

    response = post_deposit(api, account, front=create_front_image(seed=1))

    assert get_error(response) == (409, "duplicate_check")


def test_edited_check_number_does_not_hide_a_micr_duplicate(api, account):
    post_deposit(api, account)

    response = post_deposit(api, account, front=create_front_image(seed=1), checkNumber="9999")

    assert get_error(response) == (409, "duplicate_check")


def test_corrected_micr_misread_matches_a_later_correct_read(api, account):
    post_deposit(api, account, front=create_front_image(2007), checkNumber="02001")

    response = post_deposit(api, account, front=create_front_image(2001))

    assert get_error(response) == (409, "duplicate_check")


def test_next_check_of_the_same_checkbook_is_accepted(api, account):
    post_deposit(api, account, front=create_front_image(2001))

    assert post_deposit(api, account, front=create_front_image(2002)).status_code == 201


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [("UnderReview", 409), ("Accepted", 409), ("Rejected", 201), ("Cancelled", 201)],
)
def test_only_rejection_and_cancellation_free_the_check(api, account, status, expected_status_code):
    set_status(post_deposit(api, account).json["id"], status)

    assert post_deposit(api, account).status_code == expected_status_code


def test_refused_duplicate_leaves_no_files(api, account):
    post_deposit(api, account)

    post_deposit(api, account)

    assert len(list_stored_files()) == 2
