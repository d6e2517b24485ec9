from datetime import UTC, date, datetime

from doseleaf.labels.schemas import LabelRecord, LabelSection, TableBlock, TextBlock

DOSING_TABLE = TableBlock(
    type="table",
    rows=[["adults and children 12 years and over", "1 tablet daily"], ["under 12", "do not use"]],
    header_row_count=0,
)
FILLER = "This sentence only makes the section long enough to be split into passages. " * 8


def create_section(topic, heading, *blocks):
    """A string is a paragraph, or a subheading after "# ", or a bullet after "- "."""
    types = {"# ": "subheading", "- ": "bullet"}

    def create_block(text):
        if text[:2] in types:
            return TextBlock(type=types[text[:2]], text=text[2:])
        return TextBlock(type="paragraph", text=text)

    blocks = [create_block(block) if isinstance(block, str) else block for block in blocks]
    return LabelSection(topic=topic, heading=heading, blocks=blocks)


DRUG_FACTS = [
    create_section("purpose", "Uses", "temporarily relieves:", "- runny nose", "- sneezing"),
    create_section("directions", "Directions", DOSING_TABLE, FILLER, "Do not exceed 1 a day."),
    create_section(
        "warnings",
        "Warnings",
        FILLER,
        "# Do not use",
        "- with any other antihistamine",
        "- if you have glaucoma",
        "If pregnant or breast-feeding, ask a health professional before use.",
        "Ask a doctor before use if you have renal disease.",
        "Avoid alcoholic drinks.",
    ),
    create_section("ingredients", "Active ingredient", "Loratadine 10 mg"),
    create_section("ingredients", "Inactive ingredients", "crospovidone, lactose, Red No. 40"),
    create_section("other", "Other information", "Store at 20-25°C."),
]


def create_label(**overrides):
    fields = {
        "id": "sample",
        "source": "drugLabel",
        "product_name": "Sample Hay Fever Relief",
        "generic_name": "Loratadine",
        "maker": "Sample Labs",
        "kind": "drug",
        "sections": DRUG_FACTS,
        "ingredients": [],
        "active_ingredients": [],
        "ingredient_synonyms": [],
        "ingredient_statements": [],
        "has_inactive_ingredient_data": True,
        "product_codes": [],
        "effective_date": date(2024, 3, 1),
        "official_url": "https://example.org/label",
        "fetched_at": datetime(2025, 1, 1, tzinfo=UTC),
    }
    return LabelRecord(**{**fields, **overrides})
