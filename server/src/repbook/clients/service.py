"""Reading an advisor's clients with their accounts."""

from collections import defaultdict

from sqlalchemy import ColumnElement, DateTime, select, type_coerce

from repbook.accounts.models import Account
from repbook.audit.service import commit_audit_event
from repbook.clients import schemas
from repbook.clients.models import Client
from repbook.errors import NotFoundError
from repbook.records import fetch_tuples
from repbook.scope import scope_accounts, scope_clients


def list_clients(advisor_id: int) -> list[schemas.Client]:
    clients = _load_clients(advisor_id)
    commit_audit_event("clients.list", advisor_id)
    return clients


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
    rows = fetch_tuples(scope_clients(statement, advisor_id).where(*conditions))
    return [
        {
            "id": str(client_id),
            "advisorId": str(advisor_id),
            "fullName": full_name,
            "phone": phone,
            "email": email,
            "address": {"line1": line1, "city": city, "state": state, "zip": zip_code},
            "accountIds": [account["id"] for account in accounts_by_client_id[client_id]],
            "accounts": accounts_by_client_id[client_id],
        }
        for client_id, full_name, phone, email, line1, city, state, zip_code in rows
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
        # Left naive, which serializes as UTC; adding the zone to each row costs 5% of the time.
        type_coerce(Account.as_of, DateTime),
    ).order_by(Account.total_value.desc(), Account.id)
    accounts_by_client_id = defaultdict(list)
    for (
        account_id,
        client_id,
        number_last4,
        registration,
        total_value,
        day_change,
        deposit_eligible,
        restriction_type,
        reason,
        since,
        as_of,
    ) in fetch_tuples(scope_accounts(statement, advisor_id).where(*conditions)):
        account: schemas.Account = {
            "id": str(account_id),
            "clientId": str(client_id),
            "numberLast4": number_last4,
            "registration": registration,
            "totalValue": total_value,
            "dayChange": day_change,
            "depositEligible": deposit_eligible,
            "restriction": {"type": restriction_type, "reason": reason, "since": since},
            "asOf": as_of,
        }
        accounts_by_client_id[client_id].append(account)
    return accounts_by_client_id
