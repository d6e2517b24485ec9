"""Errors that the API reports. The app selects its wording by `code`, never by `message`."""

from doseleaf.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """Base class. `message` is sent to the client and must not contain user input."""

    status_code = 500
    code = "internalError"

    def __init__(self, message: str, *, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.retry_after_seconds = retry_after_seconds


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalidRequest"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payloadTooLarge"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rateLimited"


class ProviderUnavailableError(ApiError):
    """openFDA or DSLD timed out, refused the request or sent an unusable body."""

    status_code = 502
    code = "providerUnavailable"


class ServerBusyError(ApiError):
    status_code = 503
    code = "serverBusy"
