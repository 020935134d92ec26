from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

import orjson
from django.db import connection
from django.db.models import Q, QuerySet

from accounts.selectors import get_scope_version
from centres.scope import Scope
from core.dates import format_timestamp
from sync.collection import Collection
from sync.pull.cursor import Cursor, decode_cursor, encode_cursor
from sync.pull.probe import drop_unchanged_collections
from sync.pull.projection import read_records
from sync.registry import COLLECTIONS

PAGE_SIZE = 2000

# A transaction that is still open stamps its rows at or after its start, so the next pull cannot miss them.
# This query's own transaction is among those listed.
OLDEST_TRANSACTION_SQL = """
    SELECT min(xact_start) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = session_user AND backend_type = 'client backend'
"""


@dataclass(frozen=True)
class Page:
    changes: dict[str, list[orjson.Fragment]]
    next_cursor: str | None
    pulled_at: str


def pull_page(
    scope: Scope, since: datetime | None, is_records_only: bool, cursor: str, centre_ids: list[UUID] | None = None
) -> Page:
    scope_version = get_scope_version(scope.user)
    position = decode_cursor(cursor, scope_version)
    pulled_at = position.pulled_at if position else format_timestamp(get_oldest_transaction_start())
    centre_ids_in_scope = scope.filter_centre_ids(scope.user.assigned_centre_ids if centre_ids is None else centre_ids)

    collections = _list_remaining_collections(is_records_only, position)
    if since and not position:
        collections = drop_unchanged_collections(collections, scope, centre_ids_in_scope, since)

    changes = {}
    remaining_count = PAGE_SIZE
    for collection in collections:
        rows = _select_changed_rows(collection, scope, centre_ids_in_scope, since, position)
        records = read_records(collection, _order_rows(collection, rows), remaining_count)
        if records:
            changes[collection.name] = [orjson.Fragment(record_json) for record_json, _ in records]
        remaining_count -= len(records)
        if remaining_count == 0:
            record_json, change_time = records[-1]
            last_record = orjson.loads(record_json)
            centre_id = None if collection.select_directory else last_record["centreId"]
            next_position = Cursor(scope_version, pulled_at, collection.name, centre_id, change_time, last_record["id"])
            return Page(changes, encode_cursor(next_position), pulled_at)
    return Page(changes, None, pulled_at)


def get_oldest_transaction_start() -> datetime:
    with connection.cursor() as database_cursor:
        database_cursor.execute(OLDEST_TRANSACTION_SQL)
        return database_cursor.fetchone()[0]


def _list_remaining_collections(is_records_only: bool, position: Cursor | None) -> list[Collection]:
    names = [collection.name for collection in COLLECTIONS]
    start_index = names.index(position.collection) if position else 0
    return [entry for entry in COLLECTIONS[start_index:] if not (is_records_only and entry.select_directory)]


def _select_changed_rows(
    collection: Collection, scope: Scope, centre_ids: set[UUID], since: datetime | None, position: Cursor | None
) -> QuerySet[Any]:
    if position and position.collection != collection.name:
        position = None
    if collection.select_directory:
        rows = collection.select_directory(scope)
    else:
        first_centre_id = position.centre_id if position and position.centre_id else ""
        rows = collection.model.objects.filter(
            centre_id__in=[centre_id for centre_id in centre_ids if str(centre_id) >= first_centre_id]
        )
    rows = rows.annotate(change_time=collection.get_change_time(scope))
    if since:
        rows = rows.filter(change_time__gte=since)
    return rows.filter(_match_rows_after(position)) if position else rows


def _match_rows_after(position: Cursor) -> Q:
    is_later = Q(change_time__gt=position.change_time) | Q(change_time=position.change_time, id__gt=position.record_id)
    # The earlier centres are already filtered out. With `centre_id >`, PostgreSQL would discount them a second time,
    # expect few rows, and build the JSON of every remaining row in order to sort them.
    return is_later | ~Q(centre_id=position.centre_id) if position.centre_id else is_later


def _order_rows(collection: Collection, rows: QuerySet[Any]) -> QuerySet[Any]:
    # A record never leaves its centre, so the centre can lead the keyset. Pages then follow the pull index, unsorted.
    leading_keys = [] if collection.select_directory else ["centre_id"]
    return rows.order_by(*leading_keys, "change_time", "id")
