"""The alert route."""

from flask import Response

from repbook.alerts import service
from repbook.alerts.schemas import AlertList
from repbook.auth.guard import get_current_advisor
from repbook.clock import get_current_time, get_eastern_date
from repbook.consistent_reads import create_client_data_blueprint
from repbook.context import get_settings
from repbook.responses import create_conditional_response

blueprint = create_client_data_blueprint("alerts")


@blueprint.get("/alerts", responses={200: AlertList, 304: None})
def list_alerts() -> Response:
    """List the advisor's alerts by kind, most urgent first, then by date and amount, descending."""
    advisor_id = get_current_advisor().id
    today = get_eastern_date(get_current_time())
    return create_conditional_response(
        service.get_alerts_version(advisor_id, today, get_settings()),
        lambda: service.list_alerts(advisor_id, today, get_settings()),
    )
