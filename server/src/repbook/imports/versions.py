"""The `data_version` counters, from which ETags and the phone's sync learn of a change."""

from collections.abc import Iterable

from sqlalchemy import select, update

from repbook.accounts.models import Account
from repbook.advisors.models import Advisor
from repbook.clients.models import Client
from repbook.database import db
from repbook.imports.staging import split_batches


def find_advisor_ids(account_ids: Iterable[int]) -> set[int]:
    statement = select(Client.advisor_id).join_from(Account, Client).distinct()
    return {
        advisor_id
        for batch in split_batches(account_ids)
        for advisor_id in db.session.scalars(statement.where(Account.id.in_(batch)))
    }


def increment_versions(model: type[Account] | type[Advisor], row_ids: Iterable[int]) -> None:
    statement = update(model).values(data_version=model.data_version + 1)
    for batch in split_batches(sorted(row_ids)):
        db.session.execute(statement.where(model.id.in_(batch)))
