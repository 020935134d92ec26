from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from beneficiaries.models import Beneficiary, Entry
from centres.models import DailyRegister
from monitoring.models import MonitoringRecord
from reports.enrolment import is_enrolled_on
from reports.summary.period import Period
from reports.visit_schedule.follow_ups import schedule_follow_ups
from reports.visit_schedule.newborns import schedule_newborn_visits
from reports.visit_schedule.scheduled_visit import ScheduledVisit
from visits.models import HomeVisit


@dataclass
class CentreRecords:
    """One centre's counted records. Entries, visits and inspections are ordered oldest first."""

    beneficiaries: list[Beneficiary]
    entries: list[Entry]
    visits: list[HomeVisit]
    inspections: list[MonitoringRecord]
    registers: list[DailyRegister]

    @cached_property
    def beneficiaries_by_id(self) -> dict[UUID, Beneficiary]:
        return {beneficiary.id: beneficiary for beneficiary in self.beneficiaries}

    @cached_property
    def scheduled_visits(self) -> list[ScheduledVisit]:
        visits_by_beneficiary_id = defaultdict(list)
        for visit in self.visits:
            visits_by_beneficiary_id[visit.beneficiary_id].append(visit)
        scheduled_visits = schedule_newborn_visits(self.beneficiaries, self.visits)
        for beneficiary in self.beneficiaries:
            scheduled_visits += schedule_follow_ups(beneficiary, visits_by_beneficiary_id[beneficiary.id])
        return scheduled_visits


class MonthContext:
    """What the counters read: the centre's records, and the part of them that belongs to one month."""

    def __init__(self, records: CentreRecords, period: Period) -> None:
        self.records = records
        self.period = period
        self.enrolled = [person for person in records.beneficiaries if is_enrolled_on(person, period.end_date)]
        self.entries = [entry for entry in records.entries if entry.date in period]
        self.registers = [register for register in records.registers if register.date in period]

    def list_entries(self, data_type: str) -> list[Entry]:
        return [entry for entry in self.entries if entry.data.get("type") == data_type]

    def group_newest_first(self, kind: str) -> defaultdict[UUID, list[Entry]]:
        entries_by_beneficiary_id = defaultdict(list)
        for entry in reversed(self.entries):
            if entry.kind == kind:
                entries_by_beneficiary_id[entry.beneficiary_id].append(entry)
        return entries_by_beneficiary_id
