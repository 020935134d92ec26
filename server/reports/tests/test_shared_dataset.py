"""Runs the dataset whose results the app's tests also assert."""

import json
from datetime import date
from uuid import NAMESPACE_OID, uuid5

import pytest

from beneficiaries.models import Beneficiary, Entry
from centres.models import DailyRegister
from centres.tests.factories import CentreFactory
from core.tests.cases import CASES_DIRECTORY
from monitoring.tests.factories import MonitoringRecordFactory
from reports.serializers import CentreSummarySerializer
from reports.services import refresh_summaries
from sync.tests.rows import build_row
from visits.models import HomeVisit

DATASET = json.loads((CASES_DIRECTORY / "centreSummary.json").read_bytes())


def derive_id(name):
    return uuid5(NAMESPACE_OID, name)


def build_dataset_row(collection_name, record, centre):
    """The dataset identifies beneficiaries by name; rows need UUIDs."""
    ids = {field: derive_id(record[field]) for field in ("id", "motherId", "beneficiaryId") if field in record}
    if "presentChildIds" in record:
        ids["presentChildIds"] = [derive_id(name) for name in record["presentChildIds"]]
    return build_row(collection_name, {**record, **ids, "centreId": centre.id})


@pytest.fixture
def centre(db):
    centre = CentreFactory()
    models = {"beneficiaries": Beneficiary, "entries": Entry, "homeVisits": HomeVisit, "dailyRegisters": DailyRegister}
    for name, model in models.items():
        model.objects.bulk_create(build_dataset_row(name, record, centre) for record in DATASET["records"][name])
    for record in DATASET["records"]["monitoringRecords"]:
        MonitoringRecordFactory(centre=centre, **record)
    return centre


@pytest.mark.parametrize("case", DATASET["cases"], ids=lambda case: case["title"])
def test_summary_matches_expected_figures(centre, case):
    refresh_summaries(centre.id, date.fromisoformat(DATASET["today"]))

    summary = CentreSummarySerializer(centre.summaries.get(month=case["month"])).data
    assert {field: summary[field] for field in case["expected"]} == case["expected"]
