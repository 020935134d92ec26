from typing import Any

from django.core.validators import validate_email
from rest_framework import serializers

from accounts.models import Role
from accounts.serializers import IdentifierSerializer, PasswordField, UserSerializer
from core.fields import ChoiceField, IdField, ListField, NameField, PhoneField, TextField, TimestampField
from core.serializers import OPTIONAL

# A project has about 200 centres.
MAX_ASSIGNED_CENTRE_COUNT = 500


class CodeRedemptionSerializer(IdentifierSerializer):
    code = TextField(max_length=32, help_text="The 8 digits of an invitation or a reset code.")
    password = PasswordField()


class PasswordChangeSerializer(serializers.Serializer):
    currentPassword = PasswordField(source="current_password")
    password = PasswordField()


class ContactSerializer(serializers.Serializer):
    name = NameField()
    phone = PhoneField()
    email = TextField(max_length=254, validators=[validate_email], **OPTIONAL)

    def validate_email(self, email: str | None) -> str | None:
        return email and email.lower()


class UserDetailsSerializer(ContactSerializer):
    role = ChoiceField(Role.values)
    regionId = IdField(source="region_id")
    centreIds = ListField(child=IdField(), source="centre_ids", max_length=MAX_ASSIGNED_CENTRE_COUNT)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if values["role"] == Role.ADMIN and values["centre_ids"]:
            raise serializers.ValidationError({"centreIds": "Expected no centres for role admin."}, "notApplicable")
        return values


class IssuedCodeSerializer(serializers.Serializer):
    user = UserSerializer()
    code = TextField(help_text="Appears in this response only; the server stores a digest.")
    expiresAt = TimestampField(source="expires_at")
