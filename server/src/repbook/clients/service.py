"""Reading an advisor's clients with their accounts."""

from collections import defaultdict

from sqlalchemy import ColumnElement, select

from repbook.accounts.models import Account
from repbook.audit.service import commit_audit_event
from repbook.clients import schemas
from repbook.clients.models import Client
from repbook.database import db
from repbook.errors import NotFoundError
from repbook.scope import scope_accounts, scope_clients


def list_clients(advisor_id: int) -> schemas.ClientList:
    clients = _load_clients(advisor_id)
    commit_audit_event("clients.list", advisor_id)
    return schemas.ClientList(items=clients)


def get_client(advisor_id: int, client_id: int) -> schemas.Client:
    clients = _load_clients(advisor_id, Client.id == client_id)
    if not clients:
        raise NotFoundError("Client")
    commit_audit_event("client.read", advisor_id, client_id=client_id)
    return clients[0]


def _load_clients(advisor_id: int, *conditions: ColumnElement[bool]) -> list[schemas.Client]:
    accounts_by_client_id = _load_accounts(advisor_id, *conditions)
    statement = select(
        Client.id,
        Client.full_name,
        Client.phone,
        Client.email,
        Client.address_line1,
        Client.city,
        Client.state,
        Client.zip,
    ).order_by(Client.full_name, Client.id)
    return [
        schemas.Client(
            id=row.id,
            advisor_id=advisor_id,
            full_name=row.full_name,
            phone=row.phone,
            email=row.email,
            address={
                "line1": row.address_line1,
                "city": row.city,
                "state": row.state,
                "zip": row.zip,
            },
            account_ids=[account.id for account in accounts_by_client_id[row.id]],
            accounts=accounts_by_client_id[row.id],
        )
        for row in db.session.execute(scope_clients(statement, advisor_id).where(*conditions))
    ]


def _load_accounts(
    advisor_id: int, *conditions: ColumnElement[bool]
) -> defaultdict[int, list[schemas.Account]]:
    statement = select(
        Account.id,
        Account.client_id,
        Account.number_last4,
        Account.registration,
        Account.total_value,
        Account.day_change,
        Account.deposit_eligible,
        Account.restriction_type,
        Account.restriction_reason,
        Account.restriction_since,
        Account.as_of,
    ).order_by(Account.total_value.desc(), Account.id)
    accounts_by_client_id = defaultdict(list)
    for row in db.session.execute(scope_accounts(statement, advisor_id).where(*conditions)):
        restriction = {
            "type": row.restriction_type,
            "reason": row.restriction_reason,
            "since": row.restriction_since,
        }
        account = schemas.Account(**row._asdict(), restriction=restriction)
        accounts_by_client_id[row.client_id].append(account)
    return accounts_by_client_id
