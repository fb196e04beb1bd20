"""`python -m dev.server.back_office` decides deposits through the back-office HTTP API."""

from typing import Any

import click
import httpx

from dev.server import DEFAULT_HOST, DEFAULT_PORT
from dev.server.logins import BACK_OFFICE_API_KEY

# UnderReview comes first, so that a Submitted deposit does not advance twice in one run.
NEXT_STATUSES = {"UnderReview": "Accepted", "Submitted": "UnderReview"}
TIMEOUT_SECONDS = 15

Deposit = dict[str, Any]


@click.command()
@click.argument("reference", required=False)
@click.argument(
    "status", required=False, type=click.Choice(["UnderReview", "Accepted", "Rejected"])
)
@click.option("--reason", help="What the advisor reads. Required with Rejected.")
@click.option("--url", default=f"http://{DEFAULT_HOST}:{DEFAULT_PORT}", show_default=True)
def decide_deposits(
    reference: str | None, status: str | None, reason: str | None, url: str
) -> None:
    """Set the status of deposit REFERENCE, or with no arguments advance every open deposit."""
    if status is None and (reference is not None or reason is not None):
        raise click.UsageError("Give both REFERENCE and a status, or no arguments.")
    with httpx.Client(
        base_url=url,
        headers={"Authorization": f"Bearer {BACK_OFFICE_API_KEY}"},
        event_hooks={"response": [_raise_api_error]},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        try:
            if reference is None or status is None:
                _advance_open_deposits(client)
            elif reference and (deposits := _list_deposits(client, reference=reference)):
                _set_status(client, deposits[0], status, reason)
            else:
                raise click.ClickException(f"No deposit has the reference {reference!r}.")
        except httpx.TransportError as error:
            message = f"No server answers at {url}: start `npm run dev`, or pass --url."
            raise click.ClickException(message) from error


def _advance_open_deposits(client: httpx.Client) -> None:
    advanced_count = 0
    for status, next_status in NEXT_STATUSES.items():
        for deposit in _list_deposits(client, status=status):
            _set_status(client, deposit, next_status, reason=None)
            advanced_count += 1
    if advanced_count == 0:
        click.echo("No deposit is open.")


def _list_deposits(client: httpx.Client, **query: str) -> list[Deposit]:
    deposits: list[Deposit] = []
    while True:
        page = client.get("/back-office/deposits", params=query).json()
        deposits += page["items"]
        if page["nextCursor"] is None:
            return deposits
        query["cursor"] = page["nextCursor"]


def _set_status(client: httpx.Client, deposit: Deposit, status: str, reason: str | None) -> None:
    path = f"/back-office/deposits/{deposit['id']}/status"
    client.post(path, json={"status": status, "reason": reason})
    click.echo(f"{deposit['reference']}: {deposit['status']} -> {status}")


def _raise_api_error(response: httpx.Response) -> None:
    if response.is_error:
        raise click.ClickException(f"HTTP {response.status_code}: {response.read().decode()}")


if __name__ == "__main__":
    decide_deposits()
