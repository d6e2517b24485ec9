"""Collects what a photo's lines say about the product."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, partial

from doseleaf.identification.names.amounts import Amount
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.identification.names.words import split_words
from doseleaf.identification.photos.comparisons import remove_comparisons
from doseleaf.identification.photos.facts_panels import (
    has_facts_panel,
    select_display_lines,
    select_ingredient_rows,
)
from doseleaf.identification.photos.line_parsing import ParsedLine, parse_line
from doseleaf.identification.photos.package_words import COMMON_WORDS
from doseleaf.identification.photos.pharmacy_labels import (
    is_pharmacy_label,
    select_maker_lines,
    select_medicine_lines,
)
from doseleaf.text_reading.reader import TextLine

MIN_NAME_CONFIDENCE = 0.7
MIN_KEYWORD_LENGTH = 4
MIN_OTHER_NAME_PROMINENCE = 0.4
MAX_NAME_LINE_LENGTH = 48
# A panel with more ingredient rows than this does not say which of them names the product.
MAX_INGREDIENT_ROW_COUNT = 3


@dataclass(frozen=True)
class Evidence:
    lines: Sequence[ParsedLine]
    """The lines that describe this product, without comparisons and a patient's details."""
    name_lines: Sequence[ParsedLine]
    """The lines whose known words may be sent to a provider, largest first."""
    keywords: dict[str, float]
    """The product words of `name_lines` with their prominence, most prominent first."""
    maker_words: Sequence[str]
    max_height: float

    @property
    def amounts(self) -> list[Amount]:
        return list(dict.fromkeys(amount for line in self.lines for amount in line.amounts))

    def list_other_names(self, product_text: str) -> list[str]:
        """Returns the keywords in large print that `product_text` does not account for."""
        letters = "".join(split_words(product_text))
        return [
            word
            for word, prominence in self.keywords.items()
            if prominence >= MIN_OTHER_NAME_PROMINENCE and word.removesuffix("s") not in letters
        ]

    def get_prominence(self, word: str) -> float:
        """Returns the height of the largest line with `word`, from 0 (not printed) to 1."""
        heights = [line.line.height for line in self.lines if line.has_phrase(word)]
        return min(1, max(heights, default=0) / self.max_height)


class EvidenceCollector:
    """Serves one photo, and parses each of its lines once."""

    def __init__(self, vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._parse_line = cache(partial(parse_line, vocabulary=vocabulary))

    def has_product_name(self, lines: Sequence[TextLine]) -> bool:
        return bool(self.collect_evidence(lines).keywords)

    def collect_evidence(self, text_lines: Sequence[TextLine]) -> Evidence:
        all_lines = [self._parse_line(line) for line in text_lines]
        all_lines.sort(key=lambda line: -line.line.height)
        lines = remove_comparisons(all_lines, self._has_keyword)
        if is_pharmacy_label(all_lines):
            name_lines = select_medicine_lines(lines)
            maker_lines = select_maker_lines(lines)
            lines = [*name_lines, *maker_lines]
        else:
            name_lines = maker_lines = self._select_name_lines(lines)
        name_lines = [line for line in name_lines if line.line.confidence >= MIN_NAME_CONFIDENCE]
        name_lines.sort(key=lambda line: -line.line.height)

        max_height = max((line.line.height for line in name_lines if line.words), default=1)
        keywords: dict[str, float] = {}
        for line in name_lines:
            for word in filter(self._is_keyword, line.words):
                keywords.setdefault(word, line.line.height / max_height)
        maker_words = [
            word
            for line in maker_lines
            if not line.may_be_person_name
            for word in line.words
            if len(word) >= MIN_KEYWORD_LENGTH
            and word not in COMMON_WORDS
            and self._vocabulary.is_maker_word(word)
        ]
        return Evidence(lines, name_lines, keywords, maker_words, max_height)

    def _select_name_lines(self, lines: Sequence[ParsedLine]) -> list[ParsedLine]:
        if has_facts_panel(lines):
            rows = list(filter(self._has_keyword, select_ingredient_rows(lines)))
            row_count = len({next(filter(self._is_keyword, row.words)) for row in rows})
            is_distinctive = row_count <= MAX_INGREDIENT_ROW_COUNT
            lines = [*select_display_lines(lines), *(rows if is_distinctive else [])]
        lines = [line for line in lines if len(line.letters) <= MAX_NAME_LINE_LENGTH]
        # A cropped pharmacy label can show only the patient and the medicine.
        if any(line.amounts and self._has_keyword(line) for line in lines):
            return [line for line in lines if not line.may_be_person_name]
        return list(lines)

    def _has_keyword(self, line: ParsedLine) -> bool:
        return any(map(self._is_keyword, line.words))

    def _is_keyword(self, word: str) -> bool:
        return (
            len(word) >= MIN_KEYWORD_LENGTH
            and word not in COMMON_WORDS
            and self._vocabulary.is_product_word(word)
        )
