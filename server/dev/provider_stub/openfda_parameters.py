"""Validates a request's query parameters as openFDA does."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from dev.provider_stub.openfda_endpoints import EXACT_SUFFIX
from dev.provider_stub.openfda_errors import ApiKeyMissingError, BadRequestError

_PARAMETER_NAMES = {"api_key", "search", "sort", "count", "limit", "skip"}
_SUPPORTED_SEARCH = re.compile(r"""[A-Za-z0-9 &@%/\\',._:()"\[\]{}\-+><=*]*""")
_UNLIMITED_COUNT_FIELDS = {"openfda.brand_name", "openfda.generic_name", "openfda.substance_name"}
_DEFAULT_SEARCH_LIMIT = 1
_DEFAULT_COUNT_LIMIT = 100
_MAX_LIMIT = 1000
_MAX_LIMIT_WITHOUT_KEY = 999
_MAX_SKIP = 25_000


@dataclass(frozen=True)
class OpenFdaParameters:
    search: str
    sort: str
    count: str
    limit: int
    skip: int


def _parse_integer(parameters: Mapping[str, str], name: str, default: int) -> int:
    value = parameters.get(name) or str(default)
    if not re.fullmatch(r"[0-9]{1,10}", value):
        raise BadRequestError(f"Invalid {name} parameter value.")
    return int(value)


def parse_parameters(parameters: Mapping[str, str]) -> OpenFdaParameters:
    if unknown_names := parameters.keys() - _PARAMETER_NAMES:
        raise BadRequestError(f"Invalid parameter: {min(unknown_names)}")
    search = parameters.get("search", "")
    count = parameters.get("count", "")
    limit = _parse_integer(
        parameters, "limit", _DEFAULT_COUNT_LIMIT if count else _DEFAULT_SEARCH_LIMIT
    )
    skip = _parse_integer(parameters, "skip", 0)
    # Clients report this rule of the gateway, which FDA's documentation and source lack.
    if limit > _MAX_LIMIT_WITHOUT_KEY and not parameters.get("api_key"):
        raise ApiKeyMissingError("No api_key was supplied.")
    if not _SUPPORTED_SEARCH.fullmatch(search):
        raise BadRequestError(f"Search not supported: {search}")
    if limit > _MAX_LIMIT and count.removesuffix(EXACT_SUFFIX) not in _UNLIMITED_COUNT_FIELDS:
        raise BadRequestError(f"Limit cannot exceed {_MAX_LIMIT} results.")
    if skip > _MAX_SKIP:
        raise BadRequestError(f"Skip value must {_MAX_SKIP} or less.")
    if count and skip:
        raise BadRequestError("Should not use skip param when using count.")
    return OpenFdaParameters(search, parameters.get("sort", ""), count, limit, skip)
