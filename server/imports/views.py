from typing import Any

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import Role
from administration.invitations import UserDetails
from administration.user_views import AdministratorView
from centres.scope import get_scope
from core.parsers import BoundedMultiPartParser
from core.serializers import describe_errors
from imports import serializers
from imports.headings import suggest_columns
from imports.preview import ImportPlanner
from imports.table import Table, read_table
from imports.workers import import_workers

FILE_ERROR_RESPONSES = describe_errors(400, 401, 403, 413, 415)


def read_upload(serializer: serializers.FileSerializer) -> tuple[Table, dict[str, Any]]:
    """Return the uploaded table and the request's other fields."""
    serializer.is_valid(raise_exception=True)
    fields = dict(serializer.validated_data)
    return read_table(fields.pop("file").read()), fields


class ColumnsView(AdministratorView):
    parser_classes = [BoundedMultiPartParser]

    @extend_schema(
        operation_id="readImportColumns",
        request=serializers.FileSerializer,
        responses={200: serializers.ImportColumnsSerializer, **FILE_ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Return the file's columns, and the column that each field probably is."""
        table, _ = read_upload(serializers.FileSerializer(data=request.data))
        headings = table.header.cells
        columns = [{"heading": heading, "example": table.get_example(index)} for index, heading in enumerate(headings)]
        return Response(
            {"rowCount": len(table.rows), "columns": columns, "suggestedIndexes": suggest_columns(headings)}
        )


@method_decorator(gzip_page, name="dispatch")
class PreviewView(AdministratorView):
    parser_classes = [BoundedMultiPartParser]

    @extend_schema(
        operation_id="previewImport",
        request=serializers.PreviewRequestSerializer,
        responses={200: serializers.ImportPreviewSerializer, **FILE_ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Return what importing the file would create and change, and the rows that have a problem. Writes nothing."""
        table, columns = read_upload(serializers.PreviewRequestSerializer(data=request.data))
        preview = ImportPlanner(get_scope(request), table, columns).build_preview()
        return Response(serializers.ImportPreviewSerializer(preview).data)


class WorkersView(AdministratorView):
    @extend_schema(
        operation_id="importWorkers",
        request=serializers.WorkerImportSerializer,
        responses={200: serializers.WorkerCodeSerializer(many=True), **describe_errors(400, 401, 403, 409, 413, 415)},
    )
    def post(self, request: Request) -> Response:
        """Invite the new workers and add centres to the existing ones. Each without a password gets a new code."""
        serializer = serializers.WorkerImportSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        workers = [UserDetails(**worker, role=Role.WORKER) for worker in serializer.validated_data["workers"]]
        return Response(serializers.WorkerCodeSerializer(import_workers(self.admin, workers), many=True).data)
