from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.fields import (
    BooleanField,
    ChoiceField,
    IdField,
    IntegerField,
    ListField,
    NameField,
    NumberField,
    PastTimestampField,
    TextField,
)
from core.serializers import MAX_PHOTO_COUNT, OPTIONAL, SERVER_SET, AuthoredRecordSerializer, RecordSerializer
from monitoring.score import ANSWERS_BY_TYPE, MAX_ITEM_SCORE

MAX_ITEM_COUNT = 60
MAX_VERSION = 1_000_000


class ChecklistItemSerializer(serializers.Serializer):
    key = TextField(max_length=64, trim_whitespace=False)
    label = TextField(min_length=2, max_length=200)  # type: ignore[assignment]
    labelHindi = TextField(max_length=200, allow_blank=True, allow_null=True, default="")
    answerType = ChoiceField(list(ANSWERS_BY_TYPE))
    weight = NumberField(min_value=0.5, max_value=10)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {**attrs, "labelHindi": attrs["labelHindi"] or ""}


class ChecklistItemsField(ListField):
    default_error_messages = {"duplicate": "Expected each item key once."}
    child = ChecklistItemSerializer()

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_ITEM_COUNT, **kwargs)

    def to_internal_value(self, data: Any) -> list[Any]:
        items = super().to_internal_value(data)
        if len({item["key"] for item in items}) < len(items):
            self.fail("duplicate")
        return items


class ChecklistVersionSerializer(serializers.Serializer):
    version = IntegerField(min_value=1, max_value=MAX_VERSION)
    items = ChecklistItemsField(allow_empty=False)


class ChecklistTemplateSerializer(RecordSerializer, ChecklistVersionSerializer):
    name = NameField()
    nameHindi = TextField(source="name_hindi", max_length=80, allow_blank=True, default="")
    regionId = IdField(source="region_id", **OPTIONAL)
    earlierVersions = ListField(
        child=ChecklistVersionSerializer(), source="earlier_versions", max_length=1000, default=list
    )
    isRetired = BooleanField(source="is_retired", default=False)
    updatedBy = IdField(source="updated_by_id", **SERVER_SET)


@extend_schema_field(
    {
        "type": "object",
        "additionalProperties": {
            "anyOf": [
                {"type": "string", "enum": ANSWERS_BY_TYPE["yesNo"]},
                {"type": "integer", "minimum": 0, "maximum": MAX_ITEM_SCORE},
            ]
        },
    }
)
class AnswersField(serializers.DictField):
    """Its keys and values depend on the template, so select_answers() checks its content."""


class MonitoringRecordSerializer(AuthoredRecordSerializer):
    centreId = IdField(source="centre_id")
    templateId = IdField(source="template_id")
    templateVersion = IntegerField(source="template_version", min_value=1, max_value=MAX_VERSION)
    items = ChecklistItemsField(default=list, help_text="A pushed value only selects the template's version.")
    answers = AnswersField()
    score = NumberField(**SERVER_SET)
    date = PastTimestampField()
    observations = TextField(max_length=2000, allow_blank=True, default="")
    photoKeys = ListField(child=IdField(), source="photo_keys", max_length=MAX_PHOTO_COUNT, default=list)
