"""Runs CPU-bound jobs off the event loop, at a low priority and with a bounded queue."""

import asyncio
import os
import sys
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from doseleaf.errors import ServerBusyError

RETRY_AFTER_SECONDS = 2
WORKER_NICENESS_INCREMENT = 5

Result = TypeVar("Result")


class WorkerPool:
    def __init__(self, *, worker_count: int, queue_length: int) -> None:
        self._executor = ThreadPoolExecutor(
            worker_count, thread_name_prefix="text-reading", initializer=_lower_thread_priority
        )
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

    def run_setup(self, setup: Callable[[], Result]) -> Result:
        """Blocks while a worker runs `setup`. Threads that it starts inherit the low priority."""
        return self._executor.submit(setup).result()


def _lower_thread_priority() -> None:
    """Lets the event loop run first when all cores are busy. Only Linux has per-thread niceness."""
    if sys.platform == "linux":
        os.nice(WORKER_NICENESS_INCREMENT)
