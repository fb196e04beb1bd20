"""Loads the seed data through the services that production uses."""

from pathlib import Path
from tempfile import TemporaryDirectory

import click

from dev.server.logins import ADVISOR_LOGINS, BACK_OFFICE_API_KEY
from dev.server.seed.books import create_clients_by_rep_code
from dev.server.seed.deposits import create_deposits
from dev.server.seed.import_files import write_import_files
from dev.server.seed.market import simulate_market
from repbook.advisors.service import create_advisor
from repbook.back_office.api_keys import store_api_key
from repbook.clock import get_current_time, get_eastern_date
from repbook.imports.service import import_directory


def seed_database() -> None:
    click.echo("Seeding the database...")
    now = get_current_time()
    market = simulate_market(get_eastern_date(now))
    advisors = {
        role: create_advisor(
            user_id=login.user_id,
            rep_code=login.rep_code,
            display_name=login.name,
            email=login.email,
            password=login.password,
            phone=login.phone,
            totp_secret=login.totp_secret,
        )
        for role, login in ADVISOR_LOGINS.items()
    }
    with TemporaryDirectory() as directory:
        write_import_files(Path(directory), create_clients_by_rep_code(), market)
        import_directory(Path(directory))
    create_deposits(advisors["main"].id, market.trading_days, now)
    store_api_key("development", BACK_OFFICE_API_KEY, now)
