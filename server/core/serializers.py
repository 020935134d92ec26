from typing import Any

from rest_framework import serializers

from core.fields import BooleanField, IdField, NumberField, TimestampField

MAX_PHOTO_COUNT = 6

# A field that a push may omit or set to null.
OPTIONAL: dict[str, Any] = {"allow_null": True, "default": None}
# A nullable field that the server sets.
SERVER_SET: dict[str, Any] = {"allow_null": True, "read_only": True}


# Declares a collection's API shape. The source of each field must be a column or an annotation of its model.
class RecordSerializer(serializers.Serializer):
    id = IdField(read_only=True)
    updatedAt = TimestampField(source="updated_at", read_only=True)
    deleted = BooleanField(default=False)


class AuthoredRecordSerializer(RecordSerializer):
    createdBy = IdField(source="created_by_id", **SERVER_SET)
    updatedBy = IdField(source="updated_by_id", **SERVER_SET)


class LocationSerializer(serializers.Serializer):
    lat = NumberField(min_value=-90, max_value=90, **OPTIONAL)
    lng = NumberField(min_value=-180, max_value=180, **OPTIONAL)


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    fieldErrors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()), required=False)


class HealthSerializer(serializers.Serializer):
    status = serializers.ChoiceField(["ok"])


def describe_errors(*status_codes: int) -> dict[int, type[ErrorSerializer]]:
    """Return the `responses` of extend_schema() for a route's refusals."""
    return dict.fromkeys(status_codes, ErrorSerializer)
