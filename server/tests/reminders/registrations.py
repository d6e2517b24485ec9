"""Builds registration bodies. The default is one item at 08:00 and 20:00 in New York."""

from datetime import datetime
from zoneinfo import ZoneInfo

ENTRY_ID = "a1" * 16
OTHER_ENTRY_ID = "b2" * 16
DEVICE_ADDRESS = "c3" * 32
NEW_YORK = ZoneInfo("America/New_York")


def create_entry(**overrides):
    return {
        "entryId": ENTRY_ID,
        "itemName": "Metformin",
        "times": ["08:00", "20:00"],
        "daysOfWeek": [0, 1, 2, 3, 4, 5, 6],
        "pushStartAt": "2027-06-07T08:00",
        **overrides,
    }


def create_registration(**overrides):
    return {
        "deviceAddress": DEVICE_ADDRESS,
        "platform": "ios",
        "timeZone": NEW_YORK.key,
        "items": [create_entry()],
        **overrides,
    }


def parse_new_york_time(local_time):
    return datetime.fromisoformat(local_time).replace(tzinfo=NEW_YORK)
