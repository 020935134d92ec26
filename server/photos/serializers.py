from rest_framework import serializers

from core.fields import IdField, UploadField
from photos.models import OwnerType


class PhotoKeySerializer(serializers.Serializer):
    key = IdField()


class PhotoUploadSerializer(PhotoKeySerializer):
    ownerType = serializers.ChoiceField(OwnerType.choices, source="owner_type")
    ownerId = IdField(source="owner_id")
    file = UploadField()
