"""Running one action in several threads at the same moment."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_in_parallel(action, thread_count):
    """Return the results of `thread_count` simultaneous calls of `action`."""
    barrier = Barrier(thread_count)

    def wait_and_run(_index):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(wait_and_run, range(thread_count)))
