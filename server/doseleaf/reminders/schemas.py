"""The reminder registration that a phone stores on the server."""

from datetime import date
from typing import Literal

from pydantic import Field

from doseleaf.schemas import ApiModel


class RegistrationEntry(ApiModel):
    entry_id: str = Field(description="Random; only the phone can map it to an item.")
    item_name: str
    times: list[str] = Field(description="Wall-clock times as HH:mm.")
    days_of_week: list[int] = Field(description="0 is Sunday.")
    course_end: date | None = None
    interval_days: int | None = Field(default=None, description="Counted from pushStartAt.")
    push_start_at: str = Field(description="First dose to push, as local YYYY-MM-DDTHH:mm.")
    push_end_at: str | None = Field(default=None, description="Last dose to push, in that format.")


class ReminderRegistration(ApiModel):
    device_address: str
    platform: Literal["ios", "android"]
    time_zone: str
    items: list[RegistrationEntry]
