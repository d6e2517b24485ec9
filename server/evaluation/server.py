"""Starts the application in process for an evaluation suite."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from pathlib import Path
from typing import Any

from fastapi.testclient import TestClient

from dev.main import create_dev_dependencies
from doseleaf.app import create_app
from doseleaf.text_reading.onnx_reader import create_text_reader
from doseleaf.text_reading.reader import TextReader
from doseleaf.text_reading.settings import TextReadingSettings


class _LazyTextReader:
    """Loads the OCR weights at the first photo, so that the other suites run without them."""

    @cached_property
    def _loaded_reader(self) -> TextReader:
        return create_text_reader(TextReadingSettings())

    def __getattr__(self, name: str) -> object:
        return getattr(self._loaded_reader, name)


@contextmanager
def open_client(records_directory: Path, **overrides: Any) -> Iterator[TestClient]:  # noqa: ANN401
    """Yields a client without rate limits. `overrides` go to `create_dev_dependencies`."""
    overrides.setdefault("text_reader", _LazyTextReader())
    dependencies = create_dev_dependencies(records_directory=records_directory, **overrides)
    with TestClient(create_app(dependencies)) as client:
        yield client
