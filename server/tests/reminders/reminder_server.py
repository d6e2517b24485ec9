"""The reminder service and dispatcher on a real database, with a clock that the test sets."""

from datetime import UTC

from dev.fake_push_sender import FakePushSender
from dev.inspection_router import read_registrations
from doseleaf.reminders.dispatcher import ReminderDispatcher
from doseleaf.reminders.dose_queue import DoseQueue
from doseleaf.reminders.registration_repository import RegistrationRepository
from doseleaf.reminders.schemas import ReminderRegistration
from doseleaf.reminders.service import ReminderService
from tests.reminders.registrations import create_registration, parse_new_york_time

SECRET_HASH = "1" * 64
OTHER_SECRET_HASH = "2" * 64


class ReminderServer:
    def __init__(self, engine):
        self.engine = engine
        self.sender = FakePushSender()
        self.set_time("2027-06-07T07:00")
        self.restart()

    def restart(self):
        """Replaces everything that a process holds in memory."""
        self.queue = DoseQueue(self.engine)
        self.service = ReminderService(
            RegistrationRepository(self.engine), self.sender, lambda: self.now
        )
        self.dispatcher = ReminderDispatcher(
            self.queue, self.service, self.sender, lambda: self.now
        )

    def set_time(self, new_york_time):
        self.now = parse_new_york_time(new_york_time).astimezone(UTC)

    async def register(self, secret_hash=SECRET_HASH, **overrides):
        registration = ReminderRegistration.model_validate(create_registration(**overrides))
        await self.service.save_registration(secret_hash, registration)

    async def dispatch_at(self, *new_york_times):
        for new_york_time in new_york_times:
            self.set_time(new_york_time)
            await self.dispatcher.dispatch_due_doses()

    def list_sent_doses(self):
        return [push.actions.data["localDateTime"] for push in self.sender.sent_pushes]

    def list_registrations(self):
        return read_registrations(self.engine)
