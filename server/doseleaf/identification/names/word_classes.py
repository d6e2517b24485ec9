"""Words that describe many products and therefore identify none."""


def _parse_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


STOP_WORDS = _parse_words("an and by for from in my of on or the to with usp nf com")

SALT_WORDS = _parse_words(
    """
    acetate besylate bisulfate bromide calcium citrate fumarate hydrobromide hydrochloride
    magnesium maleate mesylate phosphate potassium sodium succinate sulfate tartrate
    """
)

MODIFIER_WORDS = _parse_words(
    """
    acting adult adults advanced coated count ct delayed dietary extended extra fast fever film
    flavor formula high hour hr hydrobromide hydrochloride max maximum medicine new oral original
    pain pen potency rapid reducer regular release relief reliever strength supplement topical
    """
)

CORPORATE_WORDS = _parse_words(
    """
    ag america brands co company consumer corp corporation dba gmbh group health healthcare
    holdings inc incorporated industries international lab laboratories labs limited llc lp ltd
    pharma pharmaceutical pharmaceuticals plc private products pvt rx s u us usa
    """
)

# Pharmacies print "Metformin ER" for a record whose form is "Tablet, extended release".
RELEASE_WORD_BY_ABBREVIATION = {
    **dict.fromkeys(("cr", "er", "sr", "xl", "xr"), "extended"),
    **dict.fromkeys(("dr", "ec"), "delayed"),
}

_WORDS_BY_FORM = {
    "tablet": "tablet tablets tab tabs caplet caplets pill pills",
    "capsule": "capsule capsules cap caps softgel softgels gelcap gelcaps liqui gels liquigels",
    "gummy": "gummy gummies",
    "chewable": "chewable chewables",
    "liquid": "liquid solution suspension syrup elixir drops",
    "powder": "powder",
    "cream": "cream",
    "ointment": "ointment",
    "lotion": "lotion",
    "gel": "gel",
    "spray": "spray aerosol inhaler",
    "patch": "patch patches",
    "injection": "injection injectable",
    "lozenge": "lozenge lozenges",
    "suppository": "suppository suppositories",
}
FORM_BY_WORD = {word: form for form, words in _WORDS_BY_FORM.items() for word in words.split()}
