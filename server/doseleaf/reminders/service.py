"""Saves and deletes reminder registrations."""

from collections.abc import Callable
from datetime import datetime

from doseleaf.database import run_transaction
from doseleaf.reminders.push_sender import DeviceAddress, PushSender
from doseleaf.reminders.registration_repository import RegistrationRepository
from doseleaf.reminders.schemas import ReminderRegistration

Clock = Callable[[], datetime]


class ReminderService:
    def __init__(
        self, registrations: RegistrationRepository, push_sender: PushSender, clock: Clock
    ) -> None:
        self._registrations = registrations
        self._push_sender = push_sender
        self._clock = clock

    async def save_registration(self, secret_hash: str, registration: ReminderRegistration) -> None:
        address = DeviceAddress(registration.platform, registration.device_address)
        await self._push_sender.register(address, registration)
        await run_transaction(
            self._registrations.save_registration, secret_hash, registration, self._clock()
        )

    async def delete_registration(self, secret_hash: str) -> None:
        address = await run_transaction(self._registrations.delete_by_secret, secret_hash)
        if address:
            await self._push_sender.unregister(address)

    async def delete_invalid_address(self, address: DeviceAddress) -> None:
        await run_transaction(self._registrations.delete_by_address, address)
        await self._push_sender.unregister(address)

    async def delete_empty_registrations(self) -> None:
        for address in await run_transaction(
            self._registrations.delete_empty_registrations, self._clock()
        ):
            await self._push_sender.unregister(address)
