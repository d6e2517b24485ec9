"""Decides whether a query names exactly one label."""

from doseleaf.identification.names.query import NameQuery
from doseleaf.identification.names.ranking import RankedEntry
from doseleaf.identification.names.term_matching import Similarity
from doseleaf.identification.names.word_classes import CORPORATE_WORDS
from doseleaf.identification.schemas import Candidate


def find_certain_candidate(query: NameQuery, ranked: list[RankedEntry]) -> Candidate | None:
    """Returns the candidate whose name and maker `query` spells out, if no other label fits."""
    possible = [
        ranked_entry
        for ranked_entry in ranked
        if not ranked_entry.missing_keywords and not ranked_entry.has_conflict
    ]
    label_keys = {
        (ranked_entry.entry.candidate.source, ranked_entry.entry.candidate.id)
        for ranked_entry in possible
    }
    if len(label_keys) != 1 or not _is_exact_query(query, possible[0]):
        return None
    return possible[0].entry.candidate


def _is_exact_query(query: NameQuery, ranked_entry: RankedEntry) -> bool:
    maker_words = set(ranked_entry.entry.maker_words) - CORPORATE_WORDS
    return (
        ranked_entry.name_coverage == 1
        and bool(maker_words)
        and maker_words <= ranked_entry.matched_words
        and ranked_entry.entry.amounts.issuperset(query.amounts)
        and len(ranked_entry.word_matches) == len(query.terms)
        and all(
            match.similarity >= Similarity.VARIANT for match in ranked_entry.word_matches.values()
        )
    )
