"""Parses a DSLD supplement label."""

import re
from dataclasses import asdict
from datetime import datetime

from doseleaf.labels.dates import parse_date
from doseleaf.labels.schemas import LabelRecord
from doseleaf.labels.summaries import summarize_supplement
from doseleaf.labels.supplements.ingredients import (
    collect_supplement_ingredients,
    get_other_ingredients_text,
    list_active_ingredients,
)
from doseleaf.labels.supplements.rows import get_other_ingredients
from doseleaf.labels.supplements.sections import build_supplement_sections
from doseleaf.labels.text.blocks import format_topic_text
from doseleaf.product_codes import is_placeholder_gtin, list_gtin13_readings
from doseleaf.providers.json_client import JsonObject

DSLD_LABEL_URL = "https://dsld.od.nih.gov/label/"


def parse_supplement_label(record: JsonObject, fetched_at: datetime) -> LabelRecord:
    sections = build_supplement_sections(record)
    ingredients = collect_supplement_ingredients(record)
    return LabelRecord(
        id=str(record["id"]),
        source="supplementLabel",
        kind="supplement",
        **asdict(summarize_supplement(record)),
        directions=format_topic_text(sections, "directions"),
        warnings=format_topic_text(sections, "warnings"),
        sections=sections,
        ingredients=ingredients.get_names(),
        active_ingredients=list_active_ingredients(record),
        ingredient_synonyms=ingredients.get_synonyms(),
        ingredient_statements=ingredients.get_statements(),
        has_inactive_ingredient_data=bool(
            get_other_ingredients(record) or get_other_ingredients_text(record)
        ),
        product_codes=list_supplement_codes(record),
        effective_date=parse_date(record.get("entryDate")),
        official_url=f"{DSLD_LABEL_URL}{record['id']}",
        fetched_at=fetched_at,
    )


def list_supplement_codes(record: JsonObject) -> list[str]:
    """Returns `upcSku` as a GTIN-13, unless it is a stock number or has a wrong check digit."""
    digits = re.sub(r"[\s-]", "", record.get("upcSku") or "")
    return [gtin for gtin in list_gtin13_readings(digits) if not is_placeholder_gtin(gtin)]
