"""Serves an application with uvicorn."""

import uvicorn
from fastapi import FastAPI

from doseleaf.http.settings import HttpSettings

SHUTDOWN_TIMEOUT_SECONDS = 10


def run_server(app: FastAPI, settings: HttpSettings) -> None:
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
