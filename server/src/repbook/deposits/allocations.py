"""The rules for splitting a check across accounts."""

from decimal import Decimal
from http import HTTPStatus

from sqlalchemy import select

from repbook.accounts.models import Account, Registration, RestrictionType
from repbook.clients.models import Client
from repbook.database import db
from repbook.deposits.models import ContributionType, DepositAllocation
from repbook.deposits.schemas import AllocationRequest, DepositMetadata
from repbook.errors import ApiError, NotFoundError
from repbook.scope import scope_accounts

BLOCKING_RESTRICTIONS = (RestrictionType.NO_DEPOSITS, RestrictionType.FROZEN)
RETIREMENT_REGISTRATIONS = (Registration.IRA, Registration.ROTH)


class AllocationError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message)


def validate_amounts(metadata: DepositMetadata, deposit_limit: Decimal) -> None:
    if metadata.check_amount > deposit_limit:
        message = f"The check amount must be {deposit_limit:,.2f} or less."
        raise AllocationError("deposit_limit_exceeded", message)
    if sum(allocation.amount for allocation in metadata.allocations) != metadata.check_amount:
        message = f"The allocations must total {metadata.check_amount:,.2f}."
        raise AllocationError("allocation_mismatch", message)


def build_allocations(
    advisor_id: int, requests: list[AllocationRequest], tax_years: list[int]
) -> list[DepositAllocation]:
    """Return a row per request, after checking each against its account's current state."""
    account_ids = {request.account_id for request in requests}
    if len(account_ids) < len(requests):
        raise AllocationError("duplicate_account", "Each account can be chosen only once.")

    statement = scope_accounts(select(Account, Client.full_name), advisor_id)
    rows = db.session.execute(statement.where(Account.id.in_(account_ids)))
    rows_by_account_id = {str(row.Account.id): row for row in rows}

    allocations = []
    for row_index, request in enumerate(requests):
        if request.account_id not in rows_by_account_id:
            raise NotFoundError("Account")
        account, client_name = rows_by_account_id[request.account_id]
        _validate_account(account)
        _validate_contribution(request, account, tax_years)
        allocations.append(
            DepositAllocation(
                row_index=row_index,
                account_id=account.id,
                amount=request.amount,
                contribution_type=request.contribution_type,
                tax_year=request.tax_year,
                client_name=client_name,
                registration=account.registration,
                number_last4=account.number_last4,
            )
        )
    return allocations


def lacks_contribution_details(allocation: DepositAllocation) -> bool:
    if allocation.registration not in RETIREMENT_REGISTRATIONS:
        return False
    if allocation.contribution_type == ContributionType.CONTRIBUTION:
        return allocation.tax_year is None
    return allocation.contribution_type is None


def _validate_account(account: Account) -> None:
    if account.restriction_type in BLOCKING_RESTRICTIONS:
        message = f"The account ending in {account.number_last4} is restricted from deposits."
        raise AllocationError("account_restricted", message)
    if not account.deposit_eligible:
        message = f"The account ending in {account.number_last4} is not eligible for deposits."
        raise AllocationError("account_not_eligible", message)


def _validate_contribution(
    request: AllocationRequest, account: Account, tax_years: list[int]
) -> None:
    if request.contribution_type and account.registration not in RETIREMENT_REGISTRATIONS:
        message = f"The account ending in {account.number_last4} is not an IRA or Roth account."
        raise AllocationError("invalid_contribution", message)
    if request.tax_year is None:
        return
    if request.contribution_type != ContributionType.CONTRIBUTION:
        raise AllocationError("invalid_contribution", "Only a contribution has a tax year.")
    if request.tax_year not in tax_years:
        message = f"The tax year must be {' or '.join(map(str, tax_years))}."
        raise AllocationError("invalid_tax_year", message)
