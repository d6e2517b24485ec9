"""Reads the Retry-After header of a provider or a push gateway."""

import httpx

MAX_DIGIT_COUNT = 6


def parse_retry_after(response: httpx.Response) -> int | None:
    """Returns the seconds, or None for a date or any other value."""
    value = response.headers.get("Retry-After", "")
    is_seconds = value.isascii() and value.isdigit() and len(value) <= MAX_DIGIT_COUNT
    return int(value) if is_seconds else None
