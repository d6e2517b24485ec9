"""Reads the files in the `data` directory."""

import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_toml(path_pattern: str) -> dict[str, Any]:
    """Merges the top-level keys of the files that match `path_pattern`."""
    return {
        key: value
        for path in sorted(DATA_DIRECTORY.glob(path_pattern))
        for key, value in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


def read_lines(relative_path: str) -> list[str]:
    """Returns the lines that are neither blank nor comments."""
    lines = (DATA_DIRECTORY / relative_path).read_text(encoding="utf-8").splitlines()
    return [line for line in lines if line and not line.startswith("#")]
