"""Type and status follow from a record's dates alone, so the server and the phones arrive at the same record."""

from datetime import date

from beneficiaries.enums import BeneficiaryStatus, BeneficiaryType, ExitReason, PregnancyOutcome
from beneficiaries.models import Beneficiary
from core.dates import add_months

CHILD_EXIT_MONTHS = 72
LACTATION_MONTHS = 6
AUTOMATIC_EXIT_REASONS = (ExitReason.TURNED_SIX, ExitReason.LACTATION_ENDED, ExitReason.PREGNANCY_LOSS)
DERIVED_FIELDS = ["type", "pregnancy_outcome", "status", "exit_date", "exit_reason"]


def apply_status_changes(beneficiary: Beneficiary, today: date) -> None:
    """Set DERIVED_FIELDS in memory. A status that a user chose stays."""
    _derive_type(beneficiary)
    if has_manual_status(beneficiary):
        return
    automatic_exit = get_automatic_exit(beneficiary)
    if automatic_exit and automatic_exit[0] <= today:
        beneficiary.status = BeneficiaryStatus.EXITED
        beneficiary.exit_date, beneficiary.exit_reason = automatic_exit
    else:
        beneficiary.status = BeneficiaryStatus.ACTIVE
        beneficiary.exit_date = beneficiary.exit_reason = None


def has_manual_status(beneficiary: Beneficiary) -> bool:
    if beneficiary.status == BeneficiaryStatus.EXITED:
        return beneficiary.exit_reason not in AUTOMATIC_EXIT_REASONS
    return beneficiary.status != BeneficiaryStatus.ACTIVE


def get_automatic_exit(beneficiary: Beneficiary) -> tuple[date, str] | None:
    """Return the past or future date and reason of the exit that the rules name, or None during a pregnancy."""
    if beneficiary.type == BeneficiaryType.CHILD:
        return add_months(beneficiary.dob, CHILD_EXIT_MONTHS), ExitReason.TURNED_SIX
    if beneficiary.delivery_date is None:
        return None
    if beneficiary.pregnancy_outcome == PregnancyOutcome.PREGNANCY_LOSS:
        return beneficiary.delivery_date, ExitReason.PREGNANCY_LOSS
    return add_months(beneficiary.delivery_date, LACTATION_MONTHS), ExitReason.LACTATION_ENDED


def _derive_type(beneficiary: Beneficiary) -> None:
    if beneficiary.type == BeneficiaryType.CHILD:
        return
    if beneficiary.delivery_date is None:
        # Without an LMP date there is no pregnancy to return to; validation then asks for the delivery date.
        if beneficiary.lmp_date:
            beneficiary.type = BeneficiaryType.PREGNANT
            beneficiary.pregnancy_outcome = None
    elif beneficiary.pregnancy_outcome == PregnancyOutcome.PREGNANCY_LOSS:
        beneficiary.type = BeneficiaryType.PREGNANT
    else:
        beneficiary.type = BeneficiaryType.LACTATING
        beneficiary.pregnancy_outcome = beneficiary.pregnancy_outcome or PregnancyOutcome.LIVE_BIRTH
