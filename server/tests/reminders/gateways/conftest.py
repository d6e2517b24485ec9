from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from doseleaf.reminders.push_sender import PushActions

NOW = datetime(2027, 6, 7, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def actions():
    return PushActions(
        identifier=f"dose:{'a1' * 16}:2027-06-07T08:00",
        category="dose",
        channel="doses",
        data={"entryId": "a1" * 16, "localDateTime": "2027-06-07T08:00"},
        expires_at=NOW + timedelta(hours=2),
    )
