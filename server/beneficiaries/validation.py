"""Rules between fields and records. They read only the records' own dates, so a late push stays valid."""

import re

from beneficiaries.entry_data_serializers import ADULT_WEIGHT_RANGE_KG, CHILD_WEIGHT_RANGE_KG
from beneficiaries.enums import BeneficiaryType, EntryKind, IdType, PregnancyOutcome
from beneficiaries.models import Beneficiary, Entry
from core.dates import count_completed_months
from core.errors import FieldErrors, InvalidError

MAX_CHILD_AGE_YEARS = 5
MIN_WOMAN_AGE_YEARS = 10
MAX_WOMAN_AGE_YEARS = 60
AADHAAR_LAST_DIGITS_PATTERN = re.compile(r"[0-9]{4}")


def validate_beneficiary(beneficiary: Beneficiary) -> None:
    errors = _check_age(beneficiary) | _check_pregnancy_dates(beneficiary)
    if beneficiary.type == BeneficiaryType.CHILD and beneficiary.sex is None:
        errors["sex"] = ["required"]
    id_number = beneficiary.id_number
    if beneficiary.id_type == IdType.AADHAAR and id_number and not AADHAAR_LAST_DIGITS_PATTERN.fullmatch(id_number):
        errors["idNumber"] = ["invalid"]
    if errors:
        raise InvalidError(errors)


def _check_age(beneficiary: Beneficiary) -> FieldErrors:
    age_years = count_completed_months(beneficiary.dob, beneficiary.registration_date) // 12
    if beneficiary.type == BeneficiaryType.CHILD:
        return {"dob": ["tooOld"]} if age_years > MAX_CHILD_AGE_YEARS else {}
    if age_years < MIN_WOMAN_AGE_YEARS:
        return {"dob": ["tooYoung"]}
    return {"dob": ["tooOld"]} if age_years > MAX_WOMAN_AGE_YEARS else {}


def _check_pregnancy_dates(beneficiary: Beneficiary) -> FieldErrors:
    errors: FieldErrors = {}
    lmp_date, delivery_date = beneficiary.lmp_date, beneficiary.delivery_date
    if beneficiary.type == BeneficiaryType.PREGNANT and lmp_date is None:
        errors["lmpDate"] = ["required"]
    is_loss = beneficiary.pregnancy_outcome == PregnancyOutcome.PREGNANCY_LOSS
    if (beneficiary.type == BeneficiaryType.LACTATING or is_loss) and delivery_date is None:
        errors["deliveryDate"] = ["required"]
    if lmp_date and delivery_date and delivery_date < lmp_date:
        errors["deliveryDate"] = ["dateOrder"]
    return errors


def validate_entry(entry: Entry, beneficiary: Beneficiary) -> None:
    errors: FieldErrors = {}
    is_child = beneficiary.type == BeneficiaryType.CHILD
    if entry.kind == (EntryKind.PREGNANCY_CHECK if is_child else EntryKind.EDUCATION):
        errors["kind"] = ["notApplicable"]
    if entry.date < beneficiary.dob:
        errors["date"] = ["beforeBirth"]
    min_weight_kg, max_weight_kg = CHILD_WEIGHT_RANGE_KG if is_child else ADULT_WEIGHT_RANGE_KG
    weight_kg = entry.data.get("weightKg")
    if entry.kind == EntryKind.GROWTH and weight_kg is not None and not min_weight_kg <= weight_kg <= max_weight_kg:
        errors["data.weightKg"] = ["outOfRange"]
    if errors:
        raise InvalidError(errors)
