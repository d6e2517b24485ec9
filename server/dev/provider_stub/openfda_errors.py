"""openFDA's error responses."""


class OpenFdaError(Exception):
    status_code: int
    code: str


class BadRequestError(OpenFdaError):
    status_code = 400
    code = "BAD_REQUEST"


class ApiKeyMissingError(OpenFdaError):
    status_code = 403
    code = "API_KEY_MISSING"


class NotFoundError(OpenFdaError):
    status_code = 404
    code = "NOT_FOUND"


class QueryFailedError(OpenFdaError):
    """Elasticsearch rejected the query. openFDA reports that as its own failure."""

    status_code = 500
    code = "SERVER_ERROR"
