"""The main advisor's fixed clients. End-to-end tests depend on these names and values."""

from dataclasses import replace
from decimal import Decimal

from dev.server.seed.definitions import (
    SeedAccount,
    SeedActivity,
    SeedAddress,
    SeedClient,
    SeedHolding,
    SeedOrder,
    SeedRestriction,
    UnpricedHolding,
    create_account_with_total,
    create_holdings,
)
from dev.server.seed.instruments import CALL_OPTION, TREASURY_NOTE
from repbook.accounts.models import Registration, RestrictionType
from repbook.activity.models import ActivityKind, ActivityStatus, OrderSide, OrderStatus, OrderType

BUY, SELL = OrderSide.BUY, OrderSide.SELL
LIMIT, MARKET, STOP = OrderType.LIMIT, OrderType.MARKET, OrderType.STOP
DEPOSIT, TRANSFER, WITHDRAWAL = ActivityKind.DEPOSIT, ActivityKind.TRANSFER, ActivityKind.WITHDRAWAL
PENDING = ActivityStatus.PENDING

ALVAREZ = SeedClient(
    "Margaret Alvarez",
    "(415) 555-0142",
    "m.alvarez@example.com",
    SeedAddress("218 Laurel Street", "San Carlos", "CA", "94070"),
    [
        SeedAccount(
            "4821",
            Registration.INDIVIDUAL,
            [
                *create_holdings(VTI=1540, AAPL=1300, BND="2910.374", MSFT=220, NVDA=310, COST=18),
                SeedHolding("BRK.B", Decimal(45), has_cost_basis=False),
                SeedHolding(TREASURY_NOTE.symbol, Decimal(50_000), opening_age=210),
                SeedHolding(CALL_OPTION.symbol, Decimal(2), opening_age=96),
                SeedHolding("TSLA", Decimal(-12), opening_age=71),
            ],
            [UnpricedHolding("HLCYW", "Halcyon Therapeutics warrants", Decimal(400))],
            cash=Decimal("31406.18"),
            money_market=Decimal("42750.00"),
            restriction=SeedRestriction(
                RestrictionType.CLOSE_ONLY, "Updated account agreement needed", age=44
            ),
            activities=[
                SeedActivity(1, WITHDRAWAL, Decimal(-2500), "Transfer to bank", PENDING),
                SeedActivity(2, DEPOSIT, Decimal(1800), "Deposit from bank", PENDING),
                SeedActivity(4, DEPOSIT, Decimal(15_000), "Check 1038"),
                SeedActivity(4, WITHDRAWAL, Decimal(-4000), "Transfer to bank"),
                SeedActivity(31, TRANSFER, Decimal(-3000), "Transfer to Roth IRA 5512"),
                SeedActivity(52, DEPOSIT, Decimal(40_000), "Wire received"),
            ],
            orders=[
                SeedOrder(1, SELL, Decimal(100), "AAPL", LIMIT, OrderStatus.OPEN),
                SeedOrder(
                    1, SELL, Decimal(50), "NVDA", LIMIT, OrderStatus.PARTIALLY_FILLED, Decimal(20)
                ),
                SeedOrder(2, BUY, Decimal(25), "AMZN", MARKET, OrderStatus.REJECTED),
                SeedOrder(6, SELL, Decimal(60), "MSFT", STOP, OrderStatus.OPEN),
                SeedOrder(12, SELL, Decimal(18), "COST", LIMIT, OrderStatus.CANCELLED),
            ],
            monthly_flow=Decimal(-3500),
        ),
        SeedAccount(
            "0937",
            Registration.IRA,
            create_holdings(VTI=1420, BND=3600, VXUS=2150, JNJ=340),
            cash=Decimal("18226.41"),
        ),
        SeedAccount(
            "5512",
            Registration.ROTH,
            create_holdings(QQQ=240, VNQ=610, LLY=52, AMZN="10.374"),
            cash=Decimal("5184.90"),
            activities=[SeedActivity(31, TRANSFER, Decimal(3000), "Transfer from Individual 4821")],
        ),
    ],
)

BRANDT = SeedClient(
    "Daniel Brandt",
    "(510) 555-0117",
    "daniel.brandt@example.com",
    SeedAddress("5604 Ocean View Drive", "Oakland", "CA", "94618"),
    [
        SeedAccount(
            "2208",
            Registration.INDIVIDUAL,
            create_holdings(NVDA=1250, AAPL=410, META=180, AMD=520, TSLA=260),
            cash=Decimal("-48210.00"),
        ),
        SeedAccount(
            "7765",
            Registration.IRA,
            create_holdings(SPY=410, AGG=980),
            cash=Decimal("9318.27"),
        ),
    ],
)

