import pytest

from repbook.database import db
from repbook.deposits.models import Deposit
from tests.support.check_images import create_front_image
from tests.support.deposits import build_allocation, create_deposit, post_deposit
from tests.support.factories import create_account, create_client


def post_unread_check(api, account, check_number="2001", **metadata):
    front = create_front_image(routing_number="000000000")
    return post_deposit(api, account, front=front, checkNumber=check_number, **metadata)


def is_flagged(response):
    assert response.status_code == 201
    return "possible_duplicate" in db.session.get_one(Deposit, response.json["id"]).flags


def test_unread_check_matches_an_earlier_read_check(api, account):
    post_deposit(api, account, front=create_front_image(2001))

    assert is_flagged(post_unread_check(api, account))


def test_read_check_matches_an_earlier_unread_check(api, account):
    post_unread_check(api, account)

    assert is_flagged(post_deposit(api, account, front=create_front_image(2001)))


def test_read_checks_of_two_payers_do_not_match(api, account):
    post_deposit(api, account, front=create_front_image(2001))

    front = create_front_image(2001, account_number="5550001234")

    assert not is_flagged(post_deposit(api, account, front=front))


def test_leading_zeros_of_the_check_number_are_ignored(api, advisor, account):
    create_deposit(advisor, account, check_number="002001")

    assert is_flagged(post_unread_check(api, account, "02001"))


@pytest.mark.parametrize("difference", [{"check_number": "2002"}, {"check_amount": "500.01"}])
def test_another_number_or_amount_does_not_match(api, advisor, account, difference):
    create_deposit(advisor, account, **{"check_number": "2001"} | difference)

    assert not is_flagged(post_unread_check(api, account))


def test_checks_without_a_number_do_not_match(api, advisor, account):
    create_deposit(advisor, account, check_number=None)

    assert not is_flagged(post_unread_check(api, account, check_number=None))


def test_deposit_into_another_account_of_the_client_matches(api, advisor, client, account):
    create_deposit(advisor, create_account(client), check_number="2001")

    assert is_flagged(post_unread_check(api, account))


def test_deposit_of_another_client_does_not_match(api, advisor, account):
    create_deposit(advisor, create_account(create_client(advisor)), check_number="2001")

    assert not is_flagged(post_unread_check(api, account))


def test_split_check_matches_by_any_of_its_clients(api, advisor, account):
    create_deposit(advisor, account, check_number="2001")
    first_account = create_account(create_client(advisor))
    allocations = [build_allocation(first_account, "300"), build_allocation(account, "200")]

    assert is_flagged(post_unread_check(api, account, allocations=allocations))


def test_deposit_by_a_previous_advisor_of_the_client_matches(api, account, other_advisor):
    create_deposit(other_advisor, account, check_number="2001")

    assert is_flagged(post_unread_check(api, account))


@pytest.mark.parametrize(
    ("status", "expected"),
    [("UnderReview", True), ("Accepted", True), ("Rejected", False), ("Cancelled", False)],
)
def test_only_a_rejected_or_cancelled_deposit_is_ignored(api, advisor, account, status, expected):
    create_deposit(advisor, account, check_number="2001", status=status)

    assert is_flagged(post_unread_check(api, account)) == expected
