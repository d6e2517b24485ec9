"""Finds the NDCs and barcode digits that a label prints as text."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from doseleaf.product_codes import is_valid_gtin, list_ndc_readings
from doseleaf.text_reading.reader import TextLine

_DIGITS_BY_LOOKALIKE = str.maketrans("OoIlSB", "001158")
_DIGIT = "[0-9OoIlSB]"
_SEPARATOR = "[-–—·.:_ ]{1,3}"
_NDC_PREFIX = re.compile(r"N[DO0]C[ #:.]{0,3}(?:No\.? ?)?", re.IGNORECASE)
_NDC_START = re.compile(rf"{_NDC_PREFIX.pattern}(?P<digits>[0-9-]{{4,}})", re.IGNORECASE)
_PREFIXED_NDC = re.compile(
    rf"{_DIGIT}{{4,5}}{_SEPARATOR}{_DIGIT}{{3,4}}{_SEPARATOR}{_DIGIT}{{1,2}}|[0-9]{{10,11}}(?![0-9])"
)
_BARE_NDC = re.compile(r"(?<![0-9-])[0-9]{4,5}-[0-9]{3,4}-[0-9]{1,2}(?![0-9-])")
_BARCODE_DIGITS = re.compile(r"[0-9]{12,13}")


@dataclass(frozen=True)
class PrintedNdc:
    code: str
    digit_confidence: float


def find_ndcs(lines: Sequence[TextLine]) -> list[PrintedNdc]:
    """Returns each distinct NDC with its most confident reading."""
    ndcs: dict[str, PrintedNdc] = {}
    for line in sorted(lines, key=lambda line: -line.digit_confidence):
        for code in _find_valid_ndcs(line.text):
            ndcs.setdefault(code.replace("-", ""), PrintedNdc(code, line.digit_confidence))
    return list(ndcs.values())


def has_unreadable_ndc(lines: Sequence[TextLine]) -> bool:
    """Returns whether a line starts an NDC that is incomplete and unlike every complete one."""
    codes = [ndc.code.replace("-", "") for ndc in find_ndcs(lines)]
    starts = (_NDC_START.search(line.text) for line in lines if not _find_valid_ndcs(line.text))
    prefixes = (start["digits"].replace("-", "") for start in starts if start)
    return any(not any(code.startswith(prefix) for code in codes) for prefix in prefixes)


def find_barcode_digits(lines: Sequence[TextLine]) -> list[str]:
    """Returns the lines that consist of a UPC-A or EAN-13 with a correct check digit."""
    texts = (re.sub(r"^upc|\W", "", line.text.lower()) for line in lines)
    return [text for text in texts if _BARCODE_DIGITS.fullmatch(text) and is_valid_gtin(text)]


def _find_valid_ndcs(text: str) -> list[str]:
    """After "NDC", misread digits and separators are repaired. Elsewhere the form must be exact."""
    matches = (_PREFIXED_NDC.match(text, prefix.end()) for prefix in _NDC_PREFIX.finditer(text))
    repaired = [
        re.sub(_SEPARATOR, "-", match[0]).translate(_DIGITS_BY_LOOKALIKE)
        for match in matches
        if match
    ]
    return list(filter(list_ndc_readings, repaired or _BARE_NDC.findall(text)))
