"""Reduces a firm's legal name to the words that distinguish it."""

import re

from doseleaf.recalls.word_lists import GENERIC_FIRM_WORDS
from doseleaf.recalls.words import split_recall_words

FirmName = list[str]

_NAME_SEPARATOR = re.compile(r"\bd[./]?b[./]?a\b|\bdoing business as\b|[,;/()]", re.IGNORECASE)


def remove_generic_words(words: list[str]) -> list[str]:
    return [word for word in words if word not in GENERIC_FIRM_WORDS]


def parse_firm_names(text: str) -> list[FirmName]:
    """Returns one entry per name: "Acme Labs, Inc. dba Apex Pharmacy" has "acme" and "apex"."""
    names = [remove_generic_words(split_recall_words(part)) for part in _NAME_SEPARATOR.split(text)]
    # A name such as "Global Health Products" has only generic words, and needs all of them.
    return [name for name in names if name] or [name for name in [split_recall_words(text)] if name]
