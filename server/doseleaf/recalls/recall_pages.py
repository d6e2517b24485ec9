"""Fetches every page of an enforcement search and says whether the result is complete."""

import asyncio
from dataclasses import dataclass, field
from datetime import date

import orjson

from doseleaf.errors import ProviderUnavailableError
from doseleaf.providers.openfda import MAX_LIMIT, OpenFdaClient, OpenFdaEndpoint, OpenFdaPage
from doseleaf.recalls.recall_record import RecallRecord
from doseleaf.recalls.schemas import NotCheckedReason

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
                return await openfda.search(endpoint, search, limit=MAX_LIMIT, skip=skip)
        except (ProviderUnavailableError, TimeoutError):
            return None

    first_page = await fetch_page(0)
    if first_page is None:
        return RecallSet(failure="providerUnavailable")
    page_size = len(first_page.records) or MAX_LIMIT
    skips = range(page_size, min(first_page.total, page_size * MAX_PAGE_COUNT), page_size)
    # The first page is parsed while the later ones are in transit.
    later_pages, records = await asyncio.gather(
        asyncio.gather(*map(fetch_page, skips)), asyncio.to_thread(_parse_records, [first_page])
    )
    received_pages = list(filter(None, later_pages))
    records |= await asyncio.to_thread(_parse_records, received_pages)

    is_complete = all(page.total == len(records) for page in (first_page, *received_pages))
    return RecallSet(
        records=list(records.values()),
        data_date=first_page.last_updated,
        failure=None if is_complete else "incompleteData",
    )


def _parse_records(pages: list[OpenFdaPage]) -> dict[bytes, RecallRecord]:
    """Keyed by content, because a record repeats if FDA updates its data during the download."""
    return {orjson.dumps(record): RecallRecord(record) for page in pages for record in page.records}
