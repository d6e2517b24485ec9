"""The content of a dose's push. Its identifier and category equal the local notification's."""

from doseleaf.reminders.push_sender import PushActions
from doseleaf.reminders.schedule import Dose

PUSH_BODY = "Did you take it?"
DOSE_CATEGORY = "dose"
DOSE_CHANNEL = "doses"


def format_title(item_name: str, dose: Dose) -> str:
    hour, minute = dose.local_time.hour, dose.local_time.minute
    return f"{item_name} due {hour % 12 or 12}:{minute:02} {'AM' if hour < 12 else 'PM'}"


def create_actions(entry_id: str, dose: Dose) -> PushActions:
    local_date_time = dose.local_time.isoformat(timespec="minutes")
    return PushActions(
        identifier=f"dose:{entry_id}:{local_date_time}",
        category=DOSE_CATEGORY,
        channel=DOSE_CHANNEL,
        data={"entryId": entry_id, "localDateTime": local_date_time},
        expires_at=dose.expires_at,
    )
