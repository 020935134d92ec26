import math
from fractions import Fraction
from typing import Any

from core.errors import FieldErrors, InvalidError

Items = list[dict[str, Any]]
Answers = dict[str, Any]

NOT_APPLICABLE = "notApplicable"
MAX_ITEM_SCORE = 5
ANSWERS_BY_TYPE: dict[str, list[Any]] = {
    "yesNo": ["yes", "no", NOT_APPLICABLE],
    "score": [*range(MAX_ITEM_SCORE + 1), NOT_APPLICABLE],
}


def select_answers(items: Items, answers: Answers) -> Answers:
    """Return the answers to items, without other keys. Raise InvalidError unless each item has a valid one."""
    errors: FieldErrors = {}
    for item in items:
        answer = answers.get(item["key"])
        if answer is None:
            errors[f"answers.{item['key']}"] = ["required"]
        elif isinstance(answer, bool) or answer not in ANSWERS_BY_TYPE[item["answerType"]]:
            errors[f"answers.{item['key']}"] = ["invalid"]
    if errors:
        raise InvalidError(errors)
    return {item["key"]: answers[item["key"]] for item in items}


def calculate_score(items: Items, answers: Answers) -> float | None:
    """Return the percentage with one decimal, a half rounded up, or None when no item applies."""
    weights = {item["key"]: Fraction(str(item["weight"])) for item in items if answers[item["key"]] != NOT_APPLICABLE}
    if not weights:
        return None
    earned_weight = sum(_get_earned_share(answers[key]) * weight for key, weight in weights.items())
    return math.floor(earned_weight / sum(weights.values()) * 1000 + Fraction(1, 2)) / 10


def _get_earned_share(answer: str | int) -> Fraction:
    return Fraction(answer == "yes") if isinstance(answer, str) else Fraction(answer) / MAX_ITEM_SCORE
