"""The words of common product, ingredient and maker names."""

import re
from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping

from rapidfuzz import process
from rapidfuzz.distance import OSA

from doseleaf.identification.names.words import fold_text, split_name_words, split_provider_tokens

_MIN_CORRECTABLE_LENGTH = 4
_MIN_TWO_EDIT_LENGTH = 9
_MIN_MISSPELLED_RECORD_WORD_LENGTH = 6
_COMMON_SPELLING_FACTOR = 10
_MIN_PART_LENGTH = 3
_MAX_WORD_LENGTH = 30
_HYPHENATED_WORD = re.compile(r"\b[a-z]+(?:-[a-z]+)+")


def get_max_edit_count(word: str) -> int:
    """Returns how many typos `word` may hold and still be recognized."""
    if len(word) < _MIN_CORRECTABLE_LENGTH:
        return 0
    return 2 if len(word) >= _MIN_TWO_EDIT_LENGTH else 1


class Vocabulary:
    """Every `word` parameter is one alphabetic item of `words.split_name_words`.

    The providers list only their most frequent names, so an absent word may be a real one.
    """

    def __init__(self, product_names: Mapping[str, int], maker_names: Mapping[str, int]) -> None:
        """Both mappings go from a name to the number of records that have it."""
        self._product_words = _count_words(product_names.items())
        self._maker_words = _count_words(maker_names.items())
        self._record_counts = self._product_words.copy()
        self._record_counts.update(self._maker_words)
        self._spellings = _collect_spellings([*product_names, *maker_names])
        self._sorted_words = sorted(self._record_counts)

    def __contains__(self, word: str) -> bool:
        return word in self._record_counts

    def is_product_word(self, word: str) -> bool:
        """Returns whether `word` occurs in a brand, generic, supplement or ingredient name."""
        return word in self._product_words

    def is_maker_word(self, word: str) -> bool:
        """Returns whether `word` occurs in a maker's name. Many of those are also surnames."""
        return word in self._maker_words

    def get_record_count(self, word: str) -> int:
        return self._record_counts[word]

    def get_spellings(self, word: str) -> set[str]:
        """Returns `word` and the providers' spellings of it, such as "men's" or "cold-eeze"."""
        return {word, *self._spellings.get(word, ())}

    def find_completions(self, prefix: str) -> list[str]:
        """Returns the words that start with `prefix`, most frequent first."""
        start = bisect_left(self._sorted_words, prefix)
        end = bisect_left(self._sorted_words, prefix + "{")  # "{" follows "z".
        return sorted(self._sorted_words[start:end], key=self.get_record_count, reverse=True)

    def find_corrections(self, word: str) -> list[str]:
        """Returns the words at the least edit distance from `word`, most frequent first."""
        neighbors = process.extract(
            word,
            self._sorted_words,
            scorer=OSA.distance,
            score_cutoff=get_max_edit_count(word),
            limit=None,
        )
        nearest = [neighbor for neighbor, distance, _ in neighbors if distance == neighbors[0][1]]
        return sorted(nearest, key=self.get_record_count, reverse=True)

    def find_common_spellings(self, word: str) -> list[str]:
        """Returns the words one edit away that far more records have. Labels have typos too."""
        if len(word) < _MIN_MISSPELLED_RECORD_WORD_LENGTH:
            return []
        min_record_count = _COMMON_SPELLING_FACTOR * max(1, self.get_record_count(word))
        neighbors = process.extract(
            word, self._sorted_words, scorer=OSA.distance, score_cutoff=1, limit=None
        )
        return [item for item, _, _ in neighbors if self.get_record_count(item) >= min_record_count]

    def correct_word(self, word: str) -> str | None:
        """Returns `word` if it is known, else its best correction, else None."""
        return next(iter(self.find_corrections(word)), None)

    def split_joined_words(self, text: str) -> list[str] | None:
        """Returns the fewest known words that concatenate to `text`, or None if none do."""
        splits: dict[int, list[str]] = {0: []}
        for end in range(_MIN_PART_LENGTH, len(text) + 1):
            options = [
                [*splits[start], text[start:end]]
                for start in range(max(0, end - _MAX_WORD_LENGTH), end - _MIN_PART_LENGTH + 1)
                if start in splits and text[start:end] in self
            ]
            if options:
                splits[end] = min(options, key=len)
        return splits.get(len(text))


def _count_words(name_counts: Iterable[tuple[str, int]]) -> Counter[str]:
    word_counts: Counter[str] = Counter()
    for name, record_count in name_counts:
        for word in set(split_name_words(name)):
            if word.isalpha():
                word_counts[word] += record_count
    return word_counts


def _collect_spellings(names: Iterable[str]) -> dict[str, set[str]]:
    text = " ".join(names)
    spellings = defaultdict(set)
    for token in set(split_provider_tokens(text)):
        first_word = split_name_words(token)[0]
        if first_word != token and first_word.isalpha() and len(first_word) >= _MIN_PART_LENGTH:
            spellings[first_word].add(token)
    for compound in set(_HYPHENATED_WORD.findall(fold_text(text))):
        spellings[compound.replace("-", "")].add(compound)
    return dict(spellings)
