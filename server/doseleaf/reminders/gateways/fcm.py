"""Sends alerts to Android phones through the Firebase Cloud Messaging HTTP v1 API."""

import json
import time
from datetime import timedelta
from http import HTTPStatus

import httpx
from pydantic import AliasPath, BaseModel, Field, ValidationError

from doseleaf.http.retry_after import parse_retry_after
from doseleaf.reminders.gateways.google_oauth import AccessTokenSource, ServiceAccount
from doseleaf.reminders.push_sender import InvalidAddressError, PushActions, PushFailedError
from doseleaf.schemas import ApiModel

# FCM asks for this delay after a 429 without Retry-After.
DEFAULT_QUOTA_DELAY = timedelta(minutes=1)


class _FieldViolation(BaseModel):
    field: str = ""


class _ErrorDetail(ApiModel):
    error_code: str = ""
    field_violations: list[_FieldViolation] = Field(default_factory=list)


class _ErrorBody(BaseModel):
    details: list[_ErrorDetail] = Field(validation_alias=AliasPath("error", "details"))


class FcmGateway:
    def __init__(self, base_url: str, account: ServiceAccount, client: httpx.AsyncClient) -> None:
        self._send_url = f"{base_url}/v1/projects/{account.project_id}/messages:send"
        self._client = client
        self._access_tokens = AccessTokenSource(account, client)

    async def send(self, token: str, title: str, body: str, actions: PushActions) -> None:
        ttl_seconds = max(0, int(actions.expires_at.timestamp() - time.time()))
        # With a `notification` block, Android would show the push itself, without the buttons.
        # These `data` keys are the ones that expo-notifications reads.
        message = {
            "token": token,
            "android": {"priority": "HIGH", "ttl": f"{ttl_seconds}s"},
            "data": {
                "title": title,
                "message": body,
                "body": json.dumps(actions.data),
                "categoryId": actions.category,
                "channelId": actions.channel,
                "tag": actions.identifier,
            },
        }
        response = await self._client.post(
            self._send_url,
            headers={"Authorization": f"Bearer {await self._access_tokens.get_token()}"},
            json={"message": message},
        )
        if response.status_code == HTTPStatus.OK:
            return
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._access_tokens.discard_token()
        details = _read_error_details(response)
        if _is_invalid_address(details):
            raise InvalidAddressError
        error_codes = [detail.error_code for detail in details if detail.error_code]
        raise PushFailedError(
            " ".join([f"FCM answered {response.status_code}", *error_codes]),
            retry_after=_read_retry_after(response),
        )


def _read_error_details(response: httpx.Response) -> list[_ErrorDetail]:
    try:
        return _ErrorBody.model_validate_json(response.content).details
    except ValidationError:
        return []


def _is_invalid_address(details: list[_ErrorDetail]) -> bool:
    error_codes = {detail.error_code for detail in details}
    invalid_fields = {item.field for detail in details for item in detail.field_violations}
    # INVALID_ARGUMENT that names another field is a fault of the payload, not of the address.
    # FCM can report a malformed token without any field violation.
    return "UNREGISTERED" in error_codes or (
        "INVALID_ARGUMENT" in error_codes and invalid_fields <= {"message.token"}
    )


def _read_retry_after(response: httpx.Response) -> timedelta:
    if (seconds := parse_retry_after(response)) is not None:
        return timedelta(seconds=seconds)
    is_over_quota = response.status_code == HTTPStatus.TOO_MANY_REQUESTS
    return DEFAULT_QUOTA_DELAY if is_over_quota else timedelta(0)
