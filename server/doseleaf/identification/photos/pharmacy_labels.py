"""Keeps a patient's name on a pharmacy label out of every search.

The vocabulary cannot do this alone: Allegra, Camila and Ginger are product words.
"""

import re
from collections.abc import Sequence

from doseleaf.identification.names.word_classes import (
    FORM_BY_WORD,
    RELEASE_WORD_BY_ABBREVIATION,
    SALT_WORDS,
)
from doseleaf.identification.photos.layout import is_next_line, is_same_row
from doseleaf.identification.photos.line_parsing import ParsedLine
from doseleaf.identification.photos.package_words import COMMON_WORDS

# No product word that is also a person's name is this long.
MIN_GENERIC_NAME_LENGTH = 12
DRUG_NAME_SUFFIXES = COMMON_WORDS.union(SALT_WORDS, RELEASE_WORD_BY_ABBREVIATION)

_PHARMACY_PHRASE = re.compile(
    r"rx(?:no|number)?\d{4}|refills|norefill|refill(?:by|before|until|\d)|qty|quantity\d|bymouth"
    r"|prescriber|prescribedby|datefilled|filldate|filledon|^patient|prohibits(?:the)?transfer"
    r"|genericfor"
)
_MAKER_PHRASE = re.compile(r"^(?:mfg|mfr|manufacturer)")


def is_pharmacy_label(lines: Sequence[ParsedLine]) -> bool:
    return any(_PHARMACY_PHRASE.search(line.letters) for line in lines)


def select_medicine_lines(lines: Sequence[ParsedLine]) -> list[ParsedLine]:
    """Returns the lines that state a strength or a form, with the name that belongs to them."""
    strength_lines = [line for line in lines if line.amounts]
    medicine_lines = strength_lines or [
        line
        for line in lines
        if FORM_BY_WORD.keys() & line.words and not _PHARMACY_PHRASE.search(line.letters)
    ]
    # "METFORMIN HCL" can stand beside or above "500 MG TABLET".
    bare_strength_lines = [line for line in strength_lines if FORM_BY_WORD.keys() >= {*line.words}]
    name_lines = [
        line
        for line in lines
        if _is_single_name(line)
        and any(
            is_same_row(line.line, other.line) or is_next_line(line.line, other.line)
            for other in bare_strength_lines
        )
    ]
    generic_name_lines = [
        line
        for line in lines
        if len(line.tokens) == 1
        and line.words == line.tokens
        and len(line.tokens[0]) >= MIN_GENERIC_NAME_LENGTH
    ]
    return list(dict.fromkeys([*medicine_lines, *name_lines, *generic_name_lines]))


def select_maker_lines(lines: Sequence[ParsedLine]) -> list[ParsedLine]:
    return [line for line in lines if _MAKER_PHRASE.search(line.letters)]


def _is_single_name(line: ParsedLine) -> bool:
    """A person has two names. A drug has one, followed by its salt and release type."""
    suffixes = {*line.tokens[1:], *line.words[1:]}
    is_known = not line.may_be_person_name or line.words[:1] == line.tokens[:1]
    return is_known and suffixes <= DRUG_NAME_SUFFIXES
