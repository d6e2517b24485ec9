"""Finds the sentences of a drug label that declare what the product contains."""

import re
from itertools import chain

from doseleaf.labels.drugs.fields import get_openfda_values, get_texts
from doseleaf.labels.drugs.section_definitions import DESCRIPTION, strip_heading
from doseleaf.labels.text.blocks import BULLET_MARKER
from doseleaf.labels.text.sentences import NEGATION, list_words, split_sentences
from doseleaf.providers.json_client import JsonObject

INACTIVE_INGREDIENT_CUE = re.compile(
    r"\b(?:inactives|excipients?|(?:inactive|other|inert|non-?medicinal) (?:ingredient|component))",
    re.IGNORECASE,
)

# Excipients and materials that labels declare in notices outside their ingredient lists.
_NOTICE_SUBSTANCE = re.compile(
    r"""\b(?:latex|rubber|peanuts?|arachis|soy\w*|sesame|lactose|milk|casein\w*|whey|eggs?
    |ovalbumin|albumin|wheat|gluten|corn|nuts?|coconut|almond|castor|cremophor|gelatin|fish
    |shellfish|yeast|bovine|porcine|murine|tartrazine|fd ?&\ ?c|d&c|carmine|\w*sulfites?|aspartame
    |phenylalanine|benzyl\ alcohol|benzalkonium|\w*parabens?|thimerosal|polysorbate|lanolin
    |(?:polyethylene|propylene)\ glycol|neomycin|sorbitol|fructose)\b""",
    re.IGNORECASE | re.VERBOSE,
)
# "Foods that contain soy" is about other products, and "does not contain" declares an absence.
_PRESENCE_VERB = re.compile(
    r"""(?<!not\ )(?<!n['’]t\ )\b(?:(?<!that\ )(?<!which\ )contain|(?<!that\ )contains
    |(?:made|formulated|manufactured)\ (?:with|from|of|in)|derived\ from)\b(?!\ no\b)""",
    re.IGNORECASE | re.VERBOSE,
)
_ALLERGY_NOTICE = re.compile(r"allergens?(?: information| statement)? ?:", re.IGNORECASE)
_INGREDIENT_LIST = re.compile(r"\b(?:inactive|other) ingredients? ?(?::|are\b|include)", re.I)
# A fast test that rules out most sentences before the three patterns above are tried.
_NOTICE_KEYWORD = re.compile("contain|made|formulated|manufactured|derived|allergen|ingredient")
_COMPOSITION_CUE = re.compile(
    r"contain|ingredient|compos(?:ed|ition)|consist|compris|formulat|coat|\bink\b|shell|dissolved"
    r"|suspended|buffer|preserv|adjust|vehicle|made (?:of|with|from)|flavor|sweeten|\bbase of",
    re.IGNORECASE,
)
_CHEMISTRY_CUE = re.compile(
    r"solub|miscible|chemical(?:ly| name)|molecular|empirical|structural formula", re.IGNORECASE
)
# A picture of the molecule, which openFDA omits, ends the sentence that introduces it.
_FORMULA_IMAGE = re.compile(r"(?<=formula:) |(?<=structure:) ")
_NOTICE_FIELDS = (
    "boxed_warning contraindications warnings warnings_and_cautions precautions "
    "general_precautions do_not_use ask_doctor ask_doctor_or_pharmacist when_using stop_use "
    "keep_out_of_reach_of_children user_safety_warnings safe_handling_warning purpose "
    "dosage_and_administration dosage_forms_and_strengths how_supplied storage_and_handling "
    "other_safety_information information_for_patients spl_medguide spl_patient_package_insert "
    "patient_medication_information instructions_for_use questions spl_unclassified_section "
    "use_in_specific_populations pediatric_use package_label_principal_display_panel"
)


def list_description_statements(record: JsonObject) -> list[str]:
    """Returns the description's sentences on composition, without those on chemistry.

    "Soluble in alcohol" or "an analog of ampicillin" names no ingredient.
    """
    statements = []
    for text in get_texts(record, "description"):
        follows_ingredient_list = False
        passages = _FORMULA_IMAGE.split(strip_heading(DESCRIPTION, text))
        for sentence in chain.from_iterable(map(split_sentences, passages)):
            is_ingredient_list = bool(INACTIVE_INGREDIENT_CUE.search(sentence))
            follows_ingredient_list = follows_ingredient_list or is_ingredient_list
            if _CHEMISTRY_CUE.search(sentence):
                is_statement = is_ingredient_list or _PRESENCE_VERB.search(sentence)
            else:
                is_statement = (
                    follows_ingredient_list
                    or _COMPOSITION_CUE.search(sentence)
                    or _NOTICE_SUBSTANCE.search(sentence)
                )
            if is_statement:
                statements.append(sentence)
    return statements


def list_notice_statements(record: JsonObject) -> list[str]:
    """Returns notices such as "The needle cover contains dry natural rubber"."""
    return [
        sentence
        for text in get_texts(record, *_NOTICE_FIELDS.split())
        for item in BULLET_MARKER.split(text)
        for sentence in split_sentences(item)
        if _is_notice(sentence)
    ]


def list_product_data_statements(record: JsonObject) -> list[str]:
    """Returns `spl_product_data_elements`, an undelimited run of product and ingredient names.

    The run has no sentence end, so a negation in a product name ("No Drip", "Dye Free") would
    extend over the ingredients. The run is therefore cut at such names and words.
    """
    claim_names = filter(NEGATION.search, get_openfda_values(record, "brand_name", "generic_name"))
    separator = re.compile(
        "|".join([*map(re.escape, claim_names), NEGATION.pattern]), re.IGNORECASE
    )
    return [
        part.strip(" -,")
        for text in get_texts(record, "spl_product_data_elements")
        for part in separator.split(text)
        if list_words(part)
    ]


def _is_notice(sentence: str) -> bool:
    if not _NOTICE_KEYWORD.search(sentence.lower()):
        return False
    if _INGREDIENT_LIST.search(sentence) or _ALLERGY_NOTICE.search(sentence):
        return True
    verb = _PRESENCE_VERB.search(sentence)
    return verb is not None and _NOTICE_SUBSTANCE.search(sentence, verb.end()) is not None
