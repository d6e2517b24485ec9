import asyncio
import multiprocessing
from collections import Counter
from concurrent.futures import ProcessPoolExecutor

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import event, inspect

from doseleaf.database import Base, apply_migrations, create_database_engine
from tests.reminders.registrations import create_entry
from tests.reminders.reminder_server import ReminderServer

PROCESS_COUNT = 2


def migrate_database(database_url, barrier):
    engine = create_database_engine(database_url)
    barrier.wait(timeout=120)
    apply_migrations(engine)


def dispatch_morning_doses(database_url, barrier):
    server = ReminderServer(create_database_engine(database_url))
    barrier.wait(timeout=120)
    asyncio.run(server.dispatch_at("2027-06-07T08:00"))
    return [(push.address.token, push.actions.identifier) for push in server.sender.sent_pushes]


def run_in_processes(function, database_url):
    context = multiprocessing.get_context("spawn")
    with context.Manager() as manager, ProcessPoolExecutor(PROCESS_COUNT, context) as pool:
        barrier = manager.Barrier(PROCESS_COUNT)
        futures = [pool.submit(function, database_url, barrier) for _ in range(PROCESS_COUNT)]
        return [future.result() for future in futures]


def test_migrations_create_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_processes_that_start_together_all_migrate(database_url):
    run_in_processes(migrate_database, database_url)
    engine = create_database_engine(database_url)
    assert inspect(engine).has_table("reminder_entries")
    engine.dispose()


@pytest.mark.anyio
async def test_processes_that_share_a_database_send_each_dose_once(server, database_url):
    entries = [create_entry(entryId=f"{index:032x}") for index in range(200)]
    for index in range(10):
        await server.register(f"{index:064x}", deviceAddress=f"device{index}", items=entries)

    pushes_by_process = run_in_processes(dispatch_morning_doses, database_url)

    send_counts = Counter(push for pushes in pushes_by_process for push in pushes)
    assert Counter(send_counts.values()) == {1: 2000}


def test_due_entries_are_read_through_the_index():
    server = ReminderServer(create_database_engine("sqlite://"))
    apply_migrations(server.engine)
    queries = []

    @event.listens_for(server.engine, "before_cursor_execute", named=True)
    def record_query(statement, parameters, **_):
        queries.append((statement, parameters))

    server.queue.lease_due_entries(server.now, limit=1)
    statement, parameters = queries[-1]
    with server.engine.connect() as connection:
        plan = str(connection.exec_driver_sql(f"EXPLAIN QUERY PLAN {statement}", parameters).all())

    assert "USING INDEX ix_reminder_entries_due_at" in plan
    assert "SCAN" not in plan
