"""Converts every refusal to the one error body, `{code, message}`."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from starlette.exceptions import HTTPException

from doseleaf.errors import ApiError, ErrorResponse, InvalidRequestError

MAX_REPORTED_FIELD_ERRORS = 3


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    response = JSONResponse(body.model_dump(), status_code=error.status_code)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_framework_error)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    """Names each field and the rule that it breaks, and omits the submitted value."""
    descriptions = [
        f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
        for field_error in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
    ]
    return create_error_response(InvalidRequestError("; ".join(descriptions)))


async def _handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    """Covers unknown paths and methods, whose `detail` is replaced by the status phrase."""
    status = HTTPStatus(error.status_code)
    body = ErrorResponse(code=to_camel(status.name.lower()), message=status.phrase)
    return JSONResponse(body.model_dump(), status_code=status, headers=error.headers)
