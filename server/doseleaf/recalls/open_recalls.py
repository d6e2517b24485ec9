"""Keeps all recalls that are not terminated in memory, where spelling cannot hide a code."""

import asyncio
from functools import partial

from doseleaf.providers.openfda import OpenFdaClient, OpenFdaEndpoint
from doseleaf.providers.shared_cache import SharedCache
from doseleaf.recalls.recall_pages import RecallSet, fetch_recall_set

# Estimates with room to grow. A larger set takes one more round trip.
_EXPECTED_PAGE_COUNTS: dict[OpenFdaEndpoint, int] = {"drug/enforcement": 4, "food/enforcement": 2}
# FDA updates its data weekly.
CACHE_TTL_SECONDS = 6 * 60 * 60
# The negation includes any status that FDA adds later.
_OPEN_RECALLS_SEARCH = '_exists_:product_type AND NOT status:"terminated"'


class _IncompleteSetError(Exception):
    """Passes a partial result to the callers without storing it in the cache."""

    def __init__(self, recall_set: RecallSet) -> None:
        self.recall_set = recall_set


class OpenRecalls:
    def __init__(self, openfda: OpenFdaClient) -> None:
        self._openfda = openfda
        self._cache = SharedCache[RecallSet](
            max_size=len(_EXPECTED_PAGE_COUNTS), ttl_seconds=CACHE_TTL_SECONDS, get_size=lambda _: 1
        )

    def prefetch_sets(self, deadline: float) -> None:
        for endpoint in _EXPECTED_PAGE_COUNTS:
            self._cache.prefetch(endpoint, partial(self._fetch_set, endpoint, deadline))

    async def get_sets(self, deadline: float) -> list[RecallSet]:
        return await asyncio.gather(
            *(self._get_set(endpoint, deadline) for endpoint in _EXPECTED_PAGE_COUNTS)
        )

    async def _get_set(self, endpoint: OpenFdaEndpoint, deadline: float) -> RecallSet:
        try:
            return await self._cache.get(endpoint, lambda: self._fetch_set(endpoint, deadline))
        except _IncompleteSetError as error:
            return error.recall_set

    async def _fetch_set(self, endpoint: OpenFdaEndpoint, deadline: float) -> RecallSet:
        recall_set = await fetch_recall_set(
            self._openfda,
            endpoint,
            _OPEN_RECALLS_SEARCH,
            deadline=deadline,
            expected_page_count=_EXPECTED_PAGE_COUNTS[endpoint],
        )
        if recall_set.failure:
            raise _IncompleteSetError(recall_set)
        return recall_set
