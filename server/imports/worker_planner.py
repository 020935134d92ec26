"""Decides for each row's worker whether she is invited, assigned or left as she is."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from accounts.models import User
from administration.serializers import ContactSerializer
from centres.scope import Scope
from imports.errors import RowError
from imports.region_planner import build_name_key
from imports.validation import validate_values
from imports.workers import can_assign_centres, load_users_by_contact

FIELD_BY_CONTACT_FIELD = {"name": "workerName", "phone": "workerPhone", "email": "workerEmail"}


@dataclass
class PlannedWorker:
    name: str
    phone: str
    email: str | None
    region_id: UUID
    user: User | None
    centre_ids: list[UUID] = field(default_factory=list)
    centre_names: list[str] = field(default_factory=list)

    @property
    def outcome(self) -> str:
        if self.user is None:
            return "new"
        if not set(self.centre_ids) <= set(self.user.assigned_centre_ids):
            return "assigned"
        return "unchanged" if self.user.has_usable_password() else "invited"


class WorkerPlanner:
    def __init__(self, scope: Scope, contacts: list[str]) -> None:
        self.scope = scope
        self.serializer = ContactSerializer()
        self.users_by_contact = load_users_by_contact(contacts)
        self.workers_by_phone: dict[str, PlannedWorker] = {}
        self.phone_by_email: dict[str, str] = {}

    def plan_worker(self, values: dict[str, Any], centre_record: dict[str, Any]) -> None:
        """One phone number on several rows is one worker with several centres."""
        contact = {name: values[source] for name, source in FIELD_BY_CONTACT_FIELD.items() if source in values}
        if not contact:
            return
        contact = validate_values(self.serializer, contact, FIELD_BY_CONTACT_FIELD)
        user = self.users_by_contact.get(contact["phone"])
        planned_worker = PlannedWorker(**contact, region_id=UUID(centre_record["regionId"]), user=user)
        self._check_contact(planned_worker)

        worker = self.workers_by_phone.setdefault(planned_worker.phone, planned_worker)
        worker.centre_ids.append(UUID(centre_record["id"]))
        worker.centre_names.append(f"{centre_record['name']} ({centre_record['code']})")
        if worker.email:
            self.phone_by_email[worker.email] = worker.phone

    def _check_contact(self, worker: PlannedWorker) -> None:
        name_key = build_name_key(worker.name)
        # Another name means a mistyped number, which would show this centre's records to the wrong person.
        if worker.user and (
            build_name_key(worker.user.name) != name_key or not can_assign_centres(self.scope, worker.user)
        ):
            raise RowError("workerPhone", "contactInUse")
        if build_name_key(self.workers_by_phone.get(worker.phone, worker).name) != name_key:
            raise RowError("workerPhone", "contactRepeated")
        if worker.email and self.users_by_contact.get(worker.email, worker.user) != worker.user:
            raise RowError("workerEmail", "contactInUse")
        if worker.email and self.phone_by_email.get(worker.email, worker.phone) != worker.phone:
            raise RowError("workerEmail", "contactRepeated")
