"""Writes openapi.json, from which the app's API client is generated."""

import argparse
import json
import sys
from pathlib import Path

from doseleaf.api import create_api

OPENAPI_PATH = Path(__file__).resolve().parent.parent / "openapi.json"


def main(argv: list[str] | None = None) -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file is stale")
    parser.add_argument("--output", type=Path, default=OPENAPI_PATH)
    arguments = parser.parse_args(argv)
    output_path: Path = arguments.output

    document = json.dumps(create_api().openapi(), indent=2) + "\n"
    if not arguments.check:
        output_path.write_text(document, encoding="utf-8", newline="\n")
    elif not output_path.exists() or output_path.read_text(encoding="utf-8") != document:
        sys.exit(f"{output_path.name} is stale: run `npm run generate:api`.")


if __name__ == "__main__":
    main()
