import asyncio
import json
import time
from contextlib import aclosing
from datetime import timedelta

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import ValidationError

from doseleaf.reminders.errors import PushUnavailableError
from doseleaf.reminders.gateways.sender import GatewayPushSender
from doseleaf.reminders.gateways.settings import PushSettings
from doseleaf.reminders.push_sender import DeviceAddress, InvalidAddressError, PushFailedError
from tests.reminders.gateways.http2_server import serve_http2
from tests.reminders.gateways.private_keys import encode_private_key

pytestmark = pytest.mark.anyio

ADDRESS = DeviceAddress("ios", "c3" * 32)
SIGNING_KEY = ec.generate_private_key(ec.SECP256R1())


class MockApns:
    def __init__(self):
        self.requests = []
        self.response = httpx.Response(200)

    def handle_request(self, request):
        self.requests.append(request)
        return self.response

    def list_provider_tokens(self):
        return [request.headers["authorization"].split()[1] for request in self.requests]


@pytest.fixture
def apns():
    return MockApns()


@pytest.fixture
def create_sender(tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_text(encode_private_key(SIGNING_KEY))
    return lambda base_url: GatewayPushSender(
        PushSettings(
            apns_base_url=base_url,
            apns_key_file=key_file,
            apns_key_id="KEY1234567",
            apns_team_id="TEAM123456",
            apns_bundle_id="app.doseleaf",
            fcm_service_account_file=None,
        )
    )


@pytest.fixture
async def sender(apns, create_sender):
    async with serve_http2(apns.handle_request) as url, aclosing(create_sender(url)) as sender:
        yield sender


@pytest.fixture
def send_push(sender, actions):
    return lambda: sender.send(ADDRESS, "Métformin due 8:00 AM", "Did you take it?", actions)


async def test_request_has_the_documented_path_and_headers(apns, send_push, actions):
    await send_push()
    headers = apns.requests[0].headers
    assert (headers[":method"], headers[":path"]) == ("POST", f"/3/device/{ADDRESS.token}")
    assert {name: value for name, value in headers.items() if name.startswith("apns-")} == {
        "apns-topic": "app.doseleaf",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": actions.identifier,
        "apns-expiration": str(int(time.time()) + 7200),
    }


async def test_payload_has_the_category_and_the_dose(apns, send_push, actions):
    await send_push()
    assert json.loads(apns.requests[0].content) == {
        "aps": {
            "alert": {"title": "Métformin due 8:00 AM", "body": "Did you take it?"},
            "category": "dose",
            "sound": "default",
            "interruption-level": "time-sensitive",
        },
        "body": actions.data,
    }


async def test_provider_token_is_signed_with_es256(apns, send_push):
    await send_push()
    token = jwt.decode_complete(apns.list_provider_tokens()[0], SIGNING_KEY.public_key(), ["ES256"])
    assert token["header"]["kid"] == "KEY1234567"
    assert token["payload"] == {"iss": "TEAM123456", "iat": int(time.time())}


@pytest.mark.parametrize(("minutes", "expected_token_count"), [(20, 1), (59, 2)])
async def test_provider_token_is_renewed_between_20_and_60_minutes(
    apns, send_push, clock, minutes, expected_token_count
):
    await send_push()
    clock.shift(timedelta(minutes=minutes))
    await send_push()
    assert len(set(apns.list_provider_tokens())) == expected_token_count


async def test_whole_batch_is_sent_concurrently(apns, send_push):
    await asyncio.gather(*(send_push() for _ in range(200)))
    assert len(apns.requests) == 200


@pytest.mark.parametrize(
    ("status", "reason"), [(400, "BadDeviceToken"), (410, "ExpiredToken"), (410, "Unregistered")]
)
async def test_rejected_device_token_is_an_invalid_address(apns, send_push, status, reason):
    apns.response = httpx.Response(status, json={"reason": reason})
    with pytest.raises(InvalidAddressError):
        await send_push()


@pytest.mark.parametrize(
    ("status", "reason"),
    [(400, "DeviceTokenNotForTopic"), (403, "InvalidProviderToken"), (429, "TooManyRequests")],
)
async def test_other_refusal_keeps_the_address(apns, send_push, status, reason):
    apns.response = httpx.Response(status, json={"reason": reason})
    with pytest.raises(PushFailedError, match=reason):
        await send_push()


async def test_server_error_is_retried_after_15_minutes(apns, send_push):
    apns.response = httpx.Response(503, text="<html>")
    with pytest.raises(PushFailedError) as failure:
        await send_push()
    assert failure.value.retry_after == timedelta(minutes=15)


async def test_unreachable_gateway_is_a_failure_to_retry(apns, create_sender, actions):
    async with serve_http2(apns.handle_request) as url:
        sender = create_sender(url)
    async with aclosing(sender):
        with pytest.raises(PushFailedError, match="unreachable"):
            await sender.send(ADDRESS, "Title", "Body", actions)


async def test_platform_without_credentials_is_refused(sender):
    with pytest.raises(PushUnavailableError):
        await sender.register(DeviceAddress("android", "token"), payload=None)


def test_incomplete_credentials_are_refused():
    with pytest.raises(ValidationError, match="APNS_KEY_FILE"):
        PushSettings(apns_key_file=None, apns_team_id="TEAM123456")
