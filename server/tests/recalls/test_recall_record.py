from doseleaf.recalls.recall_record import parse_recall_record
from tests.recalls.factories import create_recall


def test_lot_number_that_fda_cut_in_two_is_rejoined():
    recall = create_recall("Tablets", code_info="L1, " * 8150 + "AB", more_code_info="123, AB124")

    assert parse_recall_record(recall).details.code_info == "L1, " * 8150 + "AB123, AB124"


def test_short_code_info_stays_apart_from_its_continuation():
    recall = create_recall("Tablets", code_info="AB123", more_code_info="AB124")

    assert parse_recall_record(recall).details.code_info == "AB123 AB124"


def test_record_without_status_or_date_counts_as_open():
    details = parse_recall_record({"recall_initiation_date": "N/A", "code_info": None}).details

    assert (details.is_terminated, details.initiation_date) == (False, None)
