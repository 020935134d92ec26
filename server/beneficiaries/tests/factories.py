from datetime import timedelta

import factory
from django.utils import timezone

from beneficiaries.models import Beneficiary, Entry
from centres.tests.factories import CentreFactory


def get_past_date(day_count):
    return timezone.localdate() - timedelta(days=day_count)


class ChildFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Beneficiary

    centre = factory.SubFactory(CentreFactory)
    type = "child"
    name = factory.Sequence(lambda index: f"Child {index}")
    sex = "female"
    dob = factory.LazyFunction(lambda: get_past_date(740))
    registration_date = factory.LazyFunction(lambda: get_past_date(30))


class PregnantWomanFactory(ChildFactory):
    type = "pregnant"
    name = factory.Sequence(lambda index: f"Woman {index}")
    dob = factory.LazyFunction(lambda: get_past_date(9000))
    lmp_date = factory.LazyFunction(lambda: get_past_date(120))


class EntryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Entry

    beneficiary = factory.SubFactory(ChildFactory)
    centre = factory.SelfAttribute("beneficiary.centre")
    kind = "growth"
    date = factory.LazyFunction(timezone.localdate)
    data = factory.LazyFunction(lambda: {"weightKg": 11.2})
