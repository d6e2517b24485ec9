import pytest

from tests.identification.names.products import DRUGS, SUPPLEMENTS

OPENFDA_HOST = "api.fda.gov"
DSLD_HOST = "api.ods.od.nih.gov"


@pytest.fixture
def server(start_server):
    return start_server(DRUGS, SUPPLEMENTS)


@pytest.mark.parametrize(
    ("host", "expected_source"), [(OPENFDA_HOST, "drugLabel"), (DSLD_HOST, "supplementLabel")]
)
def test_list_names_the_failed_source(server, host, expected_source):
    server.transport.failing_host = host
    assert server.search_name("calcium")["unavailableSources"] == [expected_source]


@pytest.mark.parametrize("host", [OPENFDA_HOST, DSLD_HOST])
def test_failure_without_candidates_is_an_error(server, host):
    server.transport.failing_host = host
    response = server.post_name("zzyzx")
    assert (response.status_code, response.json()["code"]) == (502, "providerUnavailable")


def test_incomplete_list_is_not_a_match(server):
    server.transport.failing_host = DSLD_HOST
    assert server.search_name("birchline prednisone")["status"] == "candidates"


def test_failure_is_not_cached(server):
    server.transport.failing_host = OPENFDA_HOST
    server.post_name("prednisone")
    server.transport.failing_host = None
    assert server.list_values("prednisone") == ["Prednisone"]
