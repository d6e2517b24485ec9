"""Client of the openFDA API. Build `search` values with `openfda_query`."""

from dataclasses import dataclass
from datetime import date, datetime
from functools import partial
from typing import Literal

from doseleaf.providers.json_client import (
    JsonClient,
    JsonObject,
    Parameters,
    ProviderResponse,
    require_objects,
)
from doseleaf.providers.record_shapes import (
    DrugLabelShape,
    NdcRecordShape,
    OpenFdaRecordShape,
    select_valid_records,
)

OpenFdaEndpoint = Literal["drug/label", "drug/ndc", "drug/enforcement", "food/enforcement"]

# The documented maximum of 1,000 gets a 403 API_KEY_MISSING unless the request has an API key.
MAX_LIMIT = 999

_RECORD_SHAPES: dict[OpenFdaEndpoint, type[OpenFdaRecordShape]] = {
    "drug/label": DrugLabelShape,
    "drug/ndc": NdcRecordShape,
    "drug/enforcement": OpenFdaRecordShape,
    "food/enforcement": OpenFdaRecordShape,
}


@dataclass(frozen=True)
class OpenFdaPage:
    records: list[JsonObject]
    total: int
    last_updated: date | None
    """None when nothing matched, because openFDA then sends no metadata."""
    fetched_at: datetime


@dataclass(frozen=True)
class TermCount:
    term: str
    count: int


class OpenFdaClient:
    def __init__(self, json_client: JsonClient) -> None:
        self._json_client = json_client

    async def search(
        self,
        endpoint: OpenFdaEndpoint,
        search: str,
        *,
        limit: int,
        skip: int = 0,
        sort: str | None = None,
    ) -> OpenFdaPage:
        # The enforcement endpoints append " AND product_type:..." without adding parentheses.
        parameters: Parameters = {
            "search": f"({search})",
            "limit": limit,
            "skip": skip or None,
            "sort": sort,
        }
        parse_page = partial(_parse_page, shape=_RECORD_SHAPES[endpoint])
        return await self._json_client.get(f"/{endpoint}.json", parameters, parse_page)

    async def count(
        self, endpoint: OpenFdaEndpoint, field: str, *, search: str | None = None, limit: int
    ) -> list[TermCount]:
        """Returns the most frequent values of `field`; a `.exact` field counts whole values."""
        parameters: Parameters = {
            "search": search and f"({search})",
            "count": field,
            "limit": limit,
        }
        return await self._json_client.get(f"/{endpoint}.json", parameters, _parse_counts)

    async def aclose(self) -> None:
        await self._json_client.aclose()


def _is_no_match(response: ProviderResponse) -> bool:
    if response.status_code != 404:
        return False
    if response.parse_json()["error"]["code"] != "NOT_FOUND":
        raise ValueError("a 404 response must have the error code NOT_FOUND")
    return True


def _parse_page(response: ProviderResponse, shape: type[OpenFdaRecordShape]) -> OpenFdaPage:
    if _is_no_match(response):
        return OpenFdaPage([], 0, None, response.fetched_at)
    body = response.parse_json()
    return OpenFdaPage(
        records=select_valid_records(body["results"], shape),
        total=int(body["meta"]["results"]["total"]),
        last_updated=date.fromisoformat(body["meta"]["last_updated"]),
        fetched_at=response.fetched_at,
    )


def _parse_counts(response: ProviderResponse) -> list[TermCount]:
    if _is_no_match(response):
        return []
    results = require_objects(response.parse_json()["results"])
    return [TermCount(str(item["term"]), int(item["count"])) for item in results if item["term"]]
