import base64

import pytest
from cryptography.exceptions import InvalidTag

from repbook.encryption import Cipher

cipher = Cipher(base64.urlsafe_b64encode(bytes(range(32))).decode())


def test_decrypt_returns_the_plaintext():
    assert cipher.decrypt(cipher.encrypt(b"12345678", "number"), "number") == b"12345678"


def test_equal_plaintexts_encrypt_differently():
    assert cipher.encrypt(b"12345678", "number") != cipher.encrypt(b"12345678", "number")


def test_decrypt_refuses_another_purpose():
    with pytest.raises(InvalidTag):
        cipher.decrypt(cipher.encrypt(b"12345678", "number"), "image")


def test_digest_depends_on_the_purpose():
    assert cipher.compute_digest(b"1", "number") != cipher.compute_digest(b"1", "image")
