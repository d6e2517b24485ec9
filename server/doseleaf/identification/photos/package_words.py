"""Words that packages print and that occur in product names, but identify no product alone."""

from doseleaf.identification.names.word_classes import (
    CORPORATE_WORDS,
    FORM_BY_WORD,
    MODIFIER_WORDS,
    STOP_WORDS,
)

_PACKAGING_TEXT = """
about active added all amount antioxidant artificial away benefits billion bonus bottle calories
carbohydrate carton certified cfu cholesterol clinically container contains directions dispense
distributed doctor dosage dose drowsy drug each easy established every exp expiration facts faster
fat flavored fluid free from gluten gmo guaranteed guide help helps herbal inactive indoor
information ingredient ingredients keep large less lot manufactured mcg medication medium million
net only open organisms other ounce ounces outdoor pack package per percent pharmacist pharmacy
pocket prescription promotes proven provides purpose quality read recommended relieves safety
sealed see serving servings size small standardized sterile store sugar sugars supports two uses
usual value values verified vial warning warnings weight works
"""
_SENTENCE_TEXT = """
any apply are as ask at be been before cause caused do does due has have if is it may not of or
such take taking than that the this to use used using when which while will you your
"""
_DESCRIPTIVE_TEXT = """
ache aches acid aid allergy analgesic antacid anti antibiotic antidiarrheal antifungal
antihistamine antiseptic arthritis baby berry best blend body bone care cherry chest child children
childrens citrus cold complete complex congestion cough daily day daytime decongestant diarrheal
digestive dry energy expectorant extract eye first flu fruit grape headache heart heartburn hives
honey immune infant infants itch joint junior kids laxative leaf lemon made men mens migraine mild
mint mouth mucus multi muscle nasal natural nausea night nighttime now nsaid one orange organic
plus premium pure rinse root runny severe sinus skin sleep sore stomach support suppressant symptom
throat total triple ultra upset vanilla whole women womens
"""

NEGATIONS = frozenset({"no", "non", "without"})
# A line with one of these is prose, in which a product word is seldom the product's name.
SENTENCE_WORDS = frozenset(_SENTENCE_TEXT.split())
# Instructions, claims and units. They are never searched.
PACKAGING_WORDS = STOP_WORDS.union(_PACKAGING_TEXT.split(), SENTENCE_WORDS, NEGATIONS)
# These include what a product treats, whom it is for and how it tastes, which refine a search.
COMMON_WORDS = PACKAGING_WORDS.union(
    _DESCRIPTIVE_TEXT.split(), MODIFIER_WORDS, CORPORATE_WORDS, FORM_BY_WORD
)
# In large print, these tell a product from its siblings of the same brand.
VARIANT_WORDS = frozenset(
    {"childrens", "daytime", "dm", "infants", "junior", "kids", "nighttime", "pe", "pm"}
)
