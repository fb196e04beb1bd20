"""The seed's import files, checked without the ledger that wrote them."""

import csv
from collections import Counter, defaultdict
from datetime import date
from decimal import Decimal

import pytest

from dev.server.seed.books import create_clients_by_rep_code
from dev.server.seed.import_files import write_import_files
from dev.server.seed.instruments import INSTRUMENTS
from dev.server.seed.market import list_trading_days, simulate_market

TODAY = date(2026, 7, 6)


@pytest.fixture(scope="module")
def market():
    return simulate_market(TODAY)


@pytest.fixture(scope="module")
def rows(tmp_path_factory, market):
    output_directory = tmp_path_factory.mktemp("seed")
    write_import_files(output_directory, create_clients_by_rep_code(), market)
    return {
        path.stem: list(csv.DictReader(path.read_text("utf-8").splitlines()))
        for path in output_directory.iterdir()
    }


def group_by_account(rows):
    groups = defaultdict(list)
    for row in rows:
        groups[row["account_number"]].append(row)
    return groups


def sum_cash_balances(balance):
    return sum(Decimal(balance[column]) for column in ("cash", "margin", "money_market"))


def test_trading_days_skip_weekends_and_exchange_holidays():
    assert list_trading_days(TODAY)[:2] == [date(2026, 7, 6), date(2026, 7, 2)]


def test_clients_are_deterministic():
    assert create_clients_by_rep_code() == create_clients_by_rep_code()


def test_prices_are_deterministic(market):
    assert simulate_market(TODAY) == market


def test_current_total_equals_positions_plus_cash(rows):
    positions = group_by_account(row for row in rows["positions"] if row["price"])

    for number, balances in group_by_account(rows["balances"]).items():
        market_value = sum(Decimal(row["market_value"]) for row in positions[number])
        assert Decimal(balances[-1]["total"]) == market_value + sum_cash_balances(balances[-1])


def test_reversing_settled_activity_gives_the_first_total(rows, market):
    positions = group_by_account(row for row in rows["positions"] if row["price"])
    activities = group_by_account(row for row in rows["activity"] if row["status"] == "Settled")

    for number, balances in group_by_account(rows["balances"]).items():
        total = sum_cash_balances(balances[-1])
        quantities = {row["symbol"]: Decimal(row["quantity"]) for row in positions[number]}
        for row in activities[number]:
            if row["trade_date"] > balances[0]["date"]:
                total -= Decimal(row["amount"])
            if row["kind"] == "Trade":
                verb, size = row["description"].replace(",", "").split()[:2]
                quantities[row["symbol"]] -= Decimal(size) * (1 if verb == "Bought" else -1)
        for symbol, quantity in quantities.items():
            first_close = market.closes_by_symbol[symbol][len(balances) - 1]
            total += INSTRUMENTS[symbol].compute_value(quantity, first_close)
        assert total == Decimal(balances[0]["total"])


@pytest.mark.parametrize("surname", ["alvarez", "brandt", "chen", "desai", "ellery", "okafor"])
def test_scenario_surname_matches_one_client(rows, surname):
    assert sum(surname in row["full_name"].lower() for row in rows["clients"]) == 1


def test_last_4_digits_are_unique(rows):
    last4_counts = Counter(row["account_number"][-4:] for row in rows["accounts"])

    assert set(last4_counts.values()) == {1}
