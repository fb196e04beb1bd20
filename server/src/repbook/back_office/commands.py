"""The `api-keys` commands."""

from flask.cli import AppGroup

api_keys_group = AppGroup("api-keys", help="Manage back-office API keys.")
