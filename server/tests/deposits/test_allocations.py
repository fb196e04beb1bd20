from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from repbook.deposits.allocations import AllocationError, validate_amounts
from repbook.deposits.schemas import DepositMetadata
from tests.support.deposits import build_allocation, post_deposit
from tests.support.factories import create_account, create_advisor, create_client
from tests.support.sign_in import get_error

DEPOSIT_LIMIT = Decimal("50000.00")
allocated_cents_lists = st.lists(st.integers(2, 999_999), min_size=1, max_size=5)


def build_metadata(check_cents, allocated_cents):
    """Amounts are JSON numbers, whose binary fractions would expose float arithmetic."""
    allocations = [
        {"accountId": index, "amount": cents / 100} for index, cents in enumerate(allocated_cents)
    ]
    return DepositMetadata(check_amount=check_cents / 100, allocations=allocations)


def post_amount(api, account, amount):
    allocations = [build_allocation(account, amount)]
    return post_deposit(api, account, checkAmount=amount, allocations=allocations)


def post_split(api, client, amounts):
    accounts = [create_account(client) for _ in amounts]
    allocations = list(map(build_allocation, accounts, amounts))
    return post_deposit(api, accounts[0], allocations=allocations)


def post_ira_allocation(api, client, **fields):
    ira = create_account(client, registration="IRA")
    return post_deposit(api, ira, allocations=[build_allocation(ira, **fields)])


@given(allocated_cents_lists)
def test_any_exact_split_is_valid(allocated_cents):
    validate_amounts(build_metadata(sum(allocated_cents), allocated_cents), DEPOSIT_LIMIT)


@given(allocated_cents_lists)
def test_any_amount_is_parsed_to_the_exact_cent(allocated_cents):
    metadata = build_metadata(sum(allocated_cents), allocated_cents)

    assert [allocation.amount * 100 for allocation in metadata.allocations] == allocated_cents


@given(allocated_cents_lists, st.sampled_from([-1, 1]))
def test_any_split_that_is_off_by_a_cent_is_refused(allocated_cents, difference):
    metadata = build_metadata(sum(allocated_cents) + difference, allocated_cents)

    with pytest.raises(AllocationError, match="must total"):
        validate_amounts(metadata, DEPOSIT_LIMIT)


def test_mismatch_names_the_required_total(api, client):
    response = post_split(api, client, ["300", "150"])

    assert response.json["message"] == "The allocations must total 500.00."


@pytest.mark.parametrize("amount", ["0.01", "50000.00"])
def test_amount_at_a_limit_is_accepted(api, account, amount):
    assert post_amount(api, account, amount).json["checkAmount"] == amount


@pytest.mark.parametrize(
    "amount",
    ["0.00", "-5.00", "10.005", "5_00", "NaN", "5e2", "1,000.00", "", True, None],
)
def test_invalid_amount_is_refused(api, account, amount):
    assert get_error(post_amount(api, account, amount)) == (422, "invalid_request")


def test_amount_over_the_default_limit_is_refused(api, account):
    assert get_error(post_amount(api, account, "50000.01")) == (422, "deposit_limit_exceeded")


def test_firm_can_lower_the_limit(api, account, override_settings):
    override_settings(deposit_limit="499.99")

    assert post_deposit(api, account).json["message"] == "The check amount must be 499.99 or less."


def test_five_allocations_are_accepted(api, client):
    assert post_split(api, client, ["100"] * 5).status_code == 201


def test_six_allocations_are_refused(api, client):
    assert post_split(api, client, ["100"] * 4 + ["50"] * 2).status_code == 422


def test_empty_allocation_list_is_refused(api, account):
    assert post_deposit(api, account, allocations=[]).status_code == 422


def test_zero_allocation_is_refused(api, client):
    assert post_split(api, client, ["500.00", "0.00"]).status_code == 422


def test_repeated_account_is_refused(api, account):
    response = post_deposit(api, account, allocations=[build_allocation(account, "250")] * 2)

    assert get_error(response) == (422, "duplicate_account")


def test_account_cannot_be_repeated_under_another_spelling(api, account):
    allocation = build_allocation(account, "250")
    allocations = [allocation, allocation | {"accountId": f"0{account.id}"}]

    assert post_deposit(api, account, allocations=allocations).status_code == 404


@pytest.mark.parametrize(
    ("columns", "expected_error"),
    [
        ({"restriction_type": "NoDeposits"}, (422, "account_restricted")),
        ({"restriction_type": "Frozen"}, (422, "account_restricted")),
        ({"deposit_eligible": False}, (422, "account_not_eligible")),
        ({"closed_on": date(2026, 1, 5)}, (404, "not_found")),
    ],
)
def test_unavailable_account_is_refused(api, client, columns, expected_error):
    assert get_error(post_deposit(api, create_account(client, **columns))) == expected_error


def test_close_only_account_accepts_deposits(api, client):
    account = create_account(client, restriction_type="CloseOnly")

    assert post_deposit(api, account).status_code == 201


def test_account_of_another_advisor_is_not_found(api):
    account = create_account(create_client(create_advisor()), restriction_type="Frozen")

    assert get_error(post_deposit(api, account)) == (404, "not_found")


def test_contribution_keeps_its_type_and_tax_year(api, client):
    tax_year = api.get("/deposits/schedule").json["taxYears"][0]

    response = post_ira_allocation(api, client, contributionType="Contribution", taxYear=tax_year)

    [allocation] = response.json["allocations"]
    assert (allocation["contributionType"], allocation["taxYear"]) == ("Contribution", tax_year)


def test_closed_tax_year_is_refused(api, client):
    response = post_ira_allocation(api, client, contributionType="Contribution", taxYear=2020)

    assert get_error(response) == (422, "invalid_tax_year")


def test_rollover_takes_no_tax_year(api, client):
    tax_year = datetime.now(UTC).year

    response = post_ira_allocation(api, client, contributionType="Rollover", taxYear=tax_year)

    assert get_error(response) == (422, "invalid_contribution")


def test_taxable_account_takes_no_contribution_type(api, account):
    allocations = [build_allocation(account, contributionType="Rollover")]

    response = post_deposit(api, account, allocations=allocations)

    assert get_error(response) == (422, "invalid_contribution")
