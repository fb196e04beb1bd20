"""Encrypted check image files under `IMAGE_STORAGE_DIRECTORY`.

A deposit's images are written before its row commits. An empty marker file in `pending/` exists
from before the write until after the commit. Only images with a marker can be orphans, so a
cleanup that runs against an empty or outdated database deletes no submitted check.
"""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from http import HTTPStatus
from pathlib import Path
from uuid import uuid4

import structlog

from repbook.check_images.analysis import Side
from repbook.context import get_cipher, get_settings
from repbook.errors import ApiError

IMAGE_PURPOSE = "check-image"

logger = structlog.get_logger(__name__)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    """Turn a failed write, such as on a full disk, into a 507."""
    try:
        yield
    except OSError as error:
        logger.error("image_storage_failed", exc_info=error)
        message = (
            f"The server could not store the check images ({error.strerror}). Try again later."
        )
        raise ApiError(HTTPStatus.INSUFFICIENT_STORAGE, "storage_failed", message) from error


def store_pending_images(front_jpeg: bytes, back_jpeg: bytes) -> str:
    """Write both images durably and return their key."""
    encrypted_front = get_cipher().encrypt(front_jpeg, IMAGE_PURPOSE)
    encrypted_back = get_cipher().encrypt(back_jpeg, IMAGE_PURPOSE)
    image_key = uuid4().hex
    with translate_storage_errors():
        marker_path = _get_marker_directory() / image_key
        marker_path.parent.mkdir(parents=True, exist_ok=True)
        marker_path.touch()
        try:
            _write_image(_get_image_path(image_key, "front"), encrypted_front)
            _write_image(_get_image_path(image_key, "back"), encrypted_back)
            _sync_directory(_get_shard_directory(image_key))
            _sync_directory(get_settings().image_storage_directory)
        except OSError:
            delete_pending_images(image_key)
            raise
    return image_key


def confirm_pending_images(image_key: str) -> None:
    # The deposit is committed, so a failure must not fail the request. The cleanup retries it.
    with suppress(OSError):
        (_get_marker_directory() / image_key).unlink()


def delete_pending_images(image_key: str) -> None:
    _get_image_path(image_key, "front").unlink(missing_ok=True)
    _get_image_path(image_key, "back").unlink(missing_ok=True)
    (_get_marker_directory() / image_key).unlink(missing_ok=True)


def list_pending_image_keys(stored_before: datetime) -> list[str]:
    image_keys = []
    for marker_path in _get_marker_directory().glob("*"):
        # A submission in progress can remove its marker at any time.
        with suppress(FileNotFoundError):
            if marker_path.stat().st_mtime < stored_before.timestamp():
                image_keys.append(marker_path.name)
    return image_keys


def read_image(image_key: str, side: Side) -> bytes:
    return get_cipher().decrypt(_get_image_path(image_key, side).read_bytes(), IMAGE_PURPOSE)


def _write_image(path: Path, encrypted_image: bytes) -> None:
    path.parent.mkdir(exist_ok=True)
    with path.open("xb") as file:
        file.write(encrypted_image)
        file.flush()
        os.fsync(file.fileno())


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _get_marker_directory() -> Path:
    return get_settings().image_storage_directory / "pending"


def _get_shard_directory(image_key: str) -> Path:
    return get_settings().image_storage_directory / image_key[:2]


def _get_image_path(image_key: str, side: Side) -> Path:
    return _get_shard_directory(image_key) / f"{image_key}-{side}.jpg.enc"
