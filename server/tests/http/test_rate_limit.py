from types import SimpleNamespace

import pytest

from doseleaf.errors import RateLimitedError
from doseleaf.http.rate_limit import RateLimiter
from tests.http.asgi_client import create_asgi_client

pytestmark = pytest.mark.anyio


async def get_client_key(app, address, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    return (await create_asgi_client(app, address).get("/client-key", headers=headers)).json()


def count_accepted_requests(limiter, client_key):
    accepted_count = 0
    try:
        while True:
            limiter.count_request(client_key)
            accepted_count += 1
    except RateLimitedError:
        return accepted_count


async def test_request_over_the_limit_gets_429_with_retry_after(create_policy_app):
    client = create_asgi_client(create_policy_app(rate_limit_per_minute=2))
    responses = [await client.get("/client-key") for _ in range(3)]
    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[2].json()["code"] == "rateLimited"
    assert 0 < int(responses[2].headers["Retry-After"]) <= 30


async def test_health_is_not_limited(create_policy_app):
    client = create_asgi_client(create_policy_app(rate_limit_per_minute=1))
    assert [(await client.get("/health")).status_code for _ in range(2)] == [200, 200]


def test_clients_have_separate_limits():
    limiter = RateLimiter(5, timer=lambda: 0)
    assert [count_accepted_requests(limiter, key) for key in ("a", "b")] == [5, 5]


@pytest.mark.parametrize(("idle_seconds", "expected_count"), [(10, 10), (3600, 60)])
def test_allowance_refills_up_to_the_limit(idle_seconds, expected_count):
    clock = SimpleNamespace(now=0)
    limiter = RateLimiter(60, timer=lambda: clock.now)
    count_accepted_requests(limiter, "a")
    clock.now += idle_seconds
    assert count_accepted_requests(limiter, "a") == expected_count


def test_oldest_client_is_evicted_when_the_table_is_full():
    limiter = RateLimiter(1, timer=lambda: 0, max_client_count=2)
    assert [count_accepted_requests(limiter, key) for key in "abca"] == [1, 1, 1, 1]


async def test_client_key_is_salted_per_process(create_policy_app):
    keys = {await get_client_key(create_policy_app(), "192.0.2.1") for _ in range(2)}
    assert len(keys) == 2


@pytest.mark.parametrize(
    ("first_address", "second_address", "is_one_client"),
    [
        ("192.0.2.1", "192.0.2.2", False),
        ("192.0.2.1", "::ffff:192.0.2.1", True),
        ("2001:db8::1", "2001:db8::ffff:2", True),
        ("2001:db8::1", "2001:db8:0:1::1", False),
    ],
)
async def test_client_is_an_ipv4_address_or_an_ipv6_network(
    create_policy_app, first_address, second_address, is_one_client
):
    app = create_policy_app()
    keys = {await get_client_key(app, address) for address in (first_address, second_address)}
    assert (len(keys) == 1) == is_one_client


async def test_forwarded_address_is_ignored_by_default(create_policy_app):
    app = create_policy_app()
    key = await get_client_key(app, "127.0.0.1", forwarded_for="192.0.2.1")
    assert key == await get_client_key(app, "127.0.0.1")


async def test_address_that_a_trusted_proxy_appended_is_the_client(create_policy_app):
    app = create_policy_app(trusted_proxies="198.51.100.0/24")
    key = await get_client_key(app, "198.51.100.7", forwarded_for="203.0.113.9, 192.0.2.1")
    assert key == await get_client_key(app, "192.0.2.1")
