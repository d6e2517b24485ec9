from contextlib import suppress

import pytest
from pyrate_limiter import Duration, Rate

from doseleaf.providers.quota import (
    ClientQuotaError,
    ProviderQuota,
    ProviderQuotaError,
    current_client_key,
)
from tests.providers.fake_provider import FakeProvider

pytestmark = pytest.mark.anyio


class FakeClock:
    seconds = 100_000.0

    def __call__(self):
        return self.seconds


def acquire_requests(quota, client_key, request_count=1):
    token = current_client_key.set(client_key)
    try:
        for _ in range(request_count):
            quota.acquire()
    finally:
        current_client_key.reset(token)


def count_granted_requests(quota, client_key):
    granted_count = 0
    with suppress(ClientQuotaError, ProviderQuotaError):
        while True:
            acquire_requests(quota, client_key)
            granted_count += 1
    return granted_count


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def quota(clock):
    rates = [Rate(10, Duration.MINUTE), Rate(30, Duration.DAY)]
    return ProviderQuota(rates, client_share=0.4, get_time=clock)


def test_a_client_is_limited_to_its_share(quota):
    acquire_requests(quota, "a", 4)
    with pytest.raises(ClientQuotaError):
        acquire_requests(quota, "a")


def test_one_client_leaves_quota_for_another(quota):
    count_granted_requests(quota, "a")
    assert count_granted_requests(quota, "b") == 4


def test_a_client_is_limited_to_its_daily_share(quota, clock):
    granted_count = 0
    for _ in range(10):
        granted_count += count_granted_requests(quota, "a")
        clock.seconds += 61
    assert granted_count == 12


def test_a_refusal_states_when_the_quota_renews(quota, clock):
    acquire_requests(quota, None, 10)
    clock.seconds += 20.5
    with pytest.raises(ProviderQuotaError) as error:
        acquire_requests(quota, "a")
    assert error.value.retry_after_seconds == 40


def test_a_refused_request_does_not_count_against_the_client(quota, clock):
    acquire_requests(quota, None, 10)
    clock.seconds += 59
    count_granted_requests(quota, "a")
    clock.seconds += 2
    assert count_granted_requests(quota, "a") == 4


async def test_a_refused_request_does_not_reach_the_provider():
    provider = FakeProvider(openfda_requests_per_minute=1)
    await provider.search("a")
    with pytest.raises(ProviderQuotaError):
        await provider.search("b")
    assert len(provider.requests) == 1


async def test_a_cached_request_needs_no_quota():
    provider = FakeProvider(openfda_requests_per_minute=1)
    assert await provider.search() == await provider.search()


async def test_a_daily_limit_below_the_minute_limit_applies():
    provider = FakeProvider(openfda_requests_per_day=1)
    await provider.search("a")
    with pytest.raises(ProviderQuotaError):
        await provider.search("b")


async def test_a_disabled_quota_refuses_nothing():
    provider = FakeProvider(openfda_requests_per_minute=1, provider_quota_enabled=False)
    await provider.search("a")
    await provider.search("b")
    assert len(provider.requests) == 2
