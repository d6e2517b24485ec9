import pytest

SEARCH = "/dsld/v9/search-filter"


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        pytest.param({"q": "vitamin d3"}, ["2", "1"], id="any word matches, best first"),
        pytest.param({"q": '"0 12345 67890 5"'}, ["1"], id="spaced UPC phrase"),
        pytest.param({"q": "012345678905"}, [], id="bare digits miss a spaced UPC"),
        pytest.param({"q": "*", "status": 1}, ["2"], id="on market"),
        pytest.param({"q": "*", "product_name": "zinc,vitamin c"}, ["1"], id="filter values"),
        pytest.param({"q": "*", "from": 1, "size": 1}, ["2"], id="paging"),
    ],
)
def test_search_returns_matching_labels(stub_client, parameters, expected_ids):
    hits = stub_client.get(SEARCH, params=parameters).json()["hits"]

    assert [hit["_id"] for hit in hits] == expected_ids


def test_hit_omits_upc_and_statements(stub_client):
    source = stub_client.get(SEARCH, params={"q": "*"}).json()["hits"][0]["_source"]

    assert set(source) == {"fullName", "brandName", "offMarket", "allIngredients"}


def test_missing_query_is_a_server_error(stub_client):
    assert stub_client.get(SEARCH).status_code == 500


def test_label_is_served_by_id(stub_client):
    assert stub_client.get("/dsld/v9/label/1").json()["upcSku"] == "0 12345 67890 5"


def test_unknown_label_is_not_found(stub_client):
    assert stub_client.get("/dsld/v9/label/3").status_code == 404
