"""Tokenizing and stemming, shared by routing and retrieval."""

import re
from collections.abc import Sequence

import Stemmer

from doseleaf.assistant.data_files import read_lines
from doseleaf.text import remove_accents

STOP_WORDS = frozenset(" ".join(read_lines("stop_words.txt")).split())

_APOSTROPHE = re.compile("['’‘`]")
_WORD = re.compile(r"[a-z]+|[0-9]+")


def split_question_words(text: str) -> list[str]:
    """Returns lowercase ASCII words and numbers: "Can't take 5mg" gives cant, take, 5, mg."""
    return _WORD.findall(_APOSTROPHE.sub("", remove_accents(text)).lower())


def stem_words(words: Sequence[str]) -> list[str]:
    # A Stemmer is not thread-safe, so each call creates its own.
    stems: list[str] = Stemmer.Stemmer("english").stemWords(words)
    return stems


def stem_phrase(text: str) -> str:
    return " ".join(stem_words(split_question_words(text)))


def extract_subject_stems(normalized_text: str) -> list[str]:
    return stem_words([word for word in normalized_text.split() if word not in STOP_WORDS])
