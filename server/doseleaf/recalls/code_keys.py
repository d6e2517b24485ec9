"""Reduces NDCs and UPCs, in any spelling, to keys that can be compared for equality.

A product key is a product NDC in 5-4 form, so it covers every package size. A package key is the
10 digits between a UPC-A's first and last digit, which are the NDC if the UPC embeds one.
"""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from doseleaf.product_codes import (
    convert_to_billing_ndc,
    get_product_ndc,
    list_gtin13_readings,
    list_ndc_readings,
)

PACKAGE_KEY_LENGTH = 10
_GS1_GTIN_IDENTIFIER = "01"


@dataclass(frozen=True)
class CodeKeys:
    keys: frozenset[str]
    """For a recall, every plausible reading. A misread lot number adds a key that nothing has."""
    has_ndc: bool
    """Whether a well-formed NDC is certainly present."""
    has_upc: bool
    """Whether a UPC with a valid check digit is certainly present."""

    @property
    def labeler_codes(self) -> set[str]:
        return {key.partition("-")[0] for key in self.keys if "-" in key}


def create_label_keys(product_codes: Iterable[str]) -> CodeKeys:
    """`product_codes` holds hyphenated NDCs and GTINs; other values are ignored."""
    ndc_keys: set[str] = set()
    upc_keys: set[str] = set()
    for code in product_codes:
        if "-" in code:
            ndc_keys.add(create_product_key(code))
            ndc_keys.update(iterate_ndc_keys(list_ndc_readings(code)))
        elif code.isascii() and code.isdigit():
            upc_keys.update(iterate_gtin_keys(code))
    # A filler such as 000000000000 identifies nothing.
    upc_keys = {key for key in upc_keys if len(set(key)) > 1}
    return CodeKeys(frozenset(ndc_keys | upc_keys), bool(ndc_keys), bool(upc_keys))


def create_product_key(ndc: str) -> str:
    return convert_to_billing_ndc(get_product_ndc(ndc))


def iterate_ndc_keys(ndcs: list[str]) -> Iterator[str]:
    for ndc in ndcs:
        yield create_product_key(ndc)
        if len(digits := ndc.replace("-", "")) == PACKAGE_KEY_LENGTH:
            yield digits


def iterate_gtin_keys(digits: str) -> Iterator[str]:
    """The check digit of a long code is not verified, because recalls mistype and omit it."""
    match len(digits):
        case 8:
            yield from (gtin13[2:-1] for gtin13 in list_gtin13_readings(digits))
        case 10:
            yield digits
        case 11:
            # A UPC-A without its first or its last digit.
            yield from (digits[:-1], digits[1:])
        case 12 | 13 | 14:
            yield digits[-PACKAGE_KEY_LENGTH - 1 : -1]
        case 16 if digits.startswith(_GS1_GTIN_IDENTIFIER):
            yield from iterate_gtin_keys(digits.removeprefix(_GS1_GTIN_IDENTIFIER))
