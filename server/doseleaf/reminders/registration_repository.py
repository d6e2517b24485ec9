"""Stores and deletes registrations. Every method is one blocking transaction."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Engine, delete, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, sessionmaker

from doseleaf.reminders.errors import AddressInUseError
from doseleaf.reminders.models import EntryRow, RegistrationRow
from doseleaf.reminders.push_sender import DeviceAddress
from doseleaf.reminders.schemas import RegistrationEntry, ReminderRegistration

# For this long after its last update, only a registration's own secret can use its address.
# After that a new secret replaces it, which is how a reinstalled app regains its address.
ADDRESS_RESERVATION = timedelta(hours=24)


class RegistrationRepository:
    def __init__(self, engine: Engine) -> None:
        self._sessions = sessionmaker(engine)

    def save_registration(
        self, secret_hash: str, registration: ReminderRegistration, now: datetime
    ) -> None:
        try:
            self._write_registration(secret_hash, registration, now)
        except IntegrityError:
            # A concurrent request inserted this secret or address; its row is visible now.
            self._write_registration(secret_hash, registration, now)

    def delete_by_secret(self, secret_hash: str) -> DeviceAddress | None:
        """Returns the address of the deleted registration, if there was one."""
        return self._delete_matching(RegistrationRow.secret_hash == secret_hash)

    def delete_by_address(self, address: DeviceAddress) -> None:
        self._delete_matching(RegistrationRow.device_address == address.token)

    def delete_empty_registrations(self, now: datetime) -> list[DeviceAddress]:
        """Deletes registrations without entries whose address is no longer reserved."""
        statement = delete(RegistrationRow).where(
            RegistrationRow.updated_at <= now - ADDRESS_RESERVATION,
            ~exists().where(EntryRow.secret_hash == RegistrationRow.secret_hash),
        )
        with self._sessions.begin() as session:
            return [row.address for row in session.scalars(statement.returning(RegistrationRow))]

    def _write_registration(
        self, secret_hash: str, registration: ReminderRegistration, now: datetime
    ) -> None:
        with self._sessions.begin() as session:
            _release_address(session, registration.device_address, secret_hash, now)
            row = _lock_registration(session, RegistrationRow.secret_hash == secret_hash)
            row = row or RegistrationRow(secret_hash=secret_hash)
            row.device_address = registration.device_address
            row.platform = registration.platform
            row.time_zone = registration.time_zone
            row.updated_at = now
            session.add(row)
            _replace_entries(session, row, registration.items, now)

    def _delete_matching(self, condition: ColumnElement[bool]) -> DeviceAddress | None:
        with self._sessions.begin() as session:
            row = _lock_registration(session, condition)
            if row is None:
                return None
            _delete_registration(session, row)
            return row.address


def _lock_registration(
    session: Session, *conditions: ColumnElement[bool]
) -> RegistrationRow | None:
    return session.scalar(select(RegistrationRow).where(*conditions).with_for_update())


def _lock_entries(session: Session, registration: RegistrationRow) -> Sequence[EntryRow]:
    """Locks in id order, as the dispatcher does, so that the two cannot deadlock."""
    statement = select(EntryRow).where(EntryRow.secret_hash == registration.secret_hash)
    return session.scalars(statement.order_by(EntryRow.id).with_for_update()).all()


def _delete_registration(session: Session, registration: RegistrationRow) -> None:
    for entry in _lock_entries(session, registration):
        session.delete(entry)
    session.delete(registration)
    session.flush()


def _release_address(session: Session, address: str, secret_hash: str, now: datetime) -> None:
    holder = _lock_registration(
        session,
        RegistrationRow.device_address == address,
        RegistrationRow.secret_hash != secret_hash,
    )
    if holder is None:
        return
    remaining_seconds = (holder.updated_at + ADDRESS_RESERVATION - now).total_seconds()
    if remaining_seconds > 0:
        raise AddressInUseError(
            "deviceAddress is registered under another secret.",
            retry_after_seconds=math.ceil(remaining_seconds),
        )
    _delete_registration(session, holder)


def _replace_entries(
    session: Session, registration: RegistrationRow, entries: list[RegistrationEntry], now: datetime
) -> None:
    """Updates existing rows in place, which keeps their lease and their last sent dose."""
    stored_rows = {row.entry_id: row for row in _lock_entries(session, registration)}
    for entry in entries:
        row = stored_rows.pop(entry.entry_id, None) or EntryRow(
            registration=registration, entry_id=entry.entry_id
        )
        row.item_name = entry.item_name
        row.times = sorted(set(entry.times))
        row.days_of_week = sorted(set(entry.days_of_week))
        row.interval_days = entry.interval_days or 1
        row.course_end = entry.course_end
        row.push_start_at = datetime.fromisoformat(entry.push_start_at)
        row.push_end_at = datetime.fromisoformat(entry.push_end_at) if entry.push_end_at else None
        row.update_due_at(now)
        session.add(row)
    for removed_row in stored_rows.values():
        session.delete(removed_row)
