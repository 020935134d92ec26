from core.fields import BooleanField, DateField, IdField, ListField, PastTimestampField, TextField
from core.serializers import MAX_PHOTO_COUNT, OPTIONAL, AuthoredRecordSerializer, LocationSerializer


class HomeVisitSerializer(AuthoredRecordSerializer, LocationSerializer):
    beneficiaryId = IdField(source="beneficiary_id")
    centreId = IdField(source="centre_id", read_only=True)
    date = PastTimestampField()
    purpose = TextField(max_length=200)
    findings = TextField(max_length=2000, allow_blank=True, default="")
    counselling = ListField(child=TextField(max_length=200), max_length=50, default=list)
    nextDueDate = DateField(source="next_due_date", **OPTIONAL)
    photoKeys = ListField(child=IdField(), source="photo_keys", max_length=MAX_PHOTO_COUNT, default=list)
    isEnteredInError = BooleanField(source="is_entered_in_error", default=False)
