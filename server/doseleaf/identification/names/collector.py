"""Gathers the entries that one query needs, with as few provider requests as possible."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial

from doseleaf.errors import ProviderUnavailableError
from doseleaf.identification.names.directory import ProductDirectory
from doseleaf.identification.names.drug_directory import PatternGroups
from doseleaf.identification.names.entries import Entry, EntrySet
from doseleaf.identification.names.query import MIN_PREFIX_LENGTH, NameQuery, TermRole
from doseleaf.identification.names.ranking import rank_entries
from doseleaf.identification.names.search_terms import (
    list_dsld_query_tokens,
    list_dsld_tokens,
    list_openfda_patterns,
    list_typo_patterns,
)
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.labels.schemas import LabelSource

_MAX_NARROWING_WORD_COUNT = 3
_MAX_FALLBACK_WORD_COUNT = 2
_SUPPLEMENT_TAIL_LENGTH = 20
_NO_ENTRIES = EntrySet([], is_complete=True)


class EntryCollector:
    """Records a provider's failure in `errors` and sends that provider nothing further."""

    def __init__(
        self, directory: ProductDirectory, vocabulary: Vocabulary, query: NameQuery
    ) -> None:
        self._directory = directory
        self._vocabulary = vocabulary
        self._query = query
        self.entries: list[Entry] = []
        self.errors: dict[LabelSource, ProviderUnavailableError] = {}
        self.is_truncated = False

    async def collect_first_keyword(self) -> None:
        """Searches for one word, so that typing further words needs no further request.

        The other words are sent only to narrow a result that is too large to read whole.
        """
        await asyncio.gather(self._collect_drugs(), self._collect_supplements())

    async def collect_further_keywords(self, keywords: list[str]) -> None:
        """Searches for `keywords` separately, after no entry has matched the whole query."""
        words = [word for word in keywords if len(word) >= MIN_PREFIX_LENGTH]
        requests = [self._collect_unnamed_labels()]
        for word in words[:_MAX_FALLBACK_WORD_COUNT]:
            requests.append(self._search_drugs((self._list_patterns(word),)))
            # What looked like an unfinished word can be a whole name or a typo.
            tokens = {word, *self._vocabulary.find_corrections(word)}
            tokens.update(list_dsld_tokens(word, self._query, self._vocabulary))
            requests.append(self._search_supplements(tuple(sorted(tokens))))
            if word not in self._vocabulary and (typo_patterns := list_typo_patterns(word)):
                requests.append(self._search_drugs((typo_patterns,)))
        await asyncio.gather(*requests)

    async def _collect_drugs(self) -> None:
        first_word, *further_words = [
            *self._query.keywords,
            *(term.word for term in self._query.terms if term.role is TermRole.MODIFIER),
        ]
        groups: PatternGroups = (self._list_patterns(first_word),)
        result = await self._search_drugs(groups)
        for word in [word for word in further_words if len(word) > 1][:_MAX_NARROWING_WORD_COUNT]:
            if result.is_complete:
                break
            narrowed_groups = (*groups, self._list_patterns(word))
            narrowed_result = await self._search_drugs(narrowed_groups)
            if narrowed_result.entries:
                groups, result = narrowed_groups, narrowed_result
        self.is_truncated |= not result.is_complete

    async def _collect_supplements(self) -> None:
        tokens = list_dsld_tokens(self._query.keywords[0], self._query, self._vocabulary)
        result = await self._search_supplements(tokens)
        if not result.is_complete:
            tokens = list_dsld_query_tokens(self._query, self._vocabulary)
            result = await self._search_supplements(tokens)
        if not result.is_complete:
            # DSLD orders by relevance, so nothing is lost once its last hits no longer fit.
            tail = result.entries[-_SUPPLEMENT_TAIL_LENGTH:]
            ranked_tail = rank_entries(self._query, tail, self._vocabulary)
            self.is_truncated |= any(
                not ranked_entry.missing_keywords for ranked_entry in ranked_tail
            )

    async def _collect_unnamed_labels(self) -> EntrySet:
        groups = tuple(
            (f"{word}*",) if len(word) >= MIN_PREFIX_LENGTH else (word,)
            for word in self._query.keywords[:_MAX_NARROWING_WORD_COUNT]
        )
        search = partial(self._directory.search_unnamed_labels, groups)
        return await self._add_entries("drugLabel", search)

    def _list_patterns(self, word: str) -> tuple[str, ...]:
        return list_openfda_patterns(word, self._query, self._vocabulary)

    async def _search_drugs(self, groups: PatternGroups) -> EntrySet:
        return await self._add_entries("drugLabel", partial(self._directory.search_drugs, groups))

    async def _search_supplements(self, tokens: tuple[str, ...]) -> EntrySet:
        search = partial(self._directory.search_supplements, tokens)
        return await self._add_entries("supplementLabel", search)

    async def _add_entries(
        self, source: LabelSource, search: Callable[[], Awaitable[EntrySet]]
    ) -> EntrySet:
        if source in self.errors:
            return _NO_ENTRIES
        try:
            result = await search()
        except ProviderUnavailableError as error:
            self.errors[source] = error
            return _NO_ENTRIES
        self.entries += result.entries
        return result
