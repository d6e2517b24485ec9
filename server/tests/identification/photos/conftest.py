from dataclasses import dataclass

import pytest
from fastapi.testclient import TestClient

from dev.main import StubbedProviderSettings
from dev.provider_stub.record_files import write_records
from dev.synthetic_drugs import write_drugs
from doseleaf.providers.clients import create_providers
from doseleaf.text_reading.reader import PhotoText
from tests.identification.photos.products import DRUGS, SUPPLEMENTS, stack_lines
from tests.identification.recording_transport import RecordingTransport
from tests.text_reading.fake_reader import FakeTextReader


@dataclass
class PhotoServer:
    client: TestClient
    reader: FakeTextReader
    transport: RecordingTransport

    def post_text(self, text):
        self.reader.text = text
        return self.client.post("/v1/identifications/photo", files={"photo": ("a.jpg", b"photo")})

    def identify_lines(self, *lines, barcodes=()):
        response = self.post_text(PhotoText(stack_lines(*lines), barcodes))
        assert response.status_code == 200, response.text
        return response.json()

    def list_values(self, *lines, key="productName"):
        return [row[key] for row in self.identify_lines(*lines)["candidates"]]

    def get_sent_text(self):
        return " ".join(map(str, self.transport.urls)).lower()


@pytest.fixture
def start_server(create_client, tmp_path):
    def start_with_records(drugs):
        write_drugs(tmp_path, drugs, has_ndc_records=True)
        write_records(tmp_path, "dsld-labels", SUPPLEMENTS)
        transport, reader = RecordingTransport(tmp_path), FakeTextReader()
        providers = create_providers(StubbedProviderSettings(), transport)
        return PhotoServer(
            create_client(providers=providers, text_reader=reader), reader, transport
        )

    return start_with_records


@pytest.fixture
def server(start_server):
    return start_server(DRUGS)
