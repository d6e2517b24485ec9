"""Runs the reminder jobs for the lifetime of the server process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from doseleaf.reminders.dispatcher import ReminderDispatcher
from doseleaf.reminders.service import ReminderService

DISPATCH_INTERVAL_SECONDS = 5


@asynccontextmanager
async def run_reminder_jobs(
    dispatcher: ReminderDispatcher, reminders: ReminderService
) -> AsyncIterator[None]:
    # Without a grace time, APScheduler would drop a run that a busy event loop starts late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        dispatcher.dispatch_due_doses,
        "cron",
        second=f"*/{DISPATCH_INTERVAL_SECONDS}",
        next_run_time=datetime.now(UTC),
    )
    scheduler.add_job(reminders.delete_empty_registrations, "cron", minute=0)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        await dispatcher.stop()
        scheduler.shutdown()
