"""Seeded Schemathesis requests, valid and invalid, to every operation in `openapi.json`."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from repbook.auth.sessions import issue_access_token, start_session
from repbook.auth.tokens import issue_refresh_token
from repbook.back_office.api_keys import create_api_key
from repbook.clock import get_current_time
from repbook.database import db
from tests.support.deposits import post_deposit
from tests.support.factories import create_populated_account

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def credentials(advisor, operation):
    """The header with the credential that `operation` declares."""
    if "security" not in operation.definition.raw:
        return {}
    session = start_session(advisor, get_current_time())
    db.session.commit()
    tokens_by_scheme = {
        "accessToken": issue_access_token(session),
        "refreshToken": issue_refresh_token(session),
        "apiKey": create_api_key("posting", get_current_time()),
    }
    [scheme] = operation.definition.raw["security"][0]
    return {"Authorization": f"Bearer {tokens_by_scheme[scheme]}"}


@pytest.fixture
def existing_ids(api, advisor, operation):
    """Path parameters that name the advisor's own rows, which generated values rarely do."""
    account = create_populated_account(advisor)
    ids = {"account_id": account.id, "client_id": account.client_id}
    if "/deposits" in operation.path:
        ids["deposit_id"] = post_deposit(api, account).json["id"]
    return {name: value for name, value in ids.items() if name in operation.path}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=HealthCheck,
)
@given(data=st.data())
def test_response_is_declared_and_not_a_server_error(
    app, operation, credentials, existing_ids, data
):
    case = data.draw(st.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    if existing_ids and data.draw(st.booleans(), label="use existing IDs"):
        case.path_parameters |= existing_ids
    headers = {**credentials, "Accept-Encoding": "identity"}  # The test client cannot decompress.

    case.call_and_validate(app=app, session=app.test_client(), headers=headers, checks=CHECKS)


def test_refusal_of_an_oversized_json_body_is_declared(app):
    case = SCHEMA["/auth/login"]["POST"].Case(body={"userId": "a", "password": "a" * 100_000})

    response = case.call_and_validate(app=app, session=app.test_client(), checks=CHECKS)

    assert response.status_code == 413
