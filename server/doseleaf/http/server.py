"""Serves an application with uvicorn."""

import sys

import uvicorn
from fastapi import FastAPI

from doseleaf.http.settings import HttpSettings

SHUTDOWN_TIMEOUT_SECONDS = 10
# The event loop releases the GIL several times per request, and each time waits this long for a
# busy worker thread to return it. Python's default is 5 ms.
GIL_SWITCH_INTERVAL_SECONDS = 0.0005


def run_server(app: FastAPI, settings: HttpSettings) -> None:
    sys.setswitchinterval(GIL_SWITCH_INTERVAL_SECONDS)
    uvicorn.run(
        app,
        host=settings.host,
        port=settings.port,
        # uvicorn's access log holds client addresses and label ids.
        access_log=False,
        log_config=None,
        # The application applies TRUSTED_PROXIES itself.
        proxy_headers=False,
        server_header=False,
        ws="none",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
