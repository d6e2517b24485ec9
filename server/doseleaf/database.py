"""The database engine and its migrations, for SQLite and PostgreSQL."""

import logging
import sqlite3
from collections.abc import Callable
from datetime import UTC, datetime
from typing import TypeVar, TypeVarTuple

from alembic import command
from alembic.config import Config
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import (
    Connection,
    DateTime,
    Dialect,
    Engine,
    MetaData,
    QueuePool,
    TypeDecorator,
    create_engine,
    event,
    exc,
    func,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase
from starlette.concurrency import run_in_threadpool

from doseleaf.errors import ServerBusyError

MIGRATION_LOCK_ID = 0x646F7365
SQLITE_BUSY_TIMEOUT_SECONDS = 30
POSTGRESQL_TIMEOUT_SECONDS = 5
RETRY_AFTER_SECONDS = 30

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

logger = logging.getLogger(__name__)


class DatabaseUnavailableError(ServerBusyError):
    """The database refused the connection, lost it or did not answer in time."""


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "sqlite:///doseleaf.sqlite3"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )


class UtcDateTime(TypeDecorator[datetime]):
    """An instant. SQLite has no zoned type, so both databases store naive UTC."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


def create_database_engine(database_url: str) -> Engine:
    if make_url(database_url).get_backend_name() == "sqlite":
        return _create_sqlite_engine(database_url)
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return create_engine(
        url,
        hide_parameters=True,
        pool_pre_ping=True,
        pool_timeout=POSTGRESQL_TIMEOUT_SECONDS,
        connect_args={
            "connect_timeout": POSTGRESQL_TIMEOUT_SECONDS,
            "tcp_user_timeout": POSTGRESQL_TIMEOUT_SECONDS * 1000,
        },
    )


async def run_transaction(
    transaction: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    """Uses other threads than `asyncio.to_thread`, so that a stalled database delays no lookup."""
    try:
        return await run_in_threadpool(lambda: transaction(*arguments))
    except (exc.OperationalError, exc.TimeoutError) as error:
        logger.warning("The database is unavailable: %s", type(error.__cause__ or error).__name__)
        raise DatabaseUnavailableError(
            "The database is unavailable.", retry_after_seconds=RETRY_AFTER_SECONDS
        ) from error


def apply_migrations(engine: Engine) -> None:
    """Upgrades the schema. Processes that start together wait for the first one's transaction."""
    config = Config()
    config.set_main_option("script_location", "doseleaf:migrations")
    with engine.begin() as connection:
        if connection.dialect.name == "postgresql":
            connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


def _create_sqlite_engine(database_url: str) -> Engine:
    # SQLite allows one writer, so threads queue for one connection instead of polling its lock.
    engine = create_engine(
        database_url,
        hide_parameters=True,
        poolclass=QueuePool,
        pool_size=1,
        max_overflow=0,
        connect_args={
            "check_same_thread": False,
            "isolation_level": None,
            "timeout": SQLITE_BUSY_TIMEOUT_SECONDS,
        },
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
        connection.execute("PRAGMA foreign_keys = ON")
        connection.execute("PRAGMA secure_delete = ON")

    @event.listens_for(engine, "begin")
    def begin_write_transaction(connection: Connection) -> None:
        # SQLite ignores FOR UPDATE; taking the write lock first gives the same exclusion.
        connection.exec_driver_sql("BEGIN IMMEDIATE")

    return engine
