from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from doseleaf.reminders.schedule import Schedule, resolve_local_time
from tests.reminders.registrations import NEW_YORK, parse_new_york_time

parse_time = datetime.fromisoformat


def create_schedule(**overrides):
    defaults = {
        "zone": NEW_YORK,
        "times": [time(8), time(20)],
        "days_of_week": range(7),
        "interval_days": 1,
        "start": parse_time("2027-06-07T08:00"),
        "end": parse_time("2999-01-01T00:00"),
    }
    return Schedule(**defaults | overrides)


def list_local_times(schedule, count, now=None):
    now = now or parse_new_york_time("2027-06-01T00:00")
    local_times, after = [], None
    while len(local_times) < count and (dose := schedule.find_next_dose(after=after, now=now)):
        after = dose.local_time
        local_times.append(after.isoformat(timespec="minutes"))
    return local_times


@pytest.mark.parametrize(
    ("zone", "local_time", "expected"),
    [
        ("America/New_York", "2027-03-13T08:00", "2027-03-13T13:00Z"),
        ("America/New_York", "2027-03-14T08:00", "2027-03-14T12:00Z"),
        ("America/New_York", "2027-11-06T08:00", "2027-11-06T12:00Z"),
        ("America/New_York", "2027-11-07T08:00", "2027-11-07T13:00Z"),
        ("Europe/Stockholm", "2027-06-07T08:00", "2027-06-07T06:00Z"),
    ],
)
def test_local_time_follows_the_zone_offset_of_its_date(zone, local_time, expected):
    assert resolve_local_time(parse_time(local_time), ZoneInfo(zone)) == parse_time(expected)


@pytest.mark.parametrize(
    ("zone", "local_time", "expected"),
    [
        ("America/New_York", "2027-03-14T02:30", "2027-03-14T03:00-04:00"),
        ("Australia/Lord_Howe", "2027-10-03T02:10", "2027-10-03T02:30+11:00"),
        ("America/Nuuk", "2027-03-27T23:30", "2027-03-28T00:00-01:00"),
    ],
)
def test_skipped_time_moves_to_the_next_valid_minute(zone, local_time, expected):
    assert resolve_local_time(parse_time(local_time), ZoneInfo(zone)) == parse_time(expected)


def test_repeated_time_is_its_first_occurrence():
    instant = resolve_local_time(parse_time("2027-11-07T01:30"), NEW_YORK)
    assert instant == parse_time("2027-11-07T01:30-04:00")


def test_start_and_end_are_inclusive():
    schedule = create_schedule(
        start=parse_time("2027-06-07T20:00"), end=parse_time("2027-06-08T08:00")
    )
    assert list_local_times(schedule, 5) == ["2027-06-07T20:00", "2027-06-08T08:00"]


def test_times_at_the_day_boundary_stay_on_their_weekday():
    schedule = create_schedule(times=[time(23, 59), time(0), time(1, 30)], days_of_week=[2])
    assert list_local_times(schedule, 4) == [
        "2027-06-08T00:00",
        "2027-06-08T01:30",
        "2027-06-08T23:59",
        "2027-06-15T00:00",
    ]


def test_day_zero_is_sunday():
    assert list_local_times(create_schedule(days_of_week=[0]), 1) == ["2027-06-13T08:00"]


def test_interval_counts_from_the_start_date():
    schedule = create_schedule(interval_days=3)
    now = parse_new_york_time("2027-06-11T12:00")
    assert list_local_times(schedule, 1, now) == ["2027-06-13T08:00"]


def test_interval_that_never_meets_a_weekday_has_no_dose():
    assert list_local_times(create_schedule(interval_days=7, days_of_week=[2]), 1) == []


@settings(derandomize=True, deadline=None, max_examples=150)
@given(
    zone=st.sampled_from(
        ["America/New_York", "America/Nuuk", "Australia/Lord_Howe", "Pacific/Kiritimati"]
    ).map(ZoneInfo),
    times=st.sets(st.builds(time, st.integers(0, 23), st.sampled_from([0, 30, 59])), min_size=1),
    days_of_week=st.sets(st.integers(0, 6), min_size=1),
    interval_days=st.integers(1, 15),
    start_offset=st.timedeltas(timedelta(days=-40), timedelta(days=10)),
    now=st.datetimes(parse_time("2027-01-01"), parse_time("2027-12-31"), timezones=st.just(UTC)),
)
def test_next_dose_equals_a_day_by_day_search(
    zone, times, days_of_week, interval_days, start_offset, now
):
    start = now.replace(tzinfo=None) + start_offset
    schedule = create_schedule(
        zone=zone, times=times, days_of_week=days_of_week, interval_days=interval_days, start=start
    )
    days = [start.date() + timedelta(days=offset) for offset in range(0, 200, interval_days)]
    local_times = (
        datetime.combine(day, time_of_day)
        for day in days
        if int(day.strftime("%w")) in days_of_week
        for time_of_day in sorted(times)
    )
    unexpired_times = (
        local_time
        for local_time in local_times
        if local_time >= start and resolve_local_time(local_time, zone) > now - timedelta(hours=2)
    )

    dose = schedule.find_next_dose(after=None, now=now)

    assert (dose and dose.local_time) == next(unexpired_times, None)
