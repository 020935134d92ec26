"""A minimal sync client, and builders of the changes that it pushes."""

import json
from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from accounts.tests.clients import create_client
from core.dates import format_timestamp
from sync.registry import COLLECTIONS


def get_timestamp(**offset):
    return format_timestamp(timezone.now() + timedelta(**offset))


def get_date(day_offset=0):
    return (timezone.localdate() + timedelta(days=day_offset)).isoformat()


def build_change(collection, payload, **fields):
    return {"collection": collection, "id": str(uuid4()), "payload": payload, "updatedAt": get_timestamp(), **fields}


def build_child(centre, **payload):
    fields = {"centreId": str(centre.id), "type": "child", "name": "Asha", "dob": get_date(-740), "sex": "female"}
    return build_change("beneficiaries", fields | payload)


def build_entry(beneficiary_id, **payload):
    fields = {"beneficiaryId": str(beneficiary_id), "kind": "growth", "date": get_date(), "data": {"weightKg": 11}}
    return build_change("entries", fields | payload)


def build_edit(row, updated_at=None, **payload):
    """Return the change of a device that pulled row as it is in memory, and then edited it."""
    collection = next(collection for collection in COLLECTIONS if isinstance(row, collection.model))
    record = collection.serializer_class().to_representation(row)
    return build_change(
        collection.name,
        record | payload,
        id=record["id"],
        updatedAt=updated_at or get_timestamp(),
        baseUpdatedAt=record["updatedAt"],
    )


def list_refusals(result):
    return [(error["status"], error["code"]) for error in result["errors"]]


class Device:
    def __init__(self, user):
        self.user = user
        self.id = str(uuid4())
        self.client = create_client(user)

    def push(self, *changes, **fields):
        body = json.dumps({"deviceId": self.id, "changes": changes, **fields}, default=str)
        response = self.client.post("/sync/push", body, content_type="application/json")
        assert response.status_code == 200, response.content
        return response.json()

    def pull(self, **parameters):
        response = self.client.get("/sync/pull", parameters)
        assert response.status_code == 200, response.content
        return response.json()

    def pull_pages(self, **parameters):
        pages = [self.pull(**parameters)]
        while pages[-1]["nextCursor"]:
            pages.append(self.pull(**parameters, cursor=pages[-1]["nextCursor"]))
        return pages

    def pull_records(self, collection, **parameters):
        return [record for page in self.pull_pages(**parameters) for record in page["changes"].get(collection, [])]

    def pull_ids(self, collection, **parameters):
        return {record["id"] for record in self.pull_records(collection, **parameters)}
