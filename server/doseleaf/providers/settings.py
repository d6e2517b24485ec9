"""Addresses, keys and limits of the label providers, read from the environment."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MEBIBYTE = 1024 * 1024


class ProviderSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    openfda_base_url: str = "https://api.fda.gov"
    openfda_api_key: SecretStr | None = None
    openfda_requests_per_minute: int = Field(default=230, gt=0)
    openfda_requests_per_day: int | None = Field(
        default=None, gt=0, description="Defaults to 950 without an API key and 114,000 with one."
    )

    dsld_base_url: str = "https://api.ods.od.nih.gov/dsld/v9"
    dsld_api_key: SecretStr | None = None
    dsld_requests_per_hour: int | None = Field(
        default=None, gt=0, description="Defaults to 950 without an API key and 9,500 with one."
    )

    provider_timeout_seconds: float = Field(default=7, gt=0)
    provider_max_response_bytes: int = Field(default=48 * MEBIBYTE, gt=0)
    provider_cache_bytes: int = Field(default=64 * MEBIBYTE, gt=0, description="Per cache.")
    provider_cache_ttl_seconds: float = Field(default=3600, gt=0)

    provider_quota_enabled: bool = True
    provider_client_quota_share: float = Field(
        default=0.4, gt=0, le=1, description="The fraction of each quota that one client can use."
    )
