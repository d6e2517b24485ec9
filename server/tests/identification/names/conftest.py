from dataclasses import dataclass

import pytest
from fastapi.testclient import TestClient

from dev.main import StubbedProviderSettings
from dev.provider_stub.record_files import read_records, write_records
from dev.synthetic_drugs import write_drugs
from doseleaf.providers.clients import create_providers
from tests.identification.recording_transport import RecordingTransport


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
    def start_with_records(
        drugs=(), supplements=(), *, raw_labels=(), raw_ndcs=(), has_ndc_records=True
    ):
        write_drugs(tmp_path, drugs, has_ndc_records=has_ndc_records)
        for dataset, records in (("drug-labels", raw_labels), ("drug-ndc", raw_ndcs)):
            if records:
                write_records(tmp_path, dataset, [*read_records(tmp_path, dataset), *records])
        write_records(tmp_path, "dsld-labels", supplements)
        transport = RecordingTransport(tmp_path)
        providers = create_providers(StubbedProviderSettings(), transport)
        return NameServer(create_client(providers=providers), transport)

    return start_with_records
