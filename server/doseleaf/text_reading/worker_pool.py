"""Runs CPU-bound jobs off the event loop, with a bounded queue."""

import asyncio
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from doseleaf.errors import ServerBusyError

RETRY_AFTER_SECONDS = 2

Result = TypeVar("Result")


class WorkerPool:
    def __init__(self, *, worker_count: int, queue_length: int) -> None:
        self._executor = ThreadPoolExecutor(worker_count, thread_name_prefix="text-reading")
        self._slots = threading.BoundedSemaphore(worker_count + queue_length)

    async def run_job(self, job: Callable[[], Result]) -> Result:
        """Raises ServerBusyError at once when every worker is busy and the queue is full."""
        if not self._slots.acquire(blocking=False):
            raise ServerBusyError(
                "The text reading queue is full.", retry_after_seconds=RETRY_AFTER_SECONDS
            )
        future = self._executor.submit(job)
        # A running job cannot be cancelled, so it keeps its slot even if the caller is cancelled.
        future.add_done_callback(lambda _: self._slots.release())
        return await asyncio.wrap_future(future)
