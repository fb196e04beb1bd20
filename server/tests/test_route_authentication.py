"""Walks the URL map, so that a new route is checked without a change to this file.

A new path variable needs an entry in `PATH_VALUE_FACTORIES`, and a new required query parameter
of a resource route needs one in `REQUIRED_QUERY`.
"""

import re
from datetime import timedelta
from typing import NamedTuple

import pytest

from repbook.back_office.api_keys import create_api_key
from repbook.clock import get_current_time
from repbook.openapi import create_api
from tests.support.api import create_signed_in_client
from tests.support.deposits import post_deposit
from tests.support.factories import create_account, create_advisor, create_client
from tests.support.sign_in import get_error

PATH_VARIABLE = re.compile(r"<(?:[^:>]+:)?(\w+)>")


class Route(NamedTuple):
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    def get_variable_names(self):
        return re.findall(r"\{(\w+)\}", self.path)


API = create_api()
ROUTES = {
    Route(method, PATH_VARIABLE.sub(r"{\1}", rule.rule))
    for rule in API.url_map.iter_rules()
    for method in rule.methods - {"HEAD", "OPTIONS"}
}
PUBLIC_ROUTES = {
    Route("GET", "/health"),
    Route("POST", "/auth/login"),
    Route("POST", "/auth/resend"),
    Route("POST", "/auth/verify"),
}
REFRESH_TOKEN_ROUTES = {
    Route("POST", "/auth/logout"),
    Route("POST", "/auth/refresh"),
    Route("POST", "/auth/unlock"),
}
BACK_OFFICE_ROUTES = {route for route in ROUTES if route.path.startswith("/back-office/")}
ADVISOR_ROUTES = ROUTES - PUBLIC_ROUTES - REFRESH_TOKEN_ROUTES - BACK_OFFICE_ROUTES
RESOURCE_ROUTES = {route for route in ADVISOR_ROUTES if route.get_variable_names()}

PATH_VALUE_FACTORIES = {
    "account_id": lambda api, account: account.id,
    "client_id": lambda api, account: account.client_id,
    "deposit_id": lambda api, account: post_deposit(api, account).json["id"],
    "side": lambda api, account: "front",
}
REQUIRED_QUERY = {"range": "1M"}
MALFORMED_QUERY_VALUES = ("", "%00", "%ED%A0%80", "%D9%A3", "-1", "9" * 5000, "0000-00-00")


def parametrize_routes(routes):
    assert routes
    return pytest.mark.parametrize("route", sorted(routes), ids=str)


def send_request(client, route, path_values=None, **options):
    path_values = path_values or dict.fromkeys(route.get_variable_names(), 1) | {"side": "front"}
    options.setdefault("query_string", REQUIRED_QUERY)
    return client.open(route.path.format(**path_values), method=route.method, **options)


def get_operation(route):
    return API.api_doc["paths"][route.path][route.method.lower()]


def get_query_parameter_names(route):
    parameters = get_operation(route).get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def test_application_has_no_route_that_is_not_walked(app):
    assert set(map(str, app.url_map.iter_rules())) == set(map(str, API.url_map.iter_rules()))


def test_openapi_document_marks_only_the_public_routes_as_public():
    assert {route for route in ROUTES if not get_operation(route).get("security")} == PUBLIC_ROUTES


@parametrize_routes(ROUTES - PUBLIC_ROUTES)
def test_missing_token_is_refused(app, route):
    assert send_request(app.test_client(), route).status_code == 401


@parametrize_routes(ADVISOR_ROUTES)
def test_locked_session_is_refused(api, time_machine, route):
    time_machine.move_to(get_current_time() + timedelta(minutes=11))

    assert get_error(send_request(api, route)) == (403, "session_locked")


@parametrize_routes(BACK_OFFICE_ROUTES)
def test_advisor_token_is_refused_by_the_back_office(api, route):
    assert send_request(api, route).status_code == 401


@parametrize_routes(ADVISOR_ROUTES | REFRESH_TOKEN_ROUTES)
def test_api_key_is_refused_outside_the_back_office(app, route):
    headers = {"Authorization": f"Bearer {create_api_key('operations', get_current_time())}"}

    assert send_request(app.test_client(), route, headers=headers).status_code == 401


@parametrize_routes(RESOURCE_ROUTES)
def test_resource_answers_404_to_another_advisor(app, api, advisor, route):
    account = create_account(create_client(advisor))
    path_values = {
        name: PATH_VALUE_FACTORIES[name](api, account) for name in route.get_variable_names()
    }
    other_api = create_signed_in_client(app, create_advisor())

    assert send_request(other_api, route, path_values).status_code == 404
    assert send_request(api, route, path_values).status_code == 200


@parametrize_routes(RESOURCE_ROUTES)
@pytest.mark.parametrize("digit_count", [30, 5000])
def test_oversized_resource_id_answers_404(api, route, digit_count):
    path_values = dict.fromkeys(route.get_variable_names(), "9" * digit_count) | {"side": "front"}

    assert send_request(api, route, path_values).status_code == 404


@parametrize_routes(set(filter(get_query_parameter_names, ADVISOR_ROUTES)))
def test_malformed_query_gives_no_server_error(api, advisor, route):
    account = create_account(create_client(advisor))
    path_values = dict.fromkeys(route.get_variable_names(), account.id)
    query_strings = [
        f"{name}={value}"
        for name in get_query_parameter_names(route)
        for value in MALFORMED_QUERY_VALUES
    ]

    failed_query_strings = [
        query_string[:40]
        for query_string in query_strings
        if send_request(api, route, path_values, query_string=query_string).status_code == 500
    ]

    assert failed_query_strings == []
