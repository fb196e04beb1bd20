"""The `deposits` commands."""

from flask.cli import AppGroup

deposits_group = AppGroup("deposits", help="Review, decide and export check deposits.")
