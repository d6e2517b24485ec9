import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from doseleaf.product_codes import (
    compute_check_digit,
    convert_ndc_to_upc,
    convert_to_billing_ndc,
    expand_upc_e,
    extract_ndc_digits,
    is_placeholder_gtin,
    is_valid_gtin,
    list_gtin13_readings,
    list_ndc_layouts,
    list_ndc_readings,
)

seeded = settings(derandomize=True, deadline=None)


def generate_digits(length):
    return st.text("0123456789", min_size=length, max_size=length)


def append_check_digit(payload):
    return payload + compute_check_digit(payload)


@pytest.mark.parametrize("code", ["036000291452", "4006381333931", "73513537", "10036000291459"])
def test_accepts_a_correct_check_digit(code):
    assert is_valid_gtin(code)


@pytest.mark.parametrize(
    "code", ["", "036000291453", "03600029145", "٠٣٦٠٠٠٢٩١٤٥٢", "036000291452\n"]
)
def test_rejects_an_invalid_gtin(code):
    assert list_gtin13_readings(code) == []


@pytest.mark.parametrize(
    ("upc_e", "upc_a"),
    [
        ("04252614", "042100005264"),
        ("01234531", "012300000451"),
        ("01234543", "012340000053"),
        ("01234565", "012345000065"),
    ],
)
def test_expands_each_upc_e_mode(upc_e, upc_a):
    assert expand_upc_e(upc_e) == upc_a


def test_eight_digits_can_be_both_upc_e_and_ean_8():
    assert list_gtin13_readings("01234565") == ["0012345000065", "0000001234565"]


@pytest.mark.parametrize("gtin", ["0300000000001", "0123456789012", "0012345678905"])
def test_recognizes_a_placeholder(gtin):
    assert is_placeholder_gtin(gtin)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0555-1054-86", ["0555-1054-86"]),
        ("00555-1054-86", ["0555-1054-86"]),
        ("00555005406", ["0555-0054-06", "00555-054-06", "00555-0054-6"]),
        ("50580-0472", ["50580-472", "50580-0472"]),
        ("55555-5555-55", []),
        ("555-55-5", []),
    ],
)
def test_lists_the_readings_of_an_ndc(text, expected):
    assert list_ndc_readings(text) == expected


@seeded
@given(generate_digits(11), st.sampled_from("0123456789"))
def test_every_form_of_a_upc_gives_the_same_gtin(payload, indicator):
    upc = append_check_digit(payload)
    forms = [upc, f"0{upc}", append_check_digit(f"{indicator}0{payload}")]
    assert [list_gtin13_readings(form) for form in forms] == [[f"0{upc}"]] * 3


@seeded
@given(generate_digits(12), st.integers(0, 12), st.integers(1, 9))
def test_one_wrong_digit_is_rejected(payload, index, offset):
    gtin = append_check_digit(payload)
    wrong_digit = (int(gtin[index]) + offset) % 10
    assert not is_valid_gtin(f"{gtin[:index]}{wrong_digit}{gtin[index + 1 :]}")


@seeded
@given(generate_digits(10), st.integers(0, 2))
def test_an_ndc_is_recovered_from_its_barcode(digits, layout_index):
    ndc = list_ndc_layouts(digits)[layout_index]
    [gtin] = list_gtin13_readings(convert_ndc_to_upc(ndc))
    assert ndc in list_ndc_layouts(extract_ndc_digits(gtin))


@seeded
@given(generate_digits(10), st.integers(0, 2))
def test_an_ndc_is_recovered_from_its_billing_form(digits, layout_index):
    ndc = list_ndc_layouts(digits)[layout_index]
    assert ndc in list_ndc_readings(convert_to_billing_ndc(ndc))


@seeded
@given(st.text(max_size=16) | generate_digits(8))
def test_every_reading_is_a_valid_gtin(text):
    assert all(len(gtin) == 13 and is_valid_gtin(gtin) for gtin in list_gtin13_readings(text))
