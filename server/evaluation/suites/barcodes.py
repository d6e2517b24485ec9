"""Scans every valid barcode of the corpus, in each form that a scanner can report."""

import re
from collections import Counter, defaultdict
from pathlib import Path

from dev.provider_stub.record_files import read_records
from doseleaf.product_codes import (
    compute_check_digit,
    convert_ndc_to_upc,
    expand_upc_e,
    is_placeholder_gtin,
    is_valid_gtin,
)
from evaluation.report import Figure, SuiteReport, format_ratio
from evaluation.server import open_client

UNKNOWN_CODE_COUNT = 200


def run_suite(corpus_directory: Path) -> SuiteReport:
    records_directory = corpus_directory / "records"
    ids_by_gtin = _map_gtins_to_label_ids(records_directory)
    scan_counts: Counter[str] = Counter()
    reached_counts: Counter[str] = Counter()
    wrong_match_count = 0
    misses = []
    with open_client(records_directory) as client:
        for gtin in [*ids_by_gtin, *_create_unknown_gtins(ids_by_gtin)]:
            expected_ids = ids_by_gtin.get(gtin, set())
            for form, code in _list_forms(gtin).items():
                body = client.post("/v1/identifications/barcode", json={"code": code}).json()
                is_match = body.get("status") == "match"
                results = [body["label"]] if is_match else body.get("candidates", [])
                ids = {result["id"] for result in results}
                group = f"{form} reaches its labels" if expected_ids else "unknown finds nothing"
                is_correct = ids == expected_ids and "status" in body
                scan_counts[group] += 1
                reached_counts[group] += is_correct
                wrong_match_count += is_match and not is_correct
                if not is_correct:
                    misses.append(f"{form} {code}: expected {expected_ids}, got {ids or body}")
    return SuiteReport(
        figures=[
            *(
                Figure(group, format_ratio(reached_counts[group], count))
                for group, count in scan_counts.items()
            ),
            Figure("shared codes", str(sum(len(ids) > 1 for ids in ids_by_gtin.values()))),
            Figure("wrong matches", str(wrong_match_count)),
        ],
        misses=misses,
    )


def _map_gtins_to_label_ids(records_directory: Path) -> dict[str, set[str]]:
    codes = []
    for record in read_records(records_directory, "drug-labels"):
        openfda = record.get("openfda", {})
        ndc_upcs = map(convert_ndc_to_upc, openfda.get("package_ndc", []))
        codes += [(code, record["set_id"]) for code in [*openfda.get("upc", []), *ndc_upcs]]
    set_ids = {set_id for _, set_id in codes}
    for product in read_records(records_directory, "drug-ndc"):
        for set_id in set_ids.intersection(product.get("openfda", {}).get("spl_set_id", [])):
            packages = product.get("packaging", [])
            codes += [(convert_ndc_to_upc(package["package_ndc"]), set_id) for package in packages]
    for record in read_records(records_directory, "dsld-labels"):
        codes.append((re.sub(r"[\s-]", "", record.get("upcSku") or ""), str(record["id"])))

    ids_by_gtin = defaultdict(set)
    for code, label_id in codes:
        if is_valid_gtin(code) and not is_placeholder_gtin(code.zfill(13)):
            ids_by_gtin[code.zfill(13)].add(label_id)
    return dict(ids_by_gtin)


def _create_unknown_gtins(ids_by_gtin: dict[str, set[str]]) -> list[str]:
    """Changes one item digit of known codes, which gives plausible codes of the same makers."""
    known_gtins = list(ids_by_gtin)[:: max(1, len(ids_by_gtin) // UNKNOWN_CODE_COUNT)]
    payloads = (f"{gtin[:8]}{(int(gtin[8]) + 5) % 10}{gtin[9:12]}" for gtin in known_gtins)
    gtins = (payload + compute_check_digit(payload) for payload in payloads)
    return [gtin for gtin in gtins if gtin not in ids_by_gtin]


def _list_forms(gtin: str) -> dict[str, str]:
    case_payload = f"{int(gtin) % 8 + 1}{gtin[:-1]}"
    forms = {
        "EAN-13": gtin,
        "GTIN-14": f"0{gtin}",
        "GTIN-14 of a case": case_payload + compute_check_digit(case_payload),
    }
    if gtin.startswith("0"):
        forms["UPC-A"] = upc = gtin[1:]
        abbreviations = (
            upc[:3] + upc[8:11] + upc[3],
            upc[:4] + upc[9:11] + "3",
            upc[:5] + upc[10] + "4",
            upc[:6] + upc[10],
        )
        for abbreviation in abbreviations:
            if expand_upc_e(abbreviation + upc[11]) == upc:
                forms["UPC-E"] = abbreviation + upc[11]
    return forms
