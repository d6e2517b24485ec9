"""Whitespace normalization and sentence splitting of label text."""

import re

# The "No." of a dye's number is no negation.
NEGATION = re.compile(r"\b(?:no(?!\.? ?#?\d|\.)|not|non|none|free|without)\b", re.IGNORECASE)

_INVISIBLE_CHARACTERS = re.compile("[\u200b\u200c\u200d\ufeff\u00ad]")
_SENTENCE_END = re.compile(r"[.!?][)\]”\"*]{0,3} (?=[A-Z“\"*]|\d+(?:\.\d+)? [A-Za-z])")
# The period of an abbreviation or an initial ("Red No. 40", "S. aureus") ends no sentence.
_ABBREVIATION = re.compile(
    r"(?:\b(?:nos?|dr|st|vs|inc|co|corp|ltd|approx|fig|min|max|std|vit|fl|ext|e\.g|i\.e|u\.s)"
    r"|(?<!vitamin )(?<![^\s(])[a-z])$",
    re.IGNORECASE,
)
_ABBREVIATION_WINDOW = 12


def normalize_whitespace(text: str) -> str:
    return " ".join(_INVISIBLE_CHARACTERS.sub("", text).split())


def split_sentences(text: str) -> list[str]:
    """Splits `text`, whose whitespace is normalized, without changing any character."""
    boundaries = [
        match.end()
        for match in _SENTENCE_END.finditer(text)
        if not _ABBREVIATION.search(
            text, max(0, match.start() - _ABBREVIATION_WINDOW), match.start()
        )
    ]
    return split_at(text, boundaries)


def split_at(text: str, boundaries: list[int]) -> list[str]:
    """Returns the stripped, non-empty parts of `text` between the ascending `boundaries`."""
    spans = zip([0, *boundaries], [*boundaries, len(text)], strict=True)
    return [part for start, end in spans if (part := text[start:end].strip())]


def list_words(text: str) -> list[str]:
    return re.findall(r"[^\W_]+", text.lower())
