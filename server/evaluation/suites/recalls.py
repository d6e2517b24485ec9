"""Measures the recall check on the corpus's ongoing recalls, through the HTTP API."""

import random
import shutil
from collections import Counter
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.provider_stub.record_files import Record, read_records, write_records
from doseleaf.recalls.schemas import MAX_LABELS_PER_CHECK
from evaluation.recall_probes import (
    Probe,
    create_code_probes,
    create_name_probe,
    find_distributor,
    mentions_code,
)
from evaluation.report import Figure, SuiteReport, format_ratio
from evaluation.server import open_client


def run_suite(corpus_directory: Path) -> SuiteReport:
    directory = corpus_directory / "records"
    recalls = [
        *read_records(directory, "drug-enforcement"),
        *read_records(directory, "food-enforcement"),
    ]
    ongoing = [recall for recall in recalls if recall["status"] == "Ongoing"]
    terminated = [recall for recall in recalls if recall["status"] == "Terminated"]
    positive_groups = _create_positive_groups(ongoing, random.Random(0).sample(terminated, 300))
    negative_group = _create_other_firm_probes(ongoing)
    probes = [probe for group in [*positive_groups.values(), negative_group] for probe in group]
    found_probes = _find_probes(directory, probes)

    figures, misses = [], []
    for name, group in positive_groups.items():
        missed_probes = [probe for probe in group if probe not in found_probes]
        recall_count = len({probe.recall_number for probe in group})
        missed_count = len({probe.recall_number for probe in missed_probes})
        figures.append(Figure(name, format_ratio(recall_count - missed_count, recall_count)))
        misses += [f"not found: {probe}" for probe in missed_probes]
    false_positives = [probe for probe in negative_group if probe in found_probes]
    misses += [f"found from another firm: {probe}" for probe in false_positives]
    unreadable = [item for item in ongoing if mentions_code(item) and not create_code_probes(item)]
    misses += [f"no well-formed code to probe: {item['recall_number']}" for item in unreadable]
    figures += [
        Figure(
            "wrongly found, other firm", format_ratio(len(false_positives), len(negative_group))
        ),
        Figure("ongoing, code too malformed to probe", str(len(unreadable))),
        Figure("corpus labels by status", _count_corpus_statuses(directory)),
    ]
    return SuiteReport(figures, misses)


def _create_positive_groups(
    ongoing: list[Record], terminated: list[Record]
) -> dict[str, list[Probe]]:
    """A recall counts as found only if each of its probes in the group finds it."""
    code_probes = [probe for recall in ongoing for probe in create_code_probes(recall)]
    without_code = [recall for recall in ongoing if not mentions_code(recall)]
    return {
        "ongoing, by code, drugs": [probe for probe in code_probes if not probe.is_supplement],
        "ongoing, by code, supplements": [probe for probe in code_probes if probe.is_supplement],
        "ongoing, no code, by name and firm": [
            create_name_probe(recall, recall["recalling_firm"]) for recall in without_code
        ],
        "ongoing, no code, by name and distributor": [
            create_name_probe(recall, distributor)
            for recall in without_code
            if (distributor := find_distributor(recall))
        ],
        "terminated sample, listed by code": [
            probe for recall in terminated for probe in create_code_probes(recall)
        ],
    }


def _create_other_firm_probes(ongoing: list[Record]) -> list[Probe]:
    """Pairs the name of each recall that has no code with a random other firm of the corpus."""
    generator = random.Random(0)
    firms = sorted({recall["recalling_firm"] for recall in ongoing})
    return [
        create_name_probe(
            recall, generator.choice([firm for firm in firms if firm != recall["recalling_firm"]])
        )
        for recall in ongoing
        if not mentions_code(recall)
    ]


def _find_probes(records_directory: Path, probes: list[Probe]) -> set[Probe]:
    """Returns the probes whose check lists their recall."""
    drug_labels: list[Record] = []
    supplement_labels: list[Record] = []
    for index, probe in enumerate(probes):
        labels = supplement_labels if probe.is_supplement else drug_labels
        labels.append(probe.create_label(index))
    references = [
        {"source": probe.source, "id": probe.get_label_id(index)}
        for index, probe in enumerate(probes)
    ]
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        for path in records_directory.glob("*-enforcement.jsonl.gz"):
            shutil.copy(path, directory)
        write_records(directory, "drug-labels", drug_labels)
        write_records(directory, "dsld-labels", supplement_labels)
        results = _check_labels(directory, references)
    return {
        probe
        for probe, result in zip(probes, results, strict=True)
        for recall in result["recalls"]
        if recall["recallNumber"] == probe.recall_number
        and (recall["isTerminated"] or result["status"] == "found")
    }


def _count_corpus_statuses(directory: Path) -> str:
    references = [
        *(
            {"source": "drugLabel", "id": label["set_id"]}
            for label in read_records(directory, "drug-labels")
        ),
        *(
            {"source": "supplementLabel", "id": str(label["id"])}
            for label in read_records(directory, "dsld-labels")
        ),
    ]
    results = _check_labels(directory, references)
    counts = Counter(result["notCheckedReason"] or result["status"] for result in results)
    return ", ".join(f"{status} {count}" for status, count in counts.most_common())


def _check_labels(records_directory: Path, references: list[Record]) -> list[Record]:
    results = []
    with open_client(records_directory) as client:
        # The stand-in indexes its records at the first check, which can then time out.
        client.post("/v1/recall-checks", json={"labels": references[:1]})
        for start in range(0, len(references), MAX_LABELS_PER_CHECK):
            body = {"labels": references[start : start + MAX_LABELS_PER_CHECK]}
            response = client.post("/v1/recall-checks", json=body)
            results += response.raise_for_status().json()["results"]
    return results
