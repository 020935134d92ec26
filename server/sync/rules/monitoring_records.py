from core.errors import ForbiddenError, InvalidError
from monitoring.models import ChecklistTemplate, MonitoringRecord
from monitoring.score import calculate_score, select_answers
from monitoring.versions import find_version
from sync.rules.base import MissingParentError
from sync.rules.centre_records import CentreRecordRules


class MonitoringRecordRules(CentreRecordRules[MonitoringRecord]):
    derived_fields = ["items"]

    def load_related(self, pushed_records: list[MonitoringRecord], stored_records: list[MonitoringRecord]) -> None:
        super().load_related(pushed_records, stored_records)
        self.templates = ChecklistTemplate.objects.in_bulk({record.template_id for record in pushed_records})
        self.template_region_ids = {None, *self.scope.template_region_ids}

    def authorize_change(self, pushed: MonitoringRecord, stored: MonitoringRecord | None) -> None:
        if self.scope.is_worker:
            raise ForbiddenError
        super().authorize_change(pushed, stored)
        if pushed.template_id not in self.templates:
            raise MissingParentError
        is_same_template = stored is not None and stored.template_id == pushed.template_id
        if not is_same_template and self.templates[pushed.template_id].region_id not in self.template_region_ids:
            raise ForbiddenError

    def prepare_record(self, pushed: MonitoringRecord, stored: MonitoringRecord | None) -> None:
        version = find_version(self.templates[pushed.template_id], pushed.template_version, pushed.items)
        if version is None:
            raise InvalidError({"templateVersion": ["invalid"]})
        pushed.template_version, pushed.items = version["version"], version["items"]
        pushed.answers = select_answers(pushed.items, pushed.answers)
        pushed.score = calculate_score(pushed.items, pushed.answers)
