import pytest

from doseleaf.api import create_api
from doseleaf.http.policies import add_http_policies
from doseleaf.http.settings import HttpSettings
from doseleaf.providers.quota import current_client_key


@pytest.fixture
def create_policy_app():
    """Builds the API with its policies and test routes. Keywords are `HttpSettings` fields."""

    def create_with_options(**settings):
        app = create_api()

        @app.post("/echo")
        async def echo_body(body: dict):
            return body

        @app.get("/client-key")
        async def get_client_key():
            return current_client_key.get()

        add_http_policies(app, HttpSettings(**settings))
        return app

    return create_with_options
