"""Creates the provider clients from their settings."""

from dataclasses import dataclass

import httpx
from pydantic import SecretStr
from pyrate_limiter import Duration, Rate

from doseleaf.providers.dsld import DsldClient
from doseleaf.providers.json_client import JsonClient
from doseleaf.providers.openfda import OpenFdaClient
from doseleaf.providers.quota import ProviderQuota
from doseleaf.providers.settings import ProviderSettings


@dataclass(frozen=True)
class Providers:
    openfda: OpenFdaClient
    dsld: DsldClient
    settings: ProviderSettings

    async def aclose(self) -> None:
        await self.openfda.aclose()
        await self.dsld.aclose()


def create_providers(
    settings: ProviderSettings, transport: httpx.AsyncBaseTransport | None = None
) -> Providers:
    def create_json_client(
        name: str, base_url: str, api_key: SecretStr | None, rates: list[Rate]
    ) -> JsonClient:
        http_client = httpx.AsyncClient(
            base_url=base_url,
            params={"api_key": api_key.get_secret_value()} if api_key else None,
            timeout=settings.provider_timeout_seconds,
            http2=True,
            transport=transport,
        )
        quota = (
            ProviderQuota(rates, settings.provider_client_quota_share)
            if settings.provider_quota_enabled
            else None
        )
        return JsonClient(name, http_client, quota, settings)

    openfda_client = create_json_client(
        "openFDA", settings.openfda_base_url, settings.openfda_api_key, _get_openfda_rates(settings)
    )
    dsld_client = create_json_client(
        "DSLD", settings.dsld_base_url, settings.dsld_api_key, _get_dsld_rates(settings)
    )
    return Providers(OpenFdaClient(openfda_client), DsldClient(dsld_client), settings)


def _get_openfda_rates(settings: ProviderSettings) -> list[Rate]:
    default_daily_limit = 114_000 if settings.openfda_api_key else 950
    return [
        Rate(settings.openfda_requests_per_minute, Duration.MINUTE),
        Rate(settings.openfda_requests_per_day or default_daily_limit, Duration.DAY),
    ]


def _get_dsld_rates(settings: ProviderSettings) -> list[Rate]:
    default_hourly_limit = 9_500 if settings.dsld_api_key else 950
    return [Rate(settings.dsld_requests_per_hour or default_hourly_limit, Duration.HOUR)]
