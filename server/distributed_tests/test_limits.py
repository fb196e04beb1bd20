"""Oversized input is refused by a gunicorn worker that has too little memory to hold it."""

import re
import resource
import sys
from contextlib import closing
from http.client import HTTPConnection
from io import BytesIO
from itertools import repeat
from pathlib import Path

import pytest
from PIL import Image

from benchmarks.deployment import HOST
from distributed_tests.support import REQUEST_TIMEOUT_SECONDS

MEBIBYTE = 1024 * 1024
SPARE_MEMORY_BYTE_COUNT = 64 * MEBIBYTE
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="needs prlimit and /proc")


@pytest.fixture(autouse=True)
def limit_worker_memory(deployment, api):
    """Applies after `api` has signed in, since a password hash alone takes 64 MiB."""
    log_text = deployment.instances[0].log_path.read_text()
    worker_pid = int(re.findall(r"Booting worker with pid: (\d+)", log_text)[-1])
    status_text = Path(f"/proc/{worker_pid}/status").read_text()
    used_byte_count = 1024 * int(re.search(r"VmData:\s+(\d+) kB", status_text)[1])
    limits = used_byte_count + SPARE_MEMORY_BYTE_COUNT, resource.RLIM_INFINITY
    original_limits = resource.prlimit(worker_pid, resource.RLIMIT_DATA, limits)
    yield
    resource.prlimit(worker_pid, resource.RLIMIT_DATA, original_limits)


@pytest.mark.parametrize(
    ("path", "content_type"), [("/auth/login", "application/json"), ("/deposits", MULTIPART_TYPE)]
)
def test_oversized_body_is_refused_before_it_is_sent(deployment, api, path, content_type):
    headers = {
        "Authorization": f"Bearer {api.token}",
        "Content-Length": 1024 * MEBIBYTE,
        "Content-Type": content_type,
    }
    port = deployment.instances[0].port

    with closing(HTTPConnection(HOST, port, timeout=REQUEST_TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, headers=headers)

        with connection.getresponse() as response:
            assert response.status == 413


def test_oversized_upload_without_a_length_is_refused(api):
    header = b'--boundary\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n'
    chunks = iter([header, *repeat(bytes(MEBIBYTE), 128)])

    response = api.post("/deposits", headers={"Content-Type": MULTIPART_TYPE}, content=chunks)

    assert response.status_code == 413


def test_image_with_too_many_pixels_is_refused_before_it_is_decoded(api):
    png = BytesIO()
    Image.new("1", (9000, 9000)).save(png, "PNG")  # 324 MB as an RGB image.

    response = api.post(
        "/deposits/image-analysis", data={"metadata": '{"side": "front"}'}, files={"image": png}
    )

    assert (response.status_code, response.json()["reason"]) == (422, "too_large")


@pytest.mark.parametrize(
    ("path", "parameters"),
    [
        ("/market/quotes", {"symbols": ",".join(f"S{index}" for index in range(51))}),
        ("/deposits", {"limit": 10**9}),
        ("/account-snapshots", {"limit": 10**9}),
    ],
)
def test_oversized_query_is_refused(api, path, parameters):
    response = api.get(path, params=parameters)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
