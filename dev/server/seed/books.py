"""Assigns the seeded clients to the test advisors."""

from collections.abc import Sequence

from dev.server.logins import ADVISOR_LOGINS
from dev.server.seed.definitions import SeedClient
from dev.server.seed.edge_case_clients import EDGE_CASE_CLIENTS, LONG_NAME_CLIENT
from dev.server.seed.random_clients import RandomClientFactory
from dev.server.seed.scenario_clients import SCENARIO_CLIENTS


def create_clients_by_rep_code() -> dict[str, Sequence[SeedClient]]:
    fixed_clients = [*SCENARIO_CLIENTS, LONG_NAME_CLIENT]
    factory = RandomClientFactory([*fixed_clients, *EDGE_CASE_CLIENTS])
    return {
        ADVISOR_LOGINS["main"].rep_code: [*fixed_clients, *factory.create_clients(141)],
        ADVISOR_LOGINS["authenticator"].rep_code: factory.create_clients(8),
        ADVISOR_LOGINS["edgeCases"].rep_code: EDGE_CASE_CLIENTS,
    }
