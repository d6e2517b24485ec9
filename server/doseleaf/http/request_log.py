"""Logs each request's route template, status and duration, and reports unexpected errors."""

import logging
import time

from starlette.types import Message, Receive, Scope, Send

from doseleaf.errors import ApiError
from doseleaf.http.error_responses import create_error_response
from doseleaf.http.middleware import HttpMiddleware

logger = logging.getLogger(__name__)


class RequestLogMiddleware(HttpMiddleware):
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception:
            logger.exception("Unexpected error")
            if status_code is None:
                response = create_error_response(ApiError("The server failed unexpectedly."))
                await response(scope, receive, send_and_record_status)
        duration_ms = (time.perf_counter() - started_at) * 1000
        # A request that was refused before routing has no template.
        template = scope["route"].path if "route" in scope else "-"
        logger.info("%s %s %s %.0f ms", scope["method"], template, status_code or "-", duration_ms)
