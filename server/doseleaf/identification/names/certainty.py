"""Decides whether a query names exactly one label."""

from doseleaf.identification.names.query import NameQuery
from doseleaf.identification.names.ranking import RankedEntry
from doseleaf.identification.names.term_matching import Similarity
from doseleaf.identification.names.word_classes import CORPORATE_WORDS
from doseleaf.identification.schemas import Candidate


def find_certain_candidate(query: NameQuery, ranked: list[RankedEntry]) -> Candidate | None:
    """Return the candidate whose name and maker `query` spells out, if no other label fits."""
    possible = [item for item in ranked if not item.missing_keywords and not item.has_conflict]
    label_keys = {(item.entry.candidate.source, item.entry.candidate.id) for item in possible}
    if len(label_keys) != 1 or not _is_spelled_out(query, possible[0]):
        return None
    return possible[0].entry.candidate


def _is_spelled_out(query: NameQuery, item: RankedEntry) -> bool:
    maker_words = set(item.entry.maker_words) - CORPORATE_WORDS
    return (
        item.name_coverage == 1
        and bool(maker_words)
        and maker_words <= item.matched_words
        and item.entry.amounts.issuperset(query.amounts)
        and len(item.word_matches) == len(query.terms)
        and all(match.similarity >= Similarity.VARIANT for match in item.word_matches.values())
    )
