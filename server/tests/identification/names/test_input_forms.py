import pytest

from dev.sample_records.drugs import create_drug_label, create_ndc_record
from dev.synthetic_drugs import create_drug
from tests.identification.names.products import DRUGS, SUPPLEMENTS


@pytest.fixture(params=[True, False], ids=["ndc directory", "labels only"])
def server(request, start_server):
    return start_server(DRUGS, SUPPLEMENTS, has_ndc_records=request.param)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("CALMOL EXTRA STRENGTH", "Calmol Extra Strength"),
        ("“Calmol® Extra Strength™”", "Calmol Extra Strength"),
        ("métformin", "Metformin Hydrochloride"),
        ("metformin hcl", "Metformin Hydrochloride"),
        ("children’s calmol", "Children's Calmol"),
        ("mens multivitamin", "Men's Multivitamin"),
        ("multi vitamin", "Men's Multivitamin"),
        ("tumeeze", "Tum-Eeze"),
        ("levothy", "Levothyroxine Sodium"),
        ("ashwa", "Ashwagandha Root"),
        ("calmol ex", "Calmol Extra Strength"),
        ("emtformin", "Metformin Hydrochloride"),
        ("ashwaganda", "Ashwagandha Root"),
        ("calmol 160mg", "Children's Calmol"),
        ("calmol liquid", "Children's Calmol"),
        ("vitamin b12", "Vitamin B-12 1,000 mcg"),
        ("vit b 6", "Vitamin B6 100 mg"),
        ("vit. c", "Vitamin C"),
        ("take 1 tablet prednisone by mouth twice a day", "Prednisone"),
        ("b6", "Vitamin B6 100 mg"),
        ("oxycodone apap", "Oxycodone and Acetaminophen"),
        ("vitamin c", "Vitamin C"),
        ("calmol extra strength acetaminophen 500 mg value size", "Calmol Extra Strength"),
        ("cornershop levothyroxine", "Levothyroxine Sodium"),
        ('calmol" OR brand_name:* (extra', "Calmol Extra Strength"),
    ],
)
def test_lists_the_product_first(server, query, expected_name):
    assert server.list_values(query)[0] == expected_name


def test_generic_name_lists_single_ingredient_brands_before_combinations(server):
    assert server.list_values("acetaminophen")[-1] == "Oxycodone and Acetaminophen"


def test_maker_restricts_the_list(server):
    assert server.list_values("aspen metformin", "maker") == ["Aspen Repack"]


def test_known_name_does_not_list_its_look_alike(server):
    assert server.list_values("prednisone") == ["Prednisone"]


def test_reports_the_words_that_no_candidate_has(server):
    assert server.search_name("cornershop prednisone")["unmatchedWords"] == ["cornershop"]


def test_reports_a_number_that_the_first_candidate_lacks(server):
    assert server.search_name("calmol #3")["unmatchedWords"] == ["3"]


@pytest.mark.parametrize(
    "query", ["Rx# 7654321 generic for prednisone", "prednisone 3 times daily with food as needed"]
)
def test_pharmacy_wording_is_not_part_of_the_name(server, query):
    assert server.search_name(query)["unmatchedWords"] == []


def test_typo_that_a_label_shares_also_lists_the_common_spelling(start_server):
    drugs = [create_drug(index, "Dolorin", f"Maker {index}") for index in range(10)]
    server = start_server([*drugs, create_drug(20, "Dolrin Plus", "Elmwood Inc.")])
    assert set(server.list_values("dolrin")) == {"Dolorin", "Dolrin Plus"}


def test_rare_name_precedes_its_common_look_alike(start_server):
    drugs = [create_drug(index, "Dolorin", f"Maker {index}") for index in range(10)]
    server = start_server([*drugs, create_drug(20, "Dolarin", "Elmwood Inc.")])
    assert server.list_values("dolarin")[0] == "Dolarin"


def test_prescription_number_alone_is_unidentified(start_server):
    server = start_server([create_drug(20, "Prednisone", "Aspen Rx")])
    assert server.search_name("Rx 7654321")["status"] == "unidentified"


def test_reports_the_corrected_query(server):
    assert server.search_name("Metfromin 500 mg")["query"] == "metformin 500 mg"


@pytest.mark.parametrize(
    "query", ["zzyzx", "zzyzx extra strength", "zzyzx sodium", "birchline zzyzx"]
)
def test_unknown_name_is_unidentified(server, query):
    result = server.search_name(query)
    assert (result["status"], result["reason"]) == ("unidentified", "noNameMatch")


@pytest.mark.parametrize(
    "query", ["90001-100-01", "NDC 90001–100", "9000110001", "3 90001 10001 5"]
)
def test_typed_code_opens_its_label(server, query):
    assert server.search_name(query)["label"]["id"] == DRUGS[0].set_id


def test_strength_in_another_unit_comes_first(start_server):
    assert start_server(DRUGS).list_values("levothyroxine 50 mcg", "strength")[0] == "0.05 mg"


def test_release_abbreviation_selects_the_form_without_a_match(start_server):
    drug = create_drug(20, "Metformin", "Elmwood Inc.", form="TABLET, EXTENDED RELEASE")
    assert start_server([*DRUGS, drug]).list_values("elmwood metformin xl", "id") == [drug.set_id]


def test_corrects_a_typo_that_starts_another_known_word(start_server):
    drugs = [create_drug(20, "Dorlex PM", "Elmwood Inc."), create_drug(21, "Dolexin", "Aspen")]
    assert start_server(drugs).list_values("dolex pm") == ["Dorlex PM"]


def test_finds_a_label_with_an_empty_openfda(start_server):
    label = create_drug_label(create_drug(20, "Oldacin", "Elmwood Inc.")) | {"openfda": {}}
    assert start_server(DRUGS, raw_labels=[label]).list_values("oldacni", "id") == [label["set_id"]]


def test_omits_an_ndc_record_whose_label_is_not_served(start_server):
    drug = create_drug(20, "Prednisone", "Elmwood Inc.")
    server = start_server(DRUGS, raw_ndcs=[create_ndc_record(drug, drug.products[0])])
    assert server.list_values("prednisone", "maker") == ["Birchline LLC"]


@pytest.mark.parametrize("query", ["", "   ", "?!®", "阿司匹林", "a" * 10_000, "012345678906"])
def test_rejects_an_unusable_query_without_a_provider_request(start_server, query):
    server = start_server()
    assert (server.post_name(query).status_code, server.transport.urls) == (422, [])
