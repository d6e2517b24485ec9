import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from doseleaf.product_codes import NDC_LAYOUTS, compute_check_digit, convert_to_billing_ndc
from doseleaf.recalls.code_extraction import extract_recall_keys
from doseleaf.recalls.code_keys import create_label_keys

seeded = settings(derandomize=True, deadline=None, database=None)


def mentions_code(text, code):
    return not create_label_keys([code]).keys.isdisjoint(extract_recall_keys(text).keys)


def create_digits(length):
    return st.text("0123456789", min_size=length, max_size=length)


ndcs = st.sampled_from(NDC_LAYOUTS).flatmap(
    lambda layout: st.tuples(*map(create_digits, layout)).map("-".join)
)
upcs = (
    create_digits(11)
    .filter(lambda payload: len(set(payload[1:])) > 1)
    .map(lambda payload: payload + compute_check_digit(payload))
)
prose = st.text("abcxyz ,;:()#/", max_size=40)


@pytest.mark.parametrize(
    ("text", "ndc"),
    [
        ("bottle, 12345-678-90", "12345-678-90"),
        ("NDC#12345–678–90", "12345-678-90"),
        ("NDC 12345- 678-90", "12345-678-90"),
        ("NDC 12345 678 90", "12345-678-90"),
        ("NDC 12345.678.90", "12345-678-90"),
        ("NDC 12345-678", "12345-678-90"),
        ("NDC 12345678-90", "12345-678-90"),
        ("NDC 12345-678-01 (another package size)", "12345-678-90"),
        ("NDC 012345-678-90", "12345-678-90"),
        ("NDC 555-1054-86", "0555-1054-86"),
        ("NDC 12345-01", "12345-001-90"),
        ("00555-1054-86", "0555-1054-86"),
        ("NDC: a) 00054353244, b) 00555105486", "0555-1054-86"),
        ("NDCs 11111-2222-3\t12345-6789-0", "12345-6789-0"),
        ("UPC 3 12345 67890 6", "12345-678-90"),
        ("barcode (01) 2 031234 567890 0", "12345-678-90"),
    ],
)
def test_ndc_is_found_in_each_spelling(text, ndc):
    assert mentions_code(text, ndc)


@pytest.mark.parametrize(
    "text",
    [
        "UPC 0-36000-29145-2",
        "UPC 0 36000  29145\n2",
        "UPC 036000 291452",
        "UPC 36000291452",
        "UPC 03600029145",
        "UPC 36000-29145",
        "UPC 0 36000 29145 9 (mistyped check digit)",
        "UPC 0 360000 29145 2 (stray digit)",
        "GTIN 10036000291459",
        "UPC: 0100036000291452",
        "UPCs 6 48575 01013 2 0 36000 29145 2 12 count",
        "item 036000291452",
    ],
)
def test_upc_is_found_in_each_spelling(text):
    assert mentions_code(text, "0036000291452")


def test_upc_e_is_expanded():
    assert mentions_code("UPC 0 425261 4", "0042100005264")


@pytest.mark.parametrize(
    ("text", "code"),
    [
        pytest.param("NDC 12345-679-90", "12345-678-90", id="next product"),
        pytest.param("Ocala, FL 34471-5138", "34471-5138-1", id="ZIP+4"),
        pytest.param("NDC 12345-0678-90", "12345-067-89", id="billing form is not a UPC"),
        pytest.param("NDC 12345067890", "12345-067-89", id="billing digits are not a UPC"),
        pytest.param("Lot 99036000291452999", "0036000291452", id="inside a longer number"),
        pytest.param("Lot 0000000000", "0300000000001", id="filler barcode"),
    ],
)
def test_similar_number_is_not_the_code(text, code):
    assert not mentions_code(text, code)


@pytest.mark.parametrize(
    "text",
    [
        "Lot 1000422360",
        "ALL NDCs | 12345-678",
        "NDC: N/A, Lot 1000422360",
        "Tel 800-476-7496",
        "UPC: PHF-C023",
        "NDC 8277-01",
        "Exp 2026-01-31",
    ],
)
def test_other_numbers_do_not_count_as_a_named_code(text):
    codes = extract_recall_keys(text)

    assert not codes.has_ndc
    assert not codes.has_upc


@seeded
@given(ndcs, st.booleans(), st.sampled_from(["-", "", " ", " - ", "–"]), prose, prose)
def test_any_ndc_is_found_in_any_spelling(ndc, is_billing_form, separator, before, after):
    spelling = (convert_to_billing_ndc(ndc) if is_billing_form else ndc).replace("-", separator)

    assert mentions_code(f"{before} NDC {spelling} {after}", ndc)


@seeded
@given(upcs, st.sets(st.integers(1, 11)), st.sampled_from(["-", " ", "  "]), prose, prose)
def test_any_upc_is_found_in_any_grouping(upc, boundaries, separator, before, after):
    spelling = "".join(
        separator + digit if index in boundaries else digit for index, digit in enumerate(upc)
    )

    assert mentions_code(f"{before} UPC {spelling} {after}", upc.zfill(13))


@seeded
@given(
    st.lists(st.sampled_from(["NDC", "UPC", "-", " ", "0", "123", "45678", "٣", "²"]) | st.text())
)
def test_any_text_yields_only_well_formed_keys(parts):
    for key in extract_recall_keys("".join(parts)).keys:
        assert key.isascii()
        assert key.replace("-", "").isdigit()
