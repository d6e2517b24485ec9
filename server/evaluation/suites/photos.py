"""Identification of the corpus photos with real OCR. Needs OCR_MODEL_DIRECTORY."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

from fastapi.testclient import TestClient

from doseleaf.identification.candidates import list_candidates
from doseleaf.identification.schemas import Identification
from evaluation.photo_cases import TOP_COUNT, PhotoCase, describe_result, post_photo
from evaluation.photo_records import open_photo_corpus
from evaluation.photo_variants import (
    Alteration,
    add_motion_blur,
    alter_photo,
    defocus_image,
    degrade_photo,
    tilt_image,
)
from evaluation.report import Figure, SuiteReport, format_ratio
from evaluation.server import open_client

CONCURRENT_REQUEST_COUNT = 2
READABLE_ALTERATIONS: dict[str, Alteration] = {
    "tilted 20 degrees": partial(tilt_image, degrees=20),
    "sideways": partial(tilt_image, degrees=90),
    "upside down": partial(tilt_image, degrees=180),
    "small, dim and in perspective": degrade_photo,
}
BLURRING_ALTERATIONS: dict[str, Alteration] = {
    "Gaussian sigma 8": partial(defocus_image, sigma=8),
    "Gaussian sigma 16": partial(defocus_image, sigma=16),
    "motion 51 px": partial(add_motion_blur, length=51),
}

Outcome = tuple[PhotoCase, Identification]


def run_suite(corpus_directory: Path) -> SuiteReport:
    report = SuiteReport([], [])
    with (
        open_photo_corpus(corpus_directory) as (records_directory, cases),
        open_client(records_directory) as client,
    ):
        outcomes = _identify_photos(client, cases)
        _report_originals(report, outcomes)
        fronts = [case for case in cases if case.is_readable_front]
        for name, alteration in READABLE_ALTERATIONS.items():
            altered = _identify_photos(client, fronts, alteration)
            passes = [case.is_found(result) for case, result in altered]
            _add_figure(report, f"Fronts in the first five, {name}", altered, passes)
            outcomes += altered
        for name, alteration in BLURRING_ALTERATIONS.items():
            altered = _identify_photos(client, cases, alteration)
            passes = [result.status == "unidentified" for _, result in altered]
            _add_figure(report, f"Unidentified, {name}", altered, passes)
            outcomes += altered
    matches = [(case, result) for case, result in outcomes if result.status == "match"]
    passes = [not case.is_wrong_match(result) for case, result in matches]
    _add_figure(report, "Matches that are right, all copies", matches, passes)
    _report_unmodified_records(report, corpus_directory, fronts)
    return report


def _report_originals(report: SuiteReport, outcomes: list[Outcome]) -> None:
    fronts = [(case, result) for case, result in outcomes if case.is_readable_front]
    casual = [(case, result) for case, result in fronts if case.label.photo_setting == "casual"]
    for name, group, count in (
        ("Fronts in the first five", fronts, TOP_COUNT),
        ("Fronts in first place", fronts, 1),
        ("Casual fronts in the first five", casual, TOP_COUNT),
    ):
        _add_figure(report, name, group, [case.is_found(result, count) for case, result in group])

    coded = [
        (case, result)
        for case, result in outcomes
        if (case.label.ndc or case.label.upc) and case.label.product_count == 1
    ]
    passes = [result.status == "match" for _, result in coded]
    _add_figure(report, "Photos with a code that give a match", coded, passes)

    panels = [(case, result) for case, result in outcomes if case.label.view == "facts_panel"]
    passes = [
        result.status == "unidentified" or _mentions_any(result, _list_ingredient_words(case))
        for case, result in panels
    ]
    _add_figure(report, "Facts panels that list an ingredient or are not sure", panels, passes)


def _report_unmodified_records(
    report: SuiteReport, corpus_directory: Path, fronts: list[PhotoCase]
) -> None:
    with open_client(corpus_directory / "records") as client:
        outcomes = _identify_photos(client, fronts)
    tylenol = [(case, result) for case, result in outcomes if case.label.brand_name == "Tylenol"]
    passes = [_mentions_any(result, ["tylenol"]) for _, result in tylenol]
    _add_figure(report, "Unmodified records: Tylenol reaches a Tylenol label", tylenol, passes)
    passes = [not case.is_wrong_match(result) for case, result in outcomes]
    _add_figure(report, "Unmodified records: fronts without a wrong match", outcomes, passes)


def _identify_photos(
    client: TestClient, cases: list[PhotoCase], alteration: Alteration | None = None
) -> list[Outcome]:
    def identify_case(case: PhotoCase) -> Outcome:
        photo = alter_photo(case.photo, alteration) if alteration else case.photo
        return case, post_photo(client, photo)

    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        return list(executor.map(identify_case, cases))


def _list_ingredient_words(case: PhotoCase) -> list[str]:
    return " ".join(case.label.active_ingredients).lower().split()


def _mentions_any(result: Identification, words: list[str]) -> bool:
    rows = list_candidates(result)[:TOP_COUNT]
    text = " ".join(f"{row.product_name} {row.generic_name}" for row in rows).lower()
    return any(word in text for word in words)


def _add_figure(
    report: SuiteReport, name: str, outcomes: list[Outcome], passes: list[bool]
) -> None:
    report.figures.append(Figure(name, format_ratio(sum(passes), len(passes))))
    report.misses.extend(
        f"{name}: {case.label.file}: {describe_result(result)}"
        for (case, result), has_passed in zip(outcomes, passes, strict=True)
        if not has_passed
    )
