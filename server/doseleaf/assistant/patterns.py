"""Concepts (named lists of phrases) and the pattern syntax that refers to them."""

import re
from functools import cache

from doseleaf.assistant.data_files import read_toml

CONCEPTS: dict[str, list[str]] = {
    name: [phrase.strip() for phrase in phrases.split(",") if phrase.strip()]
    for name, phrases in read_toml("concepts/*.toml").items()
}

_CONCEPT_REFERENCE = re.compile(r"<([a-z_]+)>")
_GAP = r"(?: \w+){0,4}? "


@cache
def compile_pattern(pattern: str) -> re.Pattern[str]:
    """Compiles a regular expression that matches whole words of a normalized question.

    `<name>` matches any phrase of that concept, and ` ... ` matches up to four words.
    """
    expression = _CONCEPT_REFERENCE.sub(
        lambda reference: _build_concept_expression(reference[1]), pattern.replace(" ... ", _GAP)
    )
    return re.compile(rf"\b(?:{expression})\b")


def find_concepts(text: str) -> list[str]:
    return [name for name in CONCEPTS if compile_pattern(f"<{name}>").search(text)]


def _build_concept_expression(name: str) -> str:
    """A phrase also matches with a final "s", and `*` stands for part of a word."""
    phrases = sorted(CONCEPTS[name], key=len, reverse=True)
    alternatives = (
        re.sub(r"^\*", r"[a-z]{3,12}", phrase).replace("*", "[a-z]*")
        + ("s?" if len(phrase) > 2 else "")
        for phrase in phrases
    )
    return f"(?:{'|'.join(alternatives)})"
