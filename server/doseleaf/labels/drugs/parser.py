"""Parses an openFDA drug label."""

from dataclasses import asdict
from datetime import datetime

from doseleaf.labels.dates import parse_date
from doseleaf.labels.drugs.codes import list_drug_codes
from doseleaf.labels.drugs.fields import is_prescription_label
from doseleaf.labels.drugs.ingredients import collect_drug_ingredients, has_inactive_ingredient_data
from doseleaf.labels.drugs.sections import build_drug_sections
from doseleaf.labels.drugs.strengths import list_active_ingredients
from doseleaf.labels.schemas import LabelRecord
from doseleaf.labels.summaries import summarize_drug_label
from doseleaf.labels.text.blocks import format_topic_text
from doseleaf.providers.json_client import JsonObject

DAILYMED_URL = "https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid="


def parse_drug_label(record: JsonObject, fetched_at: datetime) -> LabelRecord:
    sections = build_drug_sections(record)
    ingredients = collect_drug_ingredients(record)
    return LabelRecord(
        id=record["set_id"],
        source="drugLabel",
        kind="drug",
        **asdict(summarize_drug_label(record)),
        is_prescription=is_prescription_label(record),
        purpose=format_topic_text(sections, "purpose"),
        directions=format_topic_text(sections, "directions"),
        warnings=format_topic_text(sections, "boxedWarning", "warnings"),
        sections=sections,
        ingredients=ingredients.get_names(),
        active_ingredients=list_active_ingredients(record),
        ingredient_synonyms=ingredients.get_synonyms(),
        ingredient_statements=ingredients.get_statements(),
        has_inactive_ingredient_data=has_inactive_ingredient_data(record),
        product_codes=list_drug_codes(record),
        effective_date=parse_date(record.get("effective_time")),
        official_url=DAILYMED_URL + record["set_id"],
        fetched_at=fetched_at,
    )
