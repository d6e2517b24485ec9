"""Tokenizing and stemming, shared by routing and retrieval."""

import re
import unicodedata
from collections.abc import Sequence

import Stemmer

from doseleaf.assistant.data_files import read_lines

STOP_WORDS = frozenset(" ".join(read_lines("stop_words.txt")).split())

_APOSTROPHE_OR_ACCENT = re.compile("['’‘`\u0300-\u036f\u200b-\u200d]")
_WORD = re.compile(r"[a-z]+|[0-9]+")


def split_words(text: str) -> list[str]:
    """Returns lowercase ASCII words and numbers: "Can't take 5mg" gives cant, take, 5, mg."""
    return _WORD.findall(_APOSTROPHE_OR_ACCENT.sub("", unicodedata.normalize("NFKD", text)).lower())


def stem_words(words: Sequence[str]) -> list[str]:
    # A Stemmer is not thread-safe, so each call creates its own.
    stems: list[str] = Stemmer.Stemmer("english").stemWords(words)
    return stems


def stem_phrase(text: str) -> str:
    return " ".join(stem_words(split_words(text)))
