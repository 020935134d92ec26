from datetime import UTC, date, datetime, time

import pytest

from beneficiaries.models import Beneficiary
from beneficiaries.nutrition import get_nutrition_status
from beneficiaries.serializers import BeneficiarySerializer
from beneficiaries.status_changes import apply_status_changes
from core.tests.cases import load_cases


def build_beneficiary(record):
    fields = BeneficiarySerializer().fields
    return Beneficiary(
        **{fields[name].source: value and fields[name].to_internal_value(value) for name, value in record.items()}
    )


@pytest.mark.parametrize("case", load_cases("nutritionStatus"))
def test_nutrition_status_matches_the_app(case):
    status = get_nutrition_status(date.fromisoformat(case["dob"]), date.fromisoformat(case["date"]), case["muacCm"])

    assert status == case["expectedStatus"]


@pytest.mark.parametrize("case", load_cases("statusChanges"))
def test_status_changes_match_the_app(case, time_machine):
    today = date.fromisoformat(case["today"])
    time_machine.move_to(datetime.combine(today, time(9), UTC))
    beneficiary = build_beneficiary(case["beneficiary"])

    apply_status_changes(beneficiary, today)

    record = BeneficiarySerializer(beneficiary).data
    assert {name: record[name] for name in case["expected"]} == case["expected"]
