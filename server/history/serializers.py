from rest_framework import serializers

from accounts.models import Role
from core.fields import MAX_SAFE_INTEGER, ChoiceField, IdField, ListField, TextField, TimestampField
from core.models import ChangeOutcome
from history.selectors import COLLECTION_NAMES


class HistoryQuerySerializer(serializers.Serializer):
    collection = ChoiceField(COLLECTION_NAMES)
    recordId = IdField(source="record_id")
    cursor = serializers.IntegerField(
        min_value=0,
        max_value=MAX_SAFE_INTEGER,
        default=MAX_SAFE_INTEGER,
        help_text="The nextCursor of the previous page.",
    )


class HistoryEntrySerializer(serializers.Serializer):
    id = serializers.IntegerField()
    userName = TextField(source="user.name")
    userRole = ChoiceField(Role.values, source="user.role", help_text="The user's current role.")
    updatedAt = TimestampField(source="updated_at")
    outcome = ChoiceField(ChangeOutcome.values)
    changedFields = ListField(child=TextField(), source="changed_fields")
    version = serializers.DictField(source="payload")
    previousVersion = serializers.DictField(
        source="previous_payload",
        allow_null=True,
        help_text="The applied version logged before this one. It lacks later automatic status changes.",
    )


class HistoryPageSerializer(serializers.Serializer):
    entries = HistoryEntrySerializer(many=True)
    nextCursor = serializers.IntegerField(source="next_cursor", allow_null=True)
