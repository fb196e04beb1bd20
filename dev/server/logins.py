"""The test logins in dev/test-logins.json, which the TypeScript tests also read."""

import json
from pathlib import Path

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class AdvisorLogin(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)

    user_id: str
    password: str
    name: str
    rep_code: str
    email: str
    description: str
    phone: str | None = None
    totp_secret: str | None = None


_document = json.loads((Path(__file__).parents[1] / "test-logins.json").read_bytes())

ADVISOR_LOGINS: dict[str, AdvisorLogin] = {
    role: AdvisorLogin.model_validate(login) for role, login in _document["advisors"].items()
}
BACK_OFFICE_API_KEY: str = _document["backOfficeApiKey"]
