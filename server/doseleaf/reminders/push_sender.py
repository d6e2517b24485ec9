"""The interface through which reminders reach phones."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from doseleaf.reminders.schemas import Platform, ReminderRegistration


@dataclass(frozen=True)
class DeviceAddress:
    platform: Platform
    token: str


@dataclass(frozen=True)
class PushActions:
    """Selects a push's buttons and tells the app which dose they answer."""

    identifier: str
    category: str
    channel: str
    data: dict[str, str]
    expires_at: datetime


class InvalidAddressError(Exception):
    """The gateway will never deliver to this address again."""


class PushFailedError(Exception):
    """The push was not accepted, and a later attempt can succeed."""

    def __init__(self, message: str, *, retry_after: timedelta = timedelta(0)) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class PushSender(Protocol):
    async def register(self, address: DeviceAddress, payload: ReminderRegistration) -> None:
        """Runs before a registration is stored. Raises an `ApiError` to refuse it."""

    async def unregister(self, address: DeviceAddress) -> None:
        """Runs after the registration of `address` was deleted."""

    async def send(
        self, address: DeviceAddress, title: str, body: str, actions: PushActions
    ) -> None:
        """Raises `InvalidAddressError` or `PushFailedError` unless the push was accepted."""

    async def aclose(self) -> None: ...
