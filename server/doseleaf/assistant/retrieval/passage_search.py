"""Finds the passages that mention a question's terms."""

import math
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from doseleaf.assistant.retrieval.label_question import Term
from doseleaf.assistant.retrieval.passages import Passage
from doseleaf.assistant.retrieval.ranking import DocumentIndex
from doseleaf.assistant.words import stem_phrase

_MIN_LENGTH_FOR_TYPO = 6
_MIN_LENGTH_FOR_COMPOUND = 5


@dataclass(frozen=True)
class SearchResult:
    passages: list[Passage]
    """Best first."""
    missing_terms: list[Term]


def search_passages(passages: list[Passage], terms: list[Term]) -> SearchResult:
    """Ranks by the number of terms mentioned, then by prominence on the label, then by BM25."""
    matches = {term: _find_mentions(passages, term.stemmed_phrases) for term in terms}
    missing_terms = [term for term in terms if not matches[term]]
    stems = {stem for term in terms for phrase in term.stemmed_phrases for stem in phrase.split()}
    for term in missing_terms:
        similar_stems = _find_similar_stems(passages, term)
        matches[term] = _find_mentions(passages, similar_stems)
        stems |= similar_stems

    term_counts = {
        passage: term_count
        for passage in passages
        if (term_count := sum(passage in mentions for mentions in matches.values()))
    }
    if not term_counts:
        return SearchResult([], missing_terms)
    index = DocumentIndex([passage.stemmed_text.split() for passage in term_counts])
    scores = dict(zip(term_counts, index.score_documents(sorted(stems)), strict=True))
    phrases = frozenset(phrase for term in terms for phrase in term.stemmed_phrases)

    def get_rank(passage: Passage) -> tuple[int, bool, float]:
        # Passages under a heading that names a term tie, and so keep the label's order: its
        # summary comes first, where BM25 could prefer a short paragraph about an animal study.
        is_headed = _contains_phrase(passage.stemmed_headings, phrases)
        is_boxed = passage.section.topic == "boxedWarning"
        return term_counts[passage], is_boxed, math.inf if is_headed else scores[passage]

    return SearchResult(sorted(term_counts, key=get_rank, reverse=True), missing_terms)


def _contains_phrase(stemmed_text: str, stemmed_phrases: frozenset[str]) -> bool:
    return any(f" {phrase} " in stemmed_text for phrase in stemmed_phrases)


def _find_mentions(passages: list[Passage], stemmed_phrases: frozenset[str]) -> set[Passage]:
    return {
        passage for passage in passages if _contains_phrase(passage.stemmed_text, stemmed_phrases)
    }


def _find_similar_stems(passages: list[Passage], term: Term) -> frozenset[str]:
    """Neither a typo nor a compound, such as "hypothyroidism" for "thyroid", hides a mention."""
    label_stems = list({stem for passage in passages for stem in passage.stemmed_text.split()})
    phrases = [phrase for phrase in term.stemmed_phrases if len(phrase) >= _MIN_LENGTH_FOR_COMPOUND]
    compounds = frozenset(stem for stem in label_stems if any(phrase in stem for phrase in phrases))
    typed_stem = stem_phrase(term.text)
    if len(typed_stem) < _MIN_LENGTH_FOR_TYPO:
        return compounds
    matches = process.extract(typed_stem, label_stems, scorer=OSA.distance, score_cutoff=1)
    return compounds.union(stem for stem, _, _ in matches)
