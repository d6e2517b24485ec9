import pytest

from tests.identification.photos.products import METFORMIN_500_NDC

PHARMACY_LINES = ["TAKE 1 TABLET BY MOUTH DAILY", "Rx# 6120443", "QTY: 60", "2 REFILLS"]
# Search patterns can shorten a word to its first three letters.
PATIENT_PREFIXES = ("cam", "gin", "joh", "oka", "6120443")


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
