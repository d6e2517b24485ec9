"""Obtains OAuth 2.0 access tokens for a Google service account (RFC 7523)."""

import asyncio
import time

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

from doseleaf.reminders.push_sender import PushFailedError

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
JWT_BEARER_GRANT = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
REFRESH_MARGIN_SECONDS = 300
# After a failure, the other pushes of the batch fail too instead of each asking again.
REQUEST_COOLDOWN_SECONDS = 15


class ServiceAccount(BaseModel):
    """The fields that are needed from a service account's JSON key file."""

    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key_id: str
    private_key: SecretStr
    token_uri: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class AccessTokenSource:
    def __init__(self, account: ServiceAccount, client: httpx.AsyncClient) -> None:
        self._account = account
        self._client = client
        self._lock = asyncio.Lock()
        self._access_token = ""
        self._refresh_at = 0.0
        self._next_request_at = 0.0

    async def get_token(self) -> str:
        async with self._lock:
            if time.time() >= self._refresh_at:
                await self._refresh_token()
            return self._access_token

    def discard_token(self) -> None:
        self._refresh_at = 0

    async def _refresh_token(self) -> None:
        now = time.time()
        if now < self._next_request_at:
            raise PushFailedError("No FCM access token is available")
        self._next_request_at = now + REQUEST_COOLDOWN_SECONDS
        response = await self._client.post(
            self._account.token_uri,
            data={"grant_type": JWT_BEARER_GRANT, "assertion": self._sign_assertion(int(now))},
        )
        if not response.is_success:
            raise PushFailedError(f"Google's token endpoint answered {response.status_code}")
        token = _TokenResponse.model_validate_json(response.content)
        self._access_token = token.access_token
        self._refresh_at = now + token.expires_in - REFRESH_MARGIN_SECONDS

    def _sign_assertion(self, issued_at: int) -> str:
        return jwt.encode(
            {
                "iss": self._account.client_email,
                "scope": MESSAGING_SCOPE,
                "aud": self._account.token_uri,
                "iat": issued_at,
                "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
            },
            self._account.private_key.get_secret_value(),
            algorithm="RS256",
            headers={"kid": self._account.private_key_id},
        )
