import os

import pytest

from dev.temporary_schema import open_temporary_schema
from doseleaf.database import apply_migrations, create_database_engine
from tests.reminders.reminder_server import ReminderServer


@pytest.fixture
def postgresql_url():
    """The URL of an empty schema in the database at TEST_DATABASE_URL."""
    base_url = os.environ.get("TEST_DATABASE_URL")
    if not base_url:
        pytest.skip("TEST_DATABASE_URL is not set")
    with open_temporary_schema(base_url) as url:
        yield url


@pytest.fixture(params=["sqlite", "postgresql"])
def database_url(request, tmp_path):
    if request.param == "postgresql":
        return request.getfixturevalue("postgresql_url")
    return f"sqlite:///{tmp_path / 'test.sqlite3'}"


@pytest.fixture
def engine(database_url):
    engine = create_database_engine(database_url)
    apply_migrations(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def server(engine):
    return ReminderServer(engine)
