"""Errors for uploads that cannot be read as a photo."""

from doseleaf.errors import ApiError


class NotAnImageError(ApiError):
    status_code = 422
    code = "notAnImage"


class PhotoTooLargeError(ApiError):
    status_code = 413
    code = "photoTooLarge"
