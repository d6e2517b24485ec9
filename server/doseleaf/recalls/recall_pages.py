"""Fetches every page of an enforcement search and says whether the result is complete."""

import asyncio
import math
from dataclasses import dataclass, field
from datetime import date

import orjson

from doseleaf.errors import ProviderUnavailableError
from doseleaf.providers.json_client import JsonObject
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
    openfda: OpenFdaClient,
    endpoint: OpenFdaEndpoint,
    search: str,
    *,
    deadline: float,
    expected_page_count: int = 1,
) -> RecallSet:
    """`deadline` is a time on the event loop's clock. Pages that arrive before it are kept.

    The first `expected_page_count` pages are requested together, before the total is known.
    """

    async def fetch_page(index: int) -> OpenFdaPage | None:
        try:
            async with asyncio.timeout_at(deadline):
                skip = index * MAX_LIMIT
                return await openfda.search(endpoint, search, limit=MAX_LIMIT, skip=skip)
        except (ProviderUnavailableError, TimeoutError):
            return None

    first_page, *later_pages = await asyncio.gather(*map(fetch_page, range(expected_page_count)))
    if first_page is None:
        return RecallSet(failure="providerUnavailable")
    page_count = min(math.ceil(first_page.total / MAX_LIMIT), MAX_PAGE_COUNT)
    later_pages += await asyncio.gather(*map(fetch_page, range(expected_page_count, page_count)))
    # A page past the end has no records and no total.
    pages = [first_page, *(page for page in later_pages if page and page.records)]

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
