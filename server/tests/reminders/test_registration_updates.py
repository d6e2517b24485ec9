import asyncio

import pytest

from doseleaf.reminders.errors import AddressInUseError
from doseleaf.reminders.push_sender import InvalidAddressError
from tests.reminders.registrations import DEVICE_ADDRESS, OTHER_ENTRY_ID, create_entry
from tests.reminders.reminder_server import OTHER_SECRET_HASH, SECRET_HASH

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize("push_end_at", [None, "2027-06-07T08:00"])
async def test_registering_again_does_not_repeat_a_sent_dose(server, push_end_at):
    items = [create_entry(pushEndAt=push_end_at)]
    await server.register(items=items)
    await server.dispatch_at("2027-06-07T08:00", "2027-06-07T08:01")
    await server.register(items=items)
    await server.dispatch_at("2027-06-07T08:05")
    assert server.list_sent_doses() == ["2027-06-07T08:00"]


async def test_registering_during_a_send_keeps_the_update_and_repeats_nothing(server, monkeypatch):
    send = server.sender.send

    async def register_and_send(*arguments):
        await server.register(items=[create_entry(times=["08:00", "09:00"])])
        await send(*arguments)

    monkeypatch.setattr(server.sender, "send", register_and_send)
    await server.register()
    await server.dispatch_at("2027-06-07T08:00", "2027-06-07T08:05", "2027-06-07T09:00")
    assert server.list_sent_doses() == ["2027-06-07T08:00", "2027-06-07T09:00"]


async def test_changed_time_replaces_the_old_one(server):
    await server.register()
    await server.register(items=[create_entry(times=["21:00"])])
    await server.dispatch_at("2027-06-07T20:00", "2027-06-07T21:00")
    assert server.list_sent_doses() == ["2027-06-07T21:00"]


async def test_removed_entry_is_not_sent(server):
    await server.register(items=[create_entry(), create_entry(entryId=OTHER_ENTRY_ID)])
    await server.register(items=[create_entry(entryId=OTHER_ENTRY_ID)])
    await server.dispatch_at("2027-06-07T08:00")
    assert [push.actions.data["entryId"] for push in server.sender.sent_pushes] == [OTHER_ENTRY_ID]


async def test_travel_west_does_not_repeat_the_morning_dose(server):
    await server.register()
    await server.dispatch_at("2027-06-07T08:00", "2027-06-07T09:00")
    await server.register(timeZone="America/Los_Angeles")
    await server.dispatch_at("2027-06-07T11:00", "2027-06-07T20:00")
    assert server.list_sent_doses() == ["2027-06-07T08:00"]


async def test_dose_is_sent_at_its_time_in_the_new_zone(server):
    await server.register()
    await server.register(timeZone="America/Los_Angeles")
    await server.dispatch_at("2027-06-07T23:00")
    assert server.list_sent_doses() == ["2027-06-07T20:00"]


async def test_deleted_registration_is_not_sent(server):
    await server.register()
    await server.service.delete_registration(SECRET_HASH)
    await server.dispatch_at("2027-06-07T08:00")
    assert server.list_sent_doses() == []


async def test_new_secret_replaces_a_registration_after_24_hours_without_an_update(server):
    await server.register()
    server.set_time("2027-06-08T07:00")
    await server.register(OTHER_SECRET_HASH, items=[create_entry(itemName="Aspirin")])
    await server.dispatch_at("2027-06-08T08:00")
    assert [push.title for push in server.sender.sent_pushes] == ["Aspirin due 8:00 AM"]


async def test_concurrent_secrets_get_one_registration_for_one_address(server):
    attempts = [server.register(f"{index:064x}") for index in range(8)]
    results = await asyncio.gather(*attempts, return_exceptions=True)
    assert results.count(None) == 1
    assert sum(isinstance(result, AddressInUseError) for result in results) == 7


async def test_concurrent_first_registrations_of_one_secret_all_succeed(server):
    await asyncio.gather(*(server.register() for _ in range(8)))
    assert [len(registration.items) for registration in server.list_registrations()] == [1]


async def test_invalid_address_is_deleted(server):
    await server.register(items=[create_entry(), create_entry(entryId=OTHER_ENTRY_ID)])
    server.sender.errors_by_token[DEVICE_ADDRESS] = InvalidAddressError()
    await server.dispatch_at("2027-06-07T08:00")
    assert server.list_registrations() == []


async def test_dose_goes_to_an_address_that_replaced_the_dead_one(server, monkeypatch):
    async def replace_address_and_fail(*_):
        await server.register(deviceAddress="renewed")
        raise InvalidAddressError

    await server.register()
    with monkeypatch.context() as patch:
        patch.setattr(server.sender, "send", replace_address_and_fail)
        await server.dispatch_at("2027-06-07T08:00")
    await server.dispatch_at("2027-06-07T08:00:05")
    assert [push.address.token for push in server.sender.sent_pushes] == ["renewed"]


async def test_ended_course_is_deleted_when_its_last_dose_expires(server):
    course = create_entry(entryId=OTHER_ENTRY_ID, itemName="Amoxicillin", courseEnd="2027-06-07")
    await server.register(items=[create_entry(), course])
    await server.dispatch_at("2027-06-07T20:00", "2027-06-07T22:00")
    assert [entry.item_name for entry in server.list_registrations()[0].items] == ["Metformin"]


async def test_only_registrations_without_entries_are_deleted_after_24_hours(server):
    await server.register()
    await server.register(OTHER_SECRET_HASH, deviceAddress="empty", items=[])
    server.set_time("2027-06-08T07:00")
    await server.service.delete_empty_registrations()
    assert [row.device_address for row in server.list_registrations()] == [DEVICE_ADDRESS]
