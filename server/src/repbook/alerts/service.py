"""Collecting an advisor's alerts."""

from datetime import date, timedelta

from repbook.alerts import rules
from repbook.alerts.schemas import Alert, AlertList
from repbook.alerts.settings import AlertSettings
from repbook.audit.service import commit_audit_event
from repbook.scope import get_scope_version

# Most urgent first.
RULES = (
    rules.find_rejected_deposits,
    rules.find_new_restrictions,
    rules.find_rejected_orders,
    rules.find_large_withdrawals,
    rules.find_margin_debits,
    rules.find_high_cash,
)


def get_alerts_version(advisor_id: int, today: date, settings: AlertSettings) -> object:
    """Return a value that changes whenever the alerts do, without reading any account."""
    context = _create_context(advisor_id, today, settings)
    return [
        get_scope_version(advisor_id),
        context.first_date,
        settings.model_dump(include=set(AlertSettings.model_fields)),
        # The only rule that reads more than imported data.
        sorted(alert.id for alert in rules.find_rejected_deposits(context)),
    ]


def list_alerts(advisor_id: int, today: date, settings: AlertSettings) -> AlertList:
    context = _create_context(advisor_id, today, settings)
    alerts: list[Alert] = []
    for find_alerts in RULES:
        alerts += sorted(
            find_alerts(context),
            key=lambda alert: (alert.date, alert.amount or 0, alert.id),
            reverse=True,
        )
    commit_audit_event("alerts.list", advisor_id)
    return AlertList(items=alerts)


def _create_context(advisor_id: int, today: date, settings: AlertSettings) -> rules.RuleContext:
    first_date = today - timedelta(days=settings.alert_lookback_days)
    return rules.RuleContext(advisor_id, first_date, settings)
