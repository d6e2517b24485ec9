"""The routes and their OpenAPI description, without any service behind them."""

from fastapi import FastAPI
from starlette.types import Lifespan

from doseleaf import health
from doseleaf.assistant import router as assistant_router
from doseleaf.errors import ErrorResponse
from doseleaf.http.error_responses import add_error_handlers
from doseleaf.identification import barcode_router, name_router, photo_router
from doseleaf.labels import router as label_router
from doseleaf.recalls import router as recall_router
from doseleaf.reminders import router as reminder_router

ROUTERS = (
    barcode_router.router,
    name_router.router,
    photo_router.router,
    label_router.router,
    recall_router.router,
    assistant_router.router,
    reminder_router.router,
    health.router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Doseleaf",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        # Traces and exported logs would hold URLs and exception messages.
        telemetry={"tracing": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
        # A 4XX entry also replaces the 422 body that FastAPI documents by default.
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server or a provider failed."},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app
