from uuid import UUID

from django.db.models import Model

from beneficiaries.models import Beneficiary
from centres.models import Centre
from centres.scope import Scope
from monitoring.models import MonitoringRecord
from photos.models import OwnerType, Photo
from visits.models import HomeVisit

# The model of each owner type, and its column that holds the centre's id.
CENTRE_SOURCE_BY_OWNER_TYPE: dict[str, tuple[type[Model], str]] = {
    OwnerType.CENTRES: (Centre, "id"),
    OwnerType.BENEFICIARIES: (Beneficiary, "centre_id"),
    OwnerType.HOME_VISITS: (HomeVisit, "centre_id"),
    OwnerType.MONITORING_RECORDS: (MonitoringRecord, "centre_id"),
}


def find_owner_centre_id(owner_type: str, owner_id: UUID) -> UUID | None:
    model, centre_column = CENTRE_SOURCE_BY_OWNER_TYPE[owner_type]
    return model._default_manager.filter(pk=owner_id).values_list(centre_column, flat=True).first()


def find_visible_photo(scope: Scope, key: UUID) -> Photo | None:
    return Photo.objects.filter(scope.match_centres(), key=key).first()
