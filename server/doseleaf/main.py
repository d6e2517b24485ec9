"""The release entry: `python -m doseleaf.main`."""

from doseleaf.app import Dependencies, create_app
from doseleaf.assistant.retrieval_answerer import RetrievalAnswerer
from doseleaf.database import DatabaseSettings, create_database_engine
from doseleaf.http.server import run_server
from doseleaf.http.settings import HttpSettings
from doseleaf.logging_config import configure_logging
from doseleaf.providers.clients import create_providers
from doseleaf.providers.settings import ProviderSettings
from doseleaf.reminders.gateways.sender import GatewayPushSender
from doseleaf.reminders.gateways.settings import PushSettings
from doseleaf.text_reading.onnx_reader import create_text_reader
from doseleaf.text_reading.settings import TextReadingSettings


def main() -> None:
    configure_logging()
    dependencies = Dependencies(
        providers=create_providers(ProviderSettings()),
        text_reader=create_text_reader(TextReadingSettings()),
        answerer=RetrievalAnswerer(),
        push_sender=GatewayPushSender(PushSettings()),
        engine=create_database_engine(DatabaseSettings().database_url),
        http_settings=HttpSettings(),
    )
    run_server(create_app(dependencies), dependencies.http_settings)


if __name__ == "__main__":
    main()
