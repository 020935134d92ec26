from datetime import date

from beneficiaries.enums import BeneficiaryStatus, ExitReason, PregnancyOutcome, Sex
from beneficiaries.models import Beneficiary
from core.dates import count_completed_months
from reports.enrolment import get_exit_date, get_live_birth_date, get_type_on, is_child
from reports.summary.records import MonthContext
from reports.summary.tally import Tally

COMPLEMENTARY_FEEDING_MONTHS = 6
PRESCHOOL_START_MONTHS = 36


def count_enrolled(tally: Tally, context: MonthContext) -> None:
    end_date = context.period.end_date
    for beneficiary in context.enrolled:
        tally.add(f"beneficiaries.{get_type_on(beneficiary, end_date)}")
        if is_child(beneficiary):
            group = "girls" if beneficiary.sex == Sex.FEMALE else "boys"
            tally.add(f"{group}.{_get_age_band(beneficiary.dob, end_date)}")


def count_changes(tally: Tally, context: MonthContext) -> None:
    for beneficiary in context.records.beneficiaries:
        if beneficiary.registration_date in context.period:
            tally.add("changes.registrations")
        _count_birth(tally, beneficiary, context)
        _count_exit(tally, beneficiary, context)


def _get_age_band(dob: date, day: date) -> str:
    age_months = count_completed_months(dob, day)
    if age_months < COMPLEMENTARY_FEEDING_MONTHS:
        return "underSixMonths"
    return "sixMonthsToThreeYears" if age_months < PRESCHOOL_START_MONTHS else "threeToSixYears"


def _count_birth(tally: Tally, beneficiary: Beneficiary, context: MonthContext) -> None:
    """A family that returns gets a new record with the same dates, which is not a second birth."""
    previous_id = beneficiary.previous_record_id
    previous_record = context.records.beneficiaries_by_id.get(previous_id) if previous_id else None
    if is_child(beneficiary):
        if beneficiary.dob in context.period and previous_record is None:
            tally.add("changes.births")
        return

    is_repeated = previous_record is not None and previous_record.delivery_date == beneficiary.delivery_date
    if beneficiary.delivery_date in context.period and not is_repeated:
        if get_live_birth_date(beneficiary):
            tally.add("changes.liveDeliveries")
        if beneficiary.pregnancy_outcome == PregnancyOutcome.STILLBIRTH:
            tally.add("changes.stillbirths")


def _count_exit(tally: Tally, beneficiary: Beneficiary, context: MonthContext) -> None:
    exit_date = get_exit_date(beneficiary)
    if exit_date not in context.period or exit_date < beneficiary.registration_date:
        return
    tally.add("changes.exits")

    # A death after an automatic exit is not the reason for that exit.
    has_died = beneficiary.status == BeneficiaryStatus.DECEASED or beneficiary.exit_reason == ExitReason.DEATH
    if has_died and beneficiary.exit_date in (None, exit_date):
        tally.add("changes.deaths")
