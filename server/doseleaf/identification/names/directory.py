"""Cached searches of both providers, returning entries that are ready to rank."""

import asyncio

from doseleaf.identification.names.drug_directory import (
    PatternGroups,
    fetch_drug_entries,
    fetch_unnamed_label_entries,
)
from doseleaf.identification.names.entries import EntrySet, create_supplement_entry
from doseleaf.providers.clients import Providers
from doseleaf.providers.dsld import PAGE_SIZE
from doseleaf.providers.shared_cache import SharedCache

_MAX_CACHED_ENTRY_COUNT = 20_000
_CACHE_TTL_SECONDS = 3600


class ProductDirectory:
    def __init__(self, providers: Providers) -> None:
        self._providers = providers
        self._cache = SharedCache[EntrySet](
            max_size=_MAX_CACHED_ENTRY_COUNT,
            ttl_seconds=_CACHE_TTL_SECONDS,
            get_size=lambda entry_set: len(entry_set.entries) + 1,
        )

    async def search_drugs(self, groups: PatternGroups) -> EntrySet:
        return await self._cache.get(
            ("drugs", groups), lambda: fetch_drug_entries(self._providers.openfda, groups)
        )

    async def search_unnamed_labels(self, groups: PatternGroups) -> EntrySet:
        return await self._cache.get(
            ("unnamedLabels", groups),
            lambda: fetch_unnamed_label_entries(self._providers.openfda, groups),
        )

    async def search_supplements(self, tokens: tuple[str, ...]) -> EntrySet:
        """Returns DSLD's most relevant labels. A label needs to contain only one of `tokens`."""
        return await self._cache.get(
            ("supplements", tokens), lambda: self._fetch_supplement_entries(tokens)
        )

    async def _fetch_supplement_entries(self, tokens: tuple[str, ...]) -> EntrySet:
        page = await self._providers.dsld.search(" ".join(tokens), size=PAGE_SIZE)
        entries = await asyncio.to_thread(lambda: list(map(create_supplement_entry, page.hits)))
        return EntrySet(entries, is_complete=len(entries) >= page.total)
