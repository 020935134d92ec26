import factory

from beneficiaries.tests.factories import ChildFactory
from core.dates import get_current_time
from visits.models import HomeVisit


class HomeVisitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = HomeVisit

    beneficiary = factory.SubFactory(ChildFactory)
    centre = factory.SelfAttribute("beneficiary.centre")
    date = factory.LazyFunction(get_current_time)
    purpose = "growth"
