from django.utils import timezone

from beneficiaries.models import Beneficiary
from core.errors import InvalidError
from visits.models import HomeVisit


def validate_home_visit(visit: HomeVisit, beneficiary: Beneficiary) -> None:
    visit_date = timezone.localdate(visit.date)
    if visit_date < beneficiary.dob:
        raise InvalidError({"date": ["beforeBirth"]})
    if visit.next_due_date and visit.next_due_date < visit_date:
        raise InvalidError({"nextDueDate": ["dateOrder"]})
