"""Credentials of the push gateways. A gateway without credentials is disabled."""

from typing import Self

from pydantic import FilePath, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class PushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    apns_base_url: str = "https://api.push.apple.com"
    apns_key_file: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_bundle_id: str = ""

    fcm_base_url: str = "https://fcm.googleapis.com"
    fcm_service_account_file: FilePath | None = None

    @model_validator(mode="after")
    def check_apns_settings(self) -> Self:
        values = (self.apns_key_file, self.apns_key_id, self.apns_team_id, self.apns_bundle_id)
        if any(values) and not all(values):
            raise ValueError(
                "set all of APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID, or none"
            )
        return self
