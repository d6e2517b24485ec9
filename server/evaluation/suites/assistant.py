"""Routing accuracy of Aura, per question file and per expected kind."""

import json
from collections import Counter
from pathlib import Path

from fastapi.testclient import TestClient

from evaluation.report import Figure, SuiteReport, format_ratio
from evaluation.server import open_client

QUESTIONS_DIRECTORY = Path(__file__).parent.parent / "questions"


def run_suite(corpus_directory: Path) -> SuiteReport:
    paths = [
        corpus_directory / "aura-questions.jsonl",
        *sorted(QUESTIONS_DIRECTORY.glob("*.jsonl")),
    ]
    with open_client(corpus_directory / "records") as client:
        reports = [_evaluate_file(client, path) for path in paths]
    return SuiteReport(
        figures=[figure for report in reports for figure in report.figures],
        misses=[miss for report in reports for miss in report.misses],
    )


def _evaluate_file(client: TestClient, path: Path) -> SuiteReport:
    totals: Counter[str] = Counter()
    correct_counts: Counter[str] = Counter()
    misses = []
    for line in filter(str.strip, path.read_text(encoding="utf-8").split("\n")):
        case = json.loads(line)
        question, expected = case["question"], case["expected"]
        response = client.post("/v1/assistant/answers", json={"question": question})
        actual = response.json()["kind"] if response.is_success else f"HTTP {response.status_code}"
        totals[expected] += 1
        if actual == expected:
            correct_counts[expected] += 1
        else:
            misses.append(f"{path.stem}: {question!r} gave {actual}, expected {expected}")
    figures = [
        Figure(f"{path.stem}: {kind}", format_ratio(correct_counts[kind], total))
        for kind, total in sorted(totals.items())
    ]
    return SuiteReport(figures, misses)
