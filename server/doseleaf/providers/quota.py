"""Keeps uncached requests under a provider's quota, and each client under its share of it."""

import math
import time
from collections.abc import Callable
from contextvars import ContextVar

from cachetools import TTLCache
from pyrate_limiter import InMemoryBucket, Rate, RateItem

from doseleaf.errors import ProviderUnavailableError, RateLimitedError, ServerBusyError

MAX_TRACKED_CLIENT_COUNT = 50_000

current_client_key: ContextVar[str | None] = ContextVar("current_client_key", default=None)
"""An opaque identifier of the requesting client. None marks the server's own requests."""


class ProviderQuotaError(ProviderUnavailableError):
    status_code = ServerBusyError.status_code
    code = ServerBusyError.code


class ClientQuotaError(ProviderUnavailableError):
    status_code = RateLimitedError.status_code
    code = RateLimitedError.code


class ProviderQuota:
    def __init__(
        self, rates: list[Rate], client_share: float, get_time: Callable[[], float] = time.monotonic
    ) -> None:
        self._get_time = get_time
        # One bucket per rate: a bucket with several rates restricts how their limits relate.
        self._buckets = [InMemoryBucket([rate]) for rate in rates]
        self._client_rates = [
            Rate(math.ceil(rate.limit * client_share), rate.interval) for rate in rates
        ]
        self._buckets_by_client: TTLCache[str, list[InMemoryBucket]] = TTLCache(
            MAX_TRACKED_CLIENT_COUNT,
            ttl=max(rate.interval for rate in rates) / 1000,
            timer=get_time,
        )

    def acquire(self) -> None:
        """Counts one request, or raises without waiting. A refused request is not counted."""
        now_ms = int(self._get_time() * 1000)
        client_buckets = self._get_client_buckets()
        if wait_seconds := _get_wait_seconds(client_buckets, now_ms):
            raise ClientQuotaError(
                "This client has used its share of the provider quota.",
                retry_after_seconds=wait_seconds,
            )
        if wait_seconds := _get_wait_seconds(self._buckets, now_ms):
            raise ProviderQuotaError(
                "The provider quota is exhausted.", retry_after_seconds=wait_seconds
            )
        item = RateItem("request", now_ms)
        for bucket in client_buckets + self._buckets:
            bucket.put(item)

    def _get_client_buckets(self) -> list[InMemoryBucket]:
        client_key = current_client_key.get()
        if client_key is None:
            return []
        buckets: list[InMemoryBucket] = self._buckets_by_client.get(client_key) or [
            InMemoryBucket([rate]) for rate in self._client_rates
        ]
        # Reinserting restarts the entry's TTL.
        self._buckets_by_client[client_key] = buckets
        return buckets


def _get_wait_seconds(buckets: list[InMemoryBucket], now_ms: int) -> int:
    """Returns the seconds until each of `buckets` accepts a request; 0 if all do now."""
    wait_ms = 0
    for bucket in buckets:
        bucket.leak(now_ms)
        [rate] = bucket.rates
        if blocking_item := bucket.peek(rate.limit - 1):
            wait_ms = max(wait_ms, blocking_item.timestamp + rate.interval + 1 - now_ms)
    return math.ceil(wait_ms / 1000)
