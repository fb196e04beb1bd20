"""Clients whose names, amounts and histories are at the limits of what a screen must lay out."""

from dataclasses import replace
from decimal import Decimal

from dev.server.seed.definitions import (
    SeedAccount,
    SeedActivity,
    SeedAddress,
    SeedClient,
    SeedRestriction,
    create_account_with_total,
    create_holdings,
)
from repbook.accounts.models import Registration, RestrictionType
from repbook.activity.models import ActivityKind

# In the main advisor's book: a long, accented name and an empty account.
LONG_NAME_CLIENT = SeedClient(
    "María-José Fernández de Córdoba y Villaseñor",
    "(707) 555-0151",
    "mariajose.fernandezdecordoba@example.com",
    SeedAddress("3100 Vineyard Crest Road", "Sonoma", "CA", "95476"),
    [
        SeedAccount(
            "8802", Registration.INDIVIDUAL, create_holdings(VTI=910), cash=Decimal("7311.48")
        ),
        SeedAccount("8803", Registration.ROTH, history_length=0),
    ],
)

EDGE_CASE_CLIENTS = (
    SeedClient(
        "Montgomery-Featherstonehaugh Irrevocable Grandchildren Trust",
        "(212) 555-0199",
        "office.of.the.trustees.montgomery-featherstonehaugh@example.com",
        SeedAddress(
            "12800 Old Post Road Extension, Carriage House, Suite 1400",
            "Hastings-on-Hudson",
            "NY",
            "10706-1204",
        ),
        [
            replace(
                create_account_with_total(
                    "9999",
                    Registration.TRUST,
                    "9999999999.99",
                    create_holdings(SPY=12_000_000, AAPL="8250000.125"),
                ),
                restriction=SeedRestriction(
                    RestrictionType.CLOSE_ONLY,
                    "The successor trustees have not yet returned the amended trust certification,"
                    " the beneficial ownership form or the updated investment policy statement",
                    age=1,
                ),
                activities=[
                    SeedActivity(
                        2,
                        ActivityKind.WITHDRAWAL,
                        Decimal("-1234567890.12"),
                        "Wire to the Montgomery-Featherstonehaugh Foundation for the Performing"
                        " Arts, annual charitable distribution",
                    )
                ],
            )
        ],
    ),
    SeedClient(
        "Victor Underhill",
        "(312) 555-0134",
        accounts=[
            create_account_with_total(
                "4040", Registration.INDIVIDUAL, "-12480.55", create_holdings(TSLA=40)
            )
        ],
    ),
    SeedClient(
        "Bo Li",
        accounts=[
            SeedAccount("1001", Registration.INDIVIDUAL, cash=Decimal(5000), history_length=1),
            create_account_with_total("1002", Registration.IRA, "20000.00", holdings=()),
            SeedAccount("1003", Registration.ROTH, history_length=0),
        ],
    ),
    SeedClient("Zoë O'Dálaigh-Sørensen", email="zoe@example.com"),
)
