"""Collecting an advisor's alerts."""

from datetime import date, timedelta

from repbook.alerts import rules
from repbook.alerts.schemas import Alert, AlertList
from repbook.alerts.settings import AlertSettings
from repbook.audit.service import commit_audit_event

# Most urgent first.
RULES = (
    rules.find_rejected_deposits,
    rules.find_new_restrictions,
    rules.find_rejected_orders,
    rules.find_large_withdrawals,
    rules.find_margin_debits,
    rules.find_high_cash,
)


def list_alerts(advisor_id: int, today: date, settings: AlertSettings) -> AlertList:
    first_date = today - timedelta(days=settings.alert_lookback_days)
    context = rules.RuleContext(advisor_id, first_date, settings)
    alerts: list[Alert] = []
    for find_alerts in RULES:
        alerts += sorted(
            find_alerts(context),
            key=lambda alert: (alert.date, alert.amount or 0, alert.id),
            reverse=True,
        )
    commit_audit_event("alerts.list", advisor_id)
    return AlertList(items=alerts)
