import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from doseleaf.database import DatabaseUnavailableError

pytestmark = pytest.mark.anyio


def fail_statement(*_arguments):
    raise OperationalError(None, None, ConnectionError())


def stop_database(engine):
    event.listen(engine, "before_cursor_execute", fail_statement)


def start_database(engine):
    event.remove(engine, "before_cursor_execute", fail_statement)


async def test_a_registration_during_an_outage_is_refused_with_a_retry_time(server):
    stop_database(server.engine)

    with pytest.raises(DatabaseUnavailableError) as error:
        await server.register()

    assert (error.value.status_code, error.value.retry_after_seconds) == (503, 30)


async def test_a_dose_that_was_due_during_an_outage_is_sent_afterwards(server):
    await server.register()
    stop_database(server.engine)
    await server.dispatch_at("2027-06-07T08:00")
    start_database(server.engine)

    await server.dispatch_at("2027-06-07T08:10")

    assert server.list_sent_doses() == ["2027-06-07T08:00"]


async def test_a_dose_that_was_sent_as_an_outage_began_is_not_repeated(server, monkeypatch):
    send = server.sender.send

    async def send_and_stop_database(*arguments):
        await send(*arguments)
        stop_database(server.engine)

    await server.register()
    with monkeypatch.context() as patch:
        patch.setattr(server.sender, "send", send_and_stop_database)
        await server.dispatch_at("2027-06-07T08:00")
    start_database(server.engine)

    await server.dispatch_at("2027-06-07T08:10")

    assert server.list_sent_doses() == ["2027-06-07T08:00"]
