from typing import Any

from rest_framework import serializers

from accounts.models import Role, User
from accounts.selectors import get_scope_version
from core.fields import BooleanField, ChoiceField, IdField, ListField, TextField, TimestampField
from core.serializers import RecordSerializer


class PasswordField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=1024, trim_whitespace=False, **kwargs)


class IdentifierSerializer(serializers.Serializer):
    identifier = TextField(max_length=254, help_text="A phone number or an e-mail address.")


class LoginSerializer(IdentifierSerializer):
    password = PasswordField()


class RefreshSerializer(serializers.Serializer):
    refreshToken = TextField(max_length=2048)


class ProfileSerializer(serializers.Serializer):
    id = IdField()
    name = TextField()
    phone = TextField()
    email = TextField(allow_null=True)
    role = ChoiceField(Role.values)
    regionId = IdField(source="region_id")
    centreIds = ListField(child=IdField(), source="assigned_centre_ids")
    scopeVersion = serializers.SerializerMethodField(method_name="get_scope_version")

    def get_scope_version(self, user: User) -> int:
        return get_scope_version(user)


class SessionSerializer(serializers.Serializer):
    accessToken = TextField(source="access_token")
    refreshToken = TextField(source="refresh_token")
    profile = ProfileSerializer(source="user")


class UserSerializer(RecordSerializer):
    """A user as others see her. Contact details and invitation state are null without the right to see them."""

    name = TextField()
    role = ChoiceField(Role.values)
    regionId = IdField(source="region_id")
    centreIds = ListField(child=IdField(), source="centre_ids")
    active = BooleanField(source="is_active")
    phone = TextField(source="visible_phone", allow_null=True)
    email = TextField(source="visible_email", allow_null=True)
    lastSyncAt = TimestampField(source="visible_last_sync_at", allow_null=True)
    isInvited = BooleanField(source="visible_is_invited", allow_null=True)
    invitationExpiresAt = TimestampField(source="visible_invitation_expires_at", allow_null=True)
