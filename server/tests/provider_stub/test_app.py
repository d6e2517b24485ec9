import pytest

from dev.provider_stub.settings import ProviderStubSettings

PATHS = ["/drug/label.json", "/dsld/v9/label/1", "/drug/enforcement.json"]


@pytest.mark.parametrize(
    ("unreachable", "expected_statuses"), [("recalls", [200, 200, 503]), ("all", [503, 503, 503])]
)
def test_unreachable_mode_fails_its_endpoints(create_stub_client, unreachable, expected_statuses):
    client = create_stub_client(unreachable=unreachable)

    assert [client.get(path).status_code for path in PATHS] == expected_statuses


def test_requests_are_counted_by_path(stub_client):
    stub_client.get("/drug/label.json")
    stub_client.get("/drug/label.json", params={"limit": 2})

    assert stub_client.app.request_counts == {"/drug/label.json": 2}


def test_settings_are_read_from_the_environment(monkeypatch):
    monkeypatch.setenv("PROVIDER_STUB_LATENCY_MS", "500")
    monkeypatch.setenv("PROVIDER_STUB_UNREACHABLE", "")

    settings = ProviderStubSettings()

    assert (settings.latency_ms, settings.unreachable) == (500, None)
