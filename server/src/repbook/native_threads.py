"""Operating-system threads for CPU-bound work.

gevent turns ordinary threads into greenlets, in which such work would stall every other request.
"""

from concurrent.futures import Executor, ThreadPoolExecutor
from functools import cache
from typing import cast

from gevent import monkey, threadpool


@cache
def get_native_executor(pool_name: str, thread_count: int) -> Executor:
    """Return this process's pool named `pool_name`.

    gevent prints whatever a submitted function raises, so return an expected failure instead.
    """
    if monkey.is_module_patched("threading"):
        return cast(Executor, threadpool.ThreadPoolExecutor(thread_count, pool_name))
    return ThreadPoolExecutor(thread_count, pool_name)
