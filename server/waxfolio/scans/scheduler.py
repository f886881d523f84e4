"""Limits how many scans a process recognizes at once. Pro scans go first."""

import asyncio
import random
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from waxfolio.errors import ApiError, ErrorCode

MIN_RETRY_SECONDS, MAX_RETRY_SECONDS = 3, 7


def build_busy_error() -> ApiError:
    """The delay varies, so that clients that were refused together do not return together."""
    seconds = random.randint(MIN_RETRY_SECONDS, MAX_RETRY_SECONDS)
    return ApiError(ErrorCode.SERVER_BUSY, "The scan queue is full.", retry_after_seconds=seconds)


class ScanScheduler:
    def __init__(self, *, worker_count: int, queue_length: int) -> None:
        self.idle_worker_count = worker_count
        self.queue_length = queue_length
        self.pro_queue: deque[asyncio.Future[None]] = deque()
        self.free_queue: deque[asyncio.Future[None]] = deque()

    @asynccontextmanager
    async def acquire_worker(self, *, is_pro: bool) -> AsyncIterator[None]:
        if self.idle_worker_count:
            self.idle_worker_count -= 1
        else:
            await self.wait_for_worker(is_pro=is_pro)
        try:
            yield
        finally:
            self.release_worker()

    def require_capacity(self, *, is_pro: bool) -> None:
        if not self.idle_worker_count and self.is_queue_full and not (is_pro and self.free_queue):
            raise build_busy_error()

    @property
    def is_queue_full(self) -> bool:
        return len(self.pro_queue) + len(self.free_queue) >= self.queue_length

    async def wait_for_worker(self, *, is_pro: bool) -> None:
        """Join the queue. In a full one, a Pro scan replaces the newest free scan."""
        self.require_capacity(is_pro=is_pro)
        if self.is_queue_full:
            self.free_queue.pop().set_exception(build_busy_error())
        queue = self.pro_queue if is_pro else self.free_queue
        waiter = asyncio.get_running_loop().create_future()
        queue.append(waiter)
        try:
            await asyncio.shield(waiter)
        except asyncio.CancelledError:
            if not waiter.done():
                queue.remove(waiter)
            elif waiter.exception() is None:
                self.release_worker()
            raise

    def release_worker(self) -> None:
        if queue := self.pro_queue or self.free_queue:
            queue.popleft().set_result(None)
        else:
            self.idle_worker_count += 1
