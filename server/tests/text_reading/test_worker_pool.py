import asyncio
import os
import sys
import threading

import pytest

from doseleaf.errors import ServerBusyError
from doseleaf.text_reading.worker_pool import WorkerPool

pytestmark = pytest.mark.anyio


@pytest.fixture
def release_event():
    event = threading.Event()
    yield event
    event.set()


async def start_job(pool, job):
    task = asyncio.create_task(pool.run_job(job))
    await asyncio.sleep(0)
    return task


async def test_runs_a_job_off_the_event_loop():
    pool = WorkerPool(worker_count=1, queue_length=0)

    assert await pool.run_job(threading.get_ident) != threading.get_ident()


async def test_refuses_a_job_beyond_the_queue_with_a_retry_time(release_event):
    pool = WorkerPool(worker_count=1, queue_length=1)
    tasks = [await start_job(pool, release_event.wait) for _ in range(2)]

    with pytest.raises(ServerBusyError) as error:
        await pool.run_job(int)

    assert error.value.retry_after_seconds > 0
    release_event.set()
    await asyncio.gather(*tasks)


async def test_a_failed_job_frees_its_slot():
    pool = WorkerPool(worker_count=1, queue_length=0)
    with pytest.raises(ZeroDivisionError):
        await pool.run_job(lambda: 1 / 0)

    assert await pool.run_job(lambda: "done") == "done"


async def test_a_running_job_keeps_its_slot_when_its_caller_is_cancelled(release_event):
    pool = WorkerPool(worker_count=1, queue_length=0)
    started_event = threading.Event()
    task = await start_job(pool, lambda: (started_event.set(), release_event.wait()))
    await asyncio.to_thread(started_event.wait)
    task.cancel()
    await asyncio.wait([task])

    with pytest.raises(ServerBusyError):
        await pool.run_job(int)


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux has per-thread niceness")
async def test_only_the_worker_has_a_lower_priority():
    niceness = os.nice(0)

    worker_niceness = await WorkerPool(worker_count=1, queue_length=0).run_job(lambda: os.nice(0))

    assert (os.nice(0), worker_niceness) == (niceness, min(niceness + 5, 19))
