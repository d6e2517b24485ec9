"""Settings of the HTTP server and its policies."""

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class HttpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    host: str = "0.0.0.0"
    port: int = Field(default=8000, ge=1, le=65_535)
    rate_limit_per_minute: int = Field(default=240, ge=1)
    trusted_proxies: str = Field(
        default="",
        description="Comma-separated addresses or networks whose X-Forwarded-For is accepted.",
    )
    max_concurrent_requests: int = Field(default=256, ge=1)
    body_timeout_seconds: float = Field(default=15, gt=0)
