"""Builds openFDA `search` expressions in which a value can never act as query syntax."""

import re
from collections.abc import Iterable
from typing import Literal

from doseleaf.text import remove_accents

# openFDA answers other characters with a 400, even inside quotes.
_UNSUPPORTED_CHARACTERS = re.compile(r"[^A-Za-z0-9&@%/',._:()\[\]{}+><=-]+")


def sanitize_phrase(text: str) -> str:
    """Removes accents and replaces unsupported characters with a space."""
    # NFKD would turn a trademark sign into the letters "TM".
    unaccented = remove_accents(re.sub("[™℠]", " ", text).replace("’", "'"))
    return _UNSUPPORTED_CHARACTERS.sub(" ", unaccented).strip()


def quote_phrase(text: str) -> str:
    """Raises ValueError if `text` has no letter or digit: openFDA would drop such a clause."""
    phrase = sanitize_phrase(text)
    if not any(character.isalnum() for character in phrase):
        raise ValueError("text must contain a letter or digit")
    return f'"{phrase}"'


def match_phrase(field: str, text: str) -> str:
    return f"{field}:{quote_phrase(text)}"


def match_any_phrase(field: str, texts: Iterable[str]) -> str:
    return f"{field}:{join_or(quote_phrase(text) for text in texts)}"


def join_or(clauses: Iterable[str]) -> str:
    return _join_clauses("OR", clauses)


def join_and(clauses: Iterable[str]) -> str:
    return _join_clauses("AND", clauses)


def _join_clauses(operator: Literal["AND", "OR"], clauses: Iterable[str]) -> str:
    unique_clauses = dict.fromkeys(clauses)
    if not unique_clauses:
        raise ValueError("clauses must not be empty")
    return "(" + f" {operator} ".join(unique_clauses) + ")"
