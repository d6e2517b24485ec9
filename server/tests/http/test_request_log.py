"""The log holds nothing that a user sent. Every private value here contains MARKER."""

import io
import logging
import re

import pytest
from sqlalchemy import text

from doseleaf.database import create_database_engine
from doseleaf.logging_config import configure_logging
from tests.http.asgi_client import create_asgi_client
from tests.reminders.registrations import create_entry, create_registration

pytestmark = pytest.mark.anyio

MARKER = "zqmarker"
CLIENT_ADDRESS = "192.0.2.77"


@pytest.fixture
def log(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    monkeypatch.setattr(logging.root, "level", logging.root.level)
    stream = io.StringIO()
    configure_logging(stream)
    yield stream
    logging.captureWarnings(False)


@pytest.fixture
def failing_client(create_policy_app):
    app = create_policy_app()

    @app.get("/fail/{value}")
    def run_failing_query(value: str):
        try:
            with create_database_engine("sqlite://").connect() as connection:
                connection.execute(text(f"SELECT {value}, :value"), {"value": value})
        except Exception as error:
            raise RuntimeError(value) from error

    return create_asgi_client(app)


async def test_line_holds_the_route_template_status_and_duration(client, log):
    await create_asgi_client(client.app).get(f"/v1/labels/unknown/{MARKER}?query={MARKER}")
    assert re.fullmatch(r".* GET /v1/labels/\{source\}/\{id\} 422 \d+ ms\n", log.getvalue())


async def test_journey_leaves_no_input_address_or_provider_url(client, log):
    phone = create_asgi_client(client.app, CLIENT_ADDRESS)
    label = {"source": "drugLabel", "id": MARKER}
    await phone.post("/v1/identifications/barcode", json={"code": "036000291452"})
    await phone.post("/v1/identifications/name", json={"query": MARKER})
    await phone.post("/v1/identifications/photo", files={"photo": (MARKER, MARKER.encode())})
    await phone.get(f"/v1/labels/drugLabel/{MARKER}")
    await phone.post("/v1/recall-checks", json={"labels": [label]})
    await phone.post("/v1/assistant/answers", json={"question": MARKER, "label": label})
    await phone.get(f"/{MARKER}")
    await phone.put(
        "/v1/reminder-registration",
        headers={"Authorization": f"Bearer {'5e' * 32}"},
        json=create_registration(deviceAddress=MARKER, items=[create_entry(itemName=MARKER)]),
    )

    private_values = (MARKER, CLIENT_ADDRESS, "36000", "5e5e", "api.fda.gov", "nih.gov")
    assert log.getvalue().count(" ms\n") == 8
    assert [value for value in private_values if value in log.getvalue()] == []


async def test_unexpected_error_gets_the_error_body(failing_client):
    response = await failing_client.get(f"/fail/{MARKER}")
    assert (response.status_code, response.json()["code"]) == (500, "internalError")
    assert MARKER not in response.text


async def test_unexpected_error_is_logged_as_types_and_frames(failing_client, log):
    await failing_client.get(f"/fail/{MARKER}")
    assert re.search(r"RuntimeError.*in run_failing_query.*OperationalError", log.getvalue(), re.S)
    assert MARKER not in log.getvalue()


def test_library_message_is_replaced_by_its_location(log):
    logging.getLogger("asyncio").error(f"Task failed with ValueError('{MARKER}')")
    assert re.fullmatch(r".* ERROR asyncio at test_request_log\.py:\d+\n", log.getvalue())
