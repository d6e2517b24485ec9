"""The dev entry: the release application with stand-ins for the providers and for push."""

import argparse
from pathlib import Path

import httpx
from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from dev.fake_push_sender import FakePushSender
from dev.inspection_router import RecordSource, create_inspection_router
from dev.provider_stub.app import create_provider_stub
from dev.provider_stub.settings import ProviderStubSettings
from doseleaf.app import Dependencies, create_app
from doseleaf.assistant.retrieval_answerer import RetrievalAnswerer
from doseleaf.assistant.service import Answerer
from doseleaf.database import DatabaseSettings, create_database_engine
from doseleaf.http.server import run_server
from doseleaf.http.settings import HttpSettings
from doseleaf.logging_config import configure_logging
from doseleaf.providers.clients import Providers, create_providers
from doseleaf.providers.settings import ProviderSettings
from doseleaf.reminders.push_sender import PushSender
from doseleaf.text_reading.onnx_reader import create_text_reader
from doseleaf.text_reading.reader import TextReader
from doseleaf.text_reading.settings import TextReadingSettings

IN_MEMORY_DATABASE_URL = "sqlite://"
UNLIMITED_RATE_PER_MINUTE = 1_000_000_000


class StubbedProviderSettings(ProviderSettings):
    # The stand-in has no quota to protect.
    provider_quota_enabled: bool = False


def create_stubbed_providers(stub_settings: ProviderStubSettings) -> Providers:
    transport = httpx.ASGITransport(create_provider_stub(stub_settings))
    return create_providers(StubbedProviderSettings(), transport)


def create_dev_dependencies(
    *,
    records_directory: Path | None = None,
    providers: Providers | None = None,
    text_reader: TextReader | None = None,
    answerer: Answerer | None = None,
    push_sender: PushSender | None = None,
    database_url: str = IN_MEMORY_DATABASE_URL,
    http_settings: HttpSettings | None = None,
    should_prefetch: bool = False,
) -> Dependencies:
    """Defaults to the sample records, real OCR, real Aura, fake push and no rate limit."""
    stub_settings = ProviderStubSettings(
        records_directory=records_directory, latency_ms=0, unreachable=None
    )
    return Dependencies(
        providers=providers or create_stubbed_providers(stub_settings),
        text_reader=text_reader or create_text_reader(TextReadingSettings()),
        answerer=answerer or RetrievalAnswerer(),
        push_sender=push_sender or FakePushSender(),
        engine=create_database_engine(database_url),
        http_settings=http_settings
        or HttpSettings(rate_limit_per_minute=UNLIMITED_RATE_PER_MINUTE),
        should_prefetch=should_prefetch,
    )


def create_dev_app(*, is_live: bool, text_reader: TextReader | None = None) -> FastAPI:
    """Reads its settings from the environment, and adds the /dev routes and CORS."""
    record_source: RecordSource
    if is_live:
        providers, record_source = create_providers(ProviderSettings()), "live"
    else:
        stub_settings = ProviderStubSettings()
        providers = create_stubbed_providers(stub_settings)
        record_source = "directory" if stub_settings.records_directory else "samples"
    push_sender = FakePushSender()
    dependencies = create_dev_dependencies(
        providers=providers,
        text_reader=text_reader,
        push_sender=push_sender,
        database_url=DatabaseSettings().database_url,
        http_settings=HttpSettings(),
        should_prefetch=True,
    )
    app = create_app(dependencies)
    app.include_router(create_inspection_router(record_source, push_sender, dependencies.engine))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--live", action="store_true", help="use the real openFDA and DSLD")
    arguments = parser.parse_args()
    configure_logging()
    run_server(create_dev_app(is_live=arguments.live), HttpSettings())


if __name__ == "__main__":
    main()
