import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def collect_concurrent_statuses(send_request, request_count):
    """Call `send_request` from `request_count` threads at once. Return the sorted statuses."""
    barrier = Barrier(request_count)

    def send_after_barrier(_):
        barrier.wait()
        return send_request().status_code

    with ThreadPoolExecutor(request_count) as executor:
        return sorted(executor.map(send_after_barrier, range(request_count)))


def wait_until(get_result, timeout_seconds=30):
    """Return the first truthy value of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result after timeout_seconds={timeout_seconds}"
        time.sleep(0.05)
    return result
