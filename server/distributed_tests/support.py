"""What an administrator, the app and the back office do with a running deployment."""

import json
import re
from contextlib import contextmanager
from itertools import count
from typing import NamedTuple

import httpx
import socketio

from tests.support.check_images import create_back_image, create_front_image

PASSWORD = "violet-harbor-92"
REQUEST_TIMEOUT_SECONDS = 60

_advisor_numbers = count(10)
_check_numbers = count(101)


class Advisor(NamedTuple):
    user_id: str
    email: str
    phone: str


class ApiClient(NamedTuple):
    """Sends each request to `url` on a new connection, with `token` as the bearer."""

    url: str
    token: str = "none"

    def send_request(self, method, path, headers=None, timeout=REQUEST_TIMEOUT_SECONDS, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return httpx.request(
            method, self.url + path, headers=headers, timeout=timeout, trust_env=False, **options
        )

    def get(self, path, **options):
        return self.send_request("GET", path, **options)

    def post(self, path, **options):
        return self.send_request("POST", path, **options)


def create_advisor(deployment):
    number = next(_advisor_numbers)
    advisor = Advisor(f"advisor{number}", f"advisor{number}@example.com", f"41555501{number}")
    deployment.run_cli(
        *("advisors", "create", advisor.user_id, "--rep-code", advisor.user_id),
        *("--name", "Avery Stone", "--email", advisor.email, "--phone", advisor.phone),
        "--password-stdin",
        input_text=PASSWORD,
    )
    return advisor


def import_account(deployment, advisor):
    directory = deployment.directory / "import"
    directory.mkdir()
    (directory / "clients.csv").write_text(
        f"client_id,rep_code,full_name\nK-1,{advisor.user_id},Zoë Núñez\n", encoding="utf-8"
    )
    (directory / "accounts.csv").write_text(
        "account_number,client_id,registration,deposit_eligible\n00441122,K-1,Individual,yes\n"
    )
    deployment.run_cli("import", "all", str(directory))


def create_back_office_client(deployment):
    api_key = deployment.run_cli("api-keys", "create", "posting").strip()
    return ApiClient(deployment.urls[0], api_key)


def submit_password(url, advisor):
    body = {"userId": advisor.user_id, "password": PASSWORD}
    return ApiClient(url).post("/auth/login", json=body)


def list_sms_codes(deployment, advisor):
    messages = deployment.list_mail(f"{advisor.phone}@sms.example.com")
    return [re.search(r"\d{6}", message.get_payload())[0] for message in messages]


def list_subjects(deployment, advisor):
    return [message["Subject"] for message in deployment.list_mail(advisor.email)]


def submit_code(url, challenge, code):
    body = {"challengeId": challenge["challengeId"], "code": code, "deviceId": "device-1"}
    return ApiClient(url).post("/auth/verify", json=body)


def sign_in(deployment, advisor):
    """Return a client of the first instance with a new session of `advisor`."""
    url = deployment.urls[0]
    challenge = submit_password(url, advisor).raise_for_status().json()
    response = submit_code(url, challenge, list_sms_codes(deployment, advisor)[-1])
    return ApiClient(url, response.raise_for_status().json()["accessToken"])


def get_account_id(api):
    return api.get("/clients").raise_for_status().json()["items"][0]["accounts"][0]["id"]


def submit_check(api, account_id, check_number, **options):
    """Submit a 500.00 check with `check_number` as its idempotency key."""
    allocation = {"accountId": account_id, "amount": "500.00"}
    return api.post(
        "/deposits",
        headers={"Idempotency-Key": str(check_number)},
        data={"metadata": json.dumps({"checkAmount": "500.00", "allocations": [allocation]})},
        files={"frontImage": create_front_image(check_number), "backImage": create_back_image()},
        **options,
    )


def submit_deposit(api):
    """Submit a new check and return its deposit."""
    return submit_check(api, get_account_id(api), next(_check_numbers)).raise_for_status().json()


def accept_deposit(back_office, deposit):
    path = f"/back-office/deposits/{deposit['id']}/status"
    back_office.post(path, json={"status": "Accepted"}).raise_for_status()


def read_images(api, deposit):
    paths = deposit["frontImagePath"], deposit["backImagePath"]
    return [api.get(path).raise_for_status().content for path in paths]


class StatusSocket(socketio.Client):
    """Collects its `depositStatus` and `disconnect` events, and never reconnects."""

    def __init__(self):
        super().__init__(reconnection=False, request_timeout=REQUEST_TIMEOUT_SECONDS)
        self.statuses = []
        self.disconnect_reasons = []
        self.on("depositStatus", self.statuses.append)
        self.on("disconnect", self.disconnect_reasons.append)


@contextmanager
def open_socket(url, token):
    client = StatusSocket()
    client.connect(
        url, auth={"token": token}, transports=["websocket"], wait_timeout=REQUEST_TIMEOUT_SECONDS
    )
    try:
        yield client
    finally:
        client.disconnect()
