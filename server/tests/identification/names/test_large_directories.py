import pytest

from dev.synthetic_drugs import create_drug, create_ibuprofen_drugs, create_maker_name
from tests.identification.names.products import create_supplement

IBUPROFEN_DRUGS = create_ibuprofen_drugs()
ROW_COUNT = sum(len(drug.products) for drug in IBUPROFEN_DRUGS)


@pytest.fixture
def server(start_server):
    return start_server(IBUPROFEN_DRUGS)


def test_lists_one_row_per_label_and_strength_in_pages_of_20(server):
    result = server.search_name("ibuprofen")
    assert (result["total"], len(result["candidates"])) == (ROW_COUNT, 20)


def test_original_makers_precede_repackagers(server):
    first_page = server.list_values("ibuprofen", "isRepackager")
    last_page = server.list_values("ibuprofen", "isRepackager", offset=ROW_COUNT - 20)
    assert (set(first_page), set(last_page)) == ({False}, {True})


def test_pages_do_not_overlap(server):
    pages = [server.search_name("ibuprofen", offset=offset)["candidates"] for offset in (0, 20)]
    assert len({(row["id"], row["strength"]) for page in pages for row in page}) == 40


def test_filter_count_equals_the_filtered_total(server):
    filters = {"form": "Capsule"}
    option = server.search_name("ibuprofen", filters=filters)["availableFilters"]["strength"][-1]
    result = server.search_name("ibuprofen", filters=filters | {"strength": option["value"]})
    assert result["total"] == option["count"]


def test_every_maker_stays_selectable_under_a_maker_filter(server):
    result = server.search_name("ibuprofen", filters={"maker": create_maker_name(5)})
    assert len(result["availableFilters"]["maker"]) == len({drug.maker for drug in IBUPROFEN_DRUGS})


def test_typing_paging_and_filtering_send_no_further_request(server):
    server.search_name("ibu")
    server.transport.urls.clear()
    query = f"ibuprofen {create_maker_name(42)}"
    for length in range(4, len(query) + 1):
        server.search_name(query[:length])
    server.search_name("ibuprofen", offset=20, filters={"strength": "200 mg"})
    assert server.transport.urls == []


def test_reads_no_label_that_the_ndc_directory_covers(server):
    server.search_name("ibuprofen")
    label_urls = [url for url in server.transport.urls if url.path == "/drug/label.json"]
    assert all("count" in url.params for url in label_urls)


def test_maker_is_found_among_more_prescription_labels_than_are_read(start_server):
    drugs = [
        create_drug(index, "Metformin", create_maker_name(index), is_prescription=True)
        for index in range(200)
    ]
    server = start_server(drugs, has_ndc_records=False)
    last_drug = max(drugs, key=lambda drug: drug.set_id)
    assert server.search_name("metformin")["isTruncated"]
    assert server.search_name(f"metformin {last_drug.maker}")["label"]["id"] == last_drug.set_id


def test_brand_is_found_among_more_supplements_than_are_read(start_server):
    supplements = [
        create_supplement(index + 1, create_maker_name(index), "Zinc") for index in range(300)
    ]
    server = start_server(supplements=supplements)
    assert server.search_name(f"zinc {create_maker_name(299)}")["label"]["id"] == "300"


@pytest.mark.parametrize(
    "query", ["zyxorafen", "zyxor", "zyxorafin", "zixorafen", "yzxorafen", "syxorafen", "yxorafen"]
)
def test_finds_a_name_beyond_the_1000_counted_terms(start_server, query):
    drugs = [create_drug(index, create_maker_name(index), "Elmwood Inc.") for index in range(1000)]
    server = start_server([*drugs, create_drug(1000, "Zyxorafen", "Elmwood Inc.")])
    assert server.list_values(query) == ["Zyxorafen"]


@pytest.mark.parametrize("query", ["power", "power v"])
def test_rare_supplement_is_found_when_its_name_starts_a_known_word(start_server, query):
    common = [create_supplement(index + 1, "Fernway", "Zinc") for index in range(1000)]
    common[0]["ingredientRows"] = [{"name": "Powerful Blend"}]
    server = start_server(supplements=[*common, create_supplement(2000, "Fernway", "Power V")])
    assert server.list_values(query) == ["Power V"]
