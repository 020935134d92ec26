from reports.summary.records import MonthContext
from reports.summary.tally import Tally


def count_vaccines(tally: Tally, context: MonthContext) -> None:
    immunizations = [entry for entry in context.list_entries("immunization") if not entry.data.get("isDateUnknown")]
    tally.add("vaccines.people", len({entry.beneficiary_id for entry in immunizations}))
    # A set, because two phones can record the same dose.
    given_doses = {(entry.beneficiary_id, dose) for entry in immunizations for dose in entry.data["doses"]}
    tally.add("vaccines.doses", len(given_doses))
    for _, dose in given_doses:
        tally.add(f"doses.{dose}")


def count_ration(tally: Tally, context: MonthContext) -> None:
    rations = context.list_entries("takeHomeRation")
    tally.add("ration.people", len({entry.beneficiary_id for entry in rations}))
    for entry in rations:
        tally.add(f"ration.{entry.data['unit']}", entry.data["quantity"])
