import pytest

from dev.inspection_router import read_registrations
from doseleaf.database import create_database_engine
from doseleaf.reminders.gateways.sender import GatewayPushSender
from doseleaf.reminders.gateways.settings import PushSettings
from tests.reminders.registrations import create_entry, create_registration

PATH = "/v1/reminder-registration"
SECRET = "5e" * 32
HEADERS = {"Authorization": f"Bearer {SECRET}"}
OTHER_HEADERS = {"Authorization": f"Bearer {'6f' * 32}"}


@pytest.fixture
def database_path(tmp_path):
    return tmp_path / "test.sqlite3"


@pytest.fixture
def database_url(database_path):
    return f"sqlite:///{database_path}"


@pytest.fixture
def client(create_client, database_url):
    """A client whose registration of Metformin is stored."""
    client = create_client(database_url=database_url)
    assert client.put(PATH, headers=HEADERS, json=create_registration()).status_code == 204
    return client


def list_item_names(database_url):
    registrations = read_registrations(create_database_engine(database_url))
    return [entry.item_name for registration in registrations for entry in registration.items]


def test_put_replaces_the_registration(client, database_url):
    body = create_registration(items=[create_entry(itemName="Aspirin")])
    client.put(PATH, headers=HEADERS, json=body)
    assert list_item_names(database_url) == ["Aspirin"]


def test_largest_valid_registration_is_accepted(client, database_url):
    times = [f"{hour:02}:00" for hour in range(24)]
    items = [
        create_entry(entryId=f"{index:032x}", itemName="💊" * 120, times=times)
        for index in range(200)
    ]
    client.put(PATH, headers=HEADERS, json=create_registration(items=items))
    assert len(list_item_names(database_url)) == 200


@pytest.mark.usefixtures("client")
def test_secret_is_not_stored(database_path):
    assert SECRET.encode() not in database_path.read_bytes()


def test_delete_leaves_no_trace_in_the_database_file(client, database_path):
    client.delete(PATH, headers=HEADERS)
    assert b"Metformin" not in database_path.read_bytes()


def test_delete_is_idempotent(client):
    assert [client.delete(PATH, headers=HEADERS).status_code for _ in range(2)] == [204, 204]


def test_delete_with_another_secret_changes_nothing(client, database_url):
    client.delete(PATH, headers=OTHER_HEADERS)
    assert list_item_names(database_url) == ["Metformin"]


def test_another_secret_cannot_take_a_reserved_address(client, database_url):
    response = client.put(PATH, headers=OTHER_HEADERS, json=create_registration(items=[]))
    assert (response.status_code, response.json()["code"]) == (409, "addressInUse")
    assert 0 < int(response.headers["Retry-After"]) <= 24 * 3600
    assert list_item_names(database_url) == ["Metformin"]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
@pytest.mark.parametrize(
    "authorization", ["", "Bearer", f"Bearer {SECRET}0", f"Bearer {'z' * 64}", f"Basic {SECRET}"]
)
def test_malformed_secret_is_refused(client, database_url, method, authorization):
    response = client.request(
        method, PATH, headers={"Authorization": authorization}, json=create_registration(items=[])
    )
    assert (response.status_code, response.json()["code"]) == (401, "invalidSecret")
    assert list_item_names(database_url) == ["Metformin"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timeZone", "Mars/Olympus_Mons"),
        ("timeZone", "../zoneinfo/UTC"),
        ("timeZone", "America"),
        ("platform", "web"),
        ("deviceAddress", ""),
        ("deviceAddress", "a/../b"),
        ("deviceAddress", "a" * 1025),
        ("items", [create_entry(), create_entry()]),
        ("items", [create_entry(entryId=f"{index:032x}") for index in range(201)]),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_field_is_named_and_changes_nothing(client, database_url, field, value):
    body = create_registration(**{"items": [], field: value})
    response = client.put(PATH, headers=HEADERS, json=body)
    assert response.status_code == 422
    assert field in response.json()["message"]
    assert list_item_names(database_url) == ["Metformin"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("entryId", "short"),
        ("itemName", "  "),
        ("itemName", "a" * 121),
        ("times", []),
        ("times", ["24:00"]),
        ("times", ["8:00"]),
        ("times", ["08:00\n"]),
        ("times", [f"08:{minute:02}" for minute in range(25)]),
        ("daysOfWeek", []),
        ("daysOfWeek", [7]),
        ("intervalDays", 0),
        ("courseEnd", "2027-02-30"),
        ("pushStartAt", "2027-02-30T08:00"),
        ("pushStartAt", "9999-12-31T23:59"),
        ("pushEndAt", "2027-06-07T08:00Z"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_entry_field_is_named(client, field, value):
    body = create_registration(items=[create_entry(**{field: value})])
    response = client.put(PATH, headers=HEADERS, json=body)
    assert response.status_code == 422
    assert f"items.0.{field}" in response.json()["message"]


def test_server_without_credentials_stores_nothing(create_client, database_url):
    client = create_client(database_url=database_url, push_sender=GatewayPushSender(PushSettings()))
    response = client.put(PATH, headers=HEADERS, json=create_registration())
    assert (response.status_code, response.json()["code"]) == (503, "pushUnavailable")
    assert list_item_names(database_url) == []
