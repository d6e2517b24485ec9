"""Splits names and descriptions into words that compare equal across spellings."""

import re
from collections.abc import Sequence
from itertools import pairwise

from doseleaf.providers.openfda_query import sanitize_phrase

# "B-12" is one word, like "B12". "200mg" is two, like "200 mg".
_WORD = re.compile(r"\b[a-z]-\d+|[a-z][a-z0-9]*|\d+")
_INITIALISM_PERIOD = re.compile(r"(?<=\b[a-z])\.(?=[a-z]\b)")
_LIST_MARKER = re.compile(r"(?<![^ ])[a-z]\.?\)(?= ?\d)")
_NON_ALPHANUMERIC = re.compile(r"[^a-z0-9]+")
_MIN_PLURAL_LENGTH = 4


def split_recall_words(text: str) -> list[str]:
    """Ignores case, accents, punctuation, possessives, plurals and list markers: "a) 30"."""
    plain_text = sanitize_phrase(text).lower().replace("'s", "").replace("'", "")
    plain_text = _LIST_MARKER.sub("", _INITIALISM_PERIOD.sub("", plain_text))
    words = (word.replace("-", "") for word in _WORD.findall(plain_text))
    # A lone "s" is a possessive whose apostrophe FDA's data lost.
    return [_remove_plural(word) for word in words if word != "s"]


def join_characters(text: str) -> str:
    """Returns the letters and digits of `text`. They contain each of `split_recall_words`."""
    ascii_text = text if text.isascii() else sanitize_phrase(text)
    return _NON_ALPHANUMERIC.sub("", ascii_text.lower())


def _remove_plural(word: str) -> str:
    return word.removesuffix("s") if len(word) >= _MIN_PLURAL_LENGTH else word


def contains_words(text: Sequence[str], words: Sequence[str], *, max_gap: int) -> bool:
    """Whether `text` has all `words`, in any order, with at most `max_gap` others among them.

    Two adjacent words equal their concatenation on either side: "fast max" matches "fastmax".
    """
    word_indexes_by_spelling: dict[str, set[int]] = {}
    for index, word in enumerate(words):
        word_indexes_by_spelling.setdefault(word, set()).add(index)
    for index, pair in enumerate(pairwise(words)):
        word_indexes_by_spelling.setdefault("".join(pair), set()).update((index, index + 1))

    last_positions: dict[int, int] = {}
    for position, word in enumerate(text):
        for spelling in (word, text[position - 1] + word if position else ""):
            for index in word_indexes_by_spelling.get(spelling, ()):
                last_positions[index] = position
        if last_positions and len(last_positions) == len(words):
            span = position - min(last_positions.values()) + 1
            if span <= len(words) + max_gap:
                return True
    return False
