import pytest

from repbook.settings import load_settings

REQUIRED_SETTINGS = {
    "DATABASE_URL": "mysql+pymysql://repbook@127.0.0.1/repbook",
    "REDIS_URL": "redis://127.0.0.1",
    "JWT_SECRET_KEY": "j" * 32,
    "DATA_ENCRYPTION_KEY": "A" * 43 + "=",
    "IMAGE_STORAGE_DIRECTORY": "images",
}


@pytest.fixture(autouse=True)
def set_required_settings(monkeypatch):
    for name, value in REQUIRED_SETTINGS.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^Setting {name}: Field required$"):
        load_settings()


def test_short_encryption_key_is_refused(monkeypatch):
    monkeypatch.setenv("DATA_ENCRYPTION_KEY", "c2hvcnQ=")

    with pytest.raises(SystemExit, match=r"DATA_ENCRYPTION_KEY: .*32 bytes"):
        load_settings()
