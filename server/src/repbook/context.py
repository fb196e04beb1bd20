"""Typed access to what `create_app` stored on the current application."""

from typing import cast

from flask import current_app

from repbook.dependencies import Dependencies
from repbook.encryption import Cipher
from repbook.settings import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["repbook.settings"])


def get_dependencies() -> Dependencies:
    return cast(Dependencies, current_app.extensions["repbook.dependencies"])


def get_cipher() -> Cipher:
    return cast(Cipher, current_app.extensions["repbook.cipher"])
