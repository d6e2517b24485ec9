from dev.synthetic_drugs import create_drug
from doseleaf.text_reading.reader import TextLine
from tests.identification.names.products import create_supplement

CALMOL_NDC = "90001-100-01"
CALMOL_UPC = "036000291452"
CALMOL_PM_NDC = "90002-100-01"
PREDNISONE_NDC = "90009-100-01"
METFORMIN_500_NDC = "90005-100-01"
METFORMIN_850_NDC = "90005-101-01"

DRUGS = [
    create_drug(
        1, "Calmol", "Elmwood Inc.", ingredient="acetaminophen", strengths=["500 mg"]
    ).model_copy(update={"upc": CALMOL_UPC}),
    create_drug(2, "Calmol PM", "Elmwood Inc.", ingredient="acetaminophen", strengths=["500 mg"]),
    create_drug(
        3, "Arthritis Pain", "Shopwell LLC", ingredient="acetaminophen", strengths=["650 mg"]
    ),
    create_drug(4, "Oxycodone and Acetaminophen", "Birchline LLC", strengths=["5 mg"]),
    create_drug(5, "Metformin", "Birchline LLC", strengths=["500 mg", "850 mg"]),
    create_drug(6, "Metformin", "Tamarack Labs", strengths=["500 mg"]),
    create_drug(7, "Camila", "Johnson Labs", ingredient="norethindrone", strengths=["0.35 mg"]),
    create_drug(8, "Flexava", "Birchline LLC", ingredient="ibuprofen"),
    create_drug(9, "Prednisone", "Birchline LLC"),
    create_drug(10, "Prednisolone", "Birchline LLC"),
]
SUPPLEMENTS = [
    create_supplement(101, "Fernway", "Turmeric"),
    create_supplement(102, "Meadow's Own", "Turmeric"),
    create_supplement(103, "Fernway", "Vitamin B-12"),
    create_supplement(104, "Fernway", "Vitamin B6"),
    create_supplement(105, "Fernway", "Ginger Root"),
    create_supplement(106, "Fernway", "Rose Hips"),
    create_supplement(107, "Fernway", "White Willow"),
    create_supplement(108, "Fernway", "St. John's Wort"),
]


def stack_lines(*lines):
    """Lays lines out from the top down. Each is a text, or a text, height and digit confidence."""
    stacked = []
    top = 0
    for line in lines:
        text, height, *digit_confidence = (line, 30) if isinstance(line, str) else line
        width = len(text) * height / 2
        stacked.append(
            TextLine(text, 0.98, height, width, 500, top + height / 2, *digit_confidence)
        )
        top += height
    return stacked
