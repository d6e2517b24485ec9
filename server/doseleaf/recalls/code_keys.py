"""Reduces NDCs and UPCs, in any spelling, to keys that can be compared for equality.

A product key is a product NDC in 5-4 form, so it covers every package size. A package key is the
10 digits between a UPC-A's first and last digit, which are the NDC if the UPC embeds one.
"""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import accumulate

from doseleaf.product_codes import (
    convert_to_billing_ndc,
    get_product_ndc,
    is_valid_gtin,
    list_gtin13_readings,
    list_ndc_readings,
)

_PACKAGE_KEY_LENGTH = 10
_MAX_CODE_LENGTH = 16
_GS1_GTIN_IDENTIFIER = "01"

_DASHES = str.maketrans(dict.fromkeys("‐‑‒–—−", "-"))
_NDC_KEYWORD = r"(?<![a-z])NDC"
_UPC_KEYWORD = r"(?<![a-z])(?:UPC|GTIN|EAN(?![a-z])|bar ?code)"
_KEYWORD_GAP = r"[^0-9]{0,20}"
_SEPARATOR = r"[ .-]{1,3}"

_HYPHENATED_NDC = re.compile(r"(?<!\d)(\d{3,6}) ?- ?(\d{3,4}) ?- ?(\d{1,2})(?!\d)", re.ASCII)
# Without the keyword, two segments are more often a ZIP+4 code or a lot number.
_LABELLED_PRODUCT_NDC = re.compile(
    rf"{_NDC_KEYWORD}{_KEYWORD_GAP}(\d{{3,6}}){_SEPARATOR}(\d{{3,4}})(?!\d)", re.I | re.ASCII
)
_LABELLED_NDC_DIGITS = re.compile(rf"{_NDC_KEYWORD}{_KEYWORD_GAP}\d{{10,11}}(?!\d)", re.I)
_NDC_DIGITS = re.compile(r"(?<!\d)\d{10,11}(?!\d)", re.ASCII)
_LABELLED_UPC = re.compile(
    rf"{_UPC_KEYWORD}{_KEYWORD_GAP}(\d+(?:{_SEPARATOR}\d+)*)", re.I | re.ASCII
)
_DIGIT_GROUPS = re.compile(rf"\d+(?:{_SEPARATOR}\d+)*", re.ASCII)


@dataclass(frozen=True)
class CodeKeys:
    keys: frozenset[str]
    """For a recall, every plausible reading. A misread lot number adds a key that nothing has."""
    has_ndc: bool
    """Whether a well-formed NDC is certainly present."""
    has_upc: bool
    """Whether a UPC with a valid check digit is certainly present."""


def create_label_keys(product_codes: Iterable[str]) -> CodeKeys:
    """`product_codes` holds hyphenated NDCs and GTINs; other values are ignored."""
    ndc_keys: set[str] = set()
    upc_keys: set[str] = set()
    for code in product_codes:
        if "-" in code:
            ndc_keys.update(_iterate_ndc_keys(list_ndc_readings(code)))
        elif code.isascii() and code.isdigit():
            upc_keys.update(_iterate_gtin_keys(code))
    # A filler such as 000000000000 identifies nothing.
    upc_keys = {key for key in upc_keys if len(set(key)) > 1}
    return CodeKeys(frozenset(ndc_keys | upc_keys), bool(ndc_keys), bool(upc_keys))


def extract_recall_keys(text: str) -> CodeKeys:
    """Runs in time linear in the length of `text`."""
    text = " ".join(text.translate(_DASHES).split())
    keys: set[str] = set()
    has_ndc = bool(_LABELLED_NDC_DIGITS.search(text))
    for segments in [*_HYPHENATED_NDC.findall(text), *_LABELLED_PRODUCT_NDC.findall(text)]:
        readings = list_ndc_readings("-".join(segments))
        has_ndc = has_ndc or bool(readings)
        # A labeler code can lose or gain a leading zero, which makes the NDC malformed.
        keys.add(_create_product_key(f"{segments[0].lstrip('0')}-{segments[1]}"))
        keys.update(_iterate_ndc_keys(readings))

    unread_text = _HYPHENATED_NDC.sub("/", text)
    if re.search(_NDC_KEYWORD, text, re.I):
        for digits in _NDC_DIGITS.findall(text):
            keys.update(_iterate_ndc_keys(list_ndc_readings(digits)))
        if not re.search(_UPC_KEYWORD, text, re.I):
            # Misread as a UPC, a billing NDC would name another product of the same labeler.
            unread_text = _NDC_DIGITS.sub("/", unread_text)
    for groups in _DIGIT_GROUPS.findall(unread_text):
        for digits in _iterate_concatenations(groups):
            if len(digits) >= _PACKAGE_KEY_LENGTH:
                keys.update(_iterate_gtin_keys(digits))

    upcs = [
        digits
        for groups in _LABELLED_UPC.findall(text)
        for digits in _list_prefixes(re.split(_SEPARATOR, groups))
        if list_gtin13_readings(digits)
    ]
    keys.update(key for upc in upcs for key in _iterate_gtin_keys(upc))
    has_upc = any(len(upc) > _PACKAGE_KEY_LENGTH and is_valid_gtin(upc) for upc in upcs)
    return CodeKeys(frozenset(keys), has_ndc, has_upc)


def _create_product_key(ndc: str) -> str:
    return convert_to_billing_ndc(get_product_ndc(ndc))


def _iterate_ndc_keys(ndcs: list[str]) -> Iterator[str]:
    for ndc in ndcs:
        yield _create_product_key(ndc)
        if len(digits := ndc.replace("-", "")) == _PACKAGE_KEY_LENGTH:
            yield digits


def _iterate_gtin_keys(digits: str) -> Iterator[str]:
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
            yield digits[-_PACKAGE_KEY_LENGTH - 1 : -1]
        case 16 if digits.startswith(_GS1_GTIN_IDENTIFIER):
            yield from _iterate_gtin_keys(digits.removeprefix(_GS1_GTIN_IDENTIFIER))


def _iterate_concatenations(text: str) -> Iterator[str]:
    """Joins adjacent digit groups in every way, since a space can also separate two codes."""
    groups = re.split(_SEPARATOR, text)
    for start_index in range(len(groups)):
        yield from _list_prefixes(groups[start_index : start_index + _MAX_CODE_LENGTH])


def _list_prefixes(groups: list[str]) -> list[str]:
    prefixes = accumulate(groups[:_MAX_CODE_LENGTH])
    return [prefix for prefix in prefixes if len(prefix) <= _MAX_CODE_LENGTH]
