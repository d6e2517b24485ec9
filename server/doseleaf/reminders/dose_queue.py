"""Hands due doses to one process at a time. Every method is one blocking transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Engine, or_, select
from sqlalchemy.orm import selectinload, sessionmaker

from doseleaf.reminders.models import EntryRow
from doseleaf.reminders.push_sender import DeviceAddress
from doseleaf.reminders.schedule import Dose

LEASE_DURATION = timedelta(minutes=2)

# The registration is read after the entries are locked. A join could return its previous zone
# together with entries that a concurrent update has just committed.
_SELECT_ENTRIES = select(EntryRow).options(selectinload(EntryRow.registration))


@dataclass(frozen=True)
class LeasedEntry:
    row_id: int
    address: DeviceAddress
    entry_id: str
    item_name: str
    doses: Sequence[Dose]


@dataclass(frozen=True)
class DeliveryResult:
    row_id: int
    last_sent_local_time: datetime | None
    retry_at: datetime | None = None


class DoseQueue:
    def __init__(self, engine: Engine) -> None:
        self._sessions = sessionmaker(engine)

    def lease_due_entries(self, now: datetime, limit: int) -> list[LeasedEntry]:
        """Returns due entries that no other process gets until they are released."""
        statement = (
            _SELECT_ENTRIES.where(
                EntryRow.due_at <= now,
                or_(EntryRow.leased_until.is_(None), EntryRow.leased_until <= now),
            )
            .order_by(EntryRow.due_at)
            .limit(limit)
            .with_for_update(skip_locked=True)
        )
        with self._sessions.begin() as session:
            return [_lease_entry(row, now) for row in session.scalars(statement).all()]

    def release_entries(self, results: Sequence[DeliveryResult], now: datetime) -> None:
        """Records what was sent and schedules each entry again from its current registration."""
        results_by_row_id = {result.row_id: result for result in results}
        statement = (
            _SELECT_ENTRIES.where(EntryRow.id.in_(results_by_row_id))
            .order_by(EntryRow.id)
            .with_for_update()
        )
        with self._sessions.begin() as session:
            for row in session.scalars(statement).all():
                result = results_by_row_id[row.id]
                row.leased_until = None
                row.last_sent_local_time = result.last_sent_local_time or row.last_sent_local_time
                if result.retry_at:
                    row.due_at = result.retry_at
                elif result.last_sent_local_time or row.find_next_dose(now):
                    row.update_due_at(now)
                else:
                    session.delete(row)


def _lease_entry(row: EntryRow, now: datetime) -> LeasedEntry:
    row.leased_until = now + LEASE_DURATION
    return LeasedEntry(
        row_id=row.id,
        address=row.registration.address,
        entry_id=row.entry_id,
        item_name=row.item_name,
        doses=row.create_schedule().list_due_doses(after=row.last_sent_local_time, now=now),
    )
