from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from accounts.identifiers import normalize_phone
from accounts.models import Role, User
from administration.invitations import UserDetails, invite_users
from administration.management.code_output import describe_code
from administration.serializers import ContactSerializer
from core.fields import NameField
from core.locks import REGION_TREE_LOCK_ID, acquire_locks
from regions.models import Region


class OptionsSerializer(ContactSerializer):
    region = NameField()


class Command(BaseCommand):
    help = "Create the root region and its administrator in a database without users, and print her invitation code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True, help="The administrator's name.")
        parser.add_argument("--phone", required=True, type=normalize_phone, help="Her 10-digit phone number.")
        parser.add_argument("--email", help="Her e-mail address, which also receives the code.")
        parser.add_argument("--region", required=True, help="The largest area that the server will cover.")

    def handle(self, *args: Any, **options: Any) -> None:
        serializer = OptionsSerializer(data=options)
        if not serializer.is_valid():
            raise CommandError(" ".join(f"--{name}: {messages[0]}" for name, messages in serializer.errors.items()))
        values = serializer.validated_data
        with transaction.atomic():
            acquire_locks([REGION_TREE_LOCK_ID])
            if User.objects.exists():
                raise CommandError("The database already has users. To replace a lost code, run issue_access_code.")
            region = Region.objects.create(name=values["region"])
            details = UserDetails(values["name"], values["phone"], values["email"], Role.ADMIN, region.id)
            [issued_code] = invite_users([details])
        self.stdout.write(describe_code(issued_code))
