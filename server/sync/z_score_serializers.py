from rest_framework import serializers

from beneficiaries import enums
from beneficiaries.entry_data_serializers import ZScoresSerializer
from core.fields import ChoiceField, DateField, IdField, ListField, TimestampField
from sync.serializers import MAX_CHANGE_COUNT


class ZScoreUpdateSerializer(serializers.Serializer):
    """An entry's scores, with the entry version and the beneficiary's fields that they were computed from."""

    id = IdField()
    updatedAt = TimestampField(source="updated_at")
    dob = DateField()
    sex = ChoiceField(enums.Sex.values, allow_null=True)
    zScores = ZScoresSerializer(source="z_scores")


class ZScoreRequestSerializer(serializers.Serializer):
    updates = ListField(child=ZScoreUpdateSerializer(), max_length=MAX_CHANGE_COUNT)
