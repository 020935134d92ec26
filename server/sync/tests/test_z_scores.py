import pytest

from beneficiaries.tests.factories import ChildFactory, EntryFactory
from core.dates import format_timestamp
from sync.tests.device import build_edit, get_date, get_timestamp

OLD_SCORES = {"weightForAge": -0.25, "heightForAge": None, "weightForHeight": None}
NEW_SCORES = {"weightForAge": -1.75, "heightForAge": None, "weightForHeight": None}


@pytest.fixture
def entry(child):
    return EntryFactory(beneficiary=child, data={"weightKg": 11.2, "zScores": OLD_SCORES})


def send_update(device, entry, **overrides):
    update = {
        "id": str(entry.id),
        "updatedAt": format_timestamp(entry.updated_at),
        "dob": entry.beneficiary.dob.isoformat(),
        "sex": entry.beneficiary.sex,
        "zScores": NEW_SCORES,
    }
    return device.client.post("/sync/z-scores", {"updates": [update | overrides]}, content_type="application/json")


def get_stored_scores(entry):
    entry.refresh_from_db()
    return entry.data["zScores"]


def test_update_reaches_the_next_pull_with_the_same_updated_at(worker, entry):
    since = worker.pull()["pulledAt"]

    send_update(worker, entry)

    [record] = worker.pull_records("entries", since=since)
    assert record["data"] == {"weightKg": 11.2, "zScores": NEW_SCORES}
    assert record["updatedAt"] == format_timestamp(entry.updated_at)


@pytest.mark.parametrize(
    "outdated_input", [{"updatedAt": "2020-01-01T00:00:00.000Z"}, {"dob": "2020-01-01"}, {"sex": "male"}]
)
def test_update_from_an_outdated_input_is_ignored(worker, entry, outdated_input):
    response = send_update(worker, entry, **outdated_input)

    assert response.status_code == 204
    assert get_stored_scores(entry) == OLD_SCORES


def test_update_of_an_entry_out_of_scope_is_ignored(worker, other_centre):
    entry = EntryFactory(beneficiary=ChildFactory(centre=other_centre), data={"weightKg": 11.2, "zScores": OLD_SCORES})

    response = send_update(worker, entry)

    assert response.status_code == 204
    assert get_stored_scores(entry) == OLD_SCORES


def test_malformed_scores_get_400(worker, entry):
    assert send_update(worker, entry, zScores={"weightForAge": "low"}).status_code == 400


def test_equal_edits_before_and_after_an_update_raise_no_conflict(worker, coworker, entry):
    offline_edit = build_edit(entry, updated_at=get_timestamp(), isEnteredInError=True)
    send_update(worker, entry)
    entry.refresh_from_db()
    worker.push(build_edit(entry, isEnteredInError=True))

    assert coworker.push(offline_edit)["conflicts"] == []


def test_entry_before_a_corrected_birth_can_be_marked_in_error_with_outdated_scores(worker, child):
    entry = EntryFactory(beneficiary=child, date=get_date(-800), data={"weightKg": 3.1, "zScores": OLD_SCORES})
    entry.refresh_from_db()
    offline_edit = build_edit(entry, isEnteredInError=True)
    send_update(worker, entry)

    assert worker.push(offline_edit)["errors"] == []
