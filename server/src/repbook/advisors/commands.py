"""The `advisors` commands."""

import sys

import click
import pyotp

from repbook.advisors import service
from repbook.advisors.models import Advisor
from repbook.auth.lockout import get_lock_expiry
from repbook.auth.totp import build_provisioning_uri
from repbook.clock import get_current_time
from repbook.command_group import CommandGroup

advisors_group = CommandGroup("advisors", "Create and manage advisors.")

phone_option = click.option(
    "--phone",
    metavar="NUMBER",
    help="Send codes by SMS to this number. Without it, print an authenticator's otpauth:// URI.",
)
password_stdin_option = click.option(
    "--password-stdin",
    is_flag=True,
    help="Read the password from the first line of standard input instead of prompting.",
)


@advisors_group.command("create")
@click.argument("user_id")
@click.option("--rep-code", required=True, metavar="CODE", help="The rep_code of import files.")
@click.option("--name", required=True, metavar="NAME", help="The name that the app shows.")
@click.option("--email", required=True, metavar="ADDRESS", help="The advisor's work address.")
@phone_option
@password_stdin_option
def create_advisor(
    user_id: str, rep_code: str, name: str, email: str, phone: str | None, password_stdin: bool
) -> None:
    """Create an advisor.

    The advisor signs in as USER_ID, in upper or lower case.
    """
    totp_secret = pyotp.random_base32() if phone is None else None
    advisor = service.create_advisor(
        user_id=user_id,
        rep_code=rep_code,
        display_name=name,
        email=email,
        password=_read_password(password_stdin),
        phone=phone,
        totp_secret=totp_secret,
    )
    click.echo(f"Created {advisor.user_id} with rep code {advisor.rep_code}.")
    _print_second_factor(advisor, totp_secret)


@advisors_group.command("list")
def list_advisors() -> None:
    """List advisors with their second factor and status."""
    rows = [("USER ID", "REP CODE", "NAME", "EMAIL", "SECOND FACTOR", "STATUS")]
    rows.extend(_build_row(advisor) for advisor in service.list_advisors())
    column_widths = [max(map(len, column)) for column in zip(*rows, strict=True)]
    for row in rows:
        click.echo("  ".join(map(str.ljust, row, column_widths)).rstrip())


@advisors_group.command("disable")
@click.argument("user_id")
def disable_advisor(user_id: str) -> None:
    """Block sign-in and end every session.

    The advisor's clients and deposits are kept.
    """
    advisor = service.get_advisor(user_id)
    service.disable_advisor(advisor, get_current_time())
    click.echo(f"Disabled {advisor.user_id} and ended their sessions.")


@advisors_group.command("enable")
@click.argument("user_id")
def enable_advisor(user_id: str) -> None:
    """Let a disabled advisor sign in again."""
    advisor = service.get_advisor(user_id)
    service.enable_advisor(advisor)
    click.echo(f"Enabled {advisor.user_id}.")


@advisors_group.command("unlock")
@click.argument("user_id")
def unlock_advisor(user_id: str) -> None:
    """Clear failed attempts and the 15-minute lock."""
    advisor = service.get_advisor(user_id)
    service.unlock_advisor(advisor)
    click.echo(f"Unlocked {advisor.user_id}.")


@advisors_group.command("reset-password")
@click.argument("user_id")
@password_stdin_option
def reset_password(user_id: str, password_stdin: bool) -> None:
    """Set a new password and end every session.

    Also clears failed attempts, and turns off biometric unlock on every device.
    """
    advisor = service.get_advisor(user_id)
    service.reset_password(advisor, _read_password(password_stdin), get_current_time())
    click.echo(f"Reset the password of {advisor.user_id} and ended their sessions.")


@advisors_group.command("reset-mfa")
@click.argument("user_id")
@phone_option
def reset_second_factor(user_id: str, phone: str | None) -> None:
    """Replace the second factor and end every session.

    Also clears failed attempts, and turns off biometric unlock on every device.
    """
    advisor = service.get_advisor(user_id)
    totp_secret = pyotp.random_base32() if phone is None else None
    service.reset_second_factor(advisor, get_current_time(), phone=phone, totp_secret=totp_secret)
    click.echo(f"Reset the second factor of {advisor.user_id} and ended their sessions.")
    _print_second_factor(advisor, totp_secret)


@advisors_group.command("revoke-sessions")
@click.argument("user_id")
def revoke_sessions(user_id: str) -> None:
    """End every session, as after a lost phone.

    Also turns off biometric unlock on every device. The advisor can sign in again.
    """
    advisor = service.get_advisor(user_id)
    session_count = service.revoke_sessions(advisor, get_current_time())
    click.echo(f"Sessions ended for {advisor.user_id}: {session_count}.")


def _read_password(from_stdin: bool) -> str:
    if from_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    return str(click.prompt("Password", hide_input=True, confirmation_prompt=True, err=True))


def _print_second_factor(advisor: Advisor, totp_secret: str | None) -> None:
    if totp_secret is None:
        click.echo(f"Codes go by SMS to {advisor.phone}.")
    else:
        click.echo("Add this URI to the advisor's authenticator app. It is not shown again.")
        click.echo(build_provisioning_uri(totp_secret, advisor.user_id))


def _build_row(advisor: Advisor) -> tuple[str, str, str, str, str, str]:
    return (
        advisor.user_id,
        advisor.rep_code,
        advisor.display_name,
        advisor.email,
        "authenticator" if advisor.uses_authenticator else "sms",
        _get_status(advisor),
    )


def _get_status(advisor: Advisor) -> str:
    if advisor.disabled_at is not None:
        return "disabled"
    return "locked" if get_lock_expiry(advisor.user_id, get_current_time()) else "active"
