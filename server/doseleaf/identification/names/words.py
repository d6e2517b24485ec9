"""Reduces names to the words that queries and records are compared by."""

import re
import unicodedata

# NFKD would turn ™ into the letters TM, and ´ into a space and an accent.
_CHARACTER_REPLACEMENTS = str.maketrans(
    dict.fromkeys("®™℠©", " ") | dict.fromkeys("’‘ʼ`´", "'") | dict.fromkeys("µμ", "u")
)
_THOUSANDS_SEPARATOR = re.compile(r"(?<=\d),(?=\d{3}(?!\d))")
_WORD = re.compile(r"\d*\.\d+|\d+|[a-z]+")


def fold_text(text: str) -> str:
    """Return `text` in lower case without accents, trademark signs or curly apostrophes."""
    decomposed = unicodedata.normalize("NFKD", text.translate(_CHARACTER_REPLACEMENTS))
    # Mn holds the accents; Cf holds soft hyphens and zero-width characters.
    return "".join(
        character for character in decomposed if unicodedata.category(character) not in {"Mn", "Cf"}
    ).casefold()


def split_words(text: str) -> list[str]:
    """Return the letter runs and numbers of `text`: "Men's B-12" gives mens, b and 12."""
    folded = _THOUSANDS_SEPARATOR.sub("", fold_text(text)).replace("'", "")
    return [word if word.isalpha() else _normalize_number(word) for word in _WORD.findall(folded)]


def _normalize_number(number: str) -> str:
    integer_part, _, fraction = number.partition(".")
    return f"{integer_part.lstrip('0') or '0'}.{fraction}".rstrip("0").rstrip(".")
