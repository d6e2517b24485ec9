"""Client of NIH's Dietary Supplement Label Database (DSLD), version 9."""

from dataclasses import dataclass
from datetime import datetime

from doseleaf.providers.json_client import JsonClient, JsonObject, Parameters, ProviderResponse
from doseleaf.providers.record_shapes import DsldHitShape, DsldLabelShape, select_valid_records

ON_AND_OFF_MARKET_STATUS = 2
# A hit lists every ingredient, so the default page of 1,000 hits is several megabytes.
PAGE_SIZE = 200


@dataclass(frozen=True)
class DsldHit:
    id: str
    source: JsonObject
    """The hit's `_source`, which has no `upcSku` and no `statements`."""

    @property
    def entry_date(self) -> str:
        """YYYY-MM-DD, or empty."""
        return self.source.get("entryDate") or ""

    @property
    def package_sizes(self) -> list[str]:
        sizes = (contents.get("display") for contents in self.source.get("netContents") or [])
        return list(filter(None, sizes))

    @property
    def is_off_market(self) -> bool:
        # Clients have recorded this flag both as a number and as a string.
        return self.source.get("offMarket") in (1, "1")


@dataclass(frozen=True)
class DsldPage:
    hits: list[DsldHit]
    total: int


@dataclass(frozen=True)
class DsldLabel:
    record: JsonObject
    fetched_at: datetime


class DsldClient:
    def __init__(self, json_client: JsonClient) -> None:
        self._json_client = json_client

    async def search(self, query: str, *, size: int, offset: int = 0) -> DsldPage:
        """Searches every label field. Unquoted words in `query` match broadly."""
        parameters: Parameters = {
            "q": query,
            "size": size,
            "from": offset or None,
            "status": ON_AND_OFF_MARKET_STATUS,
        }
        return await self._json_client.get("/search-filter", parameters, _parse_page)

    async def get_label(self, label_id: str | int) -> DsldLabel | None:
        """Returns None if DSLD has no label with `label_id`."""
        return await self._json_client.get(f"/label/{int(label_id)}", {}, _parse_label)

    async def aclose(self) -> None:
        await self._json_client.aclose()


def _parse_page(response: ProviderResponse) -> DsldPage:
    body = response.parse_json()
    hits = select_valid_records(body["hits"], DsldHitShape)
    return DsldPage(
        hits=[DsldHit(str(int(hit["_id"])), dict(hit["_source"])) for hit in hits],
        total=int(body["stats"]["count"]) if hits else 0,
    )


def _parse_label(response: ProviderResponse) -> DsldLabel | None:
    # An unknown id gives a 404 or an empty 200. A gateway's HTML page raises here.
    body = response.parse_json()
    if response.status_code == 404 or not body:
        return None
    DsldLabelShape.model_validate(body)
    return DsldLabel(body, response.fetched_at)
