from doseleaf.recalls.recall_record import RecallRecord
from tests.recalls.factories import create_recall


def test_lot_number_that_fda_cut_in_two_is_rejoined():
    recall = create_recall("Tablets", code_info="L1, " * 8150 + "AB", more_code_info="123, AB124")

    assert RecallRecord(recall).describe_match("code").code_info == "L1, " * 8150 + "AB123, AB124"


def test_short_code_info_stays_apart_from_its_continuation():
    recall = create_recall("Tablets", code_info="AB123", more_code_info="AB124")

    assert RecallRecord(recall).describe_match("code").code_info == "AB123 AB124"


def test_record_without_status_or_date_counts_as_open():
    details = RecallRecord({"recall_initiation_date": "N/A", "code_info": None}).describe_match(
        "code"
    )

    assert (details.is_terminated, details.initiation_date) == (False, None)
