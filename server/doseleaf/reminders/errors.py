"""Refusals of a reminder registration."""

from doseleaf.errors import ApiError


class InvalidSecretError(ApiError):
    status_code = 401
    code = "invalidSecret"


class AddressInUseError(ApiError):
    """The device address was recently registered under another secret."""

    status_code = 409
    code = "addressInUse"


class PushUnavailableError(ApiError):
    """The server has no push credentials for the phone's platform."""

    status_code = 503
    code = "pushUnavailable"
