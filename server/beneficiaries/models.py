from django.db import models

from beneficiaries.enums import (
    BeneficiaryStatus,
    BeneficiaryType,
    EntryKind,
    ExitReason,
    IdType,
    NutritionStatus,
    PregnancyOutcome,
    Sex,
    SocialCategory,
)
from centres.models import Centre, build_pull_index
from core.models import AuthoredRecord, WritableRecord


class Beneficiary(WritableRecord):
    centre = models.ForeignKey(Centre, models.PROTECT, related_name="beneficiaries", db_index=False)
    type = models.CharField(max_length=10, choices=BeneficiaryType.choices)
    name = models.CharField(max_length=80)
    dob = models.DateField()
    is_dob_estimated = models.BooleanField(default=False)
    sex = models.CharField(max_length=10, choices=Sex.choices, null=True)
    mother = models.ForeignKey("self", models.PROTECT, null=True, related_name="children")
    guardian_name = models.CharField(max_length=80, null=True)
    phone = models.CharField(max_length=10, null=True)
    id_type = models.CharField(max_length=10, choices=IdType.choices, null=True)
    id_number = models.CharField(max_length=30, null=True)
    social_category = models.CharField(max_length=10, choices=SocialCategory.choices, null=True)
    has_disability = models.BooleanField(default=False)
    photo_key = models.UUIDField(null=True)
    lmp_date = models.DateField(null=True)
    delivery_date = models.DateField(null=True)
    pregnancy_outcome = models.CharField(max_length=20, choices=PregnancyOutcome.choices, null=True)
    registration_date = models.DateField()
    status = models.CharField(max_length=20, choices=BeneficiaryStatus.choices, default=BeneficiaryStatus.ACTIVE)
    exit_date = models.DateField(null=True)
    exit_reason = models.CharField(max_length=20, choices=ExitReason.choices, null=True)
    previous_record = models.ForeignKey("self", models.PROTECT, null=True, related_name="+")
    is_vaccine_card_copied = models.BooleanField(default=False)

    class Meta:
        indexes = [build_pull_index("beneficiary_pull")]
        constraints = [
            models.CheckConstraint(condition=models.Q(type__in=BeneficiaryType.values), name="beneficiary_valid_type"),
            models.CheckConstraint(
                condition=models.Q(status__in=BeneficiaryStatus.values), name="beneficiary_valid_status"
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class Entry(AuthoredRecord):
    beneficiary = models.ForeignKey(Beneficiary, models.PROTECT, related_name="entries")
    # A copy of the beneficiary's centre, which never changes; a pull needs no join.
    centre = models.ForeignKey(Centre, models.PROTECT, related_name="entries", db_index=False)
    kind = models.CharField(max_length=20, choices=EntryKind.choices)
    date = models.DateField()
    data = models.JSONField()
    nutrition_status = models.CharField(max_length=10, choices=NutritionStatus.choices, null=True)
    is_entered_in_error = models.BooleanField(default=False)

    class Meta:
        indexes = [build_pull_index("entry_pull")]
        constraints = [models.CheckConstraint(condition=models.Q(kind__in=EntryKind.values), name="entry_valid_kind")]

    def __str__(self) -> str:
        return str(self.id)
