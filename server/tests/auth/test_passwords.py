import gevent

from repbook.auth import passwords


def test_other_greenlets_run_while_a_gevent_worker_checks_a_password(monkeypatch):
    monkeypatch.setattr(passwords, "is_module_patched", lambda _name: True)
    password_hash = passwords.hash_password("correct")
    other_greenlet = gevent.spawn(lambda: "finished")

    assert passwords.verify_password(password_hash, "correct")
    assert other_greenlet.value == "finished"
