from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from dev.main import create_dev_dependencies
from doseleaf.app import create_app
from tests.text_reading.fake_reader import FakeTextReader


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def create_client():
    """Starts an application. The keywords are those of `create_dev_dependencies`."""
    with ExitStack() as stack:

        def start_client(**overrides):
            dependencies = create_dev_dependencies(**{"text_reader": FakeTextReader(), **overrides})
            return stack.enter_context(TestClient(create_app(dependencies)))

        yield start_client


@pytest.fixture
def client(create_client):
    return create_client()
