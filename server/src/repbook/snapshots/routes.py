"""The snapshot routes. Their ETags include today's date, because every range ends today."""

from flask import Response

from repbook.accounts.schemas import AccountPath
from repbook.auth.guard import get_current_advisor
from repbook.clock import get_current_time, get_eastern_date
from repbook.consistent_reads import create_client_data_blueprint
from repbook.pagination import PageQuery
from repbook.responses import create_conditional_response
from repbook.scope import get_scoped_account
from repbook.snapshots import service
from repbook.snapshots.schemas import AccountSnapshot, AccountSnapshotPage

blueprint = create_client_data_blueprint("snapshots")


@blueprint.get("/account-snapshots", responses={200: AccountSnapshotPage, 304: None})
def list_snapshots(query: PageQuery) -> Response:
    """List a snapshot of each of the advisor's accounts. After a 304, `nextCursor` is unchanged."""
    advisor_id = get_current_advisor().id
    today = get_eastern_date(get_current_time())
    account_versions = service.list_account_versions(advisor_id, query)
    return create_conditional_response(
        [account_versions.records, account_versions.next_cursor, today],
        lambda: service.list_snapshots(advisor_id, account_versions, today),
    )


@blueprint.get("/accounts/<int:account_id>/snapshot", responses={200: AccountSnapshot, 304: None})
def get_snapshot(path: AccountPath) -> Response:
    """Read the snapshot of one account."""
    advisor_id = get_current_advisor().id
    today = get_eastern_date(get_current_time())
    account = get_scoped_account(advisor_id, path.account_id)
    return create_conditional_response(
        [account.id, account.data_version, today],
        lambda: service.get_snapshot(advisor_id, account, today),
    )
