import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest
from sqlalchemy import select

from repbook.accounts.models import Account, Position
from repbook.advisors.models import Advisor
from repbook.context import get_settings
from repbook.database import db
from repbook.imports import service
from repbook.imports.report import ImportRefusedError
from tests.imports.queries import list_values

HEADER = "account_number,symbol,market_value"
LAST_STATEMENT = "INSERT INTO audit_events"


@pytest.fixture
def pause_import(account, import_text, write_file):
    """Return a context manager for a process that is replacing position OLD with NEW."""
    import_text("positions", f"{HEADER}\n00441122,OLD,100")
    path = write_file("next", f"{HEADER}\n00441122,NEW,200")
    settings = get_settings()
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        # An import never connects to Redis.
        "REDIS_URL": "redis://127.0.0.1",
        "JWT_SECRET_KEY": settings.jwt_secret_key.get_secret_value(),
        "DATA_ENCRYPTION_KEY": settings.data_encryption_key.get_secret_value(),
        "IMAGE_STORAGE_DIRECTORY": str(settings.image_storage_directory),
    }

    @contextmanager
    def start_process(statement_prefix):
        script_path = Path(__file__).with_name("paused_import.py")
        with subprocess.Popen(
            [sys.executable, script_path, path, statement_prefix],
            env=environment,
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
            text=True,
        ) as process:
            assert process.stdout.readline() == "paused\n"
            yield process

    return start_process


def get_visible_state():
    return list_values(Position.symbol), list_values(Account.total_value)


def test_readers_see_the_old_data_until_the_commit(pause_import):
    with pause_import(LAST_STATEMENT):
        assert get_visible_state() == (["OLD"], [100])

    assert get_visible_state() == (["NEW"], [200])


def test_killed_import_leaves_the_old_data_whole(pause_import):
    with pause_import(LAST_STATEMENT) as process:
        process.kill()

    assert get_visible_state() == (["OLD"], [100])


def test_killed_import_releases_the_lock(pause_import, import_text):
    with pause_import("INSERT INTO positions") as process:
        process.kill()

    import_text("positions", f"{HEADER}\n00441122,LATER,300")

    assert get_visible_state() == (["LATER"], [300])


def test_second_import_is_refused_while_one_runs(pause_import, import_text, monkeypatch):
    monkeypatch.setattr(service, "LOCK_TIMEOUT_SECONDS", 0)

    with pause_import(LAST_STATEMENT), pytest.raises(ImportRefusedError, match="Another import"):
        import_text("positions", f"{HEADER}\n00441122,LATER,300")


def test_deposits_and_sign_ins_can_lock_rows_during_the_merge(advisor, account, pause_import):
    with pause_import("INSERT INTO staged_accounts"), db.engine.connect() as connection:
        locked_ids = [
            connection.scalar(select(model).with_for_update(read=True, nowait=True))
            for model in (Account, Advisor)
        ]

    assert locked_ids == [account.id, advisor.id]
