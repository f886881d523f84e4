"""The threads on which scans are recognized."""

import os
import sys
from concurrent.futures import ThreadPoolExecutor

NICENESS_INCREMENT = 5


def lower_thread_priority() -> None:
    """Let other routes preempt recognition. Only on Linux is niceness a property of a thread."""
    if sys.platform == "linux":
        os.nice(NICENESS_INCREMENT)


def create_scan_executor(*, worker_count: int) -> ThreadPoolExecutor:
    # The allocator keeps freed memory per thread, so scans on the routes' many threads would
    # each leave their image buffers resident.
    return ThreadPoolExecutor(worker_count, "scan", initializer=lower_thread_priority)
