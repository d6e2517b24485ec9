from fastapi import APIRouter

from doseleaf.reminders.authentication import SecretHash
from doseleaf.reminders.schemas import ReminderRegistration
from doseleaf.services import ServicesDependency

router = APIRouter()


@router.put("/v1/reminder-registration", status_code=204)
async def put_reminder_registration(
    registration: ReminderRegistration, secret_hash: SecretHash, services: ServicesDependency
) -> None:
    await services.reminders.save_registration(secret_hash, registration)


@router.delete("/v1/reminder-registration", status_code=204)
async def delete_reminder_registration(
    secret_hash: SecretHash, services: ServicesDependency
) -> None:
    await services.reminders.delete_registration(secret_hash)
