"""Builds the application from its dependencies. The release and dev entries both call this."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from fastapi import FastAPI
from sqlalchemy import Engine

from doseleaf.api import create_api
from doseleaf.assistant.service import Answerer
from doseleaf.database import apply_migrations
from doseleaf.http.policies import add_http_policies
from doseleaf.http.settings import HttpSettings
from doseleaf.providers.clients import Providers
from doseleaf.reminders.dispatcher import ReminderDispatcher
from doseleaf.reminders.dose_queue import DoseQueue
from doseleaf.reminders.push_sender import PushSender
from doseleaf.reminders.registration_repository import RegistrationRepository
from doseleaf.reminders.scheduler import run_reminder_jobs
from doseleaf.reminders.service import ReminderService
from doseleaf.services import create_services
from doseleaf.text_reading.reader import TextReader


@dataclass(frozen=True)
class Dependencies:
    """The application closes these when it shuts down."""

    providers: Providers
    text_reader: TextReader
    answerer: Answerer
    push_sender: PushSender
    engine: Engine
    http_settings: HttpSettings
    should_prefetch: bool = True
    """Whether the name vocabulary and the open recalls are loaded at startup."""


def create_app(dependencies: Dependencies) -> FastAPI:
    engine, push_sender = dependencies.engine, dependencies.push_sender
    reminders = ReminderService(RegistrationRepository(engine), push_sender, _get_current_time)
    dispatcher = ReminderDispatcher(DoseQueue(engine), reminders, push_sender, _get_current_time)
    services = create_services(
        providers=dependencies.providers,
        text_reader=dependencies.text_reader,
        answerer=dependencies.answerer,
        reminders=reminders,
    )

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        apply_migrations(engine)
        async with (
            aclosing(dependencies.providers),
            aclosing(push_sender),
            run_reminder_jobs(dispatcher, reminders),
        ):
            if dependencies.should_prefetch:
                services.names.prefetch_vocabulary()
                services.recalls.prefetch_open_recalls()
            yield
        engine.dispose()

    app = create_api(manage_lifespan)
    app.state.services = services
    add_http_policies(app, dependencies.http_settings)
    return app


def _get_current_time() -> datetime:
    return datetime.now(UTC)
