"""Routes that show the dev server's state to the dev app and the end-to-end flows."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from dev.fake_push_sender import FakePushSender
from doseleaf.reminders.models import EntryRow, RegistrationRow
from doseleaf.reminders.schemas import RegistrationEntry, ReminderRegistration
from doseleaf.schemas import ApiModel

RecordSource = Literal["samples", "directory", "live"]


class DevStatus(ApiModel):
    record_source: RecordSource
    uses_sample_records: bool


class PushSummary(ApiModel):
    device_address: str
    identifier: str
    title: str
    body: str
    category: str
    channel: str
    data: dict[str, str]


def create_inspection_router(
    record_source: RecordSource, push_sender: FakePushSender, engine: Engine
) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/status")
    async def get_status() -> DevStatus:
        return DevStatus(
            record_source=record_source, uses_sample_records=record_source == "samples"
        )

    @router.get("/pushes")
    async def list_pushes() -> list[PushSummary]:
        return [
            PushSummary(
                device_address=push.address.token,
                identifier=push.actions.identifier,
                title=push.title,
                body=push.body,
                category=push.actions.category,
                channel=push.actions.channel,
                data=push.actions.data,
            )
            for push in push_sender.sent_pushes
        ]

    @router.get("/registrations")
    def list_registrations() -> list[ReminderRegistration]:
        return read_registrations(engine)

    return router


def read_registrations(engine: Engine) -> list[ReminderRegistration]:
    with Session(engine) as session:
        registrations = {
            row.secret_hash: ReminderRegistration(
                device_address=row.device_address,
                platform=row.platform,
                time_zone=row.time_zone,
                items=[],
            )
            for row in session.scalars(select(RegistrationRow))
        }
        for entry in session.scalars(select(EntryRow).order_by(EntryRow.id)):
            registrations[entry.secret_hash].items.append(_describe_entry(entry))
    return list(registrations.values())


def _describe_entry(row: EntryRow) -> RegistrationEntry:
    return RegistrationEntry(
        entry_id=row.entry_id,
        item_name=row.item_name,
        times=row.times,
        days_of_week=row.days_of_week,
        course_end=row.course_end,
        interval_days=row.interval_days,
        push_start_at=row.push_start_at.isoformat(timespec="minutes"),
        push_end_at=row.push_end_at.isoformat(timespec="minutes") if row.push_end_at else None,
    )
