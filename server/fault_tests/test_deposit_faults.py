"""One fault run, and what must hold after it. `FAULT_SEED` repeats a run's sequence of faults."""

import os
import secrets
from collections import Counter
from types import SimpleNamespace

import pytest

from benchmarks.deployment import wait_until
from distributed_tests.support import (
    create_advisor,
    create_back_office_client,
    import_account,
    list_subjects,
    read_images,
)
from fault_tests.fault_run import CHECK_NUMBERS, FaultRun


def list_deposits(back_office, cursor=""):
    page = back_office.get("/back-office/deposits", params={"cursor": cursor}).json()
    later_deposits = list_deposits(back_office, page["nextCursor"]) if page["nextCursor"] else []
    return page["items"] + later_deposits


def count_status_codes(responses):
    return Counter(response.status_code if response else "no response" for response in responses)


@pytest.fixture(scope="module")
def back_office(deployment):
    return create_back_office_client(deployment)


@pytest.fixture(scope="module")
def outcome(deployment, mysql, back_office):
    advisor = create_advisor(deployment)
    import_account(deployment, advisor)
    seed = os.environ.get("FAULT_SEED", secrets.token_hex(4))
    print(f"\nFAULT_SEED={seed}")
    run = FaultRun(deployment, mysql, advisor, seed)

    responses = run.submit_checks()
    acknowledged_references = {
        number: response.json()["reference"]
        for number, response in responses.items()
        if response and response.is_success
    }
    retries = [
        run.attempt_submission(number)
        for number in CHECK_NUMBERS
        if number not in acknowledged_references
    ]
    image_count = len(run.list_image_paths())

    print("Batches by fault:", dict(run.fault_counts))
    print("First attempts by status:", dict(count_status_codes(responses.values())))
    print("Retries by status:", dict(count_status_codes(retries)))
    print("Orphan images:", image_count - 2 * len(CHECK_NUMBERS))
    return SimpleNamespace(
        advisor=advisor,
        responses=responses.values(),
        acknowledged_references=acknowledged_references,
        retries=retries,
        deposits=list_deposits(back_office),
    )


def test_acknowledged_deposits_keep_their_references(outcome):
    references = {int(item["idempotencyKey"]): item["reference"] for item in outcome.deposits}

    assert outcome.acknowledged_references.items() <= references.items()


def test_interrupted_submission_gets_a_503_or_no_response(outcome):
    assert set(count_status_codes(outcome.responses)) == {201, 503, "no response"}


def test_unacknowledged_deposits_succeed_on_the_first_retry(outcome):
    assert set(count_status_codes(outcome.retries)) == {200, 201}


def test_each_check_is_deposited_once(outcome):
    check_numbers = sorted(int(deposit["idempotencyKey"]) for deposit in outcome.deposits)

    assert check_numbers == list(CHECK_NUMBERS)


def test_each_deposit_has_both_images(outcome, back_office):
    images = [read_images(back_office, deposit) for deposit in outcome.deposits]

    assert len({front for front, _ in images}) == len(CHECK_NUMBERS)
    assert len({back for _, back in images}) == 1  # The checks share one back.


def test_each_deposit_is_announced_by_mail(outcome, deployment):
    expected = {f"Deposit {deposit['reference']} submitted" for deposit in outcome.deposits}

    assert wait_until(lambda: expected == set(list_subjects(deployment, outcome.advisor)))
