from functools import cached_property
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from beneficiaries import enums
from beneficiaries.entry_data_serializers import EntryDataField, EntryDataValidator
from beneficiaries.status_changes import AUTOMATIC_EXIT_REASONS
from core.fields import BooleanField, ChoiceField, DateField, IdField, NameField, PastDateField, PhoneField, TextField
from core.serializers import OPTIONAL, SERVER_SET, AuthoredRecordSerializer, RecordSerializer


class BeneficiarySerializer(RecordSerializer):
    centreId = IdField(source="centre_id")
    type = ChoiceField(enums.BeneficiaryType.values)
    name = NameField()
    dob = PastDateField()
    isDobEstimated = BooleanField(source="is_dob_estimated", default=False)
    sex = ChoiceField(enums.Sex.values, **OPTIONAL)
    motherId = IdField(source="mother_id", **OPTIONAL)
    guardianName = NameField(source="guardian_name", **OPTIONAL)
    phone = PhoneField(**OPTIONAL)
    idType = ChoiceField(enums.IdType.values, source="id_type", **OPTIONAL)
    idNumber = TextField(source="id_number", max_length=30, allow_blank=True, **OPTIONAL)
    socialCategory = ChoiceField(enums.SocialCategory.values, source="social_category", **OPTIONAL)
    hasDisability = BooleanField(source="has_disability", default=False)
    photoKey = IdField(source="photo_key", **OPTIONAL)
    lmpDate = PastDateField(source="lmp_date", **OPTIONAL)
    deliveryDate = PastDateField(source="delivery_date", **OPTIONAL)
    pregnancyOutcome = ChoiceField(enums.PregnancyOutcome.values, source="pregnancy_outcome", **OPTIONAL)
    registrationDate = PastDateField(source="registration_date", **OPTIONAL)
    status = ChoiceField(enums.BeneficiaryStatus.values, default=enums.BeneficiaryStatus.ACTIVE.value)
    exitDate = DateField(source="exit_date", **OPTIONAL)
    exitReason = ChoiceField(enums.ExitReason.values, source="exit_reason", **OPTIONAL)
    previousRecordId = IdField(source="previous_record_id", **OPTIONAL)
    isVaccineCardCopied = BooleanField(source="is_vaccine_card_copied", default=False)
    updatedBy = IdField(source="updated_by_id", **SERVER_SET)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # A phone whose clock is ahead derives an automatic exit too early; the server derives it again.
        exit_date = None if attrs["exit_reason"] in AUTOMATIC_EXIT_REASONS else attrs["exit_date"]
        if exit_date and exit_date > timezone.localdate():
            message = "Expected an exitDate that is not after today in India."
            raise serializers.ValidationError({"exitDate": message}, code="futureDate")
        return attrs


class EntrySerializer(AuthoredRecordSerializer):
    beneficiaryId = IdField(source="beneficiary_id")
    centreId = IdField(source="centre_id", read_only=True)
    kind = ChoiceField(enums.EntryKind.values)
    date = PastDateField()
    data = EntryDataField()  # type: ignore[assignment]
    nutritionStatus = ChoiceField(enums.NutritionStatus.values, source="nutrition_status", **SERVER_SET)
    isEnteredInError = BooleanField(source="is_entered_in_error", default=False)

    @cached_property
    def data_validator(self) -> EntryDataValidator:
        return EntryDataValidator()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        try:
            return {**attrs, "data": self.data_validator.validate_data(attrs["kind"], attrs["data"])}
        except serializers.ValidationError as error:
            raise serializers.ValidationError({"data": error.detail}) from error
