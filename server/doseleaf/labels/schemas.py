"""The label record, in one shape for drugs (openFDA) and supplements (DSLD)."""

from datetime import date, datetime
from typing import Literal

from pydantic import Field

from doseleaf.schemas import ApiModel

LabelSource = Literal["drugLabel", "supplementLabel"]
ProductKind = Literal["drug", "supplement"]
SectionTopic = Literal[
    "boxedWarning", "purpose", "directions", "warnings", "ingredients", "makerClaim", "other"
]


class LabelReference(ApiModel):
    source: LabelSource
    id: str = Field(min_length=1, max_length=64, description="A drug's set_id or a DSLD label id.")


class TextBlock(ApiModel):
    type: Literal["paragraph", "bullet", "subheading"]
    text: str


class TableBlock(ApiModel):
    type: Literal["table"]
    rows: list[list[str]] = Field(description="Every row has the same number of cells.")
    header_row_count: int


class LabelSection(ApiModel):
    topic: SectionTopic
    heading: str = Field(description="The section's heading on the label.")
    blocks: list[TextBlock | TableBlock]


class ActiveIngredient(ApiModel):
    name: str
    strength: str | None = None


class IngredientSynonyms(ApiModel):
    ingredient: str
    synonyms: list[str]


class LabelRecord(ApiModel):
    id: str
    source: LabelSource
    product_name: str
    kind: ProductKind
    generic_name: str | None = None
    maker: str | None = None
    strength: str | None = Field(default=None, description="Null unless exactly one applies.")
    form: str | None = None
    is_prescription: bool = False
    purpose: str | None = None
    directions: str | None = None
    warnings: str | None = None
    sections: list[LabelSection]
    ingredients: list[str] = Field(description="Active and inactive names, including forms.")
    active_ingredients: list[ActiveIngredient]
    ingredient_synonyms: list[IngredientSynonyms]
    ingredient_statements: list[str] = Field(
        description="Ingredient text that cannot be split into names, and allergen statements. "
        "It is quoted unaltered and can contain absence claims."
    )
    has_inactive_ingredient_data: bool
    product_codes: list[str]
    effective_date: date | None = Field(
        default=None, description="For a supplement, the date on which NIH entered the label."
    )
    official_url: str
    fetched_at: datetime
