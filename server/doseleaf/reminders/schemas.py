"""The reminder registration that a phone stores on the server."""

from datetime import date, datetime
from functools import cache
from typing import Annotated, Literal, Self
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from doseleaf.schemas import ApiModel

MAX_ENTRY_COUNT = 200
MAX_ITEM_NAME_LENGTH = 120
MAX_TIMES_PER_DAY = 24
MAX_INTERVAL_DAYS = 366
MAX_DEVICE_ADDRESS_LENGTH = 1024
MAX_TIME_ZONE_LENGTH = 64

TIME_PATTERN = "([01][0-9]|2[0-3]):[0-5][0-9]"

_get_time_zone_names = cache(available_timezones)


def _check_calendar_date(value: str) -> str:
    datetime.fromisoformat(value)
    return value


def _check_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("expected an IANA time zone such as America/New_York")
    return name


Platform = Literal["ios", "android"]
WallClockTime = Annotated[str, StringConstraints(pattern=f"^{TIME_PATTERN}$")]
LocalDateTime = Annotated[
    str,
    StringConstraints(pattern=f"^2[0-9]{{3}}-[0-9]{{2}}-[0-9]{{2}}T{TIME_PATTERN}$"),
    AfterValidator(_check_calendar_date),
]
ItemName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_ITEM_NAME_LENGTH)
]
DayOfWeek = Annotated[int, Field(ge=0, le=6)]


class RegistrationEntry(ApiModel):
    entry_id: str = Field(
        pattern="^[0-9a-fA-F]{32}$", description="Random; only the phone can map it to an item."
    )
    item_name: ItemName
    times: list[WallClockTime] = Field(
        min_length=1, max_length=MAX_TIMES_PER_DAY, description="Wall-clock times as HH:mm."
    )
    days_of_week: list[DayOfWeek] = Field(min_length=1, max_length=7, description="0 is Sunday.")
    course_end: date | None = None
    interval_days: int | None = Field(
        default=None, ge=1, le=MAX_INTERVAL_DAYS, description="Counted from pushStartAt."
    )
    push_start_at: LocalDateTime = Field(
        description="First dose to push, as local YYYY-MM-DDTHH:mm."
    )
    push_end_at: LocalDateTime | None = Field(
        default=None, description="Last dose to push, in that format."
    )


class ReminderRegistration(ApiModel):
    device_address: str = Field(
        pattern="^[A-Za-z0-9:_-]+$",
        max_length=MAX_DEVICE_ADDRESS_LENGTH,
        description="The APNs device token or the FCM registration token.",
    )
    platform: Platform
    time_zone: Annotated[
        str, Field(max_length=MAX_TIME_ZONE_LENGTH), AfterValidator(_check_time_zone)
    ]
    items: list[RegistrationEntry] = Field(max_length=MAX_ENTRY_COUNT)

    @model_validator(mode="after")
    def check_unique_entry_ids(self) -> Self:
        if len({entry.entry_id for entry in self.items}) < len(self.items):
            raise ValueError("each entryId must occur once in items")
        return self
