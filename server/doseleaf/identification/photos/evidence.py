"""Collects what a photo's lines say about the product."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, partial

from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.identification.names.words import split_name_words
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
MIN_TITLE_PROMINENCE = 0.4
MAX_TITLE_WORD_COUNT = 3
SENTENCE_PROMINENCE_FACTOR = 0.5
# A facts panel that names no product in this many lines will not do so in further ones.
MAX_PANEL_LINE_COUNT = 40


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
    def title_lines(self) -> list[ParsedLine]:
        return [
            line
            for line in self.name_lines
            if _measure_prominence(line, self.max_height) >= MIN_TITLE_PROMINENCE
            and not line.may_be_person_name
        ]

    def get_prominence(self, word: str) -> float:
        """Returns how large `word` is printed, from 0 (not at all) to 1."""
        lines = (line for line in self.lines if line.has_word(word))
        return max((_measure_prominence(line, self.max_height) for line in lines), default=0)

    def list_other_names(self, product_text: str) -> list[str]:
        """Returns the keywords that open a short title and are absent from `product_text`."""
        letters = "".join(split_name_words(product_text))
        return [
            line.words[0]
            for line in self.title_lines
            if 0 < len(line.words) <= MAX_TITLE_WORD_COUNT
            and line.words[0] in self.keywords
            and line.words[0].removesuffix("s") not in letters
        ]


class EvidenceCollector:
    """Serves one photo, and parses each of its lines once."""

    def __init__(self, vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._parse_line = cache(partial(parse_line, vocabulary=vocabulary))

    def is_sufficient(self, lines: Sequence[TextLine]) -> bool:
        evidence = self.collect_evidence(lines)
        if any(evidence.keywords.keys() & line.words for line in evidence.title_lines):
            return True
        return len(lines) >= MAX_PANEL_LINE_COUNT and has_facts_panel(evidence.lines)

    def collect_evidence(self, text_lines: Sequence[TextLine]) -> Evidence:
        all_lines = [self._parse_line(line) for line in text_lines]
        lines = remove_comparisons(all_lines, self._has_keyword)
        if is_pharmacy_label(all_lines):
            name_lines = select_medicine_lines(lines)
            maker_lines = select_maker_lines(lines)
            lines = [*name_lines, *maker_lines]
        else:
            name_lines = maker_lines = self._select_name_lines(lines)
        name_lines = [
            line
            for line in name_lines
            if line.line.confidence >= MIN_NAME_CONFIDENCE and not line.is_absence_claim
        ]
        max_height = max((line.line.height for line in name_lines if line.words), default=1)
        name_lines.sort(key=lambda line: -_measure_prominence(line, max_height))

        keywords: dict[str, float] = {}
        for line in name_lines:
            for word in filter(self._is_keyword, line.words):
                keywords.setdefault(word, _measure_prominence(line, max_height))
        return Evidence(
            lines, name_lines, keywords, self._list_maker_words(maker_lines), max_height
        )

    def _select_name_lines(self, lines: Sequence[ParsedLine]) -> list[ParsedLine]:
        if has_facts_panel(lines):
            lines = [*select_display_lines(lines), *select_ingredient_rows(lines)]
        # A cropped pharmacy label can show only the patient and the medicine.
        has_medicine_line = any(line.amounts and self._has_keyword(line) for line in lines)
        return [line for line in lines if not (has_medicine_line and line.may_be_person_name)]

    def _list_maker_words(self, lines: Sequence[ParsedLine]) -> list[str]:
        return [
            word
            for line in lines
            if not line.may_be_person_name and not line.is_sentence
            for word in line.words
            if _is_distinctive(word) and self._vocabulary.is_maker_word(word)
        ]

    def _has_keyword(self, line: ParsedLine) -> bool:
        return any(map(self._is_keyword, line.words))

    def _is_keyword(self, word: str) -> bool:
        return _is_distinctive(word) and self._vocabulary.is_product_word(word)


def _is_distinctive(word: str) -> bool:
    return len(word) >= MIN_KEYWORD_LENGTH and word not in COMMON_WORDS


def _measure_prominence(line: ParsedLine, max_height: float) -> float:
    factor = SENTENCE_PROMINENCE_FACTOR if line.is_sentence else 1
    return factor * min(1, line.line.height / max_height)
