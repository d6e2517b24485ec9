"""Builds the quoted sections of a drug label."""

from collections.abc import Callable
from functools import partial

from doseleaf.labels.drugs.drug_facts import parse_drug_facts_passage, parse_drug_facts_warnings
from doseleaf.labels.drugs.fields import get_openfda_values, get_texts, is_prescription_label
from doseleaf.labels.drugs.ingredient_statements import list_description_statements
from doseleaf.labels.drugs.prescribing_text import parse_boxed_warning, parse_prescribing_text
from doseleaf.labels.drugs.section_definitions import (
    DESCRIPTION,
    OTHER_INFORMATION,
    SECTION_DEFINITIONS,
    SectionDefinition,
    strip_heading,
)
from doseleaf.labels.schemas import LabelSection, TextBlock
from doseleaf.labels.text.blocks import Block, remove_contained_texts, split_blocks
from doseleaf.labels.text.sentences import list_words
from doseleaf.labels.text.table_insertion import insert_tables
from doseleaf.labels.text.tables import parse_table
from doseleaf.providers.json_client import JsonObject

PANEL_TITLE_WORDS = frozenset({"drug", "facts", "continued"})


def build_drug_sections(record: JsonObject) -> list[LabelSection]:
    sections: list[LabelSection] = []
    for definition in SECTION_DEFINITIONS:
        section = _build_section(record, definition)
        is_repeat = any(
            (other.topic, other.blocks) == (section.topic, section.blocks) for other in sections
        )
        if not section.blocks or is_repeat:
            continue
        if definition is OTHER_INFORMATION and sections and sections[-1].heading == section.heading:
            sections[-1].blocks += section.blocks
        else:
            sections.append(section)
    return sections


def _build_section(record: JsonObject, definition: SectionDefinition) -> LabelSection:
    texts = _get_section_texts(record, definition)
    heading_match = definition.heading_pattern.match(texts[0]) if texts else None
    heading = heading_match["heading"].capitalize() if heading_match else definition.default_heading
    if definition is DESCRIPTION:
        texts = [" ".join(list_description_statements(record))]
    markups = [
        markup for field in definition.fields for markup in record.get(f"{field}_table") or []
    ]
    tables = [table for markup in markups if (table := parse_table(markup))]
    parse_text = _select_text_parser(record, definition, heading_match and heading_match["number"])

    blocks: list[Block] = []
    for text in remove_contained_texts(texts):
        for index, part in enumerate(insert_tables(text, tables)):
            if isinstance(part, str):
                blocks += parse_text(strip_heading(definition, part) if index == 0 else part)
            else:
                blocks += part.blocks
    return LabelSection(topic=definition.topic, heading=heading, blocks=_remove_repeats(blocks))


def _get_section_texts(record: JsonObject, definition: SectionDefinition) -> list[str]:
    """Drug Facts often files its storage advice and its sodium content as unclassified text."""
    if definition is not OTHER_INFORMATION:
        return get_texts(record, *definition.fields)
    if is_prescription_label(record):
        return get_texts(record, "other_safety_information")
    texts = get_texts(record, *definition.fields)
    return [text for text in texts if not PANEL_TITLE_WORDS.issuperset(list_words(text))]


def _select_text_parser(
    record: JsonObject, definition: SectionDefinition, section_number: str | None
) -> Callable[[str], list[TextBlock]]:
    if definition.topic == "boxedWarning":
        return parse_boxed_warning
    if definition.topic == "ingredients":
        return split_blocks
    if not is_prescription_label(record):
        is_warning = definition.topic == "warnings"
        return parse_drug_facts_warnings if is_warning else parse_drug_facts_passage
    names = get_openfda_values(record, "brand_name", "generic_name")
    product_words = frozenset(list_words(" ".join(names))) - {"and"}
    return partial(
        parse_prescribing_text, section_number=section_number, product_words=product_words
    )


def _remove_repeats(blocks: list[Block]) -> list[Block]:
    """Drops a paragraph that directly follows its own copy, as overlapping fields produce."""
    return [
        block
        for previous, block in zip([None, *blocks], blocks, strict=False)
        if block.type != "paragraph" or block != previous
    ]
