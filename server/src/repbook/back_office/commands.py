"""The `api-keys` commands."""

import click

from repbook.back_office import api_keys
from repbook.clock import get_current_time
from repbook.command_group import CommandGroup

api_keys_group = CommandGroup("api-keys", "Manage back-office API keys.")


@api_keys_group.command("create")
@click.argument("name")
def create_api_key(name: str) -> None:
    """Create a key and print it once.

    NAME identifies the key in the audit trail, such as "posting-system". Send the key to
    /back-office/deposits in the header "Authorization: Bearer KEY".
    """
    secret = api_keys.create_api_key(name, get_current_time())
    click.echo(f"Created API key {name}. Store it now: it cannot be shown again.", err=True)
    click.echo(secret)


@api_keys_group.command("list")
def list_api_keys() -> None:
    """List the keys' names, creation dates and states."""
    for api_key in api_keys.list_api_keys():
        state = f"revoked {api_key.revoked_at:%Y-%m-%d}" if api_key.revoked_at else "active"
        click.echo(f"{api_key.name:<24}  created {api_key.created_at:%Y-%m-%d}  {state}")


@api_keys_group.command("revoke")
@click.argument("name")
def revoke_api_key(name: str) -> None:
    """Revoke the key named NAME, with immediate effect."""
    api_keys.revoke_api_key(name, get_current_time())
    click.echo(f"Revoked API key {name}.")
