"""Builds provider records, and parses them."""

from datetime import UTC, datetime

from doseleaf.labels.drugs.parser import parse_drug_label
from doseleaf.labels.supplements.parser import parse_supplement_label

FETCHED_AT = datetime(2026, 3, 4, tzinfo=UTC)


def create_set_id(number):
    return f"{number:08x}-1111-4222-8333-abcdefabcdef"


def create_drug_record(number=1, openfda=None, **sections):
    """A string in `sections` or `openfda` becomes a list of one, as openFDA sends it."""
    default_openfda = {
        "brand_name": "Examplex",
        "product_type": "HUMAN OTC DRUG",
        "product_ndc": "12345-678",
    }
    return {
        "set_id": create_set_id(number),
        "effective_time": "20250102",
        "openfda": {} if openfda == {} else _wrap_strings(default_openfda | (openfda or {})),
        **_wrap_strings(sections),
    }


def parse_otc(openfda=None, **sections):
    return parse_drug_label(create_drug_record(openfda=openfda, **sections), FETCHED_AT)


def parse_prescription(**sections):
    return parse_otc({"product_type": "HUMAN PRESCRIPTION DRUG"}, **sections)


def create_supplement_record(label_id=1, statements=(), other_ingredients=None, **fields):
    return {
        "id": label_id,
        "brandName": "Sample Naturals",
        "fullName": "Daily Formula",
        "entryDate": "2024-05-06",
        "offMarket": 0,
        "statements": [{"type": kind, "notes": notes} for kind, notes in statements],
        "otheringredients": {"text": None, "ingredients": other_ingredients},
        **fields,
    }


def parse_supplement(**fields):
    return parse_supplement_label(create_supplement_record(**fields), FETCHED_AT)


def list_blocks(label, topic):
    """Returns (type, text or rows) for each block of the sections with `topic`."""
    return [
        (block.type, block.rows if block.type == "table" else block.text)
        for section in label.sections
        if section.topic == topic
        for block in section.blocks
    ]


def _wrap_strings(fields):
    return {name: [value] if isinstance(value, str) else value for name, value in fields.items()}
