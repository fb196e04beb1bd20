import gevent
import pytest
from gevent import monkey

from repbook.auth import passwords
from repbook.native_threads import get_native_executor


@pytest.fixture
def gevent_worker(monkeypatch):
    monkeypatch.setattr(monkey, "is_module_patched", lambda _name: True)
    get_native_executor.cache_clear()
    yield
    get_native_executor.cache_clear()


def test_other_greenlets_run_while_a_gevent_worker_checks_a_password(gevent_worker):
    password_hash = passwords.hash_password("correct")
    other_greenlet = gevent.spawn(lambda: "finished")

    assert passwords.verify_password(password_hash, "correct")
    assert other_greenlet.value == "finished"
