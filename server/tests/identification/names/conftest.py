from dataclasses import dataclass

import httpx
import pytest
from fastapi.testclient import TestClient

from dev.main import StubbedProviderSettings
from dev.provider_stub.app import create_provider_stub
from dev.provider_stub.record_files import read_records, write_records
from dev.provider_stub.settings import ProviderStubSettings
from dev.synthetic_drugs import write_drugs
from doseleaf.providers.clients import create_providers


class RecordingTransport(httpx.ASGITransport):
    def __init__(self, app):
        super().__init__(app)
        self.urls = []
        self.failing_host = None

    async def handle_async_request(self, request):
        self.urls.append(request.url)
        if request.url.host == self.failing_host:
            return httpx.Response(503)
        return await super().handle_async_request(request)


@dataclass
class NameServer:
    client: TestClient
    transport: RecordingTransport

    def post_name(self, query, **fields):
        return self.client.post("/v1/identifications/name", json={"query": query, **fields})

    def search_name(self, query, **fields):
        response = self.post_name(query, **fields)
        assert response.status_code == 200, response.text
        return response.json()

    def list_values(self, query, key="productName", **fields):
        return [row[key] for row in self.search_name(query, **fields)["candidates"]]


@pytest.fixture
def start_server(create_client, tmp_path):
    def start(drugs=(), supplements=(), *, raw_labels=(), raw_ndcs=(), has_ndc_records=True):
        write_drugs(tmp_path, drugs, has_ndc_records=has_ndc_records)
        for dataset, records in (("drug-labels", raw_labels), ("drug-ndc", raw_ndcs)):
            if records:
                write_records(tmp_path, dataset, [*read_records(tmp_path, dataset), *records])
        write_records(tmp_path, "dsld-labels", supplements)
        stub = create_provider_stub(ProviderStubSettings(records_directory=tmp_path))
        transport = RecordingTransport(stub)
        providers = create_providers(StubbedProviderSettings(), transport)
        return NameServer(create_client(providers=providers), transport)

    return start
