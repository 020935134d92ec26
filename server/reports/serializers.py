from rest_framework import serializers

from core.serializers import RecordSerializer


class CentreSummarySerializer(RecordSerializer):
    centreId = serializers.UUIDField(source="centre_id")
    month = serializers.RegexField(r"^\d{4}-\d{2}$")
    figures = serializers.DictField(
        child=serializers.DictField(child=serializers.FloatField()),
        help_text="Numbers by group and name. A figure that is zero is omitted.",
    )
    latestScore = serializers.FloatField(source="latest_score", allow_null=True)
    latestInspectionDate = serializers.DateField(source="latest_inspection_date", allow_null=True)
