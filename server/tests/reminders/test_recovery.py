"""Restarts and gateway failures neither repeat nor drop a reminder."""

import asyncio
from datetime import timedelta

import pytest

from doseleaf.reminders.push_sender import PushFailedError
from tests.reminders.registrations import DEVICE_ADDRESS, create_entry
from tests.reminders.reminder_server import OTHER_SECRET_HASH

pytestmark = pytest.mark.anyio


async def fail_first_attempt(server, error):
    server.sender.errors_by_token[DEVICE_ADDRESS] = error
    await server.dispatch_at("2027-06-07T08:00")
    server.sender.errors_by_token.clear()


async def test_restart_does_not_repeat_a_sent_dose(server):
    await server.register()
    await server.dispatch_at("2027-06-07T08:00")
    server.restart()
    await server.dispatch_at("2027-06-07T08:10")
    assert server.list_sent_doses() == ["2027-06-07T08:00"]


async def test_doses_under_two_hours_old_are_sent_after_an_outage(server):
    await server.register(items=[create_entry(times=["08:00", "08:01", "09:00"])])
    await server.dispatch_at("2027-06-07T10:00")
    assert server.list_sent_doses() == ["2027-06-07T08:01", "2027-06-07T09:00"]


async def test_schedule_continues_after_an_outage_of_days(server):
    await server.register()
    await server.dispatch_at("2027-06-11T07:00", "2027-06-11T08:00")
    assert server.list_sent_doses() == ["2027-06-11T08:00"]


async def test_entry_is_not_sent_while_another_process_holds_its_lease(server):
    await server.register()
    server.set_time("2027-06-07T08:00")
    server.queue.lease_due_entries(server.now, limit=1)
    await server.dispatch_at("2027-06-07T08:01")
    assert server.list_sent_doses() == []


async def test_entry_of_a_crashed_process_is_sent_when_its_lease_expires(server):
    await server.register()
    server.set_time("2027-06-07T08:00")
    server.queue.lease_due_entries(server.now, limit=1)
    await server.dispatch_at("2027-06-07T08:02")
    assert server.list_sent_doses() == ["2027-06-07T08:00"]


async def test_shutdown_records_the_batch_in_progress(server):
    await server.register()
    dispatch = asyncio.create_task(server.dispatch_at("2027-06-07T08:00"))
    await asyncio.sleep(0)
    await server.dispatcher.stop()
    dispatch.cancel()
    sent_before_restart = server.list_sent_doses()
    server.restart()
    await server.dispatch_at("2027-06-07T08:10")
    assert sent_before_restart == server.list_sent_doses() == ["2027-06-07T08:00"]


@pytest.mark.parametrize("error", [PushFailedError("unavailable"), RuntimeError("defect")])
async def test_failed_push_is_retried(server, error):
    await server.register()
    await fail_first_attempt(server, error)
    await server.dispatch_at("2027-06-07T08:00:30")
    assert server.list_sent_doses() == ["2027-06-07T08:00"]


async def test_retry_waits_for_the_delay_that_the_gateway_asks_for(server):
    await server.register()
    await fail_first_attempt(server, PushFailedError("quota", retry_after=timedelta(minutes=5)))
    await server.dispatch_at("2027-06-07T08:04")
    assert server.list_sent_doses() == []


async def test_failed_dose_is_dropped_once_it_expires(server):
    await server.register()
    await fail_first_attempt(server, PushFailedError("unavailable"))
    await server.dispatch_at("2027-06-07T10:00", "2027-06-07T20:00")
    assert server.list_sent_doses() == ["2027-06-07T20:00"]


async def test_failure_of_one_address_does_not_affect_another(server):
    await server.register()
    await server.register(OTHER_SECRET_HASH, deviceAddress="other")
    await fail_first_attempt(server, RuntimeError("defect"))
    await server.dispatch_at("2027-06-07T08:10")
    tokens = [push.address.token for push in server.sender.sent_pushes]
    assert tokens == ["other", DEVICE_ADDRESS]


async def test_retry_skips_the_doses_sent_before_the_failure(server, monkeypatch):
    send = server.sender.send

    async def send_and_fail_afterwards(*arguments):
        await send(*arguments)
        server.sender.errors_by_token[DEVICE_ADDRESS] = PushFailedError("unavailable")

    monkeypatch.setattr(server.sender, "send", send_and_fail_afterwards)
    await server.register(items=[create_entry(times=["08:00", "08:30"])])
    await server.dispatch_at("2027-06-07T08:30")
    server.sender.errors_by_token.clear()
    await server.dispatch_at("2027-06-07T08:35")
    assert server.list_sent_doses() == ["2027-06-07T08:00", "2027-06-07T08:30"]


async def test_send_that_never_finishes_times_out_and_is_retried(server, monkeypatch):
    await server.register()
    with monkeypatch.context() as patch:
        patch.setattr("doseleaf.reminders.dispatcher.DELIVERY_TIMEOUT", timedelta(0))
        patch.setattr(server.sender, "send", lambda *_: asyncio.Event().wait())
        await server.dispatch_at("2027-06-07T08:00")
    await server.dispatch_at("2027-06-07T08:00:30")
    assert server.list_sent_doses() == ["2027-06-07T08:00"]
