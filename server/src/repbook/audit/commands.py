"""The `audit` commands."""

from flask.cli import AppGroup

audit_group = AppGroup("audit", help="Read the audit trail.")
