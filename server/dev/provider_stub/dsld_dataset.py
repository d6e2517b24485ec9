"""Answers NIH DSLD's search and label requests."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator
from typing import Literal

from pydantic import BaseModel, Field

from dev.provider_stub.record_files import Record
from dev.provider_stub.record_index import RecordIndex, iterate_leaves, tokenize_text

_MAX_PAGE_SIZE = 1000
_BOTH_MARKET_STATUSES = 2
_FIELD_WEIGHTS = {"fullName": 3.0, "brandName": 3.0, "allText": 1.0}
# A hit has neither `upcSku` nor `statements`.
_HIT_FIELDS = (
    "brandName",
    "claims",
    "entryDate",
    "events",
    "fullName",
    "netContents",
    "offMarket",
    "physicalState",
    "productType",
    "userGroups",
)


class DsldSearchParameters(BaseModel):
    q: str = Field(min_length=1)
    status: int = Field(default=_BOTH_MARKET_STATUSES, ge=0, le=_BOTH_MARKET_STATUSES)
    brand: str = ""
    product_name: str = ""
    ingredient_name: str = ""
    sort_by: Literal["_score", "entryDate", "fullName.keyword"] = "_score"
    sort_order: Literal["asc", "desc"] = "desc"
    offset: int = Field(default=0, ge=0, alias="from")
    size: int = Field(default=_MAX_PAGE_SIZE, ge=0, le=_MAX_PAGE_SIZE)


def _iterate_rows(rows: list[Record] | None) -> Iterator[Record]:
    for row in rows or []:
        yield row
        yield from _iterate_rows(row.get("nestedRows"))


def _list_ingredients(label: Record) -> list[Record]:
    other_ingredients = (label.get("otheringredients") or {}).get("ingredients")
    rows = [*_iterate_rows(label.get("ingredientRows")), *_iterate_rows(other_ingredients)]
    keys = ("ingredientGroup", "notes", "name", "category")
    return [{key: row.get(key) or "" for key in keys} for row in rows]


def _create_search_document(label: Record) -> Record:
    return {
        "fullName": label.get("fullName"),
        "brandName": label.get("brandName"),
        "ingredientNames": [ingredient["name"] for ingredient in _list_ingredients(label)],
        "allText": list({value for _, value in iterate_leaves(label)}),
    }


def _split_query(query: str) -> list[list[str]]:
    """Returns the tokens of each quoted phrase, and each unquoted token as a phrase of one."""
    parts = re.split(r'"([^"]*)"', query)
    words = [[token] for part in parts[::2] for token in tokenize_text(part)]
    return words + [tokenize_text(part) for part in parts[1::2]]


class DsldDataset:
    def __init__(self, labels: list[Record]) -> None:
        self._labels = labels
        self._labels_by_id = {str(label["id"]): label for label in labels}
        self._index = RecordIndex([_create_search_document(label) for label in labels])

    def get_label(self, label_id: str) -> Record | None:
        return self._labels_by_id.get(label_id)

    def search_labels(self, parameters: DsldSearchParameters) -> Record:
        scores = self._score_labels(parameters.q)
        matches = sorted(scores.keys() & self._filter_labels(parameters))
        is_descending = parameters.sort_order == "desc"
        if parameters.sort_by == "_score":
            matches.sort(key=lambda index: scores[index], reverse=is_descending)
        else:
            field = parameters.sort_by.removesuffix(".keyword")
            matches.sort(key=lambda index: self._labels[index][field], reverse=is_descending)
        page = matches[parameters.offset : parameters.offset + parameters.size]
        return {
            "hits": [self._create_hit(index, scores[index]) for index in page],
            "stats": {"count": len(matches), "pct": len(matches) / max(len(self._labels), 1)},
        }

    def _score_labels(self, query: str) -> dict[int, float]:
        """Any word matches. Rare words and words in a name score higher."""
        if query == "*":
            return dict.fromkeys(range(len(self._labels)), 1.0)
        scores: dict[int, float] = defaultdict(float)
        for tokens in _split_query(query):
            for field, weight in _FIELD_WEIGHTS.items():
                matches = self._index.get_field(field).find_phrase(tokens)
                for index in matches:
                    scores[index] += weight * math.log(1 + len(self._labels) / len(matches))
        return scores

    def _filter_labels(self, parameters: DsldSearchParameters) -> set[int]:
        matches = {
            index
            for index, label in enumerate(self._labels)
            if parameters.status in (_BOTH_MARKET_STATUSES, 0 if label.get("offMarket") else 1)
        }
        filters = {
            "brandName": parameters.brand,
            "fullName": parameters.product_name,
            "ingredientNames": parameters.ingredient_name,
        }
        for field, values in filters.items():
            if values:
                field_index = self._index.get_field(field)
                matches &= {
                    index
                    for value in values.split(",")
                    for index in field_index.find_phrase(tokenize_text(value))
                }
        return matches

    def _create_hit(self, index: int, score: float) -> Record:
        label = self._labels[index]
        source = {field: label[field] for field in _HIT_FIELDS if field in label}
        return {
            "_index": "dsldnxt_labels",
            "_type": "_doc",
            "_id": str(label["id"]),
            "_score": score,
            "_source": {**source, "allIngredients": _list_ingredients(label)},
        }
