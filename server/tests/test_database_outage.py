import pytest
from pymysql import OperationalError
from pymysql.constants import CR
from sqlalchemy import event

from repbook.auth.sessions import issue_access_token, start_session
from repbook.clock import get_current_time
from repbook.database import db
from repbook.extensions import socketio


@pytest.fixture
def token(advisor):
    session = start_session(advisor, get_current_time())
    db.session.commit()
    return issue_access_token(session)


@pytest.fixture(autouse=True)
def refuse_connections(token):
    def raise_connection_error(*_):
        raise OperationalError(CR.CR_CONN_HOST_ERROR, "Connection refused")

    db.engine.dispose()
    event.listen(db.engine, "do_connect", raise_connection_error)
    yield
    event.remove(db.engine, "do_connect", raise_connection_error)


@pytest.mark.parametrize("path", ["/health", "/clients"])
def test_request_gets_a_503(app, token, path):
    response = app.test_client().get(path, headers={"Authorization": f"Bearer {token}"})

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")


def test_socket_is_refused(app, token):
    assert not socketio.test_client(app, auth={"token": token}).is_connected()


@pytest.mark.parametrize(
    "command", ["advisors list", "api-keys list", "audit export", "deposits list"]
)
def test_command_exits_with_1_and_names_the_cause(run_cli, command):
    result = run_cli(*command.split())

    assert result.exit_code == 1
    assert result.stderr == "Error: The database failed: (2003, 'Connection refused')\n"


def test_import_names_the_cause(run_cli, tmp_path):
    (tmp_path / "clients.csv").touch()

    result = run_cli("import", "all", tmp_path)

    assert result.stderr == "Error: The database failed: (2003, 'Connection refused')\n"
