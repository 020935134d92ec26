import pytest

from monitoring.models import ChecklistTemplate
from monitoring.serializers import ChecklistItemsField


@pytest.mark.django_db
def test_new_installation_has_one_valid_bilingual_template():
    template = ChecklistTemplate.objects.get(region=None)

    assert len(template.items) == 15
    assert all(item["labelHindi"] for item in template.items)
    assert ChecklistItemsField().run_validation(template.items) == template.items
