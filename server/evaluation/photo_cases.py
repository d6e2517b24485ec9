"""The corpus photos, their ground truth and how a result is judged against it."""

from dataclasses import dataclass
from pathlib import Path

from fastapi.testclient import TestClient
from pydantic import BaseModel

from doseleaf.identification.candidates import list_candidates
from doseleaf.identification.schemas import Identification

TOP_COUNT = 5


class PhotoLabel(BaseModel):
    """One line of labels.jsonl."""

    file: str
    photo_setting: str | None
    view: str
    kind: str
    brand_name: str | None
    product_name: str | None
    active_ingredients: list[str]
    strength: str | None
    ndc: list[str]
    upc: str | None
    readable: bool
    product_count: int


@dataclass(frozen=True)
class PhotoCase:
    label: PhotoLabel
    photo: bytes
    expected_ids: frozenset[str]

    @property
    def is_readable_front(self) -> bool:
        return self.label.readable and self.label.view.startswith("front")

    def is_found(self, result: Identification, count: int = TOP_COUNT) -> bool:
        return any(row.id in self.expected_ids for row in list_candidates(result)[:count])

    def is_wrong_match(self, result: Identification) -> bool:
        """Any match is wrong for an unreadable photo and for one of several products."""
        allows_match = self.label.readable and self.label.product_count == 1
        return result.status == "match" and not (allows_match and self.is_found(result))


def read_photo_labels(corpus_directory: Path) -> list[PhotoLabel]:
    lines = (corpus_directory / "photos" / "labels.jsonl").read_bytes().splitlines()
    return [PhotoLabel.model_validate_json(line) for line in lines if line.strip()]


def post_photo(client: TestClient, photo: bytes) -> Identification:
    response = client.post("/v1/identifications/photo", files={"photo": ("photo.jpg", photo)})
    response.raise_for_status()
    return Identification.model_validate(response.json())


def describe_result(result: Identification) -> str:
    names = [row.product_name for row in list_candidates(result)[:TOP_COUNT]]
    return f"{result.status}, reason={result.reason}, query={result.query!r}, top={names}"
