import pytest

from tests.identification.photos.products import METFORMIN_500_NDC

PHARMACY_LINES = ["TAKE 1 TABLET BY MOUTH DAILY", "Rx# 6120443", "QTY: 60", "2 REFILLS"]
# Search patterns can shorten a word to its first three letters.
PATIENT_PREFIXES = ("cam", "gin", "joh", "oka", "ros", "whi", "wil", "6120443")


def list_leaked_prefixes(server):
    sent_text = server.get_sent_text().replace("original", "")
    return [prefix for prefix in PATIENT_PREFIXES if prefix in sent_text]


@pytest.mark.parametrize("patient", ["Ruth Okafor", "CAMILA JOHNSON", "JOHNSON, GINGER", "CAMILA"])
def test_only_the_medicine_is_searched(server, patient):
    names = server.list_values((patient, 60), "METFORMIN 500MG TAB", *PHARMACY_LINES)

    assert {*names} == {"Metformin"}
    assert list_leaked_prefixes(server) == []


@pytest.mark.parametrize("patient", ["CAMILA JOHNSON", "CAMILAJOHNSON", "RUTHJOHNSON"])
def test_a_patient_above_a_bare_strength_is_not_searched(server, patient):
    server.identify_lines(patient, "500 MG TABLET", *PHARMACY_LINES)

    assert list_leaked_prefixes(server) == []


@pytest.mark.parametrize("patient", ["CAMILA OKAFOR", "Ginger Johnson", "CAMILAOKAFOR"])
def test_a_patient_on_a_cropped_label_is_not_searched(server, patient):
    server.identify_lines((patient, 60), "METFORMIN 500 MG")

    assert list_leaked_prefixes(server) == []


@pytest.mark.parametrize(
    "patient",
    ["GINGER ROSE", "GINGERROSE", "For: Mary J. White", "WHITE, RUTH", "CAMILA OKAFOR"],
)
def test_a_name_of_product_words_is_not_searched(server, patient):
    server.identify_lines((patient, 60), "METFORMIN")

    assert list_leaked_prefixes(server) == []


def test_a_patient_in_the_row_of_the_medicine_is_not_searched(server):
    result = server.identify_lines("GINGER ROSE METFORMIN 500 MG", *PHARMACY_LINES)

    assert (result["query"], list_leaked_prefixes(server)) == ("metformin 500 mg", [])


def test_the_rest_of_a_line_with_a_name_is_not_searched(server):
    server.identify_lines("Ginger Okafor, Willow", "METFORMIN 500 MG", *PHARMACY_LINES)

    assert list_leaked_prefixes(server) == []


@pytest.mark.parametrize("address", ["14 Willow Lane", "White Plains, NY 10601"])
def test_an_address_is_not_searched(server, address):
    server.identify_lines((address, 60), "METFORMIN 500 MG")

    assert list_leaked_prefixes(server) == []


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        ("Ginger Root", "Ginger Root"),
        ("Fernway Ginger", "Ginger Root"),
        ("Rose Hips", "Rose Hips"),
        ("White Willow", "White Willow"),
        ("300 mg St. John's Wort", "St. John's Wort"),
        ("Camila norethindrome", "Camila"),
    ],
)
def test_a_product_with_a_given_name_is_found(server, title, expected_name):
    assert server.list_values((title, 90))[0] == expected_name


def test_a_label_without_a_readable_medicine_searches_nothing(server):
    result = server.identify_lines(("CAMILA JOHNSON", 60), *PHARMACY_LINES)

    assert (result["reason"], list_leaked_prefixes(server)) == ("noProductName", [])


def test_finds_a_name_above_its_strength(server):
    assert (
        server.list_values("METFORMIN", "850 MG TABLET", *PHARMACY_LINES, key="strength")[0]
        == "850 mg"
    )


def test_prefers_the_stated_manufacturer(server):
    lines = ["METFORMIN 500 MG", *PHARMACY_LINES, "MFG: TAMARACK"]

    assert server.list_values(*lines, key="maker")[0] == "Tamarack Labs"


def test_a_printed_ndc_gives_a_match(server):
    lines = [
        ("CAMILA JOHNSON", 60),
        "METFORMIN 500 MG",
        *PHARMACY_LINES,
        f"NDC {METFORMIN_500_NDC}",
    ]

    assert server.identify_lines(*lines)["status"] == "match"
