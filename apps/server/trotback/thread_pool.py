from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub

Result = TypeVar("Result")


def run_in_thread_pool(function: Callable[[], Result]) -> Result:
    """Run CPU-bound `function` on a native thread, so that other requests are not stalled."""

    def capture_outcome() -> Result | Exception:
        # gevent prints the traceback of an exception that leaves a pool thread.
        try:
            return function()
        except Exception as error:
            return error

    outcome = get_hub().threadpool.apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome
