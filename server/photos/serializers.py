from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.fields import IdField
from photos.models import OwnerType


@extend_schema_field(OpenApiTypes.BINARY)
class BinaryFileField(serializers.FileField):
    """Documented as the file's bytes; the default schema of a FileField is its URL."""


class PhotoKeySerializer(serializers.Serializer):
    key = IdField()


class PhotoUploadSerializer(PhotoKeySerializer):
    ownerType = serializers.ChoiceField(OwnerType.choices, source="owner_type")
    ownerId = IdField(source="owner_id")
    file = BinaryFileField()
