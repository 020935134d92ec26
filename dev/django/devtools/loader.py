"""Inserts records in their API shape with COPY. It checks the database's constraints and no other rule."""

import secrets
from collections.abc import Iterable
from datetime import datetime
from typing import Any

import orjson
from django.contrib.auth.hashers import make_password
from django.db import connection, models, transaction

from accounts.models import User
from beneficiaries.models import Beneficiary, Entry
from centres.models import Assignment, Centre, DailyRegister
from core.models import Record
from monitoring.models import ChecklistTemplate, MonitoringRecord
from regions.models import Region
from visits.models import HomeVisit

ApiRecord = dict[str, Any]

MODELS_BY_COLLECTION: dict[str, type[Record]] = {
    "regions": Region,
    "users": User,
    "centres": Centre,
    "checklistTemplates": ChecklistTemplate,
    "beneficiaries": Beneficiary,
    "entries": Entry,
    "homeVisits": HomeVisit,
    "monitoringRecords": MonitoringRecord,
    "dailyRegisters": DailyRegister,
}
IRREGULAR_API_NAMES = {"created_by_id": "createdBy", "updated_by_id": "updatedBy", "is_active": "active"}


def get_api_name(column: str) -> str:
    first_word, *other_words = column.split("_")
    return IRREGULAR_API_NAMES.get(column, first_word + "".join(word.title() for word in other_words))


def get_column_value(field: models.Field, record: ApiRecord, api_name: str) -> Any:
    value = record[api_name] if api_name in record else field.get_default()
    return orjson.dumps(value).decode() if isinstance(field, models.JSONField) else value


def copy_records(model: type[Record], records: list[ApiRecord], change_time: datetime) -> None:
    fields = [(field, get_api_name(field.attname)) for field in model._meta.fields if field.name != "changed_at"]
    columns = ", ".join(connection.ops.quote_name(field.attname) for field, _ in fields)
    statement = f"COPY {model._meta.db_table} (changed_at, {columns}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for record in records:
            copy.write_row([change_time, *(get_column_value(field, record, api_name) for field, api_name in fields)])


def hash_password(user: ApiRecord) -> str:
    """An invited user gets an unusable password. Any other user without one gets a password that nobody knows."""
    if user.get("isInvited"):
        return make_password(None)
    return make_password(user.get("password") or secrets.token_urlsafe())


def load_users(users: list[ApiRecord], change_time: datetime) -> None:
    copy_records(User, [user | {"password": hash_password(user)} for user in users], change_time)
    Assignment.objects.bulk_create(
        Assignment(user_id=user["id"], centre_id=centre_id) for user in users for centre_id in user["centreIds"]
    )


def fetch_statement_time() -> datetime:
    with connection.cursor() as cursor:
        cursor.execute("SELECT statement_timestamp()")
        return cursor.fetchone()[0]


@transaction.atomic
def load_record_sets(record_sets: Iterable[dict[str, list[ApiRecord]]]) -> int:
    """Insert every record and return their number. Foreign keys are checked at commit, so any order works."""
    record_count = 0
    for record_set in record_sets:
        change_time = fetch_statement_time()
        for collection, records in record_set.items():
            if collection == "users":
                load_users(records, change_time)
            else:
                copy_records(MODELS_BY_COLLECTION[collection], records, change_time)
            record_count += len(records)
    return record_count
