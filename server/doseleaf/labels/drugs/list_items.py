"""Restores the list items of a Drug Facts passage whose bullet characters were lost.

Drug Facts wording is largely fixed by regulation, so item boundaries are recognized from a
vocabulary. A missed boundary only joins two items, while a wrong one can change a dose, so a
boundary needs evidence on both of its sides.
"""

import re

from doseleaf.labels.text.sentences import split_at


def _compile_alternatives(alternatives: str) -> re.Pattern[str]:
    """Compiles `alternatives`, ignoring case and the line breaks that precede a "|"."""
    return re.compile(re.sub(r"\n *", "", alternatives), re.IGNORECASE)


# Starts a new item after any word except a _CONTINUING_WORD.
_CLAUSE_START = _compile_alternatives(
    r"""do not (?!improve|get better|go away|subside|clear|resolve)\w
    |you (?:have|are|get|need|use|do not|develop|experience)\b
    |your (?:child (?:is|has)|symptoms (?:do|last)|heartburn continues|(?:scalp|hair loss) is)\b
    |adults?(?::| and children| \d)|children (?:under|over|\(?\d)|temporarily \w+s\b
    |helps (?:loosen|relieve|prevent|clear)|drink (?:a full|plenty)|stomach bleeding warning applies
    |the smallest effective|mL =|shake well|(?:find|repeat) (?:right )?dose|may be covered
    |clean the affected|apply a small|swallow (?:whole|caplets|tablets)|use caution|be careful
    |avoid (?:contact|alcohol|excessive)|keep (?:out of|dosing|the carton)|for the first dose
    |for best results|not (?:for use|intended)|right before or after|tamper[- ]evident
    |safety sealed|with any other (?:drug|product) containing|if you (?:have ever|ever had)
    |(?:any )?new symptoms|redness or swelling is|(?:pain|fever) gets worse|pain(?:,| or) nasal
    |(?:the )?conditions? (?:persists|worsens)|symptoms (?:persist|clear up|get worse|do not)
    |(?:marked )?drowsiness may|excitability may|alcohol, sedatives|store (?:at|between|in)\b
    |ringing in the ears|a breathing problem|trouble urinating|difficulty in urination
    |cough (?:that occurs|comes back)|persistent or chronic|chronic cough|it feels like the pill
    |if pain or fever does not"""
)
# Starts a new item only after an _ITEM_END_WORD, so that "severe headache" stays whole.
_TERM_START = _compile_alternatives(
    r"""(?:(?:heart|liver|thyroid|kidney) disease|high blood pressure|diabetes|glaucoma|gout
    |chronic bronchitis|(?:head|back|tooth)ache|arthritis|heartburn|(?:acid )?indigestion|nausea
    |(?:muscular|muscle|minor) (?:aches?|pains?|burns|cuts|skin|arthritis)|(?:pre)?menstrual
    |(?:the )?common cold|a cold|colds|flu|sore throat|runny nose|sneezing|itchy, watery|cough
    |itching (?:of|nose)|hay fever|(?:nasal|sinus) congestion|upper respiratory|gas|belching
    |(?:sour|upset) stomach|fullness|diarrhea|scrapes|(?:serious )?burns|sunburn|strains|bruises
    |sprains|(?:insect|animal) bites|poison (?:ivy|oak|sumac)|hives|facial swelling|asthma|shock
    |skin reddening|(?:a )?rash|blisters|feel faint|vomit blood|have (?:bloody|stomach|had|3)
    |are age|take (?:a blood|other drugs|more or)|taking (?:a|any|the|sedatives|aspirin)
    |under a doctor|with other drugs|3 or more alcoholic|relieves|reduces|controls|shrinks
    |(?:an )?allergic reaction|chest pain|trouble breathing|weakness in|slurred|leg swelling
    |in the eyes|over large areas|nervousness|(?-i:[A-Z][a-z]+ [a-z]+))\b"""
)
_ITEM_END_WORD = _compile_alternatives(
    r"""disease|pressure|diabetes|glaucoma|gout|gland|emphysema|bronchitis|\(mucus\)|.*wheezing\)
    |arthritis|(?:head|back|tooth)?aches?|pains|cramps|colds?|flu|throat|nose|sneezing|eyes|cough
    |congestion|fever|allergies|heartburn|indigestion|nausea|gas|belching|stomach|diarrhea|cuts
    |scrapes|burns|sunburn|bites|wounds|strains|bruises|ivy|oak|sumac|hives|swelling|shock|rash
    |reddening|blisters|faint|blood|stools|better|problems|drug|others[)\]]|product|ingredients
    |acetaminophen|amount|warfarin|condition|diuretic|breathing|body|speech|occurs?|develops
    |appears?|present|days|hours|weeks|directed|doctor|warning\)"""
)
# A clause after one of these words continues the item: "children under 2 years: do not use".
_CONTINUING_WORD = _compile_alternatives(
    r""".*(?:[,:;(/&–—-]|\.if)|a|an|the|and|or|but|if|unless|when|while|until|that|which|who|so|as
    |because|is|are|have|has|of|for|in|into|on|to|by|at|from|with|than|before|after|not|no|any
    |other|your|you|may|can|should|please|then|also|only|these|whether|where|how|what|sure|know
    |feel|think|means?|include|including|affecting|causes?|get|notice|experience|develop|see|use
    |take|give|apply|supervise|allow|let|help|instruct|marked|severe|persistent|chronic|frequent
    |age|years?|yrs|months|older|over|under|up|younger|lbs?|pounds|children|adults|infants|product
    |medicine|pregnant|breast-?feeding|contamination"""
)
# Standard items that end in a _CONTINUING_WORD.
_FIXED_BOUNDARY = re.compile(r"(?<=60 or older )have had|(?<=applies to you )you ")
_FINISHED_SENTENCE = re.compile(r"[a-z)]{5}\.$")
_WORD_BEFORE_SPACE = re.compile(r"(?<!\S)\S+ ")


def split_unmarked_items(text: str) -> list[str]:
    boundaries = []
    parenthesis_depth = 0
    for match in _WORD_BEFORE_SPACE.finditer(text):
        word = match.group().rstrip()
        parenthesis_depth = max(0, parenthesis_depth + word.count("(") - word.count(")"))
        if parenthesis_depth == 0 and _is_item_boundary(word, text, match.end()):
            boundaries.append(match.end())
    return split_at(text, boundaries)


def _is_item_boundary(previous_word: str, text: str, index: int) -> bool:
    if _FIXED_BOUNDARY.match(text, index):
        return True
    if previous_word.endswith("."):
        return bool(_FINISHED_SENTENCE.search(previous_word)) and text[index].islower()
    if _ITEM_END_WORD.fullmatch(previous_word):
        return bool(_TERM_START.match(text, index) or _CLAUSE_START.match(text, index))
    return bool(_CLAUSE_START.match(text, index)) and not _CONTINUING_WORD.fullmatch(previous_word)
