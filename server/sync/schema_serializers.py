"""Serializers that only describe the sync routes in openapi.yaml. They follow the registry."""

from drf_spectacular.utils import PolymorphicProxySerializer, inline_serializer
from rest_framework import serializers

from accounts.serializers import ProfileSerializer
from core.errors import FIELD_ERROR_CODES
from sync.collection import Collection
from sync.registry import COLLECTIONS, WRITABLE_COLLECTIONS
from sync.serializers import MAX_CHANGE_COUNT, ChangeSerializer, ConflictSerializer, PushSerializer


def build_change_serializer(collection: Collection) -> serializers.Serializer:
    fields = {
        **ChangeSerializer().get_fields(),
        "collection": serializers.ChoiceField([collection.name]),
        "payload": collection.serializer_class(),
    }
    return inline_serializer(f"{collection.model.__name__}Change", fields)


class PushRequestSerializer(PushSerializer):
    """A malformed change is refused in the response's errors, not with a 400."""

    changes = serializers.ListField(
        child=PolymorphicProxySerializer(
            "Change",
            serializers=[build_change_serializer(collection) for collection in WRITABLE_COLLECTIONS.values()],
            resource_type_field_name=None,
        ),
        max_length=MAX_CHANGE_COUNT,
    )


class ChangeErrorSerializer(serializers.Serializer):
    collection = serializers.CharField(allow_null=True, allow_blank=True)
    id = serializers.CharField(allow_null=True, allow_blank=True)
    status = serializers.ChoiceField([400, 403, 409])
    code = serializers.CharField()
    fieldErrors = serializers.DictField(child=serializers.ListField(child=serializers.ChoiceField(FIELD_ERROR_CODES)))


class PushResponseSerializer(serializers.Serializer):
    accepted = serializers.ListField(child=serializers.UUIDField())
    conflicts = ConflictSerializer(many=True)
    errors = ChangeErrorSerializer(many=True)  # type: ignore[assignment]


class PulledChangesSerializer(serializers.Serializer):
    """A collection without changes is omitted."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return {collection.name: collection.serializer_class(many=True, required=False) for collection in COLLECTIONS}


class PullResponseSerializer(serializers.Serializer):
    changes = PulledChangesSerializer()
    nextCursor = serializers.CharField(allow_null=True)
    pulledAt = serializers.DateTimeField()
    serverTime = serializers.DateTimeField()
    profile = ProfileSerializer()
