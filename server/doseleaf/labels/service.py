"""Fetches official labels and caches them in parsed form."""

import asyncio
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime

from doseleaf.errors import ApiError, ProviderUnavailableError
from doseleaf.labels.drugs.parser import parse_drug_label
from doseleaf.labels.identity import LabelIdentity, get_label_identity, read_drug_identity
from doseleaf.labels.schemas import LabelRecord, LabelReference
from doseleaf.labels.supplements.parser import parse_supplement_label
from doseleaf.providers.clients import Providers
from doseleaf.providers.json_client import JsonObject
from doseleaf.providers.openfda import OpenFdaPage
from doseleaf.providers.openfda_query import match_any_phrase
from doseleaf.providers.shared_cache import SharedCache

# An upper estimate of a parsed label's memory use relative to the length of its JSON.
MEMORY_BYTES_PER_JSON_CHARACTER = 4

_ID_PATTERNS = {
    "drugLabel": re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"),
    "supplementLabel": re.compile(r"[1-9][0-9]{0,9}"),
}


class LabelNotFoundError(ApiError):
    status_code = 404
    code = "labelNotFound"


class LabelService:
    """Returned records are shared between requests and must not be modified."""

    def __init__(self, providers: Providers) -> None:
        self._providers = providers
        self._cache = SharedCache[LabelRecord](
            max_size=providers.settings.provider_cache_bytes,
            ttl_seconds=providers.settings.provider_cache_ttl_seconds,
            get_size=lambda label: len(label.model_dump_json()) * MEMORY_BYTES_PER_JSON_CHARACTER,
        )

    async def get_label(self, reference: LabelReference) -> LabelRecord:
        label_id = reference.id.lower()
        if not _ID_PATTERNS[reference.source].fullmatch(label_id):
            raise LabelNotFoundError(f"id is not a valid {reference.source} id.")
        label = self._cache.get_cached((reference.source, label_id))
        if label is None and reference.source == "drugLabel":
            label = await self._fetch_drug_label(label_id)
        elif label is None:
            label = await self._fetch_supplement_label(label_id)
        if label is None:
            raise LabelNotFoundError("The provider has no label with this id.")
        return label

    async def get_drug_identities(self, set_ids: list[str]) -> dict[str, LabelIdentity]:
        """Fetches the uncached labels in one request. An id that has no label is omitted."""
        identities = {
            set_id.lower(): get_label_identity(label)
            for set_id in set_ids
            if (label := self._cache.get_cached(("drugLabel", set_id.lower())))
        }
        valid_ids = set(filter(_ID_PATTERNS["drugLabel"].fullmatch, map(str.lower, set_ids)))
        if uncached_ids := sorted(valid_ids - identities.keys()):
            page = await self._search_drug_labels(uncached_ids)
            with _report_malformed_label():
                for record in page.records:
                    identities[record["set_id"].lower()] = read_drug_identity(record)
        return {key: identities[key.lower()] for key in set_ids if key.lower() in identities}

    async def parse_drug_record(self, record: JsonObject, fetched_at: datetime) -> LabelRecord:
        """Parses a record that a search returned, so that `get_label` need not fetch it again."""
        return await self._cache.get(
            ("drugLabel", record["set_id"].lower()),
            lambda: _parse_in_thread(parse_drug_label, record, fetched_at),
        )

    async def _search_drug_labels(self, set_ids: list[str]) -> OpenFdaPage:
        return await self._providers.openfda.search(
            "drug/label", match_any_phrase("set_id", set_ids), limit=len(set_ids)
        )

    async def _fetch_drug_label(self, set_id: str) -> LabelRecord | None:
        page = await self._search_drug_labels([set_id])
        for record in page.records:
            if record.get("set_id", "").lower() == set_id:
                return await self.parse_drug_record(record, page.fetched_at)
        return None

    async def _fetch_supplement_label(self, label_id: str) -> LabelRecord | None:
        dsld_label = await self._providers.dsld.get_label(label_id)
        if dsld_label is None:
            return None
        return await self._cache.get(
            ("supplementLabel", label_id),
            lambda: _parse_in_thread(
                parse_supplement_label, dsld_label.record, dsld_label.fetched_at
            ),
        )


async def _parse_in_thread(
    parse: Callable[[JsonObject, datetime], LabelRecord], record: JsonObject, fetched_at: datetime
) -> LabelRecord:
    with _report_malformed_label():
        return await asyncio.to_thread(parse, record, fetched_at)


@contextmanager
def _report_malformed_label() -> Iterator[None]:
    try:
        yield
    except (AttributeError, KeyError, TypeError, ValueError) as error:
        raise ProviderUnavailableError("The provider sent a malformed label.") from error
