"""Limits each client's request rate, and names the client for the providers' quota."""

import hashlib
import ipaddress
import math
import secrets
import time
from collections.abc import Callable

from cachetools import TTLCache
from starlette.types import ASGIApp, Receive, Scope, Send

from doseleaf.errors import RateLimitedError
from doseleaf.health import HEALTH_PATH
from doseleaf.http.middleware import HttpMiddleware
from doseleaf.providers.quota import current_client_key

MAX_TRACKED_CLIENT_COUNT = 100_000
WINDOW_SECONDS = 60
IPV6_PREFIX_BYTE_COUNT = 8


class RateLimiter:
    """A token bucket per client. A bucket that is idle for a minute is full, so it is dropped."""

    def __init__(
        self,
        limit_per_minute: int,
        *,
        timer: Callable[[], float] = time.monotonic,
        max_client_count: int = MAX_TRACKED_CLIENT_COUNT,
    ) -> None:
        self._capacity = limit_per_minute
        self._tokens_per_second = limit_per_minute / WINDOW_SECONDS
        self._timer = timer
        self._buckets: TTLCache[str, tuple[float, float]] = TTLCache(
            max_client_count, ttl=WINDOW_SECONDS, timer=timer
        )

    def count_request(self, client_key: str) -> None:
        """Raises `RateLimitedError` if the client is over its limit. That does not count."""
        now = self._timer()
        token_count, counted_at = self._buckets.get(client_key, (self._capacity, now))
        token_count += (now - counted_at) * self._tokens_per_second
        if token_count < 1:
            raise RateLimitedError(
                f"A client can send {self._capacity} requests per minute.",
                retry_after_seconds=math.ceil((1 - token_count) / self._tokens_per_second),
            )
        self._buckets[client_key] = (min(token_count, self._capacity) - 1, now)


class RateLimitMiddleware(HttpMiddleware):
    def __init__(self, app: ASGIApp, limit_per_minute: int) -> None:
        super().__init__(app)
        self._limiter = RateLimiter(limit_per_minute)
        self._salt = secrets.token_bytes(16)

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        host = scope["client"][0] if scope.get("client") else ""
        client_key = hashlib.blake2b(_get_network(host), key=self._salt, digest_size=12).hexdigest()
        if scope["path"] != HEALTH_PATH:
            self._limiter.count_request(client_key)
        context_token = current_client_key.set(client_key)
        try:
            await self.app(scope, receive, send)
        finally:
            current_client_key.reset(context_token)


def _get_network(host: str) -> bytes:
    """One IPv6 subscriber owns a whole /64, so its addresses count as one client."""
    try:
        address = ipaddress.ip_address(host)
    except ValueError:
        return host.encode()
    if isinstance(address, ipaddress.IPv4Address):
        return address.packed
    if address.ipv4_mapped:
        return address.ipv4_mapped.packed
    return address.packed[:IPV6_PREFIX_BYTE_COUNT]
