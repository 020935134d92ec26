"""Reads records in their API shape straight from SQL: model instances and serializers cost ten times as much."""

from functools import cache
from typing import Any

from django.db.models import F, Func, QuerySet, TextField, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast
from rest_framework import serializers

from sync.collection import Collection

# Django keeps its connections in UTC.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


@cache
def _build_columns(collection: Collection) -> list[Combinable]:
    return [_build_column(field) for field in collection.fields.values()]


def _build_column(field: serializers.Field) -> Combinable:
    column = F(str(field.source))
    if isinstance(field, serializers.DateTimeField):
        return Func(column, Value(TIMESTAMP_FORMAT), function="to_char", output_field=TextField())
    if isinstance(field, serializers.UUIDField):
        return Cast(column, TextField())
    return column


def read_records(collection: Collection, rows: QuerySet[Any], limit: int) -> tuple[list[dict[str, Any]], Any]:
    """Return up to limit records of rows, and the `change_time` annotation of the last one."""
    values = list(rows.values_list(*_build_columns(collection), "change_time")[:limit])
    names = list(collection.fields)
    return [dict(zip(names, row, strict=False)) for row in values], values[-1][-1] if values else None
