"""Index deposit allocations by account."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(
        op.f("ix_deposit_allocations_account_id"), "deposit_allocations", ["account_id"]
    )
