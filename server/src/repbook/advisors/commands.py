"""The `advisors` commands."""

from flask.cli import AppGroup

advisors_group = AppGroup("advisors", help="Create and manage advisors.")
