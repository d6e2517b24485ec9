import asyncio
import json
from contextlib import aclosing
from datetime import timedelta

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from doseleaf.reminders.gateways.sender import GatewayPushSender
from doseleaf.reminders.gateways.settings import PushSettings
from doseleaf.reminders.push_sender import DeviceAddress, InvalidAddressError, PushFailedError
from tests.reminders.gateways.http2_server import serve_http2
from tests.reminders.gateways.private_keys import encode_private_key

pytestmark = pytest.mark.anyio

ADDRESS = DeviceAddress("android", "instance:APA91-token")
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
CLIENT_EMAIL = "push@example.test"


class MockGoogle:
    def __init__(self):
        self.token_requests = []
        self.send_requests = []
        self.token_status = 200
        self.send_response = httpx.Response(200, json={"name": "projects/sample/messages/1"})

    def handle_request(self, request):
        if request.url.path != "/token":
            self.send_requests.append(request)
            return self.send_response
        self.token_requests.append(request)
        token = {"access_token": f"token{len(self.token_requests)}", "expires_in": 3599}
        return httpx.Response(self.token_status, json=token)

    def set_error(self, status, error_code, *, field=None, headers=None):
        details = [
            {
                "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
                "errorCode": error_code,
            }
        ]
        if field:
            violations = [{"field": field, "description": "Invalid value"}]
            details.append(
                {
                    "@type": "type.googleapis.com/google.rpc.BadRequest",
                    "fieldViolations": violations,
                }
            )
        body = {"error": {"code": status, "message": "Refused", "details": details}}
        self.send_response = httpx.Response(status, json=body, headers=headers)


@pytest.fixture
def google():
    return MockGoogle()


@pytest.fixture
async def send_push(google, actions, tmp_path):
    async with serve_http2(google.handle_request) as url:
        account = {
            "type": "service_account",
            "project_id": "sample",
            "client_email": CLIENT_EMAIL,
            "private_key_id": "key1",
            "private_key": encode_private_key(SIGNING_KEY),
            "token_uri": f"{url}/token",
        }
        account_file = tmp_path / "account.json"
        account_file.write_text(json.dumps(account))
        settings = PushSettings(fcm_base_url=url, fcm_service_account_file=account_file)
        async with aclosing(GatewayPushSender(settings)) as sender:
            yield lambda: sender.send(ADDRESS, "Metformin due 8:00 AM", "Did you take it?", actions)


async def test_message_is_data_only_with_string_values(google, send_push, actions):
    await send_push()
    assert json.loads(google.send_requests[0].content) == {
        "message": {
            "token": ADDRESS.token,
            "android": {"priority": "HIGH", "ttl": "7200s"},
            "data": {
                "title": "Metformin due 8:00 AM",
                "message": "Did you take it?",
                "body": json.dumps(actions.data),
                "categoryId": "dose",
                "channelId": "doses",
                "tag": actions.identifier,
            },
        }
    }


async def test_message_goes_to_the_project_with_the_access_token(google, send_push):
    await send_push()
    request = google.send_requests[0]
    assert request.url.path == "/v1/projects/sample/messages:send"
    assert request.headers["authorization"] == "Bearer token1"


async def test_access_token_is_requested_with_a_signed_assertion(google, send_push):
    await send_push()
    request = google.token_requests[0]
    form = httpx.QueryParams(request.content.decode())
    claims = jwt.decode(
        form["assertion"],
        SIGNING_KEY.public_key(),
        ["RS256"],
        audience=str(request.url),
        issuer=CLIENT_EMAIL,
    )
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"
    assert claims["exp"] - claims["iat"] == 3600


async def test_concurrent_pushes_share_one_access_token(google, send_push):
    await asyncio.gather(*(send_push() for _ in range(20)))
    assert (len(google.token_requests), len(google.send_requests)) == (1, 20)


async def test_access_token_is_renewed_before_it_expires(google, send_push, clock):
    await send_push()
    clock.shift(timedelta(minutes=58))
    await send_push()
    assert google.send_requests[1].headers["authorization"] == "Bearer token2"


async def test_rejected_access_token_is_renewed_for_the_retry(google, send_push, clock):
    google.send_response = httpx.Response(401, json={"error": {"status": "UNAUTHENTICATED"}})
    with pytest.raises(PushFailedError):
        await send_push()
    google.send_response = httpx.Response(200)
    clock.shift(timedelta(seconds=30))
    await send_push()
    assert google.send_requests[1].headers["authorization"] == "Bearer token2"


async def test_failing_token_endpoint_is_asked_once_per_batch(google, send_push):
    google.token_status = 500
    results = await asyncio.gather(*(send_push() for _ in range(20)), return_exceptions=True)
    assert {type(result) for result in results} == {PushFailedError}
    assert len(google.token_requests) == 1


@pytest.mark.parametrize(
    ("status", "error_code", "field"),
    [
        (404, "UNREGISTERED", None),
        (400, "INVALID_ARGUMENT", None),
        (400, "INVALID_ARGUMENT", "message.token"),
    ],
)
async def test_rejected_token_is_an_invalid_address(google, send_push, status, error_code, field):
    google.set_error(status, error_code, field=field)
    with pytest.raises(InvalidAddressError):
        await send_push()


@pytest.mark.parametrize(
    ("status", "error_code", "field"),
    [
        (400, "INVALID_ARGUMENT", "message.android.ttl"),
        (403, "SENDER_ID_MISMATCH", None),
        (503, "UNAVAILABLE", None),
    ],
)
async def test_other_refusal_keeps_the_address(google, send_push, status, error_code, field):
    google.set_error(status, error_code, field=field)
    with pytest.raises(PushFailedError, match=error_code):
        await send_push()


@pytest.mark.parametrize(("headers", "expected_seconds"), [({"Retry-After": "120"}, 120), ({}, 60)])
async def test_exceeded_quota_delays_the_retry(google, send_push, headers, expected_seconds):
    google.set_error(429, "QUOTA_EXCEEDED", headers=headers)
    with pytest.raises(PushFailedError) as failure:
        await send_push()
    assert failure.value.retry_after == timedelta(seconds=expected_seconds)
