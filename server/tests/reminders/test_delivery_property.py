import random
from datetime import timedelta

import pytest

from doseleaf.database import apply_migrations, create_database_engine
from doseleaf.reminders.push_sender import PushFailedError
from tests.reminders.registrations import DEVICE_ADDRESS, create_entry, parse_new_york_time
from tests.reminders.reminder_server import ReminderServer

pytestmark = pytest.mark.anyio

TIMES = ["00:00", "01:30", "02:15", "02:45", "03:00", "08:00", "23:59"]


async def apply_random_disruption(server, generator, entry):
    """Every disruption is over by the next step, so no dose reaches its expiry."""
    disruption = generator.choice(["restart", "crash", "gateway failure", "registration", None])
    if disruption == "restart":
        server.restart()
    elif disruption == "crash":
        server.queue.lease_due_entries(server.now, limit=1)
        server.restart()
    elif disruption == "gateway failure":
        server.sender.errors_by_token[DEVICE_ADDRESS] = PushFailedError("unavailable")
        await server.dispatcher.dispatch_due_doses()
        server.sender.errors_by_token.clear()
    elif disruption == "registration":
        await server.register(items=[entry])


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.parametrize(
    "days", [["2027-03-13", "2027-03-14"], ["2027-11-06", "2027-11-07"]], ids=["spring", "autumn"]
)
async def test_each_dose_is_sent_once_despite_random_disruptions(days, seed):
    generator = random.Random(seed)
    server = ReminderServer(create_database_engine("sqlite://"))
    apply_migrations(server.engine)
    entry = create_entry(times=TIMES, pushStartAt=f"{days[0]}T00:00", courseEnd=days[-1])
    server.set_time(entry["pushStartAt"])
    await server.register(items=[entry])

    while server.now < parse_new_york_time(f"{days[-1]}T23:59") + timedelta(hours=3):
        await apply_random_disruption(server, generator, entry)
        server.now += timedelta(minutes=generator.randint(15, 30))
        await server.dispatcher.dispatch_due_doses()
        server.now += timedelta(minutes=generator.randint(1, 60))

    assert server.list_sent_doses() == [f"{day}T{time}" for day in days for time in TIMES]
