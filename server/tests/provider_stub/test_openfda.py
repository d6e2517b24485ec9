import pytest

LABELS = "/drug/label.json"
RECALLS = "/drug/enforcement.json"


def search_set_ids(client, search=None, **parameters):
    body = client.get(LABELS, params={"search": search, "limit": 10, **parameters}).json()
    if "error" in body:
        assert body["error"]["code"] == "NOT_FOUND"
        return ""
    return "".join(label["set_id"] for label in body["results"])


def count_recalls(client, search):
    return client.get(RECALLS, params={"search": search}).json()["meta"]["results"]["total"]


@pytest.mark.parametrize(
    ("search", "expected_set_ids"),
    [
        pytest.param("openfda.brand_name:pain", "abc", id="text ignores case"),
        pytest.param('openfda.brand_name:"pain relief"', "ac", id="phrase inside a value"),
        pytest.param('openfda.brand_name:"relief pain"', "", id="phrase keeps order"),
        pytest.param("openfda.brand_name:children", "", id="apostrophe joins a token"),
        pytest.param('openfda.brand_name.exact:"PAIN AWAY"', "b", id="exact"),
        pytest.param('openfda.brand_name.exact:"Pain Away"', "", id="exact is case-sensitive"),
        pytest.param("openfda.brand_name:Child*", "c", id="wildcard"),
        pytest.param('openfda.brand_name:"child*"', "", id="quoted wildcard is literal"),
        pytest.param("openfda.package_ndc:11111-222-33", "ac", id="hyphens split into OR"),
        pytest.param('openfda.package_ndc:"11111-222-33"', "c", id="quoted hyphens"),
        pytest.param("openfda.brand_name:(extra away)", "ab", id="space is OR"),
        pytest.param("openfda.brand_name:(pain AND NOT relief)", "b", id="AND NOT"),
        pytest.param("set_id:a OR set_id:b AND away", "b", id="no precedence"),
        pytest.param("away", "b", id="no field"),
        pytest.param("effective_time:[20200101 TO 20220101]", "ac", id="inclusive range"),
        pytest.param("effective_time:{2020-01-01 TO *}", "bc", id="exclusive open range"),
        pytest.param("effective_time:>=20220101", "bc", id="comparison"),
        pytest.param("_exists_:openfda", "abc", id="exists"),
        pytest.param("NOT _exists_:openfda.brand_name", "d", id="negation alone"),
        pytest.param("purpose_table:pain", "", id="tables are not indexed"),
        pytest.param("openfda.brandname:pain", "", id="misspelled field"),
        pytest.param('set_id:a AND openfda.brand_name:"-"', "a", id="empty clause is dropped"),
    ],
)
def test_search_follows_query_string_semantics(stub_client, search, expected_set_ids):
    assert search_set_ids(stub_client, search) == expected_set_ids


def test_default_limit_is_one(stub_client):
    assert stub_client.get(LABELS).json()["meta"]["results"] == {"skip": 0, "limit": 1, "total": 4}


def test_sort_and_skip_select_a_page(stub_client):
    assert search_set_ids(stub_client, sort="effective_time:desc", skip=1, limit=2) == "ca"


def test_skip_past_the_end_is_not_found(stub_client):
    assert stub_client.get(LABELS, params={"skip": 4}).status_code == 404


def test_count_returns_terms_of_the_matching_records(stub_client):
    parameters = {"count": "openfda.brand_name.exact", "search": "set_id:b"}

    body = stub_client.get(LABELS, params=parameters).json()

    assert body["results"] == [{"term": "PAIN AWAY", "count": 1}]


@pytest.mark.parametrize(
    ("field", "expected_status"), [("product_ndc", 200), ("product_ndc.exact", 404)]
)
def test_keyword_field_has_no_exact_subfield(stub_client, field, expected_status):
    response = stub_client.get("/drug/ndc.json", params={"search": f'{field}:"11111-222"'})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("search", "expected_total"), [("aspirin OR naproxen", 1), ("(aspirin OR naproxen)", 2)]
)
def test_enforcement_filter_is_appended_without_parentheses(stub_client, search, expected_total):
    assert count_recalls(stub_client, search) == expected_total


@pytest.mark.parametrize(
    ("parameters", "expected_status"),
    [
        ({"search": 'openfda.brand_name:"Pain®"'}, 400),
        ({"fields": "set_id"}, 400),
        ({"limit": 1000}, 403),
        ({"limit": 1001, "api_key": "key"}, 400),
        ({"skip": 25_001}, 400),
        ({"sort": "openfda.brand_name:asc"}, 400),
        ({"count": "openfda.brand_name.exact", "skip": 1}, 400),
        ({"count": "openfda.brand_name"}, 500),
        ({"search": 'openfda.brand_name:"pain'}, 500),
        ({"search": "pain AND"}, 500),
        ({"search": "a" * 8200}, 414),
    ],
)
def test_invalid_request_is_rejected(stub_client, parameters, expected_status):
    assert stub_client.get(LABELS, params=parameters).status_code == expected_status


def test_missing_file_is_an_empty_dataset(stub_client):
    assert stub_client.get("/food/enforcement.json").json() == {
        "error": {"code": "NOT_FOUND", "message": "No matches found!"}
    }
