"""Finds the record words that each query term can stand for."""

from collections.abc import Collection
from enum import Enum
from itertools import pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA

from doseleaf.identification.names.entries import Entry
from doseleaf.identification.names.query import MIN_PREFIX_LENGTH, NameQuery, Term, TermRole
from doseleaf.identification.names.vocabulary import Vocabulary, get_max_edit_count
from doseleaf.identification.names.word_classes import RELEASE_WORD_BY_ABBREVIATION


class Similarity(float, Enum):
    EXACT = 1.0
    VARIANT = 0.95
    """A plural, or the same letters with other spacing."""
    PREFIX = 0.8
    """An unfinished or abbreviated word."""
    TYPO = 0.75
    TWO_TYPOS = 0.6
    COMMON_SPELLING = 0.55
    """The term is a rare word of the records, which can be a typo there or another drug."""


TYPO_SIMILARITIES = (Similarity.TYPO, Similarity.TWO_TYPOS, Similarity.COMMON_SPELLING)
WordSimilarities = dict[str, Similarity]


def match_terms(
    query: NameQuery, entries: Collection[Entry], vocabulary: Vocabulary
) -> dict[Term, WordSimilarities]:
    record_words = {word for entry in entries for word in entry.word_weights}
    # A prefix of two joined words would let "vitamind" stand for "vitamin".
    whole_words = {
        word for entry in entries for word in entry.word_weights if word not in entry.joined_words
    }
    matches: dict[Term, WordSimilarities] = {}
    for term in query.terms:
        word = term.word
        matches[term] = {}
        if term.role is not TermRole.NUMBER:
            common_spellings = vocabulary.find_common_spellings(word)
            matches[term] |= dict.fromkeys(common_spellings, Similarity.COMMON_SPELLING)
            if word not in whole_words and word not in vocabulary:
                matches[term] |= _find_typos(word, whole_words)
            is_unfinished = term is query.terms[-1] and word not in whole_words
            if len(word) >= MIN_PREFIX_LENGTH or is_unfinished:
                completions = (other for other in whole_words if other.startswith(word))
                matches[term] |= dict.fromkeys(completions, Similarity.PREFIX)
            if release_word := RELEASE_WORD_BY_ABBREVIATION.get(word):
                matches[term][release_word] = Similarity.PREFIX
            matches[term] |= dict.fromkeys(_list_inflections(word), Similarity.VARIANT)
        matches[term][word] = Similarity.EXACT
    for first, second in pairwise(query.terms):
        if (joined_word := first.word + second.word) in record_words and joined_word.isalpha():
            matches[first][joined_word] = matches[second][joined_word] = Similarity.VARIANT
    return matches


def _find_typos(word: str, record_words: Collection[str]) -> WordSimilarities:
    neighbors = process.extract(
        word, record_words, scorer=OSA.distance, score_cutoff=get_max_edit_count(word), limit=None
    )
    return {
        neighbor: Similarity.TYPO if distance == 1 else Similarity.TWO_TYPOS
        for neighbor, distance, _ in neighbors
    }


def _list_inflections(word: str) -> list[str]:
    """Returns the singular or plural of `word`."""
    if len(word) < MIN_PREFIX_LENGTH:
        return []
    return [word.removesuffix("s"), f"{word}s"]
