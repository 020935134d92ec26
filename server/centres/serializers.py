from rest_framework import serializers

from centres.models import BuildingCondition, ClosureReason, get_default_facilities
from core.fields import (
    BooleanField,
    ChoiceField,
    IdField,
    IntegerField,
    ListField,
    NameField,
    PastDateField,
    TextField,
    TimestampField,
)
from core.serializers import OPTIONAL, SERVER_SET, AuthoredRecordSerializer, LocationSerializer, RecordSerializer

MAX_PRESENT_CHILD_COUNT = 1000


class FacilitiesSerializer(serializers.Serializer):
    water = BooleanField(default=False)
    toilet = BooleanField(default=False)
    electricity = BooleanField(default=False)
    kitchen = BooleanField(default=False)
    playArea = BooleanField(default=False)
    solar = BooleanField(default=False)
    smartTv = BooleanField(default=False)


class CentreSerializer(RecordSerializer, LocationSerializer):
    code = TextField(max_length=20)
    name = NameField()
    regionId = IdField(source="region_id")
    village = TextField(max_length=80, allow_blank=True, default="")
    district = TextField(max_length=80, allow_blank=True, default="")
    state = TextField(max_length=80, allow_blank=True, default="")
    photoKey = IdField(source="photo_key", **OPTIONAL)
    facilities = FacilitiesSerializer(default=get_default_facilities)
    rooms = IntegerField(min_value=0, max_value=20, default=0)
    buildingCondition = ChoiceField(BuildingCondition.values, source="building_condition", **OPTIONAL)
    lastSyncAt = TimestampField(source="last_sync_at", **SERVER_SET)
    updatedBy = IdField(source="updated_by_id", **SERVER_SET)


class DailyRegisterSerializer(AuthoredRecordSerializer):
    centreId = IdField(source="centre_id")
    date = PastDateField()
    isOpen = BooleanField(source="is_open", default=True)
    closureReason = ChoiceField(ClosureReason.values, source="closure_reason", **OPTIONAL)
    presentChildIds = ListField(
        child=IdField(), source="present_child_ids", max_length=MAX_PRESENT_CHILD_COUNT, default=list
    )
    hasSnack = BooleanField(source="has_snack", default=False)
    hasHotMeal = BooleanField(source="has_hot_meal", default=False)
    hasPreschoolActivity = BooleanField(source="has_preschool_activity", default=False)
