from datetime import date

from beneficiaries.enums import NutritionStatus
from core.dates import count_completed_months

MUAC_AGE_MONTHS = range(6, 60)
SEVERE_BELOW_CM = 11.5
MODERATE_BELOW_CM = 12.5


def get_nutrition_status(dob: date, measurement_date: date, muac_cm: float | None) -> str | None:
    """Return None without MUAC, or outside 6 to 59 completed months of age."""
    if muac_cm is None or count_completed_months(dob, measurement_date) not in MUAC_AGE_MONTHS:
        return None
    if muac_cm < SEVERE_BELOW_CM:
        return NutritionStatus.SEVERE
    return NutritionStatus.MODERATE if muac_cm < MODERATE_BELOW_CM else NutritionStatus.NORMAL
