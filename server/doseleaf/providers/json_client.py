"""Cached, rate-limited JSON requests to one provider."""

import asyncio
import logging
from collections.abc import Callable, Coroutine, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, TypeVar

import httpx
import orjson

from doseleaf.errors import ProviderUnavailableError
from doseleaf.http.retry_after import parse_retry_after
from doseleaf.providers.quota import ProviderQuota
from doseleaf.providers.settings import ProviderSettings
from doseleaf.providers.shared_cache import SharedCache

# httpx logs each URL at INFO level, and a URL contains the user's query and the API key.
logging.getLogger("httpx").setLevel(logging.WARNING)

# Covers an entry's key, which is at most one URL, and its bookkeeping.
CACHE_ENTRY_OVERHEAD_BYTES = 2048

JsonObject = dict[str, Any]
Parameters = Mapping[str, str | int | None]
Result = TypeVar("Result")


@dataclass(frozen=True)
class ProviderResponse:
    status_code: int
    content: bytes
    fetched_at: datetime

    def parse_json(self) -> Any:  # noqa: ANN401
        return orjson.loads(self.content)


class JsonClient:
    def __init__(
        self,
        provider_name: str,
        http_client: httpx.AsyncClient,
        quota: ProviderQuota | None,
        settings: ProviderSettings,
    ) -> None:
        self._provider_name = provider_name
        self._http_client = http_client
        self._quota = quota
        self._settings = settings
        self._cache = SharedCache[ProviderResponse](
            max_size=settings.provider_cache_bytes,
            ttl_seconds=settings.provider_cache_ttl_seconds,
            get_size=lambda response: len(response.content) + CACHE_ENTRY_OVERHEAD_BYTES,
        )

    async def get(
        self,
        path: str,
        parameters: Parameters,
        parse_response: Callable[[ProviderResponse], Result],
    ) -> Result:
        """Returns the parsed response. `parameters` with the value None are omitted.

        `parse_response` receives a 200 or 404 response. It raises KeyError, TypeError or
        ValueError for an unusable body, which is then not cached.
        """
        query = {name: value for name, value in parameters.items() if value is not None}
        validated_results: list[Result] = []

        def validate_response(response: ProviderResponse) -> None:
            validated_results.append(parse_response(response))

        def start_request() -> Coroutine[Any, Any, ProviderResponse]:
            # Acquired outside the shared task, so that a refusal reaches only this caller.
            if self._quota is not None:
                self._quota.acquire()
            return self._fetch_valid_response(path, query, validate_response)

        response = await self._cache.get((path, *query.items()), start_request)
        # The caller that started the request need not parse the response a second time.
        return validated_results[0] if validated_results else parse_response(response)

    async def aclose(self) -> None:
        self._cache.cancel_pending()
        await self._http_client.aclose()

    async def _fetch_valid_response(
        self,
        path: str,
        query: Mapping[str, str | int],
        validate_response: Callable[[ProviderResponse], None],
    ) -> ProviderResponse:
        # Causes are dropped with `from None` because their text can contain the URL.
        try:
            async with asyncio.timeout(self._settings.provider_timeout_seconds):
                response = await self._fetch_response(path, query)
        except (TimeoutError, httpx.TimeoutException):
            raise self._create_error("timed out") from None
        except (httpx.HTTPError, httpx.InvalidURL):
            raise self._create_error("could not be reached") from None
        try:
            await asyncio.to_thread(validate_response, response)
        except (KeyError, TypeError, ValueError):
            raise self._create_error("sent an unusable response body") from None
        return response

    async def _fetch_response(self, path: str, query: Mapping[str, str | int]) -> ProviderResponse:
        async with self._http_client.stream("GET", path, params=query) as response:
            if response.status_code not in (httpx.codes.OK, httpx.codes.NOT_FOUND):
                raise self._create_error(
                    f"responded with status {response.status_code}", parse_retry_after(response)
                )
            content = bytearray()
            async for chunk in response.aiter_bytes():
                content += chunk
                if len(content) > self._settings.provider_max_response_bytes:
                    raise self._create_error("sent more than PROVIDER_MAX_RESPONSE_BYTES")
        return ProviderResponse(response.status_code, bytes(content), datetime.now(UTC))

    def _create_error(
        self, description: str, retry_after_seconds: int | None = None
    ) -> ProviderUnavailableError:
        return ProviderUnavailableError(
            f"{self._provider_name} {description}.", retry_after_seconds=retry_after_seconds
        )


def require_objects(value: object) -> list[JsonObject]:
    if not isinstance(value, list) or not all(isinstance(item, dict) for item in value):
        raise TypeError("value must be a list of JSON objects")
    return value
