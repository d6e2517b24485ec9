"""Isolates a test or a benchmark inside an existing PostgreSQL database."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import make_url
from sqlalchemy.schema import CreateSchema, DropSchema

from doseleaf.database import create_database_engine


@contextmanager
def open_temporary_schema(database_url: str) -> Iterator[str]:
    """Yields a URL whose connections use a new schema, and drops that schema afterwards."""
    schema = f"temporary_{secrets.token_hex(8)}"
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        connection.execute(CreateSchema(schema))
    try:
        url = make_url(database_url).update_query_dict({"options": f"-csearch_path={schema}"})
        yield url.render_as_string(hide_password=False)
    finally:
        with engine.begin() as connection:
            connection.execute(DropSchema(schema, cascade=True))
        engine.dispose()
