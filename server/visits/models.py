from django.contrib.postgres.fields import ArrayField
from django.db import models

from beneficiaries.models import Beneficiary
from centres.models import Centre, build_pull_index
from core.models import AuthoredRecord


class HomeVisit(AuthoredRecord):
    beneficiary = models.ForeignKey(Beneficiary, models.PROTECT, related_name="home_visits")
    # A copy of the beneficiary's centre, which never changes; a pull needs no join.
    centre = models.ForeignKey(Centre, models.PROTECT, related_name="home_visits", db_index=False)
    date = models.DateTimeField()
    purpose = models.TextField()
    findings = models.TextField(default="")
    counselling = ArrayField(models.TextField(), default=list)
    next_due_date = models.DateField(null=True)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    photo_keys = ArrayField(models.UUIDField(), default=list)
    is_entered_in_error = models.BooleanField(default=False)

    class Meta:
        indexes = [build_pull_index("home_visit_pull")]

    def __str__(self) -> str:
        return str(self.id)
