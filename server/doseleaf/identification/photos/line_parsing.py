"""Recovers known words from a line that OCR has misspelled or run together."""

import re
from dataclasses import dataclass

from rapidfuzz import fuzz

from doseleaf.identification.names.amounts import Amount, find_amounts, remove_amounts
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.identification.names.words import split_words
from doseleaf.identification.photos.package_words import COMMON_WORDS, SENTENCE_WORDS
from doseleaf.text_reading.reader import TextLine

MIN_CORRECTED_LENGTH = 5
MIN_CORRECTED_LENGTH_IN_SENTENCE = 7
MIN_PART_LENGTH = 4
MIN_EMBEDDED_LENGTH = 6
MIN_LEADING_LENGTH = 4
MIN_UNKNOWN_WORD_LENGTH = 3
MAX_NAME_NUMBER_LENGTH = 2
MAX_WORD_LENGTH = 24
MAX_TITLE_LENGTH = 40
MIN_FUZZY_SCORE = 85
MAX_STRENGTH_BY_UNIT = {"mg": 3000, "%": 99, "iu": 100_000, "meq": 100}

_PERSON_NAME = re.compile(r"[^\W\d_]+(?:[ ,.'-]{1,2}[^\W\d_]+){1,3}\.?")
_LETTER_RUN = re.compile(r"[A-Za-z]+")
_CASE_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z][a-zA-Z])")
_DIGIT_IN_WORD = re.compile(r"(?<=[A-Za-z]{2})[01](?=[A-Za-z]{2})|(?<=[a-z]{4})!")
_LETTERS_BY_DIGIT = str.maketrans("01!", "oll")
_LETTER_IN_NUMBER = re.compile(r"(?<=\d)[Oo]{1,3}(?= ?m[cg])", re.IGNORECASE)
_AMOUNT_START = re.compile(r"(?<=[A-Za-z]{3})(?=\d)")
_AMOUNT_END = re.compile(r"(\d ?(?:mg|mcg))(?=[a-z])", re.IGNORECASE)


@dataclass(frozen=True)
class ParsedLine:
    line: TextLine
    letters: str
    """The line's lower-case letters and digits, without spaces or punctuation."""
    tokens: tuple[str, ...]
    """The words and numbers as printed. They can hold a person's name and are never sent."""
    words: tuple[str, ...]
    """The known words that `tokens` stand for, and short numbers as in "Omega-3"."""
    may_be_person_name: bool
    """The line is two to four words, of which one is unknown or could be a surname."""
    amounts: tuple[Amount, ...]

    @property
    def is_sentence(self) -> bool:
        return not SENTENCE_WORDS.isdisjoint(self.words) or len(self.letters) > MAX_TITLE_LENGTH

    @property
    def is_absence_claim(self) -> bool:
        return self.words[-1:] == ("free",) or self.tokens[:1] == ("no",)

    def has_phrase(self, phrase: str) -> bool:
        """Returns whether the line holds the space-free `phrase`, misread letters allowed."""
        if phrase in self.tokens or phrase in self.words:
            return True
        if len(phrase) < MIN_EMBEDDED_LENGTH:
            return self.letters.startswith(phrase) and len(phrase) >= MIN_LEADING_LENGTH
        return (
            len(self.letters) >= len(phrase) - 1
            and fuzz.partial_ratio(phrase, self.letters) >= MIN_FUZZY_SCORE
        )


def parse_line(line: TextLine, vocabulary: Vocabulary) -> ParsedLine:
    text = _repair_text(line.text, vocabulary)
    tokens = split_words(remove_amounts(text))
    words: list[str] = []
    has_unknown_word = False
    for token in tokens:
        if token.isalpha():
            known_words = _resolve_token(token, vocabulary, is_alone=len(tokens) == 1)
            words += known_words
            has_unknown_word |= not known_words and len(token) >= MIN_UNKNOWN_WORD_LENGTH
        elif words and len(token) <= MAX_NAME_NUMBER_LENGTH:
            words.append(token)
    return ParsedLine(
        line=line,
        letters="".join(split_words(text)),
        tokens=tuple(tokens),
        words=tuple(words),
        may_be_person_name=bool(_PERSON_NAME.fullmatch(text))
        and (has_unknown_word or _has_name_and_surname(words, vocabulary)),
        amounts=tuple(filter(_is_strength, find_amounts(text))),
    )


def _has_name_and_surname(words: list[str], vocabulary: Vocabulary) -> bool:
    """Makers bear surnames, so "Ginger Johnson" is a product word and a maker word."""
    product_word_flags = {vocabulary.is_product_word(word) for word in words if len(word) > 1}
    return len(product_word_flags) > 1 and COMMON_WORDS.isdisjoint(words)


def _is_strength(amount: Amount) -> bool:
    """A volume or a weight of many grams is the package's size, and 100% is a claim."""
    return 0 < amount.value <= MAX_STRENGTH_BY_UNIT.get(amount.unit, 0)


def _repair_text(text: str, vocabulary: Vocabulary) -> str:
    text = _LETTER_IN_NUMBER.sub(lambda match: "0" * len(match[0]), text)
    text = _DIGIT_IN_WORD.sub(lambda match: match[0].translate(_LETTERS_BY_DIGIT), text)
    text = _AMOUNT_END.sub(r"\1 ", _AMOUNT_START.sub(" ", text))
    return _LETTER_RUN.sub(
        lambda run: run[0] if run[0].lower() in vocabulary else _CASE_BOUNDARY.sub(" ", run[0]),
        text,
    )


def _resolve_token(token: str, vocabulary: Vocabulary, *, is_alone: bool) -> list[str]:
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
