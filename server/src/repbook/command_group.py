"""The base class of the administrative command groups."""

import click
from flask.cli import AppGroup
from sqlalchemy.exc import OperationalError


class CommandGroup(AppGroup):
    """Lists the exit codes in its help, and reports a database failure as one line."""

    def __init__(self, name: str, help_text: str) -> None:
        epilog = "Exit codes: 0 done; 1 refused or failed; 2 invalid usage."
        super().__init__(name, help=help_text, epilog=epilog)

    def invoke(self, ctx: click.Context) -> object:
        try:
            return super().invoke(ctx)
        except OperationalError as error:
            raise click.ClickException(f"The database failed: {error.orig}") from error
