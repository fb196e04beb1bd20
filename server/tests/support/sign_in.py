"""Advisors who have a real password, and a client that drives the authentication routes."""

import re

from argon2 import PasswordHasher, profiles

from repbook.auth.totp import encrypt_totp_secret
from tests.support.factories import create_advisor

USER_ID = "astone"
PASSWORD = "violet-harbor-92"
TOTP_SECRET = "KRSXG5CTMVRXEZLUKRSXG5CTMVRXEZLU"

# A hash carries its own cost parameters, so this one is fast to verify.
PASSWORD_HASH = PasswordHasher.from_parameters(profiles.CHEAPEST).hash(PASSWORD)


def create_sms_advisor(user_id=USER_ID, **columns):
    return create_advisor(user_id=user_id, password_hash=PASSWORD_HASH, **columns)


def create_authenticator_advisor(user_id=USER_ID):
    encrypted_secret = encrypt_totp_secret(TOTP_SECRET)
    return create_sms_advisor(user_id, phone=None, encrypted_totp_secret=encrypted_secret)


def get_error(response):
    return response.status_code, response.json.get("code")


class AuthClient:
    """Makes the requests of one app installation, and keeps its challenge and tokens."""

    def __init__(self, app, mail_server, device_id="device-1"):
        self.app = app
        self.mail_server = mail_server
        self.device_id = device_id
        self.challenge_id = None
        self.access_token = None
        self.refresh_token = None

    def send_request(self, method, path, body=None, token=None):
        headers = {"Authorization": f"Bearer {token or self.access_token}"}
        response = self.app.test_client().open(path, method=method, json=body, headers=headers)
        response_body = response.get_json(silent=True) or {}
        self.challenge_id = response_body.get("challengeId", self.challenge_id)
        self.access_token = response_body.get("accessToken", self.access_token)
        self.refresh_token = response_body.get("refreshToken", self.refresh_token)
        return response

    def post(self, path, body=None, token=None):
        return self.send_request("POST", path, body, token)

    def get_profile(self):
        return self.send_request("GET", "/me")

    def update_profile(self, body):
        return self.send_request("PATCH", "/me", body)

    def get_sms_code(self):
        return re.search(r"\d{6}", self.mail_server.messages[-1].body)[0]

    def get_wrong_code(self):
        return f"{(int(self.get_sms_code()) + 1) % 1_000_000:06d}"

    def submit_password(self, password=PASSWORD, user_id=USER_ID):
        return self.post("/auth/login", {"userId": user_id, "password": password})

    def submit_wrong_passwords(self, attempt_count, user_id=USER_ID):
        return [self.submit_password("wrong", user_id) for _ in range(attempt_count)]

    def submit_code(self, code=None, path="/auth/verify"):
        body = {"challengeId": self.challenge_id, "deviceId": self.device_id}
        return self.post(path, body | {"code": code or self.get_sms_code()})

    def submit_step_up_code(self, code=None):
        return self.submit_code(code, "/auth/step-up/verify")

    def resend_code(self):
        return self.post("/auth/resend", {"challengeId": self.challenge_id})

    def sign_in(self, password=PASSWORD, user_id=USER_ID):
        self.submit_password(password, user_id)
        return self.submit_code()

    def refresh_tokens(self, token=None):
        return self.post("/auth/refresh", token=token or self.refresh_token)

    def enable_biometrics(self):
        return self.post("/auth/biometrics").json["unlockSecret"]

    def unlock_session(self, unlock_secret, token=None):
        body = {"unlockSecret": unlock_secret}
        return self.post("/auth/unlock", body, token or self.refresh_token)
