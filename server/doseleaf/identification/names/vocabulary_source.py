"""Builds the vocabulary from the providers' most frequent names, and caches it."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from functools import lru_cache

from doseleaf.errors import ProviderUnavailableError
from doseleaf.identification.names.drug_directory import MAX_PAGE_SIZE, OTC_LABEL_SEARCH
from doseleaf.identification.names.vocabulary import Vocabulary
from doseleaf.providers.clients import Providers
from doseleaf.providers.quota import current_client_key
from doseleaf.providers.shared_cache import SharedCache

_PROVIDER_TTL_SECONDS = 24 * 3600
# A provider that failed is asked again after this time.
_VOCABULARY_TTL_SECONDS = 60

# A count returns at most 1,000 terms, so OTC and other labels are counted separately.
_LABEL_SEARCHES = (OTC_LABEL_SEARCH, f"NOT {OTC_LABEL_SEARCH}")
_PRODUCT_FIELDS = ("brand_name", "generic_name", "substance_name")
# DSLD has no counts. Most brands sell these products, so their hits name most brands.
_SUPPLEMENT_SAMPLE_SIZES = {
    "*": MAX_PAGE_SIZE,
    "multivitamin": 200,
    "vitamin d3": 200,
    "fish oil": 200,
    "probiotic": 200,
    "melatonin": 200,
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

    async def get_vocabulary(self) -> Vocabulary:
        """Raise ProviderUnavailableError if both providers fail."""
        return await self._vocabulary_cache.get("vocabulary", self._build_vocabulary)

    async def _build_vocabulary(self) -> Vocabulary:
        # This runs in a task of its own, and serves every client.
        current_client_key.set(None)
        results = await asyncio.gather(
            self._names_cache.get("drugs", self._fetch_drug_names),
            self._names_cache.get("supplements", self._fetch_supplement_names),
            return_exceptions=True,
        )
        loaded = tuple(result for result in results if isinstance(result, _Names))
        for error in (result for result in results if isinstance(result, BaseException)):
            if not loaded or not isinstance(error, ProviderUnavailableError):
                raise error
        return await asyncio.to_thread(_create_vocabulary, loaded)

    async def _fetch_drug_names(self) -> _Names:
        names = _Names()

        async def count_names(name_field: str, search: str, counts: Counter[str]) -> None:
            for item in await self._providers.openfda.count(
                "drug/label", f"openfda.{name_field}.exact", search=search, limit=MAX_PAGE_SIZE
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
                self._providers.dsld.search(query, size=size)
                for query, size in _SUPPLEMENT_SAMPLE_SIZES.items()
            )
        )
        names = _Names()
        for source in {hit.id: hit.source for page in pages for hit in page.hits}.values():
            names.makers[source.get("brandName") or ""] += 1
            names.products[source.get("fullName") or ""] += 1
            for ingredient in source.get("allIngredients") or []:
                # Ingredients add words, but are not searched and so add no records.
                names.products[ingredient.get("name") or ""] += 0
        return names


@lru_cache(maxsize=1)
def _create_vocabulary(sources: tuple[_Names, ...]) -> Vocabulary:
    merged = _Names()
    for names in sources:
        merged.products.update(names.products)
        merged.makers.update(names.makers)
    return Vocabulary(merged.products, merged.makers)
