"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "advisors",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("rep_code", sa.String(length=16, collation="utf8mb4_bin"), nullable=False),
        sa.Column("display_name", sa.String(length=120), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("phone", sa.String(length=16), nullable=True),
        sa.Column("password_hash", sa.String(length=255), nullable=False),
        sa.Column("encrypted_totp_secret", sa.VARBINARY(length=128), nullable=True),
        sa.Column("session_timeout_min", sa.Integer(), nullable=False),
        sa.Column("deposit_notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("disabled_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("data_version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("rep_code", name=op.f("uq_advisors_rep_code")),
        sa.UniqueConstraint("user_id", name=op.f("uq_advisors_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "api_keys",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("secret_digest", sa.BINARY(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revoked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("name", name=op.f("uq_api_keys_name")),
        sa.UniqueConstraint("secret_digest", name=op.f("uq_api_keys_secret_digest")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "attempt_counters",
        sa.Column("user_id_digest", sa.BINARY(length=32), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("user_id_digest"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("occurred_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("action", sa.String(length=64), nullable=False),
        sa.Column("advisor_id", sa.BigInteger(), nullable=True),
        sa.Column("remote_address", sa.String(length=45), nullable=True),
        sa.Column("details", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_audit_events_occurred_at"), "audit_events", ["occurred_at"], unique=False
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("external_id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("advisor_id", sa.BigInteger(), nullable=False),
        sa.Column("full_name", sa.String(length=200), nullable=False),
        sa.Column("phone", sa.String(length=40), nullable=True),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("address_line1", sa.String(length=200), nullable=True),
        sa.Column("city", sa.String(length=100), nullable=True),
        sa.Column("state", sa.String(length=50), nullable=True),
        sa.Column("zip", sa.String(length=20), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("external_id", name=op.f("uq_clients_external_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_clients_advisor_id"), "clients", ["advisor_id"], unique=False)
    op.create_table(
        "accounts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.BigInteger(), nullable=False),
        sa.Column("encrypted_number", sa.VARBINARY(length=128), nullable=False),
        sa.Column("number_digest", sa.BINARY(length=32), nullable=False),
        sa.Column("number_last4", sa.String(length=4), nullable=False),
        sa.Column(
            "registration",
            sa.Enum(
                "Individual",
                "Joint",
                "IRA",
                "Roth",
                "Trust",
                name="registration",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deposit_eligible", sa.Boolean(), nullable=False),
        sa.Column(
            "restriction_type",
            sa.Enum(
                "None",
                "CloseOnly",
                "NoDeposits",
                "Frozen",
                name="restrictiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("restriction_reason", sa.String(length=255), nullable=True),
        sa.Column("restriction_since", sa.Date(), nullable=True),
        sa.Column("closed_on", sa.Date(), nullable=True),
        sa.Column("total_value", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column("day_change", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("cash", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("margin", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("money_market", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("available_to_withdraw", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("as_of", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("data_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_accounts_client_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("number_digest", name=op.f("uq_accounts_number_digest")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_accounts_client_id"), "accounts", ["client_id"], unique=False)
    op.create_table(
        "advisor_sessions",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("advisor_id", sa.BigInteger(), nullable=False),
        sa.Column("device_id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("second_factor_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_activity_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("timeout_min", sa.Integer(), nullable=False),
        sa.Column(
            "used_refresh_token_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revoked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["advisor_id"], ["advisors.id"], name=op.f("fk_advisor_sessions_advisor_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_advisor_sessions_advisor_id"), "advisor_sessions", ["advisor_id"], unique=False
    )
    op.create_table(
        "biometric_enrollments",
        sa.Column("advisor_id", sa.BigInteger(), nullable=False),
        sa.Column("device_id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("secret_digest", sa.BINARY(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["advisor_id"], ["advisors.id"], name=op.f("fk_biometric_enrollments_advisor_id")
        ),
        sa.PrimaryKeyConstraint("advisor_id", "device_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "challenges",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("advisor_id", sa.BigInteger(), nullable=False),
        sa.Column("session_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("code_digest", sa.BINARY(length=32), nullable=True),
        sa.Column("resend_count", sa.Integer(), nullable=False),
        sa.Column("issued_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["advisor_id"], ["advisors.id"], name=op.f("fk_challenges_advisor_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_challenges_advisor_id"), "challenges", ["advisor_id"], unique=False)
    op.create_table(
        "deposits",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("advisor_id", sa.BigInteger(), nullable=False),
        sa.Column("reference", sa.String(length=13, collation="utf8mb4_bin"), nullable=False),
        sa.Column("idempotency_key", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("submission_digest", sa.BINARY(length=32), nullable=False),
        sa.Column("check_amount", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column("check_number", sa.String(length=20), nullable=True),
        sa.Column("encrypted_micr", sa.VARBINARY(length=255), nullable=True),
        sa.Column("image_key", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("flags", sa.JSON(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "Submitted",
                "UnderReview",
                "Accepted",
                "Rejected",
                "Cancelled",
                name="depositstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.String(length=255), nullable=True),
        sa.Column("captured_lat", sa.Double(), nullable=True),
        sa.Column("captured_lon", sa.Double(), nullable=True),
        sa.Column("processing_date", sa.Date(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("front_image_digest", sa.BINARY(length=32), nullable=True),
        sa.Column("scanned_micr_digest", sa.BINARY(length=32), nullable=True),
        sa.Column("confirmed_micr_digest", sa.BINARY(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["advisor_id"], ["advisors.id"], name=op.f("fk_deposits_advisor_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "advisor_id", "idempotency_key", name=op.f("uq_deposits_advisor_id_idempotency_key")
        ),
        sa.UniqueConstraint(
            "confirmed_micr_digest", name=op.f("uq_deposits_confirmed_micr_digest")
        ),
        sa.UniqueConstraint("front_image_digest", name=op.f("uq_deposits_front_image_digest")),
        sa.UniqueConstraint("reference", name=op.f("uq_deposits_reference")),
        sa.UniqueConstraint("scanned_micr_digest", name=op.f("uq_deposits_scanned_micr_digest")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_deposits_advisor_id_created_at"),
        "deposits",
        ["advisor_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_deposits_created_at"), "deposits", ["created_at"], unique=False)
    op.create_index(op.f("ix_deposits_image_key"), "deposits", ["image_key"], unique=False)
    op.create_index(
        op.f("ix_deposits_status_created_at"), "deposits", ["status", "created_at"], unique=False
    )
    op.create_table(
        "used_totp_steps",
        sa.Column("advisor_id", sa.BigInteger(), nullable=False),
        sa.Column("step", sa.BigInteger(), nullable=False),
        sa.Column("used_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["advisor_id"], ["advisors.id"], name=op.f("fk_used_totp_steps_advisor_id")
        ),
        sa.PrimaryKeyConstraint("advisor_id", "step"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "activities",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("source_key", sa.BINARY(length=32), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "Trade",
                "Deposit",
                "Withdrawal",
                "Dividend",
                "Interest",
                "Fee",
                "Transfer",
                "Other",
                name="activitykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("Pending", "Settled", name="activitystatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("symbol", sa.String(length=40, collation="utf8mb4_bin"), nullable=True),
        sa.Column("trade_date", sa.Date(), nullable=False),
        sa.Column("settle_date", sa.Date(), nullable=True),
        sa.Column("description", sa.String(length=500), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_activities_account_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "account_id", "source_key", name=op.f("uq_activities_account_id_source_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_activities_account_id_kind_trade_date_id"),
        "activities",
        ["account_id", "kind", "trade_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activities_account_id_status_trade_date_id"),
        "activities",
        ["account_id", "status", "trade_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activities_account_id_trade_date_id"),
        "activities",
        ["account_id", "trade_date", "id"],
        unique=False,
    )
    op.create_table(
        "daily_balances",
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("total", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column("cash", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("margin", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("money_market", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("available_to_withdraw", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_daily_balances_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", "date"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "deposit_allocations",
        sa.Column("deposit_id", sa.BigInteger(), nullable=False),
        sa.Column("row_index", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column(
            "contribution_type",
            sa.Enum(
                "Contribution",
                "Rollover",
                "Transfer",
                name="contributiontype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("tax_year", sa.Integer(), nullable=True),
        sa.Column("client_name", sa.String(length=200), nullable=False),
        sa.Column(
            "registration",
            sa.Enum(
                "Individual",
                "Joint",
                "IRA",
                "Roth",
                "Trust",
                name="registration",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("number_last4", sa.String(length=4), nullable=False),
        sa.ForeignKeyConstraint(
            ["deposit_id"], ["deposits.id"], name=op.f("fk_deposit_allocations_deposit_id")
        ),
        sa.PrimaryKeyConstraint("deposit_id", "row_index"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "deposit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("deposit_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "Submitted",
                "UnderReview",
                "Accepted",
                "Rejected",
                "Cancelled",
                name="depositstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("is_socket_pending", sa.Boolean(), nullable=False),
        sa.Column("is_mail_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["deposit_id"], ["deposits.id"], name=op.f("fk_deposit_events_deposit_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_deposit_events_deposit_id"), "deposit_events", ["deposit_id"], unique=False
    )
    op.create_index(
        op.f("ix_deposit_events_is_mail_pending"),
        "deposit_events",
        ["is_mail_pending"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deposit_events_is_socket_pending"),
        "deposit_events",
        ["is_socket_pending"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("external_id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("symbol", sa.String(length=40, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "side",
            sa.Enum("Buy", "Sell", name="orderside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("quantity", sa.Numeric(precision=22, scale=8), nullable=False),
        sa.Column(
            "order_type",
            sa.Enum("Market", "Limit", "Stop", name="ordertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("limit_price", sa.Numeric(precision=22, scale=8), nullable=True),
        sa.Column("stop_price", sa.Numeric(precision=22, scale=8), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "Open",
                "PartiallyFilled",
                "Filled",
                "Cancelled",
                "Rejected",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("filled_quantity", sa.Numeric(precision=22, scale=8), nullable=False),
        sa.Column("placed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_orders_account_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "account_id", "external_id", name=op.f("uq_orders_account_id_external_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_orders_account_id_placed_at_id"),
        "orders",
        ["account_id", "placed_at", "id"],
        unique=False,
    )
    op.create_table(
        "positions",
        sa.Column("account_id", sa.BigInteger(), nullable=False),
        sa.Column("row_index", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("symbol", sa.String(length=40, collation="utf8mb4_bin"), nullable=False),
        sa.Column("description", sa.String(length=255), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=22, scale=8), nullable=True),
        sa.Column("price", sa.Numeric(precision=22, scale=8), nullable=True),
        sa.Column("market_value", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("day_change", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("cost_basis", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_positions_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", "row_index"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
