"""`python -m dev.server` prepares the development database and serves the API."""

import signal
from contextlib import ExitStack
from types import FrameType
from typing import NoReturn
from uuid import uuid4

import click
from werkzeug.serving import make_server

from dev.server import DEFAULT_HOST, DEFAULT_PORT
from dev.server.application import create_development_app
from dev.server.database import drop_database, load_database_url, prepare_database
from dev.server.feeds import start_feed_server
from dev.server.logins import ADVISOR_LOGINS
from dev.server.seed.loader import seed_database
from repbook.advisors.service import list_advisors

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


@click.command(context_settings={"show_default": True})
@click.option("--host", default=DEFAULT_HOST)
@click.option("--port", default=DEFAULT_PORT, help="0 selects a free port.")
@click.option("--reset", is_flag=True, help="Drop the database and its images first.")
@click.option("--temporary-database", is_flag=True, help="Use a new database; drop it on exit.")
def run_server(host: str, port: int, reset: bool, temporary_database: bool) -> None:
    """Serve the API and Socket.IO. The port opens once the database is ready."""
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, _handle_stop_signal)

    with ExitStack() as cleanup:
        database_url = load_database_url()
        if temporary_database:
            database_url = database_url.set(database=f"repbook_temporary_{uuid4().hex}")
            cleanup.callback(drop_database, database_url)
        elif reset:
            drop_database(database_url)

        app = create_development_app(database_url, **start_feed_server())
        with app.app_context():
            prepare_database(seed_database)
            user_ids = {advisor.user_id for advisor in list_advisors()}

        server = make_server(host, port, app, threaded=True)
        click.echo(f"Repbook API: http://{host}:{server.port} (database {database_url.database})")
        _print_test_logins(user_ids)
        server.serve_forever()


def _handle_stop_signal(_signal_number: int, _frame: FrameType | None) -> NoReturn:
    """Exit, ignoring the duplicate signals that npm forwards so that cleanup can finish."""
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    raise SystemExit


def _print_test_logins(existing_user_ids: set[str]) -> None:
    logins = [login for login in ADVISOR_LOGINS.values() if login.user_id in existing_user_ids]
    if not logins:
        click.echo(
            "The database already had advisors, so it has no test logins."
            " --reset replaces its contents with the seed data."
        )
        return
    click.echo("Test logins (each sign-in prints its 6-digit code here):")
    for login in logins:
        click.echo(f"  {login.user_id:<12}{login.password}  {login.description}")


if __name__ == "__main__":
    run_server()
