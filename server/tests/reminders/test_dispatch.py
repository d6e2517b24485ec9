from datetime import timedelta

import pytest

from dev.fake_push_sender import SentPush
from doseleaf.reminders.dispatcher import BATCH_SIZE
from doseleaf.reminders.push_sender import DeviceAddress, PushActions
from tests.reminders.registrations import (
    DEVICE_ADDRESS,
    ENTRY_ID,
    OTHER_ENTRY_ID,
    create_entry,
    parse_new_york_time,
)

pytestmark = pytest.mark.anyio


async def test_push_names_the_item_and_identifies_the_dose(server):
    await server.register()
    await server.dispatch_at("2027-06-07T08:00")
    assert server.sender.sent_pushes == [
        SentPush(
            address=DeviceAddress("ios", DEVICE_ADDRESS),
            title="Metformin due 8:00 AM",
            body="Did you take it?",
            actions=PushActions(
                identifier=f"dose:{ENTRY_ID}:2027-06-07T08:00",
                category="dose",
                channel="doses",
                data={"entryId": ENTRY_ID, "localDateTime": "2027-06-07T08:00"},
                expires_at=parse_new_york_time("2027-06-07T10:00"),
            ),
        )
    ]


async def test_title_uses_the_twelve_hour_clock(server):
    await server.register(items=[create_entry(times=["00:05", "12:00", "23:59"])])
    await server.dispatch_at("2027-06-07T12:00", "2027-06-08T00:05")
    assert [push.title for push in server.sender.sent_pushes] == [
        "Metformin due 12:00 PM",
        "Metformin due 11:59 PM",
        "Metformin due 12:05 AM",
    ]


async def test_nothing_is_sent_early(server):
    await server.register()
    await server.dispatch_at("2027-06-07T07:59:59")
    assert server.list_sent_doses() == []


async def test_each_dose_is_sent_once(server):
    await server.register()
    await server.dispatch_at("2027-06-07T08:00", "2027-06-07T08:05", "2027-06-07T20:00")
    assert server.list_sent_doses() == ["2027-06-07T08:00", "2027-06-07T20:00"]


async def test_doses_before_push_start_are_left_to_the_phone(server):
    await server.register(items=[create_entry(pushStartAt="2027-06-07T20:00")])
    await server.dispatch_at("2027-06-07T08:00", "2027-06-07T20:00")
    assert server.list_sent_doses() == ["2027-06-07T20:00"]


@pytest.mark.parametrize("end", [{"courseEnd": "2027-06-07"}, {"pushEndAt": "2027-06-07T20:00"}])
async def test_last_dose_of_a_course_is_the_last_push(server, end):
    await server.register(items=[create_entry(**end)])
    await server.dispatch_at("2027-06-07T20:00", "2027-06-08T08:00")
    assert server.list_sent_doses() == ["2027-06-07T20:00"]


async def test_two_items_at_one_time_are_both_sent(server):
    await server.register(items=[create_entry(), create_entry(entryId=OTHER_ENTRY_ID)])
    await server.dispatch_at("2027-06-07T08:00")
    entry_ids = {push.actions.data["entryId"] for push in server.sender.sent_pushes}
    assert entry_ids == {ENTRY_ID, OTHER_ENTRY_ID}


async def test_two_doses_that_daylight_saving_moves_to_one_instant_are_both_sent(server):
    server.set_time("2027-03-13T12:00")
    entry = create_entry(times=["02:30", "03:00"], pushStartAt="2027-03-14T00:00")
    await server.register(items=[entry])
    await server.dispatch_at("2027-03-14T03:00")
    assert server.list_sent_doses() == ["2027-03-14T02:30", "2027-03-14T03:00"]


async def test_time_that_daylight_saving_repeats_is_sent_once(server):
    await server.register(items=[create_entry(times=["01:30"], pushStartAt="2027-11-07T01:30")])
    await server.dispatch_at("2027-11-07T01:30")
    server.now += timedelta(hours=1)
    await server.dispatcher.dispatch_due_doses()
    assert server.list_sent_doses() == ["2027-11-07T01:30"]


async def test_one_tick_sends_more_than_one_batch(server):
    entries = [create_entry(entryId=f"{index:032x}") for index in range(BATCH_SIZE // 2 + 1)]
    await server.register("1" * 64, deviceAddress="first", items=entries)
    await server.register("2" * 64, deviceAddress="second", items=entries)
    await server.dispatch_at("2027-06-07T08:00")
    assert len(server.sender.sent_pushes) == 2 * len(entries)
