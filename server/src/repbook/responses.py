"""JSON responses, with conditional requests."""

from collections.abc import Callable, Mapping
from http import HTTPStatus
from importlib.metadata import version

import orjson
from flask import Response, request
from pydantic import BaseModel
from pydantic_core import to_json

from repbook.fingerprints import compute_fingerprint

SERVER_VERSION = version("repbook")

# A model, or a typed dictionary whose keys are already the wire names.
ResponseBody = BaseModel | Mapping[str, object]


def create_json_response(body: ResponseBody, status: int = HTTPStatus.OK) -> Response:
    if isinstance(body, BaseModel):
        content = to_json(body, by_alias=True)
    else:
        content = orjson.dumps(body, default=str, option=orjson.OPT_NAIVE_UTC | orjson.OPT_UTC_Z)
    return Response(content, status, mimetype="application/json")


def create_empty_response() -> Response:
    return Response(status=HTTPStatus.NO_CONTENT)


def create_conditional_response(
    data_version: object, load_body: Callable[[], ResponseBody]
) -> Response:
    """Answer 304 without calling `load_body` when the caller already has `data_version`.

    `data_version` is any JSON-serializable value that changes whenever the body does.
    """
    etag = compute_fingerprint([SERVER_VERSION, data_version])
    if request.if_none_match.contains_weak(etag):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        response = create_json_response(load_body())
    response.set_etag(etag, weak=True)
    return response


def add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
