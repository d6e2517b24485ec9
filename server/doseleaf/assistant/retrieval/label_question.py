"""Parses a label question into the section that it requests and the subjects that it names."""

import re
from dataclasses import dataclass
from functools import cache

from pydantic import BaseModel

from doseleaf.assistant.data_files import read_toml
from doseleaf.assistant.patterns import compile_pattern
from doseleaf.assistant.question_text import normalize_question
from doseleaf.assistant.words import STOP_WORDS, split_question_words, stem_phrase, stem_words

# Each term costs a scan of the label.
_MAX_TERM_COUNT = 8
_MAX_SYNONYM_WORD_COUNT = 3
_NUMBERED_NAME = re.compile(r"vitamin (?:b \d+|[a-k])|(?:red|yellow|blue|green|omega) \d+")


class SectionRequest(BaseModel, extra="forbid"):
    name: str
    pattern: str
    selector: str
    fallback_selector: str | None = None
    is_about_contents: bool = False


@dataclass(frozen=True)
class Term:
    text: str
    """As the user typed it."""
    stemmed_phrases: frozenset[str]
    """A passage mentions the term if it contains any of these."""
    start_index: int
    """Of its first word, among the words of the question."""

    @property
    def end_index(self) -> int:
        return self.start_index + len(self.text.split())


@dataclass(frozen=True)
class LabelQuestion:
    section_request: SectionRequest | None
    terms: list[Term]


def parse_label_question(question: str) -> LabelQuestion:
    text = normalize_question(question)
    requests = [
        request for request in _load_requests() if compile_pattern(request.pattern).search(text)
    ]
    request_words = {
        word
        for request in requests
        for match in compile_pattern(request.pattern).finditer(text)
        for word in match[0].split()
    }
    terms = _extract_terms(split_question_words(question), _load_ignored_words() | request_words)
    return LabelQuestion(
        section_request=requests[0] if requests else None, terms=terms[:_MAX_TERM_COUNT]
    )


def _extract_terms(words: list[str], ignored_words: frozenset[str]) -> list[Term]:
    """Takes the longest phrase that has synonyms, or else one word, until no word is left."""
    synonyms = _load_synonyms()
    ignored_stems = set(stem_words(list(ignored_words)))
    terms = []
    index = 0
    while index < len(words):
        for word_count in range(_MAX_SYNONYM_WORD_COUNT, 0, -1):
            typed = " ".join(words[index : index + word_count])
            normalized = normalize_question(typed)
            stemmed = stem_phrase(normalized)
            phrases = synonyms.get(stemmed) or _list_numbered_names(normalized)
            if phrases:
                break
        if phrases or not (typed.isdigit() or ignored_stems.issuperset(stemmed.split())):
            terms.append(Term(typed, phrases | {stem_phrase(typed), stemmed}, index))
        index += word_count
    return terms


def _list_numbered_names(text: str) -> frozenset[str]:
    """Keeps "vitamin b 12" or "red 40" in one term. A label writes the latter as "Red No. 40"."""
    if not _NUMBERED_NAME.fullmatch(text):
        return frozenset()
    return frozenset({stem_phrase(text), stem_phrase(text.replace(" ", " no "))})


@cache
def _load_requests() -> list[SectionRequest]:
    return [SectionRequest(**fields) for fields in read_toml("label_requests.toml").values()]


@cache
def _load_ignored_words() -> frozenset[str]:
    return STOP_WORDS.union(read_toml("label_terms.toml")["ignored_words"].split())


@cache
def _load_synonyms() -> dict[str, frozenset[str]]:
    return {
        stem_phrase(question_phrase): frozenset(map(stem_phrase, label_phrases.split(",")))
        for question_phrases, label_phrases in read_toml("label_terms.toml")["synonyms"].items()
        for question_phrase in question_phrases.split(",")
    }
