import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from doseleaf.identification.photos.printed_codes import find_ndcs
from doseleaf.product_codes import list_ndc_readings
from tests.identification.photos.products import (
    CALMOL_NDC,
    CALMOL_PM_NDC,
    CALMOL_UPC,
    METFORMIN_500_NDC,
    METFORMIN_850_NDC,
    PREDNISONE_NDC,
    stack_lines,
)

CALMOL_TITLE = ("Calmol", 90)
METFORMIN_TITLE = ("Metformin", 60)


@pytest.mark.parametrize(
    "text",
    ["NDC 90001-100-01", "NDC#9OOO1-1OO-O1", "NOC90001·100 01", "Lot 7 90001-100-01"],
)
def test_finds_an_ndc_as_ocr_spells_it(text):
    assert [ndc.code for ndc in find_ndcs(stack_lines(text))] == [CALMOL_NDC]


@pytest.mark.parametrize("text", ["1-800-222-1222", "2027-01-15", "Rx 9000110001", "NDC 900-1-1"])
def test_other_numbers_are_no_ndc(text):
    assert find_ndcs(stack_lines(text)) == []


@settings(derandomize=True)
@given(st.text("NDC0123456789OlS- .#", max_size=40))
def test_every_ndc_found_has_a_valid_layout(text):
    assert all(list_ndc_readings(ndc.code) for ndc in find_ndcs(stack_lines(f"NDC{text}")))


@pytest.mark.parametrize("ndc", [CALMOL_NDC, "90001010001"])
def test_an_ndc_with_its_name_gives_a_match(server, ndc):
    result = server.identify_lines(f"NDC {ndc}", CALMOL_TITLE, "Acetaminophen 500 mg")

    assert (result["status"], result["label"]["productName"]) == ("match", "Calmol")


def test_a_decoded_barcode_gives_a_match_without_any_text(server):
    assert server.identify_lines(barcodes=[CALMOL_UPC])["status"] == "match"


def test_printed_barcode_digits_give_a_match(server):
    assert server.identify_lines("0 36000 29145 2")["status"] == "match"


def test_an_unknown_barcode_falls_back_to_the_name(server):
    result = server.identify_lines(CALMOL_TITLE, barcodes=["099001103506"])

    assert result["candidates"][0]["productName"] == "Calmol"


def test_an_ndc_of_an_unrelated_product_is_ignored(server):
    assert "Metformin" not in server.list_values(f"NDC {METFORMIN_500_NDC}", CALMOL_TITLE)


def test_a_similar_drug_name_does_not_confirm_an_ndc(server):
    assert server.list_values(f"NDC {PREDNISONE_NDC}", ("Prednisolone", 60)) == ["Prednisolone"]


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param([f"NDC {CALMOL_NDC}"], id="no name"),
        pytest.param([(f"NDC {CALMOL_NDC}", 30, 0.5), CALMOL_TITLE], id="uncertain digit"),
        pytest.param([f"NDC {CALMOL_PM_NDC}", CALMOL_TITLE], id="variant not printed"),
        pytest.param([f"NDC {CALMOL_NDC}", CALMOL_TITLE, ("PM", 60)], id="other variant printed"),
        pytest.param([f"NDC {METFORMIN_850_NDC}", METFORMIN_TITLE, "500 mg"], id="other strength"),
        pytest.param([f"NDC {METFORMIN_500_NDC}", METFORMIN_TITLE, "Tamarack"], id="other maker"),
        pytest.param([f"NDC {CALMOL_NDC}", CALMOL_TITLE, ("Flexava", 60)], id="second name"),
        pytest.param([f"NDC {CALMOL_NDC}", CALMOL_TITLE, "NDC 90008-1"], id="part of second NDC"),
        pytest.param(
            [f"NDC {METFORMIN_500_NDC}", METFORMIN_TITLE, "500 mg", "850 mg"], id="second strength"
        ),
    ],
)
def test_an_ndc_that_the_photo_does_not_confirm_gives_only_candidates(server, lines):
    assert server.identify_lines(*lines)["status"] == "candidates"


def test_a_barcode_beside_another_name_gives_only_candidates(server):
    assert server.identify_lines(("Flexava", 90), barcodes=[CALMOL_UPC])["status"] == "candidates"


def test_two_ndcs_list_both_products(server):
    result = server.identify_lines(f"NDC {METFORMIN_500_NDC}", f"NDC {METFORMIN_850_NDC}")

    assert result["reason"] == "severalProducts"
    assert [row["strength"] for row in result["candidates"]] == ["500 mg", "850 mg"]


def test_two_unknown_codes_are_several_products(server):
    result = server.identify_lines("NDC 11111-222-33", "NDC 44444-555-66")

    assert (result["status"], result["reason"]) == ("unidentified", "severalProducts")
