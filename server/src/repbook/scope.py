"""Which clients and accounts an advisor may see. Every query for client data starts here."""

from typing import TypeVarTuple

from sqlalchemy import Select, select

from repbook.accounts.models import Account
from repbook.advisors.models import Advisor
from repbook.clients.models import Client
from repbook.database import db
from repbook.errors import NotFoundError

Columns = TypeVarTuple("Columns")


def scope_clients(statement: Select[*Columns], advisor_id: int) -> Select[*Columns]:
    """Limit a statement over `clients` to those assigned to `advisor_id`."""
    return statement.where(Client.advisor_id == advisor_id)


def scope_accounts(statement: Select[*Columns], advisor_id: int) -> Select[*Columns]:
    """Join `accounts` to `clients` and keep the open accounts of `advisor_id`."""
    joined_statement = statement.join_from(Account, Client, Account.client_id == Client.id)
    return scope_clients(joined_statement, advisor_id).where(Account.closed_on.is_(None))


def get_scoped_account(advisor_id: int, account_id: int) -> Account:
    """Return the account, or raise `NotFoundError` if `advisor_id` may not see it."""
    statement = scope_accounts(select(Account), advisor_id).where(Account.id == account_id)
    account = db.session.scalar(statement)
    if account is None:
        raise NotFoundError("Account")
    return account


def get_scope_version(advisor_id: int) -> tuple[int, int]:
    """Return a value that changes with any imported data that `advisor_id` may see."""
    # Read again because the signed-in `Advisor` was loaded before the request's snapshot began.
    statement = select(Advisor.data_version).where(Advisor.id == advisor_id)
    return advisor_id, db.session.scalars(statement).one()
