"""Generated drug records, for name searches at the providers' scale."""

from collections.abc import Sequence
from pathlib import Path

from dev.provider_stub.record_files import write_records
from dev.sample_records.drugs import SampleDrug, SampleProduct, create_drug_label, create_ndc_record

IBUPROFEN_LABEL_COUNT = 1189
_MAKER_COUNT = 300
_SYLLABLES = ("bar", "cor", "dal", "fen", "gor", "hal", "kin", "lor", "mar", "nor")


def create_drug(
    index: int,
    name: str,
    maker: str,
    *,
    ingredient: str | None = None,
    strengths: Sequence[str] = ("200 mg",),
    form: str = "TABLET",
    is_repackager: bool = False,
    is_prescription: bool = False,
) -> SampleDrug:
    """`index` determines the label's id and NDCs."""
    return SampleDrug(
        name=name,
        maker=maker,
        form=form,
        products=[
            SampleProduct(
                ndc=f"{90000 + index}-{100 + offset}-01", strengths={ingredient or name: strength}
            )
            for offset, strength in enumerate(strengths)
        ],
        is_prescription=is_prescription,
        is_repackager=is_repackager,
        inactive_ingredients="corn starch, stearic acid",
        sections={"warnings": "Warnings Ask a doctor before use."},
    )


def create_maker_name(index: int) -> str:
    return "".join(_SYLLABLES[int(digit)] for digit in f"{index:03}").title() + " Labs"


def create_ibuprofen_drugs() -> list[SampleDrug]:
    """Returns as many labels named Ibuprofen as openFDA holds. Odd makers are repackagers."""
    return [
        create_drug(
            index,
            "Ibuprofen",
            create_maker_name(index % _MAKER_COUNT),
            strengths=("400 mg", "600 mg", "800 mg") if index % 7 == 0 else ("200 mg",),
            form="CAPSULE" if index % 11 == 0 else "TABLET",
            is_repackager=index % 2 == 1,
            is_prescription=index % 7 == 0,
        )
        for index in range(IBUPROFEN_LABEL_COUNT)
    ]


def write_drugs(directory: Path, drugs: Sequence[SampleDrug], *, has_ndc_records: bool) -> None:
    write_records(directory, "drug-labels", map(create_drug_label, drugs))
    if has_ndc_records:
        records = (create_ndc_record(drug, product) for drug in drugs for product in drug.products)
        write_records(directory, "drug-ndc", records)
