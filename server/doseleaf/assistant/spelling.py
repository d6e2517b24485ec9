"""Rewrites contractions, slang and typos as the words that the rules and examples use."""

import re
from collections import Counter
from collections.abc import Iterable, Mapping

from rapidfuzz import process
from rapidfuzz.distance import OSA

from doseleaf.assistant.words import split_question_words, stem_phrase, stem_words

_REPEATED_LETTER = re.compile(r"([a-z])\1{2,}")
_MIN_COUNT_FOR_JOINED_WORD = 8
_MIN_LENGTH_FOR_CORRECTION = 3
_MIN_LENGTH_FOR_SUBSTITUTION = 5
_MIN_LENGTH_FOR_TWO_VOWEL_EDITS = 6
_MIN_LENGTH_FOR_TWO_EDITS = 8
_VOWEL_OR_DOUBLED_LETTER = re.compile(r"[aeiouy]|([a-z])(?=\1)")


class SpellingNormalizer:
    def __init__(
        self, texts: Iterable[str], *, other_words: Iterable[str], replacements: Mapping[str, str]
    ) -> None:
        """Typos are corrected to the words of `texts`. Inflections and `other_words` are kept."""
        self._replacements = replacements
        self._word_counts = Counter(word for text in texts for word in split_question_words(text))
        self._word_counts.update(replacements.keys())
        self._vocabulary = list(self._word_counts)
        self._known_stems = frozenset(stem_words([*self._vocabulary, *other_words]))

    def normalize_text(self, text: str) -> str:
        words = (self._correct_word(word) for word in split_question_words(text))
        return " ".join(self._replacements.get(word, word) for word in words)

    def _correct_word(self, word: str) -> str:
        if word in self._word_counts or word.isdigit() or len(word) < _MIN_LENGTH_FOR_CORRECTION:
            return word
        if (stem := stem_phrase(word)) in self._known_stems:
            # Either an inflection ("stopping") or a typo in the ending ("ingrediants").
            nearest = self._find_nearest_word(word, edit_count=1)
            return nearest if nearest and stem_phrase(nearest) == stem else word
        word = _REPEATED_LETTER.sub(r"\1\1", word)
        return (
            self._split_joined_words(word)
            or self._find_nearest_word(word, edit_count=1)
            or self._find_nearest_word(word, edit_count=2)
            or word
        )

    def _find_nearest_word(self, word: str, *, edit_count: int) -> str | None:
        matches = process.extract(
            word, self._vocabulary, scorer=OSA.distance, score_cutoff=edit_count, limit=None
        )
        candidates = [
            match for match, distance, _ in matches if _is_plausible_typo(word, match, distance)
        ]
        return max(candidates, key=self._word_counts.__getitem__, default=None)

    def _split_joined_words(self, word: str) -> str | None:
        for index in range(1, len(word)):
            parts = (word[:index], word[index:])
            if all(self._is_frequent(part) for part in parts):
                return " ".join(self._replacements.get(part, part) for part in parts)
        return None

    def _is_frequent(self, word: str) -> bool:
        """With rare or one-letter parts, most misspelled words would split somewhere."""
        return len(word) > 1 and self._word_counts[word] >= _MIN_COUNT_FOR_JOINED_WORD


def _is_plausible_typo(word: str, candidate: str, edit_count: int) -> bool:
    """Most one-letter changes to a short word or to a first letter give another real word."""
    if edit_count > 1 and len(word) < _MIN_LENGTH_FOR_TWO_EDITS:
        consonants = {_VOWEL_OR_DOUBLED_LETTER.sub("", text) for text in (word, candidate)}
        return len(word) >= _MIN_LENGTH_FOR_TWO_VOWEL_EDITS and len(consonants) == 1
    if sorted(word) == sorted(candidate):
        return True
    if word[0] != candidate[0]:
        return edit_count == 1 and len(word) >= _MIN_LENGTH_FOR_TWO_EDITS
    return len(word) >= _MIN_LENGTH_FOR_SUBSTITUTION or len(word) != len(candidate)
