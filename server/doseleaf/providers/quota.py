"""Keeps uncached requests under a provider's quota, and each client under its share of it."""

import math
import time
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
    def __init__(self, rates: list[Rate], client_share: float) -> None:
        self._bucket = InMemoryBucket(rates)
        self._client_rates = [
            Rate(math.ceil(rate.limit * client_share), rate.interval) for rate in rates
        ]
        self._client_buckets: TTLCache[str, InMemoryBucket] = TTLCache(
            MAX_TRACKED_CLIENT_COUNT, ttl=max(rate.interval for rate in rates) / 1000
        )

    def acquire(self) -> None:
        """Count one request, or raise without waiting. A refused request is not counted."""
        item = RateItem("request", int(time.monotonic() * 1000))
        client_key = current_client_key.get()
        client_bucket = None if client_key is None else self._get_client_bucket(client_key)
        if client_bucket is not None and (wait_seconds := _add_item(client_bucket, item)):
            raise ClientQuotaError(
                "This client has used its share of the provider quota.",
                retry_after_seconds=wait_seconds,
            )
        if wait_seconds := _add_item(self._bucket, item):
            if client_bucket is not None:
                client_bucket.items.pop()
            raise ProviderQuotaError(
                "The provider quota is exhausted.", retry_after_seconds=wait_seconds
            )

    def _get_client_bucket(self, client_key: str) -> InMemoryBucket:
        bucket: InMemoryBucket | None = self._client_buckets.get(client_key)
        if bucket is None:
            bucket = InMemoryBucket(self._client_rates)
        # Reinserting restarts the entry's TTL.
        self._client_buckets[client_key] = bucket
        return bucket


def _add_item(bucket: InMemoryBucket, item: RateItem) -> int:
    """Return 0 if `bucket` accepts `item`, otherwise the seconds until it would."""
    bucket.leak(item.timestamp)
    if bucket.put(item):
        return 0
    wait_milliseconds = bucket.waiting(item)
    assert isinstance(wait_milliseconds, int)
    return max(1, math.ceil(wait_milliseconds / 1000))
