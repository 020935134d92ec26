import json
from pathlib import Path

import pytest

CASES_DIRECTORY = Path(__file__).parents[3] / "test" / "cases"


def load_cases(rule_name):
    """Return the cases that the app's tests also run, as pytest parameters."""
    cases = json.loads((CASES_DIRECTORY / f"{rule_name}.json").read_bytes())
    return [pytest.param(case, id=case["title"]) for case in cases]
