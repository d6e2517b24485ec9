"""Reduces names to the words that queries and records are compared by."""

import re

from doseleaf.text import remove_accents

# NFKD would turn ™ into the letters TM, and ´ into a space and an accent.
_CHARACTER_REPLACEMENTS = str.maketrans(
    dict.fromkeys("®™℠©", " ") | dict.fromkeys("’‘ʼ`´", "'") | dict.fromkeys("µμ", "u")
)
_THOUSANDS_SEPARATOR = re.compile(r"(?<=[0-9]),(?=[0-9]{3}(?![0-9]))")
_DECIMAL_COMMA = re.compile(r"(?<=[0-9]),(?=[0-9]{1,2} ?(?:mg|mcg|g|ml|%)(?![a-z]))")
_WORD = re.compile(r"[0-9]+(?:\.[0-9]+)?|(?<![a-z])\.[0-9]+|[a-z]+")
_PROVIDER_TOKEN = re.compile(r"[a-z0-9]+(?:['.][a-z]+)*")
_STANDARD_WORDS = {
    "apap": "acetaminophen",
    "hbr": "hydrobromide",
    "hcl": "hydrochloride",
    "hctz": "hydrochlorothiazide",
    "paracetamol": "acetaminophen",
    "vit": "vitamin",
}


def fold_text(text: str) -> str:
    """Returns `text` in lower case without accents, trademark signs or thousands separators."""
    text = remove_accents(text.translate(_CHARACTER_REPLACEMENTS))
    text = _THOUSANDS_SEPARATOR.sub("", " ".join(text.casefold().split()))
    return _DECIMAL_COMMA.sub(".", text)


def split_name_words(text: str) -> list[str]:
    """Returns the letter runs and numbers of `text`: "Men's B12" gives mens, b and 12."""
    return [
        _STANDARD_WORDS.get(word, word) if word.isalpha() else _normalize_number(word)
        for word in _WORD.findall(fold_text(text).replace("'", ""))
    ]


def split_provider_tokens(text: str) -> list[str]:
    """Returns the tokens that the providers index: "Men's B12" gives men's and b12."""
    return _PROVIDER_TOKEN.findall(fold_text(text))


def _normalize_number(number: str) -> str:
    integer_part, _, fraction = number.partition(".")
    return f"{integer_part.lstrip('0') or '0'}.{fraction}".rstrip("0").rstrip(".")
