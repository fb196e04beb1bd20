"""Submits checks in parallel batches, with a random fault during some of the batches."""

import random
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import httpx

from benchmarks.deployment import is_healthy, wait_until
from distributed_tests.support import REQUEST_TIMEOUT_SECONDS, get_account_id, sign_in, submit_check

CHECK_NUMBERS = range(1001, 1321)
BATCH_SIZE = 4
FAULT_WEIGHTS = {"none": 50, "drop responses": 20, "kill gunicorn": 15, "kill mysqld": 15}
# The client sends its whole request, then closes the connection without reading the response.
DROPPED_RESPONSE_TIMEOUT = httpx.Timeout(REQUEST_TIMEOUT_SECONDS, read=0.001)


class FaultRun:
    def __init__(self, deployment, mysql, advisor, seed):
        self.deployment = deployment
        self.advisor = advisor
        self.services_by_fault = {"kill gunicorn": deployment.instances[0], "kill mysqld": mysql}
        self.random = random.Random(seed)
        self.api = sign_in(deployment, advisor)
        self.account_id = get_account_id(self.api)
        self.fault_counts = Counter()

    def submit_checks(self):
        """Submit each check once, and return its response, or `None`, by check number."""
        responses = {}
        for index in range(0, len(CHECK_NUMBERS), BATCH_SIZE):
            [fault] = self.random.choices(list(FAULT_WEIGHTS), FAULT_WEIGHTS.values())
            self.fault_counts[fault] += 1
            responses |= self._submit_batch(CHECK_NUMBERS[index : index + BATCH_SIZE], fault)
        return responses

    def attempt_submission(self, check_number, timeout=REQUEST_TIMEOUT_SECONDS):
        try:
            return submit_check(self.api, self.account_id, check_number, timeout=timeout)
        except httpx.TransportError:
            return None

    def list_image_paths(self):
        return list(self.deployment.directory.glob("images/*/*.enc"))

    def _submit_batch(self, check_numbers, fault):
        timeout = DROPPED_RESPONSE_TIMEOUT if fault == "drop responses" else REQUEST_TIMEOUT_SECONDS
        service = self.services_by_fault.get(fault)
        # A kill follows a random image write, so that it falls close to that deposit's commit.
        image_count = len(self.list_image_paths()) + self.random.randint(1, 2 * BATCH_SIZE)
        with ThreadPoolExecutor(BATCH_SIZE) as executor:
            futures = {
                number: executor.submit(self.attempt_submission, number, timeout)
                for number in check_numbers
            }
            if service:
                wait_until(lambda: len(self.list_image_paths()) >= image_count)
                service.kill()
        if service:
            service.start()
            service.wait_until_ready(lambda: is_healthy(self.api.url))
            self.api = sign_in(self.deployment, self.advisor)  # The run outlasts the idle timeout.
        return {number: future.result() for number, future in futures.items()}
