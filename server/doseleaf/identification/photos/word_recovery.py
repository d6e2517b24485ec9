"""Recovers known words from text that OCR has misspelled or run together."""

import re

from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.identification.photos.package_words import COMMON_WORDS

MIN_CORRECTED_LENGTH = 5
MIN_CORRECTED_LENGTH_IN_SENTENCE = 7
MIN_PART_LENGTH = 4
MIN_EMBEDDED_LENGTH = 6
MAX_WORD_LENGTH = 24

_LETTER_RUN = re.compile(r"[A-Za-z]+")
_CASE_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z][a-zA-Z])")
_DIGIT_IN_WORD = re.compile(r"(?<=[A-Za-z]{2})[01](?=[A-Za-z]{2})|(?<=[a-z]{4})!")
_LETTERS_BY_DIGIT = str.maketrans("01!", "oll")
_LETTER_IN_NUMBER = re.compile(r"(?<=\d)[Oo]{1,3}(?= ?m[cg])", re.IGNORECASE)
_HYPHEN_IN_STRENGTH = re.compile(r"(?<=\d)-(?=[\d.]{1,6} ?m[cg])", re.IGNORECASE)
_AMOUNT_START = re.compile(r"(?<=[A-Za-z]{3})(?=\d)")
_AMOUNT_END = re.compile(r"(\d ?(?:mg|mcg))(?=[a-z])", re.IGNORECASE)
_BARE_VITAMIN = re.compile(r"^(?=(?:B-?6|B-?12|D-?3|K-?2)\b)")


def repair_text(text: str, vocabulary: Vocabulary) -> str:
    """Restores lookalike characters, implied spaces, and the word "Vitamin" before "D3"."""
    text = _BARE_VITAMIN.sub("Vitamin ", text)
    text = _LETTER_IN_NUMBER.sub(lambda match: "0" * len(match[0]), text)
    text = _DIGIT_IN_WORD.sub(lambda match: match[0].translate(_LETTERS_BY_DIGIT), text)
    text = _HYPHEN_IN_STRENGTH.sub("/", text)
    text = _AMOUNT_END.sub(r"\1 ", _AMOUNT_START.sub(" ", text))
    return _LETTER_RUN.sub(
        lambda run: run[0] if run[0].lower() in vocabulary else _CASE_BOUNDARY.sub(" ", run[0]),
        text,
    )


def resolve_token(token: str, vocabulary: Vocabulary, *, is_alone: bool) -> list[str]:
    """Returns the known words that the alphabetic `token` stands for, which may be none."""
    if token in vocabulary or token in COMMON_WORDS:
        return [token]
    if len(token) < MIN_CORRECTED_LENGTH:
        return []
    parts = _split_token(token, vocabulary)
    if "".join(parts) == token and min(map(len, parts)) >= MIN_PART_LENGTH:
        return parts
    # In a sentence, a short unknown word is more often English ("apply") than misread ("apple").
    is_correctable = is_alone or len(token) >= MIN_CORRECTED_LENGTH_IN_SENTENCE
    correction = vocabulary.correct_word(token)
    if correction and (is_correctable or correction.replace("l", "i") == token.replace("l", "i")):
        return [correction]
    if "".join(parts) == token:
        return parts
    return [part for part in parts if len(part) >= MIN_EMBEDDED_LENGTH]


def _split_token(token: str, vocabulary: Vocabulary) -> list[str]:
    """Returns the known words in `token`, preferring long ones and skipping unknown letters."""
    best: list[tuple[int, list[str]]] = [(0, [])]
    for end in range(1, len(token) + 1):
        options = [best[-1]]
        for start in range(max(0, end - MAX_WORD_LENGTH), end - 1):
            part = token[start:end]
            if part in COMMON_WORDS or part in vocabulary:
                score, parts = best[start]
                options.append((score + len(part) ** 2, [*parts, part]))
        best.append(max(options, key=lambda option: option[0]))
    return best[-1][1]
