"""Chooses what to send to each provider for a query word.

The choice changes as little as possible while a word is typed, so that the next keystroke finds
the provider's response in the cache.
"""

from itertools import pairwise
from string import ascii_lowercase

from doseleaf.identification.names.query import MIN_PREFIX_LENGTH, NameQuery
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.providers.openfda_query import quote_phrase

_MAX_ALTERNATIVE_COUNT = 4
_MIN_TYPO_PATTERN_LENGTH = 5
_MAX_TYPO_PATTERN_LENGTH = 24
# A shorter prefix is sent when it adds few records: at most this many in all, or this factor.
_SMALL_RECORD_COUNT = 20
_MAX_RECORD_COUNT_GROWTH = 1.3


def list_openfda_patterns(word: str, query: NameQuery, vocabulary: Vocabulary) -> tuple[str, ...]:
    """Returns patterns that cover `word`, its completions and its known corrections."""
    if len(word) < MIN_PREFIX_LENGTH or not word.isalpha():
        return (word, *_list_short_compounds(word, query))
    words = [word, *_list_corrections(word, vocabulary)]
    patterns = set()
    for variant in words:
        prefix = _choose_prefix(variant, vocabulary)
        patterns.add(f"{prefix}*")
        # "mens*" does not find "men's", and "colde*" does not find "cold-eeze".
        patterns |= {
            quote_phrase(spelling)
            for spelling in vocabulary.get_spellings(variant)
            if not spelling.startswith(prefix)
        }
    return tuple(sorted(patterns))


def list_typo_patterns(word: str) -> tuple[str, ...]:
    """Returns patterns that cover every word one edit away from `word`, known or not."""
    if not _MIN_TYPO_PATTERN_LENGTH <= len(word) <= _MAX_TYPO_PATTERN_LENGTH or not word.isalpha():
        return ()
    inner_edits = [f"{word[:index]}*{word[index + 2 :]}" for index in range(1, len(word) - 1)]
    # A leading wildcard scans the provider's whole index, so first letters are listed instead.
    first_letter_edits = [letter + rest for letter in ascii_lowercase for rest in (word, word[1:])]
    return (*inner_edits, *first_letter_edits, word[1:], word[1] + word[0] + word[2:])


def list_dsld_tokens(word: str, query: NameQuery, vocabulary: Vocabulary) -> tuple[str, ...]:
    """Returns whole tokens for `word`, because DSLD documents no prefix or fuzzy search."""
    words = [word, *_list_corrections(word, vocabulary)]
    if word not in vocabulary and len(word) >= MIN_PREFIX_LENGTH:
        completions = vocabulary.find_completions(word)[:_MAX_ALTERNATIVE_COUNT]
        is_unfinished = bool(completions) and word == query.terms[-1].word
        words = completions if is_unfinished else [*words, *completions]
    tokens = {token for variant in words for token in vocabulary.get_spellings(variant)}
    return tuple(sorted({*tokens, *_list_short_compounds(word, query)}))


def list_dsld_query_tokens(query: NameQuery, vocabulary: Vocabulary) -> tuple[str, ...]:
    words = [term.word for term in query.terms]
    tokens = {token for word in words for token in list_dsld_tokens(word, query, vocabulary)}
    tokens |= {token for token in query.provider_tokens if not token.isalpha()}
    tokens |= {first + second for first, second in pairwise(words) if first + second in vocabulary}
    return tuple(sorted(tokens))


def _list_short_compounds(word: str, query: NameQuery) -> list[str]:
    """Returns `word` joined to the number after it, as the providers index "B12" and "CoQ10"."""
    return [
        word + second.word
        for first, second in pairwise(query.terms)
        if first.word == word
        and word.isalpha()
        and len(word) <= MIN_PREFIX_LENGTH
        and second.word.isdigit()
    ]


def _list_corrections(word: str, vocabulary: Vocabulary) -> list[str]:
    if word in vocabulary:
        return vocabulary.find_common_spellings(word)[:_MAX_ALTERNATIVE_COUNT]
    if vocabulary.find_completions(word):
        return []
    corrections = vocabulary.find_corrections(word) or vocabulary.split_joined_words(word) or []
    return corrections[:_MAX_ALTERNATIVE_COUNT]


def _choose_prefix(word: str, vocabulary: Vocabulary) -> str:
    """Returns the shortest prefix of `word` that matches few more records than `word` does."""
    max_record_count = max(
        _SMALL_RECORD_COUNT, _MAX_RECORD_COUNT_GROWTH * _estimate_record_count(word, vocabulary)
    )
    return next(
        word[:length]
        for length in range(min(MIN_PREFIX_LENGTH, len(word)), len(word) + 1)
        if _estimate_record_count(word[:length], vocabulary) <= max_record_count
    )


def _estimate_record_count(prefix: str, vocabulary: Vocabulary) -> int:
    return sum(map(vocabulary.get_record_count, vocabulary.find_completions(prefix)))
