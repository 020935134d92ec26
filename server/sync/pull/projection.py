"""Has PostgreSQL write each record's JSON from the serializer's fields, so that a pull builds no Python objects."""

from functools import cache
from typing import Any

from django.db.models import F, Func, QuerySet, TextField, Value
from django.db.models.functions import Cast
from rest_framework import serializers

from sync.collection import Collection

# Django keeps its connections in UTC.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def read_records(collection: Collection, rows: QuerySet[Any], limit: int) -> list[tuple[str, str]]:
    """Return the record's JSON and the `change_time` annotation, both as text, for up to limit of rows."""
    return list(rows.values_list(_build_record_json(collection), Cast("change_time", TextField()))[:limit])


@cache
def _build_record_json(collection: Collection) -> Cast:
    arguments = [part for name, field in collection.fields.items() for part in (Value(name), _build_column(field))]
    return Cast(Func(*arguments, function="json_build_object", output_field=TextField()), TextField())


def _build_column(field: serializers.Field) -> F | Func:
    column = F(str(field.source))
    if isinstance(field, serializers.DateTimeField):
        return Func(column, Value(TIMESTAMP_FORMAT), function="to_char", output_field=TextField())
    return column
