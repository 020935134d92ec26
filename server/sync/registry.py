"""The collections, parents before children: the order in which a push applies and a pull returns them."""

from django.db.models import F, Func, Q
from django.db.models.functions import Greatest

from accounts.models import User
from accounts.serializers import UserSerializer
from beneficiaries.models import Beneficiary, Entry
from beneficiaries.serializers import BeneficiarySerializer, EntrySerializer
from centres.models import Centre, DailyRegister
from centres.scope import Scope
from centres.selectors import select_user_directory
from centres.serializers import CentreSerializer, DailyRegisterSerializer
from monitoring.models import ChecklistTemplate, MonitoringRecord
from monitoring.serializers import ChecklistTemplateSerializer, MonitoringRecordSerializer
from regions.models import Region
from regions.serializers import RegionSerializer
from reports.models import CentreSummary
from reports.selectors import select_summaries
from reports.serializers import CentreSummarySerializer
from sync.collection import CHANGED_AT, Collection
from sync.models import Conflict
from sync.rules.beneficiaries import BeneficiaryRules
from sync.rules.beneficiary_records import EntryRules, HomeVisitRules
from sync.rules.centres import CentreRules
from sync.rules.daily_registers import DailyRegisterRules
from sync.rules.monitoring_records import MonitoringRecordRules
from sync.rules.regions import RegionRules
from sync.rules.templates import ChecklistTemplateRules
from sync.selectors import select_conflicts
from sync.serializers import ConflictSerializer
from visits.models import HomeVisit
from visits.serializers import HomeVisitSerializer

# For those who watch last sync times, a sync counts as a change. Everyone else's idle pull stays empty.
CHANGE_OR_SYNC_TIME = Greatest("changed_at", "last_sync_at")


def get_centre_change_time(scope: Scope) -> F | Func:
    return CHANGED_AT if scope.is_worker else CHANGE_OR_SYNC_TIME


def get_user_change_time(scope: Scope) -> F | Func:
    return CHANGE_OR_SYNC_TIME if scope.is_admin else CHANGED_AT


COLLECTIONS = [
    Collection(
        "regions",
        Region,
        RegionSerializer,
        select_directory=lambda scope: Region.objects.filter(id__in=scope.visible_region_ids),
        rules_class=RegionRules,
    ),
    Collection(
        "centres",
        Centre,
        CentreSerializer,
        select_directory=Scope.select_centres,
        rules_class=CentreRules,
        get_change_time=get_centre_change_time,
    ),
    Collection(
        "checklistTemplates",
        ChecklistTemplate,
        ChecklistTemplateSerializer,
        select_directory=lambda scope: ChecklistTemplate.objects.filter(
            Q(region=None) | Q(region_id__in=scope.template_region_ids)
        ),
        rules_class=ChecklistTemplateRules,
    ),
    Collection(
        "users", User, UserSerializer, select_directory=select_user_directory, get_change_time=get_user_change_time
    ),
    Collection("conflicts", Conflict, ConflictSerializer, select_directory=select_conflicts),
    Collection("centreSummaries", CentreSummary, CentreSummarySerializer, select_directory=select_summaries),
    Collection("beneficiaries", Beneficiary, BeneficiarySerializer, rules_class=BeneficiaryRules),
    Collection("entries", Entry, EntrySerializer, rules_class=EntryRules),
    Collection("homeVisits", HomeVisit, HomeVisitSerializer, rules_class=HomeVisitRules),
    Collection("monitoringRecords", MonitoringRecord, MonitoringRecordSerializer, rules_class=MonitoringRecordRules),
    Collection("dailyRegisters", DailyRegister, DailyRegisterSerializer, rules_class=DailyRegisterRules),
]

WRITABLE_COLLECTIONS = {collection.name: collection for collection in COLLECTIONS if collection.rules_class}
