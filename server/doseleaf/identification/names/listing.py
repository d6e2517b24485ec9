"""Turns ranked candidates into a filtered, paged list."""

import re
from collections import Counter
from collections.abc import Hashable, Iterable
from operator import itemgetter

from doseleaf.identification.names.query import NameQuery, TermRole
from doseleaf.identification.names.ranking import RankedEntry
from doseleaf.identification.names.words import fold_text
from doseleaf.identification.schemas import (
    MAX_QUERY_LENGTH,
    AvailableFilters,
    Candidate,
    CandidateFilters,
    FilterOption,
    Identification,
    NameRequest,
)

PAGE_SIZE = 20


def create_page(
    ranked: list[RankedEntry], query: NameQuery, request: NameRequest
) -> Identification:
    filters = request.filters or CandidateFilters()
    candidates = _list_candidates(ranked)
    filtered = _filter_candidates(candidates, filters)
    return Identification(
        status="candidates",
        candidates=filtered[request.offset : request.offset + PAGE_SIZE],
        total=len(filtered),
        available_filters=_count_filter_options(candidates, filters),
        query=_apply_corrections(request.query, ranked[0].corrections),
        unmatched_words=_list_unmatched_words(query, ranked[0]),
    )


def _list_unmatched_words(query: NameQuery, ranked_entry: RankedEntry) -> list[str]:
    """A number can be what tells products apart: Tylenol 3 contains codeine."""
    return [
        term.word
        for term in query.terms
        if term.role in (TermRole.KEYWORD, TermRole.NUMBER)
        and term not in ranked_entry.word_matches
    ]


def _apply_corrections(text: str, corrections: dict[str, str]) -> str:
    if not corrections:
        return text
    return re.sub(
        "[a-z']+",
        lambda match: corrections.get(match.group().replace("'", ""), match.group()),
        fold_text(text),
    )


def _list_candidates(ranked: Iterable[RankedEntry]) -> list[Candidate]:
    """Returns one row per identity.

    Two labels whose rows read the same can differ in inactive ingredients and product codes, so
    both stay. They get a `package_detail`, and the repeats follow the rows that fit equally well.
    """
    unique: dict[Hashable, RankedEntry] = {}
    for ranked_entry in ranked:
        unique.setdefault(ranked_entry.entry.identity, ranked_entry)
    text_counts = Counter(
        _get_row_text(ranked_entry.entry.candidate) for ranked_entry in unique.values()
    )
    seen_counts: Counter[Hashable] = Counter()
    rows = []
    for ranked_entry in unique.values():
        candidate = ranked_entry.entry.candidate
        text = _get_row_text(candidate)
        if text_counts[text] > 1:
            candidate = candidate.model_copy(
                update={"package_detail": ranked_entry.entry.package_detail}
            )
        rows.append(((*ranked_entry.precedence, seen_counts[text]), candidate))
        seen_counts[text] += 1
    return [candidate for _, candidate in sorted(rows, key=itemgetter(0))]


def _filter_candidates(candidates: list[Candidate], filters: CandidateFilters) -> list[Candidate]:
    for field, value in filters.model_dump().items():
        if value:
            expected_key = _get_filter_key(value)
            candidates = [
                candidate
                for candidate in candidates
                if _get_filter_key(getattr(candidate, field) or "") == expected_key
            ]
    return candidates


def _count_filter_options(
    candidates: list[Candidate], filters: CandidateFilters
) -> AvailableFilters:
    """Counts each field's values among the candidates that pass the other fields' filters."""
    options = {}
    for field in CandidateFilters.model_fields:
        remaining = _filter_candidates(candidates, filters.model_copy(update={field: None}))
        options[field] = _count_values(getattr(candidate, field) for candidate in remaining)
    return AvailableFilters(**options)


def _get_row_text(candidate: Candidate) -> tuple[str, ...]:
    values = (candidate.product_name, candidate.maker, candidate.strength, candidate.form)
    return tuple((value or "").casefold() for value in values)


def _count_values(values: Iterable[str | None]) -> list[FilterOption]:
    spellings: dict[str, str] = {}
    counts = Counter(
        spellings.setdefault(_get_filter_key(value), value)
        for value in values
        if value and len(value) <= MAX_QUERY_LENGTH
    )
    return [FilterOption(value=value, count=count) for value, count in counts.most_common()]


def _get_filter_key(value: str) -> str:
    """Equates "Perrigo, Inc." with "PERRIGO INC" while keeping the point in "2.5 mg"."""
    return " ".join(word.rstrip(".,") for word in value.casefold().split())
