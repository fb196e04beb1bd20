"""Request and response bodies of the authentication routes."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from repbook.advisors.schemas import Advisor, normalize_user_id
from repbook.auth.models import MAX_DEVICE_ID_LENGTH
from repbook.auth.passwords import MAX_PASSWORD_LENGTH
from repbook.schemas import ApiModel


class LoginRequest(ApiModel):
    user_id: Annotated[str, Field(min_length=1, max_length=256), AfterValidator(normalize_user_id)]
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, repr=False)


class ChallengeRequest(ApiModel):
    challenge_id: str = Field(max_length=64)


class CodeRequest(ChallengeRequest):
    code: str = Field(pattern=r"^[0-9]{6}$", repr=False)


class VerifyRequest(CodeRequest):
    device_id: str | None = Field(
        default=None,
        max_length=MAX_DEVICE_ID_LENGTH,
        pattern=r"^[A-Za-z0-9._:-]+$",
        description="A random ID of the installation. Biometric unlock is enabled per device.",
    )


class UnlockSecret(ApiModel):
    unlock_secret: str = Field(max_length=128, repr=False)


class Challenge(ApiModel):
    challenge_id: str
    method: Literal["sms", "authenticator"]
    phone_last4: str | None
    resend_after: int = Field(description="Seconds until another SMS code can be requested.")


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SignInResult(TokenPair):
    advisor: Advisor
    expires_at: datetime = Field(description="When the session ends, whatever its activity.")
