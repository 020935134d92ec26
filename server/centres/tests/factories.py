import factory
from django.utils import timezone

from centres.models import Centre, DailyRegister
from centres.registers import derive_register_id
from regions.tests.factories import RegionFactory


class CentreFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Centre

    code = factory.Sequence(lambda index: f"{index:05}")
    name = factory.Sequence(lambda index: f"Centre {index}")
    region = factory.SubFactory(RegionFactory)


class DailyRegisterFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DailyRegister

    id = factory.LazyAttribute(lambda register: derive_register_id(register.centre.id, register.date))
    centre = factory.SubFactory(CentreFactory)
    date = factory.LazyFunction(timezone.localdate)
