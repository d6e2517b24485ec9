"""Reduces a line of a photo to its known words and amounts."""

import re
from dataclasses import dataclass
from itertools import pairwise

from rapidfuzz import fuzz

from doseleaf.identification.names.amounts import Amount, find_amounts, remove_amounts
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.identification.names.words import split_name_words
from doseleaf.identification.photos.package_words import COMMON_WORDS, NEGATIONS, SENTENCE_WORDS
from doseleaf.identification.photos.personal_details import is_address, remove_person_names
from doseleaf.identification.photos.word_recovery import repair_text, resolve_token
from doseleaf.text_reading.reader import TextLine

MIN_UNKNOWN_LETTER_COUNT = 3
MAX_NAME_NUMBER_LENGTH = 2
MAX_TITLE_LENGTH = 40
MIN_FUZZY_LENGTH = 5
MIN_FUZZY_SCORE = 85
MAX_STRENGTH_BY_UNIT = {"mg": 3000, "%": 99, "iu": 100_000, "meq": 100}

_PERSON_NAME = re.compile(r"[^\W\d_]+(?:[ ,.'-]{1,2}[^\W\d_]+){0,3}\.?")


@dataclass(frozen=True)
class ParsedLine:
    line: TextLine
    letters: str
    """The line's lower-case letters and digits, without spaces or punctuation."""
    tokens: tuple[str, ...]
    """The words and numbers as printed. They can hold a person's name and are never sent."""
    words: tuple[str, ...]
    """The known words that `tokens` stand for, and short numbers as in "Omega-3"."""
    unknown_tokens: tuple[str, ...]
    may_be_person_name: bool
    """The line is up to four words, of which one is unknown or could be a surname."""
    amounts: tuple[Amount, ...]

    @property
    def is_sentence(self) -> bool:
        return not SENTENCE_WORDS.isdisjoint(self.words) or len(self.letters) > MAX_TITLE_LENGTH

    @property
    def is_absence_claim(self) -> bool:
        return self.words[-1:] == ("free",) or self.tokens[:1] == ("no",)

    def has_phrase(self, phrase: str) -> bool:
        """Returns whether the line holds the space-free `phrase`, misread letters allowed."""
        return _contains_approximately(self.letters, phrase)

    def has_word(self, word: str) -> bool:
        """Only unknown tokens match approximately: "prednisolone" does not show prednisone."""
        return (
            word in self.tokens
            or word in self.words
            or word in map("".join, pairwise(self.tokens))
            or any(_contains_approximately(token, word) for token in self.unknown_tokens)
        )


def parse_line(line: TextLine, vocabulary: Vocabulary) -> ParsedLine:
    text = repair_text(line.text, vocabulary)
    tokens = [] if is_address(text) else split_name_words(remove_amounts(text))
    tokens = remove_person_names(tokens, vocabulary, has_comma="," in text)
    words: list[str] = []
    unknown_tokens = []
    for token in tokens:
        if token.isalpha():
            known_words = resolve_token(token, vocabulary, is_alone=len(tokens) == 1)
            words += known_words
            if len(token) - len("".join(known_words)) >= MIN_UNKNOWN_LETTER_COUNT:
                unknown_tokens.append(token)
        elif words and len(token) <= MAX_NAME_NUMBER_LENGTH:
            words.append(token)
    return ParsedLine(
        line=line,
        letters="".join(split_name_words(text)),
        tokens=tuple(tokens),
        words=_remove_negated_words(words),
        unknown_tokens=tuple(unknown_tokens),
        may_be_person_name=bool(_PERSON_NAME.fullmatch(text))
        and (bool(unknown_tokens) or _has_name_and_surname(words, vocabulary)),
        amounts=tuple(filter(_is_strength, find_amounts(text))),
    )


def _remove_negated_words(words: list[str]) -> tuple[str, ...]:
    """The name "Non-Aspirin" is printed on acetaminophen, and must not lead to aspirin."""
    return tuple(word for previous, word in pairwise(["", *words]) if previous not in NEGATIONS)


def _has_name_and_surname(words: list[str], vocabulary: Vocabulary) -> bool:
    """Makers bear surnames, so "Ginger Johnson" is a product word and a maker word."""
    product_word_flags = {vocabulary.is_product_word(word) for word in words if len(word) > 1}
    return len(product_word_flags) > 1 and COMMON_WORDS.isdisjoint(words)


def _is_strength(amount: Amount) -> bool:
    """A volume or a weight of many grams is the package's size, and 100% is a claim."""
    return 0 < amount.value <= MAX_STRENGTH_BY_UNIT.get(amount.unit, 0)


def _contains_approximately(text: str, letters: str) -> bool:
    return (
        MIN_FUZZY_LENGTH <= len(letters) <= len(text) + 1
        and fuzz.partial_ratio(letters, text) >= MIN_FUZZY_SCORE
    )
