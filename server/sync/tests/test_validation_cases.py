from datetime import UTC, date, datetime, time

import pytest
import time_machine

from accounts.tests.factories import UserFactory
from centres.tests.factories import CentreFactory
from core.tests.cases import load_cases
from regions.tests.factories import RegionFactory
from sync.tests.device import Device, build_change
from sync.tests.rows import build_row

REGION_ID = "00000000-0000-4000-a000-000000000001"
CENTRE_ID = "00000000-0000-4000-a000-000000000002"


@pytest.mark.django_db
@pytest.mark.parametrize("case", load_cases("validation"))
def test_push_validates_like_the_app(case):
    region = RegionFactory(id=REGION_ID)
    CentreFactory(id=CENTRE_ID, region=region)
    for key, name in [("beneficiary", "beneficiaries"), ("template", "checklistTemplates")]:
        if key in case:
            build_row(name, case[key]).save()

    with time_machine.travel(datetime.combine(date.fromisoformat(case["today"]), time(9), UTC)):
        result = Device(UserFactory(role="admin", region=region)).push(
            build_change(case["collection"], case["payload"])
        )

    expected_errors = {path: [code] for path, code in case["expectedErrors"].items()}
    assert [error["fieldErrors"] for error in result["errors"]] == ([expected_errors] if expected_errors else [])
