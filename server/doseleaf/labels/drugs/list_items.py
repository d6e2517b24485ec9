"""Restores the list items of a Drug Facts passage whose bullet characters were lost.

Drug Facts wording is largely fixed by regulation, so item boundaries are recognized from a
vocabulary. A missed boundary only joins two items, while a wrong one can change a dose, so a
boundary needs evidence on both of its sides.
"""

import re

from doseleaf.labels.text.sentences import split_at

# Starts a new item after any word that can end a phrase.
_CLAUSE_START = re.compile(
    r"""(?:do\ not\ \w|you\ (?:have|are|get|need|use|do\ not|develop|experience)\b
    |your\ (?:child|symptoms|heartburn|scalp|hands|hair\ loss)\b
    |adults?(?::|\ and\ children|\ \d)|children\ (?:under|over|\(?\d)
    |temporarily\ \w+s\b|helps\ (?:loosen|relieve|prevent|clear)|drink\ (?:a\ full|plenty)
    |stomach\ bleeding\ warning\ applies|the\ smallest\ effective|mL\ =|shake\ well
    |(?:find|repeat)\ (?:right\ )?dose|may\ be\ covered|clean\ the\ affected|apply\ a\ small
    |swallow\ (?:whole|caplets|tablets)|avoid\ (?:contact|alcohol|excessive)|use\ caution
    |be\ careful|keep\ (?:out\ of|dosing|the\ carton)|for\ the\ first\ dose|for\ best\ results
    |not\ (?:for\ use|intended)|right\ before\ or\ after|over\ large\ areas|tamper[- ]evident
    |with\ any\ other\ (?:drug|product)\ containing|if\ you\ (?:are\ allergic|have\ ever|ever\ had)
    |(?:any\ )?new\ symptoms|redness\ or\ swelling\ is|(?:pain|fever)\ gets\ worse
    |(?:the\ )?conditions?\ (?:persists|worsens)|symptoms\ (?:persist|clear\ up|get\ worse|do\ not)
    |(?:marked\ )?drowsiness\ may|excitability\ may|alcohol,\ sedatives|store\ (?:at|between|in)\b
    |ringing\ in\ the\ ears|a\ breathing\ problem|trouble\ urinating|difficulty\ in\ urination
    |cough\ (?:that\ occurs|comes\ back)|persistent\ or\ chronic|chronic\ cough)""",
    re.IGNORECASE | re.VERBOSE,
)
# Starts a new item only after one of _ITEM_END_WORDS: "severe headache" stays whole.
_TERM_START = re.compile(
    r"""(?:(?:heart|liver|thyroid|kidney)\ disease|high\ blood\ pressure|diabetes|glaucoma|gout
    |headache|backache|toothache|arthritis|heartburn|(?:acid\ )?indigestion|nausea|gas|belching
    |(?:muscular|minor)\ (?:aches?|pain|burns|cuts|skin)|(?:pre)?menstrual|(?:the\ )?common\ cold
    |a\ cold|flu|sore\ throat|runny\ nose|sneezing|itchy,|itching\ (?:of|nose)|hay\ fever|cough
    |(?:nasal|sinus)\ congestion|upper\ respiratory|(?:sour|upset)\ stomach|fullness|diarrhea
    |scrapes|burns|sunburn|insect\ bites|poison\ (?:ivy|oak|sumac)|hives|facial\ swelling|asthma
    |shock|skin\ reddening|rash|blisters|feel\ faint|vomit\ blood|have\ (?:bloody|stomach|had|3)
    |are\ age|take\ (?:a\ blood|other\ drugs|more\ or)|taking\ (?:a|any|the|sedatives|aspirin)
    |under\ a\ doctor|with\ other\ drugs|3\ or\ more\ alcoholic|relieves|reduces|controls|shrinks
    |(?:an\ )?allergic\ reaction|chest\ pain|trouble\ breathing|weakness\ in|slurred|leg\ swelling
    |pain(?:,|\ or)|in\ the\ eyes|nervousness|may\ cause\ drowsiness|(?-i:[A-Z][a-z]+\ [a-z]))""",
    re.IGNORECASE | re.VERBOSE,
)
_ITEM_END_WORDS = re.compile(
    r"""disease|pressure|diabetes|glaucoma|gout|gland|emphysema|\(mucus\)|\(?wheezing\)|arthritis
    |(?:head|back|tooth)?aches?|pains|cramps|cold|flu|throat|nose|sneezing|eyes|congestion|cough
    |fever|allergies|heartburn|indigestion|nausea|gas|belching|stomach|diarrhea|cuts|scrapes|burns
    |sunburn|bites|ivy|oak|sumac|hives|swelling|shock|reddening|rash|blisters|faint|blood|stools
    |better|problems|drug|others[)\]]|product|ingredients|acetaminophen|amount|warfarin|condition
    |diuretic|breathing|body|speech|occurs?|develops?|appears?|present|days|hours|weeks|directed
    |doctor|temporarily:|warning\)""",
    re.IGNORECASE | re.VERBOSE,
)
# A clause after one of these words continues the item: "children under 2 years: do not use".
_CONTINUING_WORD = re.compile(
    r""".*[,:;(/–—-]|a|an|the|and|or|but|if|unless|when|while|until|that|which|who|because|so|as|is
    |are|have|has|of|for|in|on|to|by|at|from|with|than|before|after|not|no|any|other|your|you|may
    |can|should|please|then|also|only|these|whether|where|how|what|sure|know|feel|think|means?
    |include|including|causes?|get|notice|experience|develop|see|marked|severe|persistent|chronic
    |age|years?|yrs\.?|months|older|over|under|up|younger|lbs?\.?|pounds|children|adults|infants
    |product|medicine|pregnant|breast-?feeding|frequent|give|supervise|allow|let|help|instruct""",
    re.IGNORECASE | re.VERBOSE,
)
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
    if previous_word.endswith("."):
        return bool(_FINISHED_SENTENCE.search(previous_word)) and text[index].islower()
    if _ITEM_END_WORDS.fullmatch(previous_word):
        return bool(_TERM_START.match(text, index) or _CLAUSE_START.match(text, index))
    return bool(_CLAUSE_START.match(text, index)) and not _CONTINUING_WORD.fullmatch(previous_word)
