"""Settings of the provider stand-in, read from PROVIDER_STUB_* environment variables."""

from typing import Literal

from pydantic import DirectoryPath, Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class ProviderStubSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PROVIDER_STUB_", env_ignore_empty=True)

    records_directory: DirectoryPath | None = Field(
        default=None, description="Holds <dataset>.jsonl.gz files. None serves the sample records."
    )
    latency_ms: int = Field(default=0, ge=0)
    unreachable: Literal["recalls", "all"] | None = None
