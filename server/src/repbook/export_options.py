"""The `--from`, `--to` and `--output` options of the export commands."""

from collections.abc import Callable
from datetime import datetime
from functools import wraps

import click

ISO_DATE = click.DateTime(["%Y-%m-%d"])


def add_export_options(export: Callable[..., None]) -> Callable[..., None]:
    """Call the command `export` with the open output file, the first date and the last date."""

    @click.option("--from", "start", type=ISO_DATE, help="First Eastern date. Default: no limit.")
    @click.option("--to", "end", type=ISO_DATE, help="Last Eastern date. Default: no limit.")
    @click.option(
        "--output",
        "output_path",
        type=click.Path(dir_okay=False, allow_dash=True),
        default="-",
        help="The CSV file to write. Default: standard output.",
    )
    @wraps(export)
    def run_export(
        start: datetime | None, end: datetime | None, output_path: str, **options: object
    ) -> None:
        if start and end and start > end:
            raise click.UsageError(f"--from {start.date()} is after --to {end.date()}.")
        try:
            with click.open_file(output_path, "w", encoding="utf-8") as output:
                export(output, start and start.date(), end and end.date(), **options)
        except OSError as error:
            raise click.ClickException(f"The export is incomplete: {error}") from error

    return run_export
