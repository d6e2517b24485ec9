import pytest

from dev.synthetic_drugs import create_drug
from tests.identification.names.products import DRUGS, SUPPLEMENTS, create_supplement


@pytest.fixture
def server(start_server):
    return start_server(DRUGS, SUPPLEMENTS)


def test_name_and_maker_of_one_drug_match(server):
    result = server.search_name("birchline metformin 850 mg tablets")
    assert (result["status"], result["label"]["id"]) == ("match", DRUGS[3].set_id)


def test_name_and_brand_of_one_supplement_match(server):
    assert server.search_name("meadows own ashwagandha root")["label"]["id"] == "104"


@pytest.mark.parametrize(
    "query",
    [
        pytest.param("prednisone", id="no maker"),
        pytest.param("birchline prednisome", id="typo"),
        pytest.param("birchline levothyrox", id="unfinished word"),
        pytest.param("birchline prednisone 10 mg", id="other strength"),
        pytest.param("birchline prednisone cream", id="other form"),
        pytest.param("birchline prednisone forte", id="extra word"),
        pytest.param("birchline oxycodone", id="part of the name"),
    ],
)
def test_is_not_a_match(server, query):
    assert server.search_name(query)["status"] == "candidates"


def test_filter_that_leaves_one_row_is_not_a_match(server):
    result = server.search_name("birchline prednisone", filters={"form": "Tablet"})
    assert result["status"] == "candidates"


def test_strength_selects_one_of_a_makers_labels(start_server):
    drug = create_drug(20, "Prednisone", "Birchline LLC", strengths=["5 mg"])
    result = start_server([*DRUGS, drug]).search_name("birchline prednisone 5mg")
    assert result["label"]["id"] == drug.set_id


def test_identical_labels_of_one_maker_are_told_apart_by_ndc(start_server):
    server = start_server([*DRUGS, create_drug(20, "Prednisone", "Birchline LLC")])
    details = server.list_values("birchline prednisone", "packageDetail")
    assert sorted(details) == ["NDC 90007-100", "NDC 90020-100"]


def test_reentered_supplement_is_one_row_with_the_newest_marketed_label(start_server):
    supplements = [
        create_supplement(label_id, "Fernway", "Zinc", offMarket=off_market)
        for label_id, off_market in ((9, 0), (10, 0), (11, 1))
    ]
    assert start_server(supplements=supplements).list_values("fernway zinc", "id") == ["10"]
