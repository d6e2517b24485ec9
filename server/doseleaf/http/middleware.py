"""The base class of the HTTP policies."""

from abc import ABC, abstractmethod

from starlette.types import ASGIApp, Receive, Scope, Send

from doseleaf.errors import ApiError
from doseleaf.http.error_responses import create_error_response


class HttpMiddleware(ABC):
    """Pure ASGI middleware for HTTP requests. It refuses one by raising an `ApiError`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        try:
            await self.handle_request(scope, receive, send)
        except ApiError as error:
            await create_error_response(error)(scope, receive, send)

    @abstractmethod
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None: ...
