"""Runs migrations on the server's connection, or on DATABASE_URL for the alembic command."""

from alembic import context
from sqlalchemy import Connection

from doseleaf.database import DatabaseSettings, create_database_engine
from doseleaf.reminders.models import RegistrationRow


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=RegistrationRow.metadata, render_as_batch=True
    )
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as new_connection:
        run_migrations(new_connection)
