import errno
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from repbook.check_images.analysis import analyze_check_image
from repbook.clock import get_current_time
from repbook.database import db
from repbook.deposits.image_storage import read_image, store_pending_images
from repbook.deposits.models import Deposit
from repbook.deposits.tasks import delete_orphan_images
from tests.support.check_images import create_back_image, create_front_image
from tests.support.deposits import create_deposit, list_stored_files, post_deposit


@pytest.fixture
def full_disk(monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("os.fsync", raise_disk_full)


def run_cleanup_after(delay):
    with time_machine.travel(get_current_time() + delay):
        delete_orphan_images()


@pytest.mark.parametrize(
    ("side", "create_image"), [("front", create_front_image), ("back", create_back_image)]
)
def test_advisor_reads_back_the_corrected_image(api, account, side, create_image):
    response = api.get(post_deposit(api, account).json[f"{side}ImagePath"])

    assert response.mimetype == "image/jpeg"
    assert response.data == analyze_check_image(create_image(), side, None).jpeg


def test_images_are_encrypted_on_disk(api, account):
    post_deposit(api, account)

    assert [b"JFIF" in path.read_bytes()[:64] for path in list_stored_files()] == [False, False]


def test_full_disk_is_named_in_a_507(api, account, full_disk):
    response = post_deposit(api, account)

    assert response.status_code == 507
    assert "No space left on device" in response.json["message"]


def test_full_disk_leaves_no_partial_file(api, account, full_disk):
    post_deposit(api, account)

    assert list_stored_files() == []


def test_draft_can_be_retried_once_the_disk_has_space(api, account, full_disk, monkeypatch):
    post_deposit(api, account, key="draft-1")
    monkeypatch.undo()

    assert post_deposit(api, account, key="draft-1").status_code == 201


def test_cleanup_deletes_images_whose_row_never_committed(app):
    store_pending_images(b"front", b"back")

    run_cleanup_after(timedelta(hours=25))

    assert list_stored_files() == []


def test_cleanup_keeps_the_images_of_a_recent_submission(app):
    image_key = store_pending_images(b"front", b"back")

    run_cleanup_after(timedelta(hours=23))

    assert read_image(image_key, "front") == b"front"


def test_cleanup_keeps_images_after_a_crash_that_followed_the_commit(advisor, account):
    deposit = create_deposit(advisor, account, image_key=store_pending_images(b"front", b"back"))

    run_cleanup_after(timedelta(hours=25))

    assert read_image(deposit.image_key, "back") == b"back"


def test_cleanup_keeps_submitted_images_that_a_restored_database_lacks(api, account):
    post_deposit(api, account)
    db.session.execute(update(Deposit).values(image_key="unrelated"))
    db.session.commit()

    run_cleanup_after(timedelta(days=30))

    assert len(list_stored_files()) == 2
