"""The release `PushSender`, which talks directly to each platform's gateway."""

import httpx

from doseleaf.reminders.errors import PushUnavailableError
from doseleaf.reminders.gateways.apns import ApnsGateway
from doseleaf.reminders.gateways.fcm import FcmGateway
from doseleaf.reminders.gateways.google_oauth import ServiceAccount
from doseleaf.reminders.gateways.settings import PushSettings
from doseleaf.reminders.push_sender import DeviceAddress, PushActions, PushFailedError
from doseleaf.reminders.schemas import Platform, ReminderRegistration

REQUEST_TIMEOUT_SECONDS = 10
# Both gateways ask that connections are kept open between pushes.
KEEPALIVE_SECONDS = 300


class GatewayPushSender:
    def __init__(self, settings: PushSettings) -> None:
        # APNs accepts only HTTP/2, and Google's endpoints support it.
        self._client = httpx.AsyncClient(
            http1=False,
            http2=True,
            timeout=REQUEST_TIMEOUT_SECONDS,
            limits=httpx.Limits(keepalive_expiry=KEEPALIVE_SECONDS),
        )
        self._gateways: dict[Platform, ApnsGateway | FcmGateway] = {}
        if key_file := settings.apns_key_file:
            self._gateways["ios"] = ApnsGateway(settings, key_file.read_bytes(), self._client)
        if account_file := settings.fcm_service_account_file:
            account = ServiceAccount.model_validate_json(account_file.read_bytes())
            self._gateways["android"] = FcmGateway(settings.fcm_base_url, account, self._client)

    async def register(self, address: DeviceAddress, payload: ReminderRegistration) -> None:
        if address.platform not in self._gateways:
            raise PushUnavailableError("The server has no push credentials for this platform.")

    async def unregister(self, address: DeviceAddress) -> None:
        """APNs and FCM keep no subscription that a server could cancel."""

    async def send(
        self, address: DeviceAddress, title: str, body: str, actions: PushActions
    ) -> None:
        gateway = self._gateways.get(address.platform)
        if gateway is None:
            raise PushFailedError(f"No push credentials are set for {address.platform}")
        try:
            await gateway.send(address.token, title, body, actions)
        except httpx.HTTPError as error:
            raise PushFailedError(
                f"The {address.platform} gateway is unreachable: {type(error).__name__}"
            ) from error

    async def aclose(self) -> None:
        await self._client.aclose()
