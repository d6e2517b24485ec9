"""Receives the multipart field `photo` in memory, within size, time and memory limits."""

import asyncio
from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from doseleaf.errors import InvalidRequestError, ServerBusyError
from doseleaf.http.input_guard import RequestTimeoutError
from doseleaf.text_reading.errors import PhotoTooLargeError
from doseleaf.text_reading.worker_pool import RETRY_AFTER_SECONDS

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_BODY_BYTES = MAX_PHOTO_BYTES + 16 * 1024
MAX_BUFFERED_BYTES = 128 * 1024 * 1024
UPLOAD_TIMEOUT_SECONDS = 60
TOO_LARGE_MESSAGE = f"The photo is larger than {MAX_PHOTO_BYTES} bytes."


class InMemoryMultiPartParser(MultiPartParser):
    # Starlette moves a file to disk once it exceeds this size.
    spool_max_size = MAX_BODY_BYTES


class PhotoUploads:
    """Limits the bytes that all requests in progress hold to `max_buffered_bytes`."""

    def __init__(self, max_buffered_bytes: int = MAX_BUFFERED_BYTES) -> None:
        self._available_bytes = max_buffered_bytes

    @asynccontextmanager
    async def receive_photo(self, request: Request) -> AsyncIterator[bytes]:
        received_bytes = 0

        async def stream_body() -> AsyncGenerator[bytes, None]:
            nonlocal received_bytes
            async for chunk in request.stream():
                received_bytes += len(chunk)
                self._available_bytes -= len(chunk)
                if received_bytes > MAX_BODY_BYTES:
                    raise PhotoTooLargeError(TOO_LARGE_MESSAGE)
                if self._available_bytes < 0:
                    raise ServerBusyError(
                        "Too many photos are in progress.", retry_after_seconds=RETRY_AFTER_SECONDS
                    )
                yield chunk

        try:
            yield await _parse_photo_field(request, stream_body())
        finally:
            self._available_bytes += received_bytes


async def _parse_photo_field(request: Request, body: AsyncGenerator[bytes, None]) -> bytes:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise InvalidRequestError("Content-Type must be multipart/form-data.")
    parser = InMemoryMultiPartParser(request.headers, body, max_files=1, max_fields=8)
    try:
        async with asyncio.timeout(UPLOAD_TIMEOUT_SECONDS):
            form = await parser.parse()
    except (MultiPartException, FormParserError) as error:
        raise InvalidRequestError("The multipart body is malformed.") from error
    except (ClientDisconnect, TimeoutError) as error:
        raise RequestTimeoutError("The photo did not arrive completely.") from error
    try:
        field = form.get("photo")
        if not isinstance(field, UploadFile):
            raise InvalidRequestError("The multipart body has no file in the field `photo`.")
        photo = await field.read()
    finally:
        await form.close()
    if len(photo) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(TOO_LARGE_MESSAGE)
    return photo
