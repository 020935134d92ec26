from core.fields import IdField, NameField
from core.serializers import OPTIONAL, RecordSerializer


class RegionSerializer(RecordSerializer):
    name = NameField()
    parentId = IdField(source="parent_id", **OPTIONAL)
