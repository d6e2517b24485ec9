from datetime import UTC, datetime

from doseleaf.labels.schemas import LabelRecord


def create_label(**fields):
    defaults = {
        "id": "label",
        "source": "drugLabel",
        "kind": "drug",
        "product_name": "Naproxen Sodium",
        "generic_name": "Naproxen Sodium",
        "maker": "Acme Pharmaceuticals, Inc.",
        "product_codes": ["12345-678", "12345-678-90"],
        "sections": [],
        "ingredients": [],
        "active_ingredients": [],
        "ingredient_synonyms": [],
        "ingredient_statements": [],
        "has_inactive_ingredient_data": False,
        "official_url": "https://example.com",
        "fetched_at": datetime(2026, 1, 1, tzinfo=UTC),
    }
    return LabelRecord(**defaults | fields)


def create_supplement(**fields):
    defaults = {
        "source": "supplementLabel",
        "kind": "supplement",
        "product_name": "Vitamin B-12 500 mcg",
        "generic_name": None,
        "maker": "Nature's Acre",
        "product_codes": ["0036000291452"],
    }
    return create_label(**defaults | fields)


def create_recall(product_description, **fields):
    return {
        "recall_number": "D-0001-2026",
        "status": "Ongoing",
        "product_type": "Drugs",
        "recalling_firm": "Contract Packer LLC",
        "product_description": product_description,
        "code_info": "Lot 100",
        "recall_initiation_date": "20260105",
        **fields,
    }
