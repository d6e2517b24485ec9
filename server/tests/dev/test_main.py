import time
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient

from dev.main import create_dev_app
from tests.reminders.registrations import ENTRY_ID, create_entry, create_registration
from tests.text_reading.fake_reader import FakeTextReader

ORIGIN = {"Origin": "http://localhost:8081"}


@pytest.fixture
def dev_client(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "sqlite://")
    monkeypatch.setenv("RATE_LIMIT_PER_MINUTE", "1000")
    monkeypatch.delenv("PROVIDER_STUB_RECORDS_DIRECTORY", raising=False)
    monkeypatch.setattr("doseleaf.reminders.scheduler.DISPATCH_INTERVAL_SECONDS", 1)
    with TestClient(create_dev_app(is_live=False, text_reader=FakeTextReader())) as client:
        yield client


def put_registration(client, registration):
    headers = {"Authorization": f"Bearer {'5e' * 32}"}
    client.put("/v1/reminder-registration", headers=headers, json=registration)


def wait_for_pushes(client):
    for _ in range(300):
        if pushes := client.get("/dev/pushes").json():
            return pushes
        time.sleep(0.2)
    return []


def test_status_says_that_records_are_samples(dev_client):
    expected = {"recordSource": "samples", "usesSampleRecords": True}
    assert dev_client.get("/dev/status").json() == expected


def test_stored_registrations_are_listed(dev_client):
    entry = create_entry(courseEnd="2999-06-11", intervalDays=2, pushEndAt="2999-06-11T08:00")
    registration = create_registration(items=[entry])
    put_registration(dev_client, registration)
    assert dev_client.get("/dev/registrations").json() == [registration]


def test_scheduler_sends_a_due_dose_to_the_push_list(dev_client):
    now = datetime.now(UTC)
    local_time = f"{now:%Y-%m-%dT%H:%M}"
    entry = create_entry(times=[f"{now:%H:%M}"], pushStartAt=local_time)
    put_registration(dev_client, create_registration(timeZone="UTC", items=[entry]))
    identifiers = [push["identifier"] for push in wait_for_pushes(dev_client)]
    assert identifiers == [f"dose:{ENTRY_ID}:{local_time}"]


def test_browser_can_read_retry_after_of_a_refusal(dev_client):
    response = dev_client.post("/v1/identifications/name", content="{", headers=ORIGIN)
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_release_application_has_no_dev_routes(client):
    assert client.get("/dev/status").status_code == 404


def test_release_application_sends_no_cors_headers(client):
    assert "Access-Control-Allow-Origin" not in client.get("/health", headers=ORIGIN).headers
