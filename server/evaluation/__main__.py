"""Runs evaluation suites on a corpus: `python -m evaluation <corpus-directory> [suite ...]`."""

import argparse
import importlib
import pkgutil
from pathlib import Path

from evaluation import suites
from evaluation.report import format_report


def main() -> None:
    suite_names = [module.name for module in pkgutil.iter_modules(suites.__path__)]
    parser = argparse.ArgumentParser(prog="python -m evaluation", description=__doc__)
    parser.add_argument("corpus_directory", type=Path, help="holds records/ and photos/")
    parser.add_argument("suites", nargs="*", help=f"any of {', '.join(suite_names)}; default: all")
    arguments = parser.parse_args()

    if not (arguments.corpus_directory / "records").is_dir():
        parser.error(f"{arguments.corpus_directory} has no records directory")
    if unknown_names := sorted(set(arguments.suites) - set(suite_names)):
        parser.error(f"unknown suite: {', '.join(unknown_names)}")

    for suite_name in arguments.suites or suite_names:
        suite = importlib.import_module(f"{suites.__name__}.{suite_name}")
        print(format_report(suite_name, suite.run_suite(arguments.corpus_directory)), flush=True)


if __name__ == "__main__":
    main()
