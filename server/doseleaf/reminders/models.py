"""The stored registrations. They are the only user data on the server."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import JSON, BigInteger, ForeignKey, Integer, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from doseleaf.database import Base, UtcDateTime
from doseleaf.reminders.push_sender import DeviceAddress
from doseleaf.reminders.schedule import DOSE_EXPIRY, Dose, Schedule
from doseleaf.reminders.schemas import (
    MAX_DEVICE_ADDRESS_LENGTH,
    MAX_ITEM_NAME_LENGTH,
    MAX_TIME_ZONE_LENGTH,
    Platform,
)


class RegistrationRow(Base):
    __tablename__ = "reminder_registrations"

    secret_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    device_address: Mapped[str] = mapped_column(String(MAX_DEVICE_ADDRESS_LENGTH), unique=True)
    platform: Mapped[Platform] = mapped_column(String(16))
    time_zone: Mapped[str] = mapped_column(String(MAX_TIME_ZONE_LENGTH))
    updated_at: Mapped[datetime] = mapped_column(UtcDateTime)

    @property
    def address(self) -> DeviceAddress:
        return DeviceAddress(self.platform, self.device_address)


class EntryRow(Base):
    __tablename__ = "reminder_entries"
    __table_args__ = (UniqueConstraint("secret_hash", "entry_id"), {"sqlite_autoincrement": True})

    id: Mapped[int] = mapped_column(BigInteger().with_variant(Integer, "sqlite"), primary_key=True)
    secret_hash: Mapped[str] = mapped_column(
        ForeignKey(RegistrationRow.secret_hash, ondelete="CASCADE")
    )
    entry_id: Mapped[str] = mapped_column(String(32))
    item_name: Mapped[str] = mapped_column(String(MAX_ITEM_NAME_LENGTH))
    times: Mapped[list[str]] = mapped_column(JSON)
    days_of_week: Mapped[list[int]] = mapped_column(JSON)
    interval_days: Mapped[int]
    course_end: Mapped[date | None]

    # Local wall-clock times, so that a zone change neither repeats nor skips a dose.
    push_start_at: Mapped[datetime]
    push_end_at: Mapped[datetime | None]
    last_sent_local_time: Mapped[datetime | None]

    # When the dispatcher next reads this row: for a dose, for a retry or to delete it.
    due_at: Mapped[datetime] = mapped_column(UtcDateTime, index=True)
    # Set while a process sends this entry's doses. It expires if that process dies.
    leased_until: Mapped[datetime | None] = mapped_column(UtcDateTime)

    registration: Mapped[RegistrationRow] = relationship()

    def create_schedule(self) -> Schedule:
        course_end = datetime.combine(self.course_end or date.max, time.max)
        return Schedule(
            zone=ZoneInfo(self.registration.time_zone),
            times=[time.fromisoformat(value) for value in self.times],
            days_of_week=self.days_of_week,
            interval_days=self.interval_days,
            start=self.push_start_at,
            end=min(course_end, self.push_end_at or course_end),
        )

    def find_next_dose(self, now: datetime) -> Dose | None:
        return self.create_schedule().find_next_dose(after=self.last_sent_local_time, now=now)

    def update_due_at(self, now: datetime) -> None:
        # An ended course is kept until its last dose expires. Without `last_sent_local_time`,
        # a registration that arrived in that period would send the dose again.
        dose = self.find_next_dose(now)
        self.due_at = dose.due_at if dose else now + DOSE_EXPIRY
