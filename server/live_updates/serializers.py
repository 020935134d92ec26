from rest_framework import serializers

from core.fields import IdField, ListField, TextField

MAX_CENTRE_COUNT = 100


class SubscriptionSerializer(serializers.Serializer):
    accessToken = TextField(source="access_token")
    centreIds = ListField(source="centre_ids", child=IdField(), max_length=MAX_CENTRE_COUNT, default=list)
