"""Sends alerts to iPhones through the Apple Push Notification service."""

import time
from datetime import timedelta
from http import HTTPStatus

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel, ValidationError

from doseleaf.reminders.gateways.settings import PushSettings
from doseleaf.reminders.push_sender import InvalidAddressError, PushActions, PushFailedError

# APNs rejects a provider token that is older than 60 minutes or replaced within 20.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
# APNs asks for this delay after a 5xx response.
SERVER_ERROR_DELAY = timedelta(minutes=15)
# DeviceTokenNotForTopic is left out: a wrong APNS_BUNDLE_ID would delete every registration.
DEAD_ADDRESS_REASONS = {"BadDeviceToken", "ExpiredToken", "Unregistered"}


class _ErrorBody(BaseModel):
    reason: str


class ApnsGateway:
    def __init__(self, settings: PushSettings, key_pem: bytes, client: httpx.AsyncClient) -> None:
        signing_key = load_pem_private_key(key_pem, password=None)
        if not isinstance(signing_key, EllipticCurvePrivateKey):
            raise ValueError("APNS_KEY_FILE must hold an elliptic curve key (.p8)")
        self._settings = settings
        self._signing_key = signing_key
        self._client = client
        self._provider_token = ""
        self._token_issued_at = 0

    async def send(self, token: str, title: str, body: str, actions: PushActions) -> None:
        response = await self._client.post(
            f"{self._settings.apns_base_url}/3/device/{token}",
            headers={
                "authorization": f"bearer {self._get_provider_token()}",
                "apns-topic": self._settings.apns_bundle_id,
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-collapse-id": actions.identifier,
                "apns-expiration": str(int(actions.expires_at.timestamp())),
            },
            json={
                "aps": {
                    "alert": {"title": title, "body": body},
                    "category": actions.category,
                    "sound": "default",
                    "interruption-level": "time-sensitive",
                },
                # expo-notifications exposes this object as the notification's `data`.
                "body": actions.data,
            },
        )
        if response.status_code == HTTPStatus.OK:
            return
        reason = _read_reason(response)
        if reason in DEAD_ADDRESS_REASONS:
            raise InvalidAddressError
        raise PushFailedError(
            f"APNs answered {response.status_code} {reason}",
            retry_after=SERVER_ERROR_DELAY if response.is_server_error else timedelta(0),
        )

    def _get_provider_token(self) -> str:
        now = int(time.time())
        if now - self._token_issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
            self._token_issued_at = now
            self._provider_token = jwt.encode(
                {"iss": self._settings.apns_team_id, "iat": now},
                self._signing_key,
                algorithm="ES256",
                headers={"kid": self._settings.apns_key_id},
            )
        return self._provider_token


def _read_reason(response: httpx.Response) -> str:
    try:
        return _ErrorBody.model_validate_json(response.content).reason
    except ValidationError:
        return "without a reason"
