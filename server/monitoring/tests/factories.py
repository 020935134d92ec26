import factory

from centres.tests.factories import CentreFactory
from core.dates import get_current_time
from monitoring.models import ChecklistTemplate, MonitoringRecord
from regions.tests.factories import RegionFactory


def build_item(key, answer_type="yesNo", weight=1):
    return {"key": key, "label": f"Item {key}", "labelHindi": "", "answerType": answer_type, "weight": weight}


class ChecklistTemplateFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ChecklistTemplate

    name = factory.Sequence(lambda index: f"Checklist {index}")
    region = factory.SubFactory(RegionFactory)
    items = factory.LazyFunction(lambda: [build_item("q1"), build_item("q2")])


class MonitoringRecordFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = MonitoringRecord

    centre = factory.SubFactory(CentreFactory)
    template = factory.SubFactory(ChecklistTemplateFactory, region=factory.SelfAttribute("..centre.region"))
    template_version = factory.SelfAttribute("template.version")
    items = factory.SelfAttribute("template.items")
    answers = factory.LazyFunction(lambda: {"q1": "yes", "q2": "no"})
    score = 50
    date = factory.LazyFunction(get_current_time)
