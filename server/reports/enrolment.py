"""A beneficiary's state on a past day, which follows from her dates. Mirrors domain/statusChanges.js."""

from datetime import date

from django.utils.timezone import localdate

from beneficiaries.enums import BeneficiaryType, PregnancyOutcome
from beneficiaries.models import Beneficiary
from beneficiaries.status_changes import get_automatic_exit, has_manual_status


def get_exit_date(beneficiary: Beneficiary) -> date:
    """Return the first day, past or future, on which she is no longer enrolled; date.max if none is known."""
    automatic_exit = get_automatic_exit(beneficiary)
    automatic_date = automatic_exit[0] if automatic_exit else date.max
    if not has_manual_status(beneficiary):
        return automatic_date
    return min(automatic_date, beneficiary.exit_date or localdate(beneficiary.updated_at))


def is_enrolled_on(beneficiary: Beneficiary, day: date) -> bool:
    return beneficiary.registration_date <= day < get_exit_date(beneficiary)


def is_child(beneficiary: Beneficiary) -> bool:
    return beneficiary.type == BeneficiaryType.CHILD


def get_type_on(beneficiary: Beneficiary, day: date) -> str:
    if is_child(beneficiary) or beneficiary.delivery_date is None:
        return beneficiary.type
    if day < beneficiary.delivery_date or beneficiary.pregnancy_outcome == PregnancyOutcome.PREGNANCY_LOSS:
        return BeneficiaryType.PREGNANT
    return BeneficiaryType.LACTATING


def get_live_birth_date(beneficiary: Beneficiary) -> date | None:
    """A delivery without a recorded outcome is a live birth."""
    return beneficiary.delivery_date if beneficiary.pregnancy_outcome in (None, PregnancyOutcome.LIVE_BIRTH) else None
