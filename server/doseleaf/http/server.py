"""Serves an application with uvicorn."""

import gc
import sys

import uvicorn
from fastapi import FastAPI

from doseleaf.http.settings import HttpSettings

SHUTDOWN_TIMEOUT_SECONDS = 10
# Longer than a load balancer's usual 60 s, so that it never reuses a connection that is closing.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# The event loop releases the GIL several times per request, and each time waits this long for a
# busy worker thread to return it. Python's default is 5 ms.
GIL_SWITCH_INTERVAL_SECONDS = 0.0005


def run_server(app: FastAPI, settings: HttpSettings) -> None:
    sys.setswitchinterval(GIL_SWITCH_INTERVAL_SECONDS)
    # A full collection blocks every thread, so it skips the modules and models that are loaded.
    gc.freeze()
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
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
