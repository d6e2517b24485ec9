import pytest

from dev.synthetic_drugs import create_ibuprofen_drugs, create_maker_name
from doseleaf.text_reading.reader import PhotoText
from tests.identification.photos.products import stack_lines

DRUG_FACTS = [
    "Drug Facts",
    "Active ingredient (in each tablet)",
    "Ibuprofen 200 mg (NSAID)",
    "Ask a doctor before use if you take",
    "metformin",
]


def test_a_name_alone_gives_candidates_and_never_a_match(server):
    result = server.identify_lines(("Flexava", 90), "Birchline", "Ibuprofen tablets 200 mg")

    assert (result["status"], result["candidates"][0]["productName"]) == ("candidates", "Flexava")


def test_the_query_names_the_product_and_its_strength(server):
    result = server.identify_lines(("CALMOL", 90), ("PM", 60), "See new warning", "500mg each")

    assert result["query"] == "calmol pm 500 mg"


@pytest.mark.parametrize(
    "title", ["FLEXAVA®", "Flexav", "FIexava", "FLEXAVAPAINRELIEVER", "FlexaVA"]
)
def test_finds_a_misread_or_run_together_name(server, title):
    assert server.list_values((title, 90))[0] == "Flexava"


def test_prefers_the_variant_that_is_printed(server):
    assert server.list_values(("Calmol", 90), ("PM", 60))[:2] == ["Calmol PM", "Calmol"]


def test_prefers_the_plain_product_when_no_variant_is_printed(server):
    assert server.list_values(("Calmol", 90), "Acetaminophen")[:2] == ["Calmol", "Calmol PM"]


def test_prefers_the_printed_strength(server):
    assert server.list_values(("MetforminTablets85Omg", 60), key="strength")[0] == "850 mg"


@pytest.mark.parametrize("maker", ["Fernway", "Meadow's Own"])
def test_prefers_the_printed_maker(server, maker):
    assert server.list_values((maker, 50), ("Turmeric", 90), key="maker")[0] == maker


def test_keeps_the_number_of_a_vitamin(server):
    assert server.list_values(("Vitamin", 50), ("B12", 120))[0] == "Vitamin B-12"


def test_finds_a_vitamin_by_its_letter_and_number(server):
    assert server.list_values(("B12", 120))[0] == "Vitamin B-12"


def test_ranks_a_combination_with_an_unprinted_ingredient_last(server):
    assert server.list_values(("Acetaminophen", 90))[-1] == "Oxycodone and Acetaminophen"


@pytest.mark.parametrize(
    "comparison",
    [
        [("Compare to Calmol", 50)],
        [("Conpare to the active", 30), ("ingredient", 30), ("CALMOL", 45)],
        [("Calmol is a registered trademark", 30)],
    ],
)
def test_a_store_brand_is_not_taken_for_the_brand_it_compares_to(server, comparison):
    result = server.identify_lines(*comparison, ("Arthritis Pain", 90), "Acetaminophen")

    assert result["candidates"][0]["productName"] == "Arthritis Pain"
    assert "calmol" not in result["query"]


def test_searches_past_a_larger_word_that_names_no_product(server):
    assert server.list_values(("Hips", 90), ("Metformin", 30))[0] == "Metformin"


def test_lists_both_of_two_products(server):
    assert {"Calmol", "Flexava"} <= {*server.list_values(("Calmol", 90), ("Flexava", 60))}


def test_the_query_does_not_take_the_strength_of_a_second_product(server):
    result = server.identify_lines(("Calmol", 90), ("Flexava 200 mg", 40), ("500 mg", 30))

    assert result["query"] == "calmol 500 mg"


def test_a_drug_facts_panel_is_searched_by_its_active_ingredient(server):
    assert server.list_values(*DRUG_FACTS) == ["Flexava"]


def test_a_panel_of_many_ingredients_names_no_product(server):
    result = server.identify_lines("Supplement Facts", "Turmeric 50 mg", "Ginger Root 20 mg")

    assert (result["status"], result["reason"]) == ("unidentified", "noProductName")


@pytest.mark.parametrize("heading", ["Inactive ingredients", "Do not use with any drug containing"])
def test_a_part_of_a_panel_without_its_title_names_no_product(server, heading):
    assert server.identify_lines(heading, "turmeric")["reason"] == "noProductName"


@pytest.mark.parametrize("claim", ["NON-IBUPROFEN", "NONIBUPROFEN", "Contains no ibuprofen"])
def test_a_negated_ingredient_is_not_searched(server, claim):
    assert "Flexava" not in server.list_values((claim, 90), "Acetaminophen 500 mg")


def test_an_absence_claim_is_not_a_name(server):
    assert server.list_values(("Turmeric free", 90)) == []


@pytest.mark.parametrize(
    ("text", "reason"),
    [
        (PhotoText(is_blurry=True), "blurry"),
        (PhotoText(), "noText"),
        (PhotoText(stack_lines("Grocery list", "100 tablets", "电话")), "noProductName"),
        (PhotoText(stack_lines("Severe Sinus", "Congestion")), "noNameMatch"),
    ],
)
def test_not_sure_names_its_cause(server, text, reason):
    result = server.post_text(text).json()

    assert (result["status"], result["reason"], result["label"]) == ("unidentified", reason, None)


def test_a_provider_failure_is_an_error(server):
    server.identify_lines("Flexava")
    server.transport.failing_host = "api.fda.gov"

    assert server.post_text(PhotoText(stack_lines("Calmol"))).status_code == 502


def test_finds_the_printed_maker_among_a_thousand_labels(start_server):
    server = start_server(create_ibuprofen_drugs())
    maker = create_maker_name(288)

    assert server.list_values(("Ibuprofen", 90), "200 mg", maker, key="maker")[0] == maker


def test_the_query_continues_a_long_list_on_its_next_page(start_server):
    server = start_server(create_ibuprofen_drugs())
    result = server.identify_lines(("Ibuprofen", 90), "200 mg tablets")

    first_page = server.client.post(
        "/v1/identifications/name", json={"query": result["query"]}
    ).json()

    assert result["total"] == first_page["total"] > len(result["candidates"])
    assert {row["id"] for row in result["candidates"]} == {
        row["id"] for row in first_page["candidates"]
    }
