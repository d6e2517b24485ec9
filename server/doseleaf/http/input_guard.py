"""Refuses paths and JSON bodies that are too large, too slow or unsafe to process."""

import asyncio

import orjson
from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from doseleaf.errors import ApiError, InvalidRequestError, PayloadTooLargeError
from doseleaf.http.middleware import HttpMiddleware

MAX_JSON_BYTES = 256 * 1024
MAX_JSON_DEPTH = 8
# This route streams its multipart body and applies its own size and time limits.
PHOTO_PATH = "/v1/identifications/photo"


class RequestTimeoutError(ApiError):
    status_code = 408
    code = "requestTimeout"


class InputGuardMiddleware(HttpMiddleware):
    def __init__(self, app: ASGIApp, body_timeout_seconds: float) -> None:
        super().__init__(app)
        self._body_timeout_seconds = body_timeout_seconds

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        _check_text(scope["path"])
        if scope["path"] == PHOTO_PATH:
            await self.app(scope, receive, send)
            return
        body = await self._read_body(Request(scope, receive))
        if body:
            _check_json(body)
        unread_messages: list[Message] = [{"type": "http.request", "body": body}]

        async def replay_body() -> Message:
            return unread_messages.pop() if unread_messages else await receive()

        await self.app(scope, replay_body, send)

    async def _read_body(self, request: Request) -> bytes:
        """Counts the bytes received, since a chunked body has no Content-Length."""
        body = bytearray()
        try:
            async with asyncio.timeout(self._body_timeout_seconds):
                async for chunk in request.stream():
                    body += chunk
                    if len(body) > MAX_JSON_BYTES:
                        raise PayloadTooLargeError(f"The body exceeds {MAX_JSON_BYTES} bytes.")
        except (TimeoutError, ClientDisconnect) as error:
            raise RequestTimeoutError("The body did not arrive completely.") from error
        return bytes(body)


def _check_json(body: bytes) -> None:
    try:
        # Unlike the standard parser, orjson rejects lone surrogates, NaN and Infinity.
        document = orjson.loads(body)
    except orjson.JSONDecodeError as error:
        raise InvalidRequestError("The body is not valid JSON in UTF-8.") from error
    _check_value(document, depth=0)


def _check_value(value: object, *, depth: int) -> None:
    if isinstance(value, str):
        _check_text(value)
    elif isinstance(value, dict | list):
        if depth == MAX_JSON_DEPTH:
            raise InvalidRequestError(f"The body is nested deeper than {MAX_JSON_DEPTH} levels.")
        for child in value.values() if isinstance(value, dict) else value:
            _check_value(child, depth=depth + 1)


def _check_text(text: str) -> None:
    if "\0" in text:
        raise InvalidRequestError("Text must not contain the NUL character.")
