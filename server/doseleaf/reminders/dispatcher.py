"""Sends the pushes that are due."""

import asyncio
import logging
from contextlib import suppress
from datetime import datetime, timedelta

from doseleaf.database import DatabaseUnavailableError, run_transaction
from doseleaf.reminders.dose_queue import LEASE_DURATION, DeliveryResult, DoseQueue, LeasedEntry
from doseleaf.reminders.push_content import PUSH_BODY, create_actions, format_title
from doseleaf.reminders.push_sender import InvalidAddressError, PushFailedError, PushSender
from doseleaf.reminders.schedule import Dose
from doseleaf.reminders.service import Clock, ReminderService

BATCH_SIZE = 200
# Well inside the lease, so that no other process takes an entry while it is being sent.
DELIVERY_TIMEOUT = LEASE_DURATION / 4
MIN_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)

logger = logging.getLogger(__name__)


class ReminderDispatcher:
    def __init__(
        self, queue: DoseQueue, reminders: ReminderService, push_sender: PushSender, clock: Clock
    ) -> None:
        self._queue = queue
        self._reminders = reminders
        self._push_sender = push_sender
        self._clock = clock
        self._batch_lock = asyncio.Lock()
        self._is_stopping = False
        self._unrecorded_results: list[DeliveryResult] = []

    async def dispatch_due_doses(self) -> None:
        async with self._batch_lock:
            # The outage is logged, and the next tick tries again.
            with suppress(DatabaseUnavailableError):
                await self._record_results()
                while not self._is_stopping and await self._dispatch_batch() == BATCH_SIZE:
                    pass

    async def stop(self) -> None:
        """Waits until the current batch is recorded, so that a restart does not repeat it."""
        self._is_stopping = True
        async with self._batch_lock:
            pass

    async def _dispatch_batch(self) -> int:
        """Returns the number of entries in the batch."""
        entries = await run_transaction(self._queue.lease_due_entries, self._clock(), BATCH_SIZE)
        self._unrecorded_results = await asyncio.gather(*map(self._deliver_entry, entries))
        await self._record_results()
        return len(entries)

    async def _record_results(self) -> None:
        """The results outlast a database outage, after which their pushes would be sent again."""
        if results := self._unrecorded_results:
            await run_transaction(self._queue.release_entries, results, self._clock())
            self._unrecorded_results = []

    async def _deliver_entry(self, entry: LeasedEntry) -> DeliveryResult:
        """Sends the entry's doses in order and stops at the first failure."""
        deadline = asyncio.get_running_loop().time() + DELIVERY_TIMEOUT.total_seconds()
        last_sent_local_time = None
        for dose in entry.doses:
            try:
                async with asyncio.timeout_at(deadline):
                    is_address_valid = await self._send_dose(entry, dose)
            # Any error that escaped would leave the rest of the batch sent but unrecorded.
            except Exception as error:
                retry_at = self._plan_retry(dose, error)
                return DeliveryResult(entry.row_id, last_sent_local_time, retry_at)
            if not is_address_valid:
                break
            last_sent_local_time = dose.local_time
        return DeliveryResult(entry.row_id, last_sent_local_time)

    async def _send_dose(self, entry: LeasedEntry, dose: Dose) -> bool:
        """Returns False after deleting the registration of an invalid address."""
        title = format_title(entry.item_name, dose)
        actions = create_actions(entry.entry_id, dose)
        try:
            await self._push_sender.send(entry.address, title, PUSH_BODY, actions)
        except InvalidAddressError:
            await self._reminders.delete_invalid_address(entry.address)
            return False
        return True

    def _plan_retry(self, dose: Dose, error: Exception) -> datetime:
        now = self._clock()
        # Waiting as long as the dose is already late doubles the delay at each attempt.
        delay = min(max(now - dose.due_at, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
        if isinstance(error, PushFailedError):
            logger.warning("Push failed: %s", error)
            delay = max(delay, error.retry_after)
        else:
            logger.error("Push failed unexpectedly", exc_info=error)
        # The entry's later doses wait for this retry, so a long Retry-After is capped too.
        return now + min(delay, MAX_RETRY_DELAY)
