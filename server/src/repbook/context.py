"""Typed access to what `create_app` stored on the current application."""

from typing import cast

from flask import current_app, g

from repbook.dependencies import Dependencies
from repbook.encryption import Cipher
from repbook.key_verification import verify_key
from repbook.settings import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["repbook.settings"])


def get_dependencies() -> Dependencies:
    return cast(Dependencies, current_app.extensions["repbook.dependencies"])


def get_cipher() -> Cipher:
    """Return the cipher, after verifying its key once per request, command or task."""
    if "verified_cipher" not in g:
        cipher = current_app.extensions["repbook.cipher"]
        verify_key(cipher)
        g.verified_cipher = cipher
    return cast(Cipher, g.verified_cipher)
