"""A `PushSender` that records pushes in memory."""

from dataclasses import dataclass

from doseleaf.reminders.push_sender import DeviceAddress, PushActions
from doseleaf.reminders.schemas import ReminderRegistration


@dataclass(frozen=True)
class SentPush:
    address: DeviceAddress
    title: str
    body: str
    actions: PushActions


class FakePushSender:
    def __init__(self) -> None:
        self.registrations: dict[DeviceAddress, ReminderRegistration] = {}
        self.sent_pushes: list[SentPush] = []
        # Sending to one of these addresses raises the given error.
        self.errors_by_token: dict[str, Exception] = {}

    async def register(self, address: DeviceAddress, payload: ReminderRegistration) -> None:
        self.registrations[address] = payload

    async def unregister(self, address: DeviceAddress) -> None:
        self.registrations.pop(address, None)

    async def send(
        self, address: DeviceAddress, title: str, body: str, actions: PushActions
    ) -> None:
        if error := self.errors_by_token.get(address.token):
            raise error
        self.sent_pushes.append(SentPush(address, title, body, actions))

    async def aclose(self) -> None:
        """Holds no connection."""
