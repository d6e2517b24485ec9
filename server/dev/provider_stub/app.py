"""The stand-in's ASGI application. It routes by path alone, so it serves both providers' hosts."""

import asyncio
import time
from collections import Counter
from collections.abc import Mapping
from functools import cached_property
from http import HTTPStatus

import orjson
from pydantic import ValidationError
from starlette.requests import Request
from starlette.responses import HTMLResponse, Response
from starlette.types import Receive, Scope, Send

from dev.provider_stub.dsld_dataset import DsldDataset, DsldSearchParameters
from dev.provider_stub.openfda_dataset import OpenFdaDataset
from dev.provider_stub.openfda_endpoints import ENDPOINTS
from dev.provider_stub.openfda_errors import OpenFdaError, QueryFailedError
from dev.provider_stub.openfda_parameters import parse_parameters
from dev.provider_stub.record_files import DatasetName, Record, read_records
from dev.provider_stub.settings import ProviderStubSettings
from dev.sample_records.datasets import create_sample_records

MAX_URL_LENGTH = 8177
_DSLD_SEARCH_PATH = "/dsld/v9/search-filter"
_DSLD_LABEL_PATH = "/dsld/v9/label/"


def _create_json_response(body: Record, status_code: int = HTTPStatus.OK) -> Response:
    return Response(orjson.dumps(body), status_code, media_type="application/json")


def _create_html_response(status: HTTPStatus) -> Response:
    return HTMLResponse(
        f"<html><body><h1>{status.value} {status.phrase}</h1></body></html>", status
    )


class ProviderStub:
    def __init__(self, settings: ProviderStubSettings) -> None:
        self.settings = settings
        self.request_counts: Counter[str] = Counter()
        """Requests received, by URL path."""
        self._openfda_datasets: dict[str, OpenFdaDataset] = {}

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request = Request(scope)
        self.request_counts[request.url.path] += 1
        # The latency includes the search, as a provider's response time does.
        respond_at = time.monotonic() + self.settings.latency_ms / 1000
        await asyncio.sleep(self.settings.latency_ms / 2000)
        response = self._route_request(request)
        await asyncio.sleep(respond_at - time.monotonic())
        await response(scope, receive, send)

    def _route_request(self, request: Request) -> Response:
        path = request.url.path
        is_recall_request = path.endswith("/enforcement.json")
        unreachable = self.settings.unreachable
        if unreachable == "all" or (unreachable == "recalls" and is_recall_request):
            return _create_html_response(HTTPStatus.SERVICE_UNAVAILABLE)
        if len(str(request.url)) > MAX_URL_LENGTH:
            return _create_html_response(HTTPStatus.REQUEST_URI_TOO_LONG)
        if path in ENDPOINTS:
            return self._answer_openfda_request(path, request.query_params)
        if path == _DSLD_SEARCH_PATH:
            return self._answer_dsld_search(request.query_params)
        if path.startswith(_DSLD_LABEL_PATH):
            return self._answer_dsld_label(path.removeprefix(_DSLD_LABEL_PATH))
        return _create_html_response(HTTPStatus.NOT_FOUND)

    def _answer_openfda_request(self, path: str, parameters: Mapping[str, str]) -> Response:
        if path not in self._openfda_datasets:
            records = self._load_records(ENDPOINTS[path].dataset)
            self._openfda_datasets[path] = OpenFdaDataset(ENDPOINTS[path], records)
        try:
            body = self._openfda_datasets[path].answer_request(parse_parameters(parameters))
        except OpenFdaError as error:
            details = {"code": error.code, "message": str(error)}
            if isinstance(error, QueryFailedError):
                details |= {"message": "Check your request and try again", "details": str(error)}
            return _create_json_response({"error": details}, error.status_code)
        return _create_json_response(body)

    def _answer_dsld_search(self, parameters: Mapping[str, str]) -> Response:
        try:
            search_parameters = DsldSearchParameters.model_validate(dict(parameters))
        except ValidationError:
            # DSLD reports bad input as its own failure.
            return _create_html_response(HTTPStatus.INTERNAL_SERVER_ERROR)
        return _create_json_response(self._dsld_dataset.search_labels(search_parameters))

    def _answer_dsld_label(self, label_id: str) -> Response:
        if not label_id.isdecimal():
            return _create_html_response(HTTPStatus.INTERNAL_SERVER_ERROR)
        label = self._dsld_dataset.get_label(label_id)
        if label is None:
            return _create_json_response({"message": "Not Found"}, HTTPStatus.NOT_FOUND)
        return _create_json_response(label)

    @cached_property
    def _dsld_dataset(self) -> DsldDataset:
        return DsldDataset(self._load_records("dsld-labels"))

    def _load_records(self, dataset: DatasetName) -> list[Record]:
        if self.settings.records_directory is None:
            return create_sample_records()[dataset]
        return read_records(self.settings.records_directory, dataset)


def create_provider_stub(settings: ProviderStubSettings) -> ProviderStub:
    return ProviderStub(settings)
