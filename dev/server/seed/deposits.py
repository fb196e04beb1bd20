"""One deposit of the main advisor in each status, submitted through the real services."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import Decimal

from sqlalchemy import select

from benchmarks.check_images.rendering import CheckDesign, encode_jpeg, render_back, render_front
from dev.server.seed.definitions import SeedClient
from dev.server.seed.scenario_clients import ALVAREZ, BRANDT, CHEN, DESAI, ELLERY
from repbook.accounts.models import Account, Registration
from repbook.clock import EASTERN, get_eastern_date
from repbook.database import db
from repbook.deposits.models import ContributionType, DepositStatus
from repbook.deposits.schemas import AllocationRequest, DepositForm, DepositMetadata
from repbook.deposits.status import change_status
from repbook.deposits.submission import submit_deposit

REJECT_REASON = "Check is not endorsed"
SUBMISSION_TIME = time(11, 20, tzinfo=EASTERN)
EVENT_INTERVAL = timedelta(minutes=47)


@dataclass(frozen=True)
class SeedDeposit:
    payer: SeedClient
    check_number: str
    amounts_by_last4: dict[str, int]
    # In trading days; 0 is shortly before now.
    age: int
    later_statuses: Sequence[DepositStatus] = ()


SEED_DEPOSITS = (
    SeedDeposit(DESAI, "318", {"8473": 640}, 3, [DepositStatus.CANCELLED]),
    SeedDeposit(
        ELLERY, "2217", {"1184": 10_000}, 2, [DepositStatus.UNDER_REVIEW, DepositStatus.ACCEPTED]
    ),
    SeedDeposit(
        BRANDT, "764", {"2208": 3150}, 1, [DepositStatus.UNDER_REVIEW, DepositStatus.REJECTED]
    ),
    SeedDeposit(CHEN, "5093", {"6620": 42_000}, 0, [DepositStatus.UNDER_REVIEW]),
    SeedDeposit(ALVAREZ, "1041", {"4821": 2500, "0937": 5000}, 0),
)


def create_deposits(advisor_id: int, trading_days: Sequence[date], now: datetime) -> None:
    for seed_deposit in SEED_DEPOSITS:
        if seed_deposit.age == 0:
            event_time = now - EVENT_INTERVAL * (len(seed_deposit.later_statuses) + 1)
        else:
            event_time = datetime.combine(trading_days[seed_deposit.age], SUBMISSION_TIME)
        form = _build_form(seed_deposit, get_eastern_date(event_time))
        idempotency_key = f"seed-{seed_deposit.check_number}"
        deposit = submit_deposit(advisor_id, idempotency_key, form, event_time).deposit
        for status in seed_deposit.later_statuses:
            event_time += EVENT_INTERVAL
            reason = REJECT_REASON if status is DepositStatus.REJECTED else None
            change_status(int(deposit.id), status, event_time, actor="seed", reject_reason=reason)


def _build_form(seed_deposit: SeedDeposit, check_date: date) -> DepositForm:
    check_amount = Decimal(sum(seed_deposit.amounts_by_last4.values()))
    is_rejected = DepositStatus.REJECTED in seed_deposit.later_statuses
    design = CheckDesign(
        payer=seed_deposit.payer.full_name,
        amount=f"{check_amount:,.2f}",
        date=f"{check_date:%m/%d/%Y}",
        account_number=f"555{seed_deposit.check_number:0>4}260",
        check_number=seed_deposit.check_number,
        endorsement=None if is_rejected else CheckDesign.endorsement,
        seed=int(seed_deposit.check_number),
    )
    allocations = [
        _build_allocation(last4, Decimal(amount), check_date.year)
        for last4, amount in seed_deposit.amounts_by_last4.items()
    ]
    return DepositForm(
        front_image=encode_jpeg(render_front(design)),
        back_image=encode_jpeg(render_back(design)),
        metadata=DepositMetadata(
            check_amount=check_amount,
            check_number=seed_deposit.check_number,
            allocations=allocations,
        ),
    )


def _build_allocation(last4: str, amount: Decimal, tax_year: int) -> AllocationRequest:
    account = db.session.scalars(select(Account).filter_by(number_last4=last4)).one()
    is_contribution = account.registration in (Registration.IRA, Registration.ROTH)
    return AllocationRequest(
        account_id=str(account.id),
        amount=amount,
        contribution_type=ContributionType.CONTRIBUTION if is_contribution else None,
        tax_year=tax_year if is_contribution else None,
    )
