from datetime import date


def parse_date(text: str | None) -> date | None:
    """Parses YYYYMMDD or YYYY-MM-DD. A missing or malformed date does not invalidate a record."""
    try:
        return date.fromisoformat(text or "")
    except ValueError:
        return None
