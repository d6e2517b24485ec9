"""The result of one evaluation suite."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Figure:
    name: str
    value: str


@dataclass(frozen=True)
class SuiteReport:
    figures: list[Figure]
    misses: list[str]


def format_ratio(count: int, total: int) -> str:
    """Returns text such as "97/100 (97.0%)"."""
    return f"{count}/{total} ({count / total:.1%})" if total else "0/0"


def format_report(suite_name: str, report: SuiteReport) -> str:
    name_width = max((len(figure.name) for figure in report.figures), default=0)
    return "\n".join(
        [
            f"== {suite_name} ==",
            *(f"miss: {miss}" for miss in report.misses),
            *(f"{figure.name:<{name_width}}  {figure.value}" for figure in report.figures),
        ]
    )
