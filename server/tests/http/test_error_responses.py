import pytest

from doseleaf.api import create_api
from tests.reminders.registrations import create_entry, create_registration


@pytest.mark.parametrize(
    ("method", "path", "status_code", "code"),
    [("GET", "/v1/unknown", 404, "notFound"), ("POST", "/health", 405, "methodNotAllowed")],
)
def test_unknown_route_gets_the_error_body(client, method, path, status_code, code):
    response = client.request(method, path)
    assert (response.status_code, response.json()["code"]) == (status_code, code)


def test_validation_error_names_the_field_and_its_rule(client):
    response = client.post("/v1/identifications/name", json={"query": "a" * 10_000})
    assert response.status_code == 422
    assert response.json() == {
        "code": "invalidRequest",
        "message": "body.query: String should have at most 200 characters",
    }


@pytest.mark.parametrize(
    "overrides",
    [
        {"timeZone": "marker"},
        {"platform": "marker"},
        {"items": "marker"},
        {"items": [create_entry(times=["marker"], courseEnd="marker", pushStartAt="marker")]},
    ],
)
def test_validation_error_does_not_echo_the_input(client, overrides):
    response = client.put(
        "/v1/reminder-registration",
        headers={"Authorization": f"Bearer {'a' * 64}"},
        json=create_registration(**overrides),
    )
    assert response.status_code == 422
    assert "marker" not in response.text


def test_every_operation_documents_the_one_error_body():
    operations = [
        operation
        for path in create_api().openapi()["paths"].values()
        for operation in path.values()
    ]
    error_schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operation in operations
        for status, response in operation["responses"].items()
        if not status.startswith("2")
    }
    assert error_schemas == {"#/components/schemas/ErrorResponse"}
