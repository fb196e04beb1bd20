from collections import Counter
from functools import partial

from repbook.back_office.api_keys import create_api_key
from repbook.clock import get_current_time
from tests.support.concurrency import run_in_parallel
from tests.support.deposits import create_deposit, list_stored_files, post_deposit


def send_in_parallel(requests):
    pending_requests = list(requests)
    return run_in_parallel(lambda: pending_requests.pop()(), len(requests))


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_twenty_parallel_submissions_of_one_draft_make_one_deposit(api, account):
    responses = send_in_parallel([partial(post_deposit, api, account, key="draft-1")] * 20)

    [deposit] = api.get("/deposits").json["items"]
    assert count_status_codes(responses) == {201: 1, 200: 19}
    assert {response.json["reference"] for response in responses} == {deposit["reference"]}
    assert len(list_stored_files()) == 2


def test_parallel_drafts_of_one_check_make_one_deposit(api, account, other_api, other_account):
    requests = [
        partial(post_deposit, api, account),
        partial(post_deposit, other_api, other_account),
    ]

    assert count_status_codes(send_in_parallel(requests * 5)) == {201: 1, 409: 9}


def test_parallel_retries_of_a_duplicate_are_all_refused(api, account):
    post_deposit(api, account)

    responses = send_in_parallel([partial(post_deposit, api, account, key="draft-2")] * 10)

    assert count_status_codes(responses) == {409: 10}


def test_each_of_100_cancel_and_accept_races_has_one_winner(app, api, advisor, account):
    headers = {"Authorization": f"Bearer {create_api_key('races', get_current_time())}"}
    accept = partial(app.test_client().post, json={"status": "Accepted"}, headers=headers)

    for _ in range(100):
        path = f"/deposits/{create_deposit(advisor, account).id}"

        responses = send_in_parallel(
            [partial(api.post, f"{path}/cancel"), partial(accept, f"/back-office{path}/status")]
        )

        assert count_status_codes(responses) == {200: 1, 409: 1}
        [winner] = [response.json for response in responses if response.status_code == 200]
        deposit = api.get(path).json
        assert deposit["status"] == winner["status"]
        assert [event["status"] for event in deposit["events"]] == ["Submitted", winner["status"]]
