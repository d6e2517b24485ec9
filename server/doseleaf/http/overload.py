"""Refuses requests at once when too many are in progress, which bounds memory and latency."""

from starlette.types import ASGIApp, Receive, Scope, Send

from doseleaf.errors import ServerBusyError
from doseleaf.health import HEALTH_PATH
from doseleaf.http.middleware import HttpMiddleware

RETRY_AFTER_SECONDS = 2


class OverloadMiddleware(HttpMiddleware):
    def __init__(self, app: ASGIApp, max_request_count: int) -> None:
        super().__init__(app)
        self._max_request_count = max_request_count
        self._request_count = 0

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        if self._request_count >= self._max_request_count and scope["path"] != HEALTH_PATH:
            raise ServerBusyError(
                "Too many requests are in progress.", retry_after_seconds=RETRY_AFTER_SECONDS
            )
        self._request_count += 1
        try:
            await self.app(scope, receive, send)
        finally:
            self._request_count -= 1
