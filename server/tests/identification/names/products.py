from dev.synthetic_drugs import create_drug


def create_supplement(label_id, brand, name, *, contents="60 Softgel(s)", **fields):
    return {
        "id": label_id,
        "brandName": brand,
        "fullName": name,
        "offMarket": 0,
        "entryDate": "2024-05-01",
        "netContents": [{"display": contents}],
        "physicalState": {"langualCodeDescription": "Softgel Capsule"},
        "ingredientRows": [{"name": name}],
        "otheringredients": {"ingredients": None},
        "statements": [],
        **fields,
    }


DRUGS = [
    create_drug(
        1, "Calmol Extra Strength", "Elmwood Inc.", ingredient="acetaminophen", strengths=["500 mg"]
    ),
    create_drug(
        2,
        "Children's Calmol",
        "Elmwood Inc.",
        ingredient="acetaminophen",
        strengths=["160 mg/5mL"],
        form="SUSPENSION",
    ),
    create_drug(3, "Oxycodone and Acetaminophen", "Birchline LLC", strengths=["5 mg"]),
    create_drug(4, "Metformin Hydrochloride", "Birchline LLC", strengths=["500 mg", "850 mg"]),
    create_drug(
        5, "Metformin Hydrochloride", "Aspen Repack", strengths=["500 mg"], is_repackager=True
    ),
    create_drug(6, "Levothyroxine Sodium", "Birchline LLC", strengths=[".025 mg", ".05 mg"]),
    create_drug(7, "Prednisone", "Birchline LLC"),
    create_drug(8, "Prednisolone", "Birchline LLC"),
    create_drug(9, "Tum-Eeze", "Elmwood Inc.", ingredient="calcium carbonate"),
]
SUPPLEMENTS = [
    create_supplement(101, "Fernway", "Vitamin B-12 1,000 mcg"),
    create_supplement(102, "Fernway", "Vitamin B6 100 mg"),
    create_supplement(103, "Fernway", "Men's Multivitamin"),
    create_supplement(104, "Meadow's Own", "Ashwagandha Root"),
    create_supplement(105, "Fernway", "Vitamin C"),
    create_supplement(106, "Fernway", "Calcium Citrate"),
]
