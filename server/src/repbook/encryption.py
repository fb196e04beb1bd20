"""Encryption at rest, and keyed digests for looking up encrypted values."""

import base64
import hmac
import os

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

NONCE_BYTE_COUNT = 12


def _derive_key(master_key: bytes, label: bytes) -> bytes:
    return HKDF(algorithm=SHA256(), length=32, salt=None, info=label).derive(master_key)


class Cipher:
    """AES-256-GCM and HMAC-SHA-256 under separate keys derived from `DATA_ENCRYPTION_KEY`.

    `purpose` names the kind of value, such as "account-number". A value encrypted or digested
    for one purpose is useless for another. Purposes are part of the stored format.
    """

    def __init__(self, encoded_master_key: str) -> None:
        master_key = base64.urlsafe_b64decode(encoded_master_key)
        self._aes = AESGCM(_derive_key(master_key, b"repbook encryption"))
        self._digest_key = _derive_key(master_key, b"repbook digest")

    def encrypt(self, plaintext: bytes, purpose: str) -> bytes:
        """Return the nonce followed by the ciphertext and its tag."""
        nonce = os.urandom(NONCE_BYTE_COUNT)
        return nonce + self._aes.encrypt(nonce, plaintext, purpose.encode())

    def decrypt(self, encrypted: bytes, purpose: str) -> bytes:
        nonce, ciphertext = encrypted[:NONCE_BYTE_COUNT], encrypted[NONCE_BYTE_COUNT:]
        return self._aes.decrypt(nonce, ciphertext, purpose.encode())

    def compute_digest(self, value: bytes, purpose: str) -> bytes:
        """Return a deterministic 32-byte digest of `value`."""
        return hmac.digest(self._digest_key, purpose.encode() + b"\0" + value, "sha256")
