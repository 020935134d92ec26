from typing import Any

from rest_framework import serializers

from core.errors import TooLargeError
from core.fields import MAX_SAFE_INTEGER, IdField, IntegerField, TextField, TimestampField
from core.serializers import RecordSerializer

MAX_CHANGE_COUNT = 500


class ConflictSerializer(RecordSerializer):
    collection = TextField()
    recordId = IdField(source="record_id")
    winningVersion = serializers.DictField(source="winning_version")
    losingVersion = serializers.DictField(source="losing_version")
    winningUserId = IdField(source="winning_user_id", allow_null=True)
    losingUserId = IdField(source="losing_user_id", allow_null=True)


class ChangeSerializer(serializers.Serializer):
    """One change without the content of its payload, which the collection's serializer checks."""

    collection = TextField(max_length=40)
    id = IdField()
    payload = serializers.DictField()
    updatedAt = TimestampField(source="updated_at")
    baseUpdatedAt = TimestampField(source="base_updated_at", allow_null=True, default=None)
    sequenceNumber = IntegerField(
        source="sequence_number", min_value=0, max_value=MAX_SAFE_INTEGER, allow_null=True, default=None
    )


class PushSerializer(serializers.Serializer):
    """The envelope only: each change is validated on its own, so that one cannot fail its batch."""

    deviceId = TextField(source="device_id", max_length=64, allow_null=True, default=None)
    sentAt = TimestampField(source="sent_at", allow_null=True, default=None)
    changes = serializers.ListField()

    def validate_changes(self, changes: list[Any]) -> list[Any]:
        if len(changes) > MAX_CHANGE_COUNT:
            raise TooLargeError
        return changes


class IdListField(TextField):
    def to_internal_value(self, data: Any) -> Any:
        id_field = IdField()
        return [id_field.to_internal_value(text) for text in data.split(",")]

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return [] if data == "" else super().run_validation(data)


class PullQuerySerializer(serializers.Serializer):
    since = TimestampField(allow_null=True, default=None, help_text="The pulledAt of an earlier complete pull.")
    centreIds = IdListField(
        source="centre_ids",
        allow_blank=True,
        required=False,
        help_text="Comma-separated; by default the assigned centres, and none if empty. Ids out of scope are ignored.",
    )
    recordsOnly = serializers.BooleanField(source="is_records_only", default=False, help_text="Omits the directory.")
    cursor = TextField(allow_blank=True, default="", help_text="The nextCursor of the previous page.")
