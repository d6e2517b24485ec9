"""Conversions between GTINs (UPC, EAN) and National Drug Codes."""

import re

NDC_LAYOUTS = ((4, 4, 2), (5, 3, 2), (5, 4, 1))
BILLING_LAYOUT = (5, 4, 2)

_GTIN = re.compile(r"[0-9]{8}|[0-9]{12,14}")
_HYPHENATED_NDC = re.compile(r"([0-9]{4,5})-([0-9]{3,4})(?:-([0-9]{1,2}))?")


def compute_check_digit(payload: str) -> str:
    """Returns the GS1 check digit of `payload`, a GTIN without its last digit."""
    total = sum(
        int(digit) * (1 if index % 2 else 3) for index, digit in enumerate(reversed(payload))
    )
    return str(-total % 10)


def is_valid_gtin(code: str) -> bool:
    """Returns whether `code` has 8, 12, 13 or 14 digits and the correct check digit."""
    return bool(_GTIN.fullmatch(code)) and compute_check_digit(code[:-1]) == code[-1]


def expand_upc_e(code: str) -> str | None:
    """Returns the UPC-A that an 8-digit UPC-E abbreviates, or None if `code` is not a UPC-E."""
    if not re.fullmatch(r"[01][0-9]{7}", code):
        return None
    digits, mode = code[1:6], code[6]
    if mode in "012":
        body = f"{digits[:2]}{mode}0000{digits[2:]}"
    elif mode in "34":
        body = f"{digits[: int(mode)]}00000{digits[int(mode) :]}"
    else:
        body = f"{digits}0000{mode}"
    upc_a = f"{code[0]}{body}{code[7]}"
    return upc_a if is_valid_gtin(upc_a) else None


def list_gtin13_readings(code: str) -> list[str]:
    """Returns the GTIN-13 of each valid reading of `code`; the list is empty if there is none.

    Eight digits can be both a UPC-E and an EAN-8. A GTIN-14 loses its packaging indicator.
    """
    readings = []
    if upc_a := expand_upc_e(code):
        readings.append(upc_a.zfill(13))
    if is_valid_gtin(code):
        payload = code.zfill(14)[1:-1]
        readings.append(payload + compute_check_digit(payload))
    return list(dict.fromkeys(readings))


def is_placeholder_gtin(gtin13: str) -> bool:
    """Returns whether `gtin13` is artwork filler, such as 0300000000001 or 0123456789012."""
    # The number system digit and the check digit of a filler are arbitrary.
    item_digits = gtin13[2:-1]
    return len(set(item_digits)) == 1 or item_digits in "01234567890123"


def extract_ndc_digits(gtin13: str) -> str | None:
    """Returns the 10 NDC digits that `gtin13` embeds, or None if its prefix is not 03."""
    return gtin13[2:12] if gtin13.startswith("03") else None


def convert_ndc_to_upc(package_ndc: str) -> str:
    """Returns the 12-digit UPC-A that embeds a 10-digit package NDC, with or without hyphens."""
    payload = "3" + package_ndc.replace("-", "")
    return payload + compute_check_digit(payload)


def list_ndc_layouts(digits: str) -> list[str]:
    """Returns the three ways to hyphenate the 10 `digits` of a package NDC."""
    return ["-".join(_split_digits(digits, layout)) for layout in NDC_LAYOUTS]


def get_product_ndc(package_ndc: str) -> str:
    return "-".join(package_ndc.split("-")[:2])


def convert_to_billing_ndc(ndc: str) -> str:
    """Zero-pad a hyphenated package NDC to 5-4-2 (11 digits), or a product NDC to 5-4."""
    segments = zip(ndc.split("-"), BILLING_LAYOUT, strict=False)
    return "-".join(segment.zfill(length) for segment, length in segments)


def list_ndc_readings(text: str) -> list[str]:
    """Returns the NDCs, as openFDA stores them, that `text` can mean.

    `text` is a hyphenated product or package NDC, possibly in billing form, or 10 or 11 digits.
    The list is empty for any other text.
    """
    if re.fullmatch(r"[0-9]{10}", text):
        return list_ndc_layouts(text)
    if re.fullmatch(r"[0-9]{11}", text):
        return _remove_billing_padding(_split_digits(text, BILLING_LAYOUT))
    if not _HYPHENATED_NDC.fullmatch(text):
        return []
    segments = text.split("-")
    lengths = tuple(len(segment) for segment in segments)
    if lengths == BILLING_LAYOUT[: len(lengths)]:
        return _remove_billing_padding(segments)
    return [text] if any(lengths == layout[: len(lengths)] for layout in NDC_LAYOUTS) else []


def _remove_billing_padding(segments: list[str]) -> list[str]:
    readings = (
        "-".join(segment[-length:] for segment, length in zip(segments, layout, strict=False))
        for layout in NDC_LAYOUTS
    )
    billing_ndc = "-".join(segments)
    return [reading for reading in readings if convert_to_billing_ndc(reading) == billing_ndc]


def _split_digits(digits: str, layout: tuple[int, int, int]) -> list[str]:
    product_end = layout[0] + layout[1]
    return [digits[: layout[0]], digits[layout[0] : product_end], digits[product_end:]]
