from typing import Any

from rest_framework import serializers

from administration.serializers import MAX_ASSIGNED_CENTRE_COUNT, ContactSerializer
from core.fields import IdField, ListField, TimestampField, UploadField
from imports.errors import PROBLEM_CODES
from imports.headings import FIELDS
from imports.spreadsheet import MAX_COLUMN_COUNT
from regions.serializers import RegionSerializer

MAX_WORKER_COUNT = 500


class FileSerializer(serializers.Serializer):
    file = UploadField(allow_empty_file=True, help_text="CSV in UTF-8, or XLSX; at most 5 MB and 20,000 rows.")


class PreviewRequestSerializer(FileSerializer):
    """The file, and for each imported field the index of its column. Only `code` and `name` are required."""

    def get_fields(self) -> dict[str, serializers.Field]:
        index_range: dict[str, Any] = {"min_value": 0, "max_value": MAX_COLUMN_COUNT - 1}
        columns = {name: serializers.IntegerField(required=name in ("code", "name"), **index_range) for name in FIELDS}
        return {**super().get_fields(), **columns}


class ColumnSerializer(serializers.Serializer):
    heading = serializers.CharField(allow_blank=True)
    example = serializers.CharField(allow_blank=True)


class ImportColumnsSerializer(serializers.Serializer):
    rowCount = serializers.IntegerField()
    columns = ColumnSerializer(many=True)
    suggestedIndexes = serializers.DictField(child=serializers.IntegerField(), help_text="Column index by field.")


class ImportProblemSerializer(serializers.Serializer):
    rowNumber = serializers.IntegerField(source="row_number")
    field = serializers.ChoiceField(FIELDS)
    code = serializers.ChoiceField(PROBLEM_CODES)
    value = serializers.CharField(allow_blank=True)


class PlannedCentreSerializer(serializers.Serializer):
    record = serializers.JSONField(help_text="The payload to push; an existing centre has its stored updatedAt.")
    outcome = serializers.ChoiceField(["new", "updated", "unchanged"])


class ImportedWorkerSerializer(ContactSerializer):
    regionId = IdField(source="region_id")
    centreIds = ListField(child=IdField(), source="centre_ids", max_length=MAX_ASSIGNED_CENTRE_COUNT)


class PlannedWorkerSerializer(ImportedWorkerSerializer):
    centreNames = serializers.ListField(child=serializers.CharField(), source="centre_names")
    outcome = serializers.ChoiceField(["new", "assigned", "invited", "unchanged"])


class ImportPreviewSerializer(serializers.Serializer):
    regions = RegionSerializer(many=True, help_text="The missing sub-regions to push, parents first.")
    centres = PlannedCentreSerializer(many=True)
    workers = PlannedWorkerSerializer(many=True)
    problems = ImportProblemSerializer(many=True)


class WorkerImportSerializer(serializers.Serializer):
    workers = ListField(child=ImportedWorkerSerializer(), max_length=MAX_WORKER_COUNT)


class WorkerCodeSerializer(serializers.Serializer):
    phone = serializers.CharField(source="user.phone")
    code = serializers.CharField()
    expiresAt = TimestampField(source="expires_at")
