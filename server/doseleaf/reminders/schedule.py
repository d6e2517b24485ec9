"""Finds the doses of a schedule. A dose is identified by its local date and wall-clock time."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

# The phone marks a dose as missed at this age, so a later push would mislead.
DOSE_EXPIRY = timedelta(hours=2)

# Any interval reaches all of its weekdays in 7 steps; up to 3 more days can be already past.
SEARCH_DAY_COUNT = 10


@dataclass(frozen=True)
class Dose:
    local_time: datetime
    due_at: datetime

    @property
    def expires_at(self) -> datetime:
        return self.due_at + DOSE_EXPIRY


@dataclass(frozen=True)
class Schedule:
    """`start` and `end` are inclusive local times. In `days_of_week`, 0 is Sunday."""

    zone: ZoneInfo
    times: Sequence[time]
    days_of_week: Sequence[int]
    interval_days: int
    start: datetime
    end: datetime

    def find_next_dose(self, *, after: datetime | None, now: datetime) -> Dose | None:
        """Returns the first dose later than the local time `after` that has not expired."""
        for local_time in self._list_local_times(after=after, now=now):
            if self.start <= local_time <= self.end and (after is None or local_time > after):
                dose = Dose(local_time, resolve_local_time(local_time, self.zone))
                if dose.expires_at > now:
                    return dose
        return None

    def list_due_doses(self, *, after: datetime | None, now: datetime) -> list[Dose]:
        doses = []
        while (dose := self.find_next_dose(after=after, now=now)) and dose.due_at <= now:
            doses.append(dose)
            after = dose.local_time
        return doses

    def _list_local_times(self, *, after: datetime | None, now: datetime) -> list[datetime]:
        # A clock change can move a dose into the following day, so the search starts a day early.
        oldest_day = (now - DOSE_EXPIRY).astimezone(self.zone).date() - timedelta(days=1)
        first_day = max(self.start.date(), oldest_day, after.date() if after else date.min)
        first_day += timedelta(days=(self.start.date() - first_day).days % self.interval_days)
        days = (
            first_day + timedelta(days=step * self.interval_days)
            for step in range(SEARCH_DAY_COUNT)
        )
        times = sorted(self.times)
        return [
            datetime.combine(day, time_of_day)
            for day in days
            if day.isoweekday() % 7 in self.days_of_week
            for time_of_day in times
        ]


def resolve_local_time(local_time: datetime, zone: ZoneInfo) -> datetime:
    """A skipped time moves to the next valid minute; a repeated one is its first occurrence."""
    while True:
        instant = local_time.replace(tzinfo=zone).astimezone(UTC)
        if instant.astimezone(zone).replace(tzinfo=None) == local_time:
            return instant
        local_time += timedelta(minutes=1)
