"""Builds the vocabulary from the providers' most frequent names, and caches it."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from functools import lru_cache

from doseleaf.errors import ProviderUnavailableError
from doseleaf.identification.names.drug_directory import OTC_LABEL_SEARCH
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.providers.clients import Providers
from doseleaf.providers.dsld import PAGE_SIZE
from doseleaf.providers.openfda import MAX_LIMIT
from doseleaf.providers.quota import current_client_key
from doseleaf.providers.shared_cache import SharedCache

_PROVIDER_TTL_SECONDS = 24 * 3600
# A provider that failed is asked again after this time.
_VOCABULARY_TTL_SECONDS = 60

# A count returns only the most frequent terms, so OTC and other labels are counted separately.
_LABEL_SEARCHES = (OTC_LABEL_SEARCH, f"NOT {OTC_LABEL_SEARCH}")
_PRODUCT_FIELDS = ("brand_name", "generic_name", "substance_name")
# With an API key, openFDA lifts the limit for these fields. A brand with one maker has few labels,
# so even a well-known one can be missing from the first 999 terms.
_PRODUCT_TERM_LIMIT_WITH_KEY = 10_000
# DSLD has no counts. Most brands sell these products, so their hits name most brands.
_SUPPLEMENT_PAGE_COUNTS = {
    "*": 5,
    "multivitamin": 1,
    "vitamin d3": 1,
    "fish oil": 1,
    "probiotic": 1,
    "melatonin": 1,
}


@dataclass(frozen=True, eq=False)
class _Names:
    products: Counter[str] = field(default_factory=Counter)
    makers: Counter[str] = field(default_factory=Counter)


class VocabularySource:
    def __init__(self, providers: Providers) -> None:
        self._providers = providers
        self._names_cache = SharedCache[_Names](
            max_size=2, ttl_seconds=_PROVIDER_TTL_SECONDS, get_size=lambda _: 1
        )
        self._vocabulary_cache = SharedCache[Vocabulary](
            max_size=1, ttl_seconds=_VOCABULARY_TTL_SECONDS, get_size=lambda _: 1
        )
        self._latest_vocabulary: Vocabulary | None = None

    async def get_vocabulary(self) -> Vocabulary:
        """Only the first load is waited for. Raises ProviderUnavailableError if it gets nothing."""
        if self._latest_vocabulary is None:
            # Counts against the caller's quota share, since each call repeats a failed load.
            return await self._vocabulary_cache.get("vocabulary", self._build_vocabulary)
        self.prefetch_vocabulary()
        return self._latest_vocabulary

    def prefetch_vocabulary(self) -> None:
        """Starts a load in the background, unless the vocabulary is current."""
        self._vocabulary_cache.prefetch("vocabulary", self._build_shared_vocabulary)

    async def _build_shared_vocabulary(self) -> Vocabulary:
        # This runs in a task of its own, and serves every client.
        current_client_key.set(None)
        return await self._build_vocabulary()

    async def _build_vocabulary(self) -> Vocabulary:
        results = await asyncio.gather(
            self._names_cache.get("drugs", self._fetch_drug_names),
            self._names_cache.get("supplements", self._fetch_supplement_names),
            return_exceptions=True,
        )
        loaded = tuple(result for result in results if isinstance(result, _Names))
        for error in (result for result in results if isinstance(result, BaseException)):
            if not loaded or not isinstance(error, ProviderUnavailableError):
                raise error
        self._latest_vocabulary = await asyncio.to_thread(_create_vocabulary, loaded)
        return self._latest_vocabulary

    async def _fetch_drug_names(self) -> _Names:
        names = _Names()
        has_key = self._providers.settings.openfda_api_key is not None

        async def count_names(name_field: str, search: str, counts: Counter[str]) -> None:
            is_unlimited = has_key and name_field in _PRODUCT_FIELDS
            limit = _PRODUCT_TERM_LIMIT_WITH_KEY if is_unlimited else MAX_LIMIT
            for item in await self._providers.openfda.count(
                "drug/label", f"openfda.{name_field}.exact", search=search, limit=limit
            ):
                counts[item.term] += item.count

        counters = dict.fromkeys(_PRODUCT_FIELDS, names.products)
        counters["manufacturer_name"] = names.makers
        await asyncio.gather(
            *(
                count_names(name_field, search, counts)
                for name_field, counts in counters.items()
                for search in _LABEL_SEARCHES
            )
        )
        return names

    async def _fetch_supplement_names(self) -> _Names:
        pages = await asyncio.gather(
            *(
                self._providers.dsld.search(query, size=PAGE_SIZE, offset=index * PAGE_SIZE)
                for query, page_count in _SUPPLEMENT_PAGE_COUNTS.items()
                for index in range(page_count)
            )
        )
        names = _Names()
        for source in {hit.id: hit.source for page in pages for hit in page.hits}.values():
            names.makers[source.get("brandName") or ""] += 1
            names.products[source.get("fullName") or ""] += 1
            for ingredient in source.get("allIngredients") or []:
                # Ingredients add words, but are not searched and so add no records.
                names.products.setdefault(ingredient.get("name") or "", 0)
        return names


@lru_cache(maxsize=1)
def _create_vocabulary(sources: tuple[_Names, ...]) -> Vocabulary:
    merged = _Names()
    for names in sources:
        merged.products.update(names.products)
        merged.makers.update(names.makers)
    return Vocabulary(merged.products, merged.makers)
