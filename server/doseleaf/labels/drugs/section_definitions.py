"""The sections of a drug label that are quoted, in display order."""

import re
from dataclasses import dataclass

from doseleaf.labels.schemas import SectionTopic


@dataclass(frozen=True)
class SectionDefinition:
    topic: SectionTopic
    default_heading: str
    fields: tuple[str, ...]
    heading_pattern: re.Pattern[str]
    """Matches the heading with which a field's text can begin; has `number` and `heading`."""


def _define_section(
    topic: SectionTopic, default_heading: str, fields: str, other_headings: str = ""
) -> SectionDefinition:
    headings = "|".join(filter(None, [other_headings, re.escape(default_heading)]))
    heading_pattern = re.compile(
        rf"(?:drug facts[ _]*)?(?:(?P<number>\d{{1,2}})\.? ?)?(?P<heading>{headings})(?: section)?"
        r"(?: ?[:.]+ ?| ?[-–] ?(?-i:(?=[A-Z]{2}))| |$)",
        re.IGNORECASE,
    )
    return SectionDefinition(topic, default_heading, tuple(fields.split()), heading_pattern)


ACTIVE_INGREDIENTS = _define_section(
    "ingredients", "Active ingredients", "active_ingredient", r"active ingredient(?:s|\(s\))?"
)
INACTIVE_INGREDIENTS = _define_section(
    "ingredients",
    "Inactive ingredients",
    "inactive_ingredient",
    r"(?:inactive|other) ingredient(?:s|\(s\))?",
)
DESCRIPTION = _define_section("ingredients", "Description", "description")
OTHER_INFORMATION = _define_section(
    "other",
    "Other information",
    "other_safety_information spl_unclassified_section",
    "other safety information",
)

SECTION_DEFINITIONS = (
    _define_section("boxedWarning", "Boxed warning", "boxed_warning"),
    _define_section("purpose", "Purpose", "purpose", "purposes|uses?(?=:)|uses"),
    _define_section(
        "purpose",
        "Uses",
        "indications_and_usage",
        r"indications? (?:and|&) usage|indications?|use ?\(s ?\)|uses|use(?! (?:on|only|as|it)\b)",
    ),
    _define_section(
        "directions",
        "Directions",
        "dosage_and_administration",
        r"dosage (?:and|&) administration|directions for use|directions?|(?-i:DOSAGE)|dosage(?=:)",
    ),
    _define_section("warnings", "Contraindications", "contraindications"),
    _define_section(
        "warnings",
        "Warnings",
        "warnings_and_cautions warnings do_not_use ask_doctor ask_doctor_or_pharmacist when_using "
        "stop_use pregnancy_or_breast_feeding keep_out_of_reach_of_children "
        "user_safety_warnings safe_handling_warning",
        r"warnings (?:and|&) precautions|warning(?:s|\(s\))?",
    ),
    _define_section("warnings", "Precautions", "precautions general_precautions"),
    ACTIVE_INGREDIENTS,
    INACTIVE_INGREDIENTS,
    DESCRIPTION,
    _define_section("other", "Dosage forms and strengths", "dosage_forms_and_strengths"),
    _define_section("other", "Adverse reactions", "adverse_reactions"),
    _define_section("other", "Drug interactions", "drug_interactions"),
    _define_section("other", "Use in specific populations", "use_in_specific_populations"),
    _define_section("other", "Overdosage", "overdosage"),
    _define_section(
        "other",
        "Storage and handling",
        "storage_and_handling",
        r"other information|storage & handling|storage(?=:)",
    ),
    OTHER_INFORMATION,
    _define_section(
        "other", "How supplied", "how_supplied", r"how supplied ?/ ?storage and handling"
    ),
    _define_section(
        "other",
        "Information for patients",
        "information_for_patients",
        "patient counseling information",
    ),
    _define_section("other", "Medication guide", "spl_medguide"),
    _define_section(
        "other", "Patient information", "spl_patient_package_insert patient_medication_information"
    ),
    _define_section("other", "Instructions for use", "instructions_for_use"),
    _define_section("other", "Questions", "questions", r"questions(?: or comments)? ?\??"),
)


def strip_heading(definition: SectionDefinition, text: str) -> str:
    """Removes the heading from the start of `text`, where some labels print it twice."""
    for _ in range(2):
        if heading := definition.heading_pattern.match(text):
            text = text[heading.end() :]
    return text
