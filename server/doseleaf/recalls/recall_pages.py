"""Fetches every page of an enforcement search and says whether the result is complete."""

import asyncio
from dataclasses import dataclass, field
from datetime import date

import orjson

from doseleaf.errors import ProviderUnavailableError
from doseleaf.providers.json_client import JsonObject
from doseleaf.providers.openfda import OpenFdaClient, OpenFdaEndpoint, OpenFdaPage
from doseleaf.recalls.recall_record import RecallRecord
from doseleaf.recalls.schemas import NotCheckedReason

ENFORCEMENT_ENDPOINTS: tuple[OpenFdaEndpoint, ...] = ("drug/enforcement", "food/enforcement")
PAGE_SIZE = 1000
MAX_PAGE_COUNT = 20


@dataclass(frozen=True)
class RecallSet:
    records: list[RecallRecord] = field(default_factory=list)
    data_date: date | None = None
    failure: NotCheckedReason | None = None
    """Set if `records` can lack a recall that matches the search."""


async def fetch_recall_set(
    openfda: OpenFdaClient, endpoint: OpenFdaEndpoint, search: str, *, deadline: float
) -> RecallSet:
    """`deadline` is a time on the event loop's clock. Pages that arrive before it are kept."""

    async def fetch_page(skip: int) -> OpenFdaPage | None:
        try:
            async with asyncio.timeout_at(deadline):
                return await openfda.search(endpoint, search, limit=PAGE_SIZE, skip=skip)
        except (ProviderUnavailableError, TimeoutError):
            return None

    first_page = await fetch_page(0)
    if first_page is None:
        return RecallSet(failure="providerUnavailable")
    page_size = len(first_page.records) or PAGE_SIZE
    skips = range(page_size, min(first_page.total, page_size * MAX_PAGE_COUNT), page_size)
    pages = [first_page, *filter(None, await asyncio.gather(*map(fetch_page, skips)))]

    # Records shift between pages if FDA updates its data during the download.
    records = {orjson.dumps(record): record for page in pages for record in page.records}
    is_complete = all(page.total == len(records) for page in pages)
    return RecallSet(
        records=await asyncio.to_thread(_parse_records, list(records.values())),
        data_date=first_page.last_updated,
        failure=None if is_complete else "incompleteData",
    )


def _parse_records(records: list[JsonObject]) -> list[RecallRecord]:
    return [RecallRecord(record) for record in records]
