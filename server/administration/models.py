from django.db import models

from accounts.models import User


class CodePurpose(models.TextChoices):
    INVITATION = "invitation"
    ADMIN_RESET = "adminReset"
    MAIL_RESET = "mailReset"


class AccessCode(models.Model):
    """A one-time code with which a user sets her password.

    There is one row per purpose, so that a stranger's reset request cannot replace an administrator's code.
    """

    user = models.ForeignKey(User, models.CASCADE, related_name="access_codes", db_index=False)
    purpose = models.CharField(max_length=20, choices=CodePurpose.choices)
    digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "purpose"], name="access_code_unique_purpose")]

    def __str__(self) -> str:
        return f"{self.purpose} code of {self.user_id}"
