"""Applies the HTTP policies to an application."""

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from doseleaf.http.input_guard import InputGuardMiddleware
from doseleaf.http.overload import OverloadMiddleware
from doseleaf.http.rate_limit import RateLimitMiddleware
from doseleaf.http.request_log import RequestLogMiddleware
from doseleaf.http.settings import HttpSettings

GZIP_MINIMUM_BYTES = 1024
GZIP_LEVEL = 4


def add_http_policies(app: FastAPI, settings: HttpSettings) -> None:
    """A request passes through these from the last to the first."""
    app.add_middleware(GZipMiddleware, minimum_size=GZIP_MINIMUM_BYTES, compresslevel=GZIP_LEVEL)
    app.add_middleware(InputGuardMiddleware, body_timeout_seconds=settings.body_timeout_seconds)
    app.add_middleware(OverloadMiddleware, max_request_count=settings.max_concurrent_requests)
    app.add_middleware(RateLimitMiddleware, limit_per_minute=settings.rate_limit_per_minute)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    app.add_middleware(RequestLogMiddleware)