CHEN = SeedClient(
    "Chen Family Trust",
    "(650) 555-0163",
    "chen.trustee@example.com",
    SeedAddress("77 Alder Court", "Palo Alto", "CA", "94301"),
    [
        SeedAccount(
            "6620",
            Registration.TRUST,
            [
                *create_holdings(SPY=2650, MUB=8200, AAPL=2400, MSFT=1050, VEA=7400, GOOGL=1600),
                SeedHolding(TREASURY_NOTE.symbol, Decimal(250_000), opening_age=320),
            ],
            cash=Decimal("96340.52"),
            money_market=Decimal("640000.00"),
            activities=[
                SeedActivity(1, WITHDRAWAL, Decimal(-600_000), "Wire to title company", PENDING)
            ],
            monthly_flow=Decimal(-12_000),
        )
    ],
)

DESAI = SeedClient(
    "Priya Desai",
    "(408) 555-0129",
    "priya.desai@example.com",
    SeedAddress("1930 Orchard Way", "Sunnyvale", "CA", "94087"),
    [
        SeedAccount(
            "6154",
            Registration.INDIVIDUAL,
            create_holdings(VTI=820, GOOGL=460, VXUS=1300),
            cash=Decimal("212400.00"),
            activities=[SeedActivity(18, DEPOSIT, Decimal(90_000), "Wire received")],
        ),
        SeedAccount(
            "8473",
            Registration.JOINT,
            create_holdings(SPY=260, MUB=540, V=85),
            cash=Decimal("6472.15"),
            monthly_flow=Decimal(1500),
        ),
        SeedAccount(
            "3091",
            Registration.IRA,
            create_holdings(VTI=480, BND=760),
            cash=Decimal("4105.66"),
            deposit_eligible=False,
        ),
        SeedAccount(
            "4417",
            Registration.ROTH,
            create_holdings(QQQ="118.206", SCHD=350),
            cash=Decimal("1893.04"),
        ),
    ],
)

ELLERY = SeedClient(
    "Thomas Ellery",
    "(415) 555-0176",
    "t.ellery@example.com",
    SeedAddress("42 Cascade Lane", "Mill Valley", "CA", "94941"),
    [
        SeedAccount(
            "1184",
            Registration.INDIVIDUAL,
            create_holdings(VTI=360, SCHD=1500, JPM=110, KO=260),
            cash=Decimal("18920.33"),
            activities=[SeedActivity(2, DEPOSIT, Decimal(10_000), "Check 2217")],
        ),
        SeedAccount(
            "9046",
            Registration.ROTH,
            create_holdings(SPY=78, VXUS=210),
            cash=Decimal("1839.64"),
        ),
        SeedAccount(
            "3359",
            Registration.TRUST,
            create_holdings(VTI=250, MUB=440),
            cash=Decimal("5699.92"),
            restriction=SeedRestriction(
                RestrictionType.NO_DEPOSITS, "Trustee certification has expired", age=27
            ),
        ),
    ],
)

OKAFOR = SeedClient(
    "Helen Okafor",
    "(925) 555-0108",
    "helen.okafor@example.com",
    SeedAddress("860 Walnut Terrace", "Walnut Creek", "CA", "94596"),
    [
        create_account_with_total(
            "2750", Registration.INDIVIDUAL, "10000.00", create_holdings(SCHD="89.799")
        ),
        replace(
            create_account_with_total(
                "6318", Registration.IRA, "250000.00", create_holdings(VTI=560, BND=1000)
            ),
            activities=[
                SeedActivity(1, DEPOSIT, Decimal(500), "Contribution from bank", PENDING),
                SeedActivity(5, ActivityKind.FEE, Decimal(-75), "Annual custody fee"),
            ],
        ),
        replace(
            create_account_with_total(
                "7730", Registration.JOINT, "40000.00", create_holdings(SPY=48, AGG=95)
            ),
            restriction=SeedRestriction(RestrictionType.FROZEN, "Court order on file", age=2),
        ),
    ],
)

SCENARIO_CLIENTS = (ALVAREZ, BRANDT, CHEN, DESAI, ELLERY, OKAFOR)
