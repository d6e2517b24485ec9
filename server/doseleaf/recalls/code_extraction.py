"""Finds the NDCs and UPCs in a recall's free text, in time linear in its length."""

import re
from collections.abc import Iterator
from itertools import accumulate

from doseleaf.product_codes import is_valid_gtin, list_ndc_readings
from doseleaf.recalls.code_keys import (
    PACKAGE_KEY_LENGTH,
    CodeKeys,
    create_product_key,
    iterate_gtin_keys,
    iterate_ndc_keys,
)

_UPC_LENGTH = 12
_MAX_CODE_LENGTH = 16

_DASHES = str.maketrans(dict.fromkeys("‐‑‒–—−", "-"))
_NDC_KEYWORD = r"(?<![a-z])NDC"
_UPC_KEYWORD = r"(?<![a-z])(?:UPC|GTIN|EAN(?![a-z])|bar ?code)"
# In "ALL NDCs | Lot 12345-678", the number is not the keyword's value.
_KEYWORD_GAP = r"(?:(?!\blot|\bbatch)[^0-9|]){0,20}"
_SEPARATOR = r"[ .-]{1,3}"

_HYPHENATED_NDC = re.compile(r"(?<!\d)(\d{3,6}) ?- ?(\d{3,4}) ?- ?(\d{1,2})(?!\d)", re.ASCII)
# Without the keyword, two segments are more often a ZIP+4 code or a lot number.
_LABELLED_PRODUCT_NDC = re.compile(
    rf"{_NDC_KEYWORD}{_KEYWORD_GAP}(\d{{3,6}}){_SEPARATOR}(\d{{2,4}})(?!\d)", re.I | re.ASCII
)
_LABELLED_NDC_DIGITS = re.compile(rf"{_NDC_KEYWORD}{_KEYWORD_GAP}\d{{10,11}}(?!\d)", re.I)
_NDC_DIGITS = re.compile(r"(?<!\d)\d{10,11}(?!\d)", re.ASCII)
_LABELLED_UPC = re.compile(
    rf"{_UPC_KEYWORD}{_KEYWORD_GAP}(\d+(?:{_SEPARATOR}\d+)*)", re.I | re.ASCII
)
_DIGIT_GROUPS = re.compile(rf"\d+(?:{_SEPARATOR}\d+)*", re.ASCII)


def extract_recall_keys(text: str) -> CodeKeys:
    text = " ".join(text.translate(_DASHES).split())
    ndc_segments = [*_HYPHENATED_NDC.findall(text), *_LABELLED_PRODUCT_NDC.findall(text)]
    ndcs = [ndc for segments in ndc_segments for ndc in list_ndc_readings("-".join(segments))]
    upcs = [
        digits
        for groups in _LABELLED_UPC.findall(text)
        for digits in _list_prefixes(re.split(_SEPARATOR, groups))
    ]
    gtins = [*_iterate_possible_gtins(text), *(upc for item in upcs for upc in _repair_upc(item))]
    keys = {
        *iterate_ndc_keys([*ndcs, *_list_unhyphenated_ndcs(text)]),
        # A segment can lose or gain a leading zero, which makes the NDC malformed.
        *(create_product_key(f"{item[0].lstrip('0')}-{item[1]}") for item in ndc_segments),
        *(key for digits in gtins for key in iterate_gtin_keys(digits)),
    }
    return CodeKeys(
        keys=frozenset(keys),
        has_ndc=bool(ndcs or _LABELLED_NDC_DIGITS.search(text)),
        has_upc=any(len(upc) >= _UPC_LENGTH and is_valid_gtin(upc) for upc in upcs),
    )


def _has_keyword(text: str, keyword: str) -> bool:
    return bool(re.search(keyword, text, re.IGNORECASE))


def _list_unhyphenated_ndcs(text: str) -> list[str]:
    """One keyword can introduce a whole list of NDCs."""
    if not _has_keyword(text, _NDC_KEYWORD):
        return []
    return [ndc for digits in _NDC_DIGITS.findall(text) for ndc in list_ndc_readings(digits)]


def _iterate_possible_gtins(text: str) -> Iterator[str]:
    """Joins adjacent digit groups in every way, since a space can also separate two codes."""
    # Misread as a UPC, a billing NDC would name another product of the same labeler.
    if _has_keyword(text, _NDC_KEYWORD) and not _has_keyword(text, _UPC_KEYWORD):
        text = _NDC_DIGITS.sub("/", text)
    for digit_run in _DIGIT_GROUPS.findall(_HYPHENATED_NDC.sub("/", text)):
        if len(digit_run) < PACKAGE_KEY_LENGTH:
            continue
        groups = re.split(_SEPARATOR, digit_run)
        for start in range(len(groups)):
            prefixes = _list_prefixes(groups[start : start + _MAX_CODE_LENGTH])
            yield from (digits for digits in prefixes if len(digits) >= PACKAGE_KEY_LENGTH)


def _repair_upc(digits: str) -> list[str]:
    """Returns `digits`, or the valid UPCs that it becomes without one stray digit."""
    if len(digits) != _UPC_LENGTH + 1 or is_valid_gtin(digits):
        return [digits]
    deletions = (digits[:index] + digits[index + 1 :] for index in range(len(digits)))
    return [upc for upc in deletions if is_valid_gtin(upc)]


def _list_prefixes(groups: list[str]) -> list[str]:
    prefixes = accumulate(groups[:_MAX_CODE_LENGTH])
    return [prefix for prefix in prefixes if len(prefix) <= _MAX_CODE_LENGTH]
