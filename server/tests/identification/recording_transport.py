import httpx

from dev.provider_stub.app import create_provider_stub
from dev.provider_stub.settings import ProviderStubSettings


class RecordingTransport(httpx.ASGITransport):
    """Serves `records_directory` through the provider stand-in and records each URL."""

    def __init__(self, records_directory):
        settings = ProviderStubSettings(records_directory=records_directory)
        super().__init__(create_provider_stub(settings))
        self.urls = []
        self.failing_host = None

    async def handle_async_request(self, request):
        self.urls.append(request.url)
        if request.url.host == self.failing_host:
            return httpx.Response(503)
        return await super().handle_async_request(request)
