import pytest

from core.tests.cases import load_cases
from monitoring.score import calculate_score


@pytest.mark.parametrize("case", load_cases("monitoringScore"))
def test_score_matches_the_app(case):
    assert calculate_score(case["items"], case["answers"]) == case["expectedScore"]
