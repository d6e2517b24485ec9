"""Finds candidates for the names in a photo. A name that OCR read never gives a match."""

import asyncio
from collections.abc import Iterable

from doseleaf.identification.candidates import list_candidates, merge_candidates
from doseleaf.identification.name_service import NameService
from doseleaf.identification.names.listing import PAGE_SIZE
from doseleaf.identification.photos.evidence import Evidence
from doseleaf.identification.photos.package_words import COMMON_WORDS
from doseleaf.identification.photos.queries import (
    build_candidate_query,
    build_keyword_query,
    build_title_query,
)
from doseleaf.identification.photos.scoring import ScoredCandidate, score_candidate
from doseleaf.identification.schemas import Candidate, Identification, NameRequest

MAX_SEARCHED_KEYWORD_COUNT = 3


class PhotoNameSearch:
    """Explores with a few queries, then lists the query that describes the best candidate.

    That query is returned, so that the app can show it and request further pages by name.
    """

    def __init__(self, names: NameService, evidence: Evidence) -> None:
        self._names = names
        self._evidence = evidence
        self._results: dict[str, Identification] = {}

    async def find_candidates(self) -> Identification:
        title_query = build_title_query(self._evidence)
        if title_query is None:
            return Identification(status="unidentified", reason="noProductName")
        await self._search_name(title_query)
        ranked = await self._search_keywords()
        if not ranked:
            return Identification(status="unidentified", reason="noNameMatch")

        other_product_rows = await self._search_other_product(ranked[0].candidate)
        ranked = await self._rank_results()
        query = build_candidate_query(ranked[0], self._evidence)
        page = await self._search_name(query)
        rows = _list_related_candidates(await self._rank_results())
        page_rows = list_candidates(page)
        is_pageable = (page.total or 0) > len(page_rows) and rows[0] in page_rows
        if is_pageable and not other_product_rows:
            rows = merge_candidates([row for row in rows if row in page_rows], page_rows)
            return page.model_copy(update={"candidates": rows, "query": query})
        rows = merge_candidates(rows[:2], other_product_rows[:2], rows)[:PAGE_SIZE]
        return Identification(
            status="candidates",
            candidates=rows,
            total=len(rows),
            available_filters=page.available_filters,
            query=query,
            unavailable_sources=page.unavailable_sources,
            is_truncated=page.is_truncated,
        )

    async def _search_keywords(self) -> list[ScoredCandidate]:
        """Continues past the largest keyword if it finds nothing, as background text can."""
        for keyword in list(self._evidence.keywords)[:MAX_SEARCHED_KEYWORD_COUNT]:
            await self._search_name(build_keyword_query(keyword, self._evidence))
            if ranked := await self._rank_results():
                return ranked
        return await self._rank_results()

    async def _search_other_product(self, best: Candidate) -> list[Candidate]:
        """Searches for a large name that `best` does not account for."""
        text = " ".join(filter(None, [best.product_name, best.generic_name, best.maker]))
        other_names = self._evidence.list_other_names(text)
        if not other_names:
            return []
        keyword = other_names[0]
        result = await self._search_name(build_keyword_query(keyword, self._evidence))
        ranked = await asyncio.to_thread(self._rank_candidates, list_candidates(result))
        return [scored.candidate for scored in ranked if scored.printed_name_words[:1] == [keyword]]

    async def _search_name(self, query: str) -> Identification:
        if query not in self._results:
            self._results[query] = await self._names.identify_name(NameRequest(query=query))
        return self._results[query]

    async def _rank_results(self) -> list[ScoredCandidate]:
        # Equal scores keep the order of the latest, most specific search.
        rows = merge_candidates(*map(list_candidates, reversed(self._results.values())))
        return await asyncio.to_thread(self._rank_candidates, rows)

    def _rank_candidates(self, candidates: Iterable[Candidate]) -> list[ScoredCandidate]:
        scored = (score_candidate(candidate, self._evidence) for candidate in candidates)
        return sorted(
            (scored for scored in scored if scored.is_plausible), key=lambda scored: -scored.score
        )


def _list_related_candidates(ranked: list[ScoredCandidate]) -> list[Candidate]:
    """Drops the candidates that only a stray word connects with the photo."""
    best_words = {*ranked[0].printed_name_words, *ranked[0].printed_generic_words} - COMMON_WORDS
    return [
        scored.candidate
        for scored in ranked
        if scored is ranked[0]
        or scored.is_name_complete
        or not best_words.isdisjoint([*scored.printed_name_words, *scored.printed_generic_words])
    ]
