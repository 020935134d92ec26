from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.selectors import find_user
from administration.codes import issue_codes
from administration.management.code_output import describe_code
from administration.models import CodePurpose


class Command(BaseCommand):
    help = "Print a code with which a user sets her password: for an administrator who has nobody above her."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("identifier", help="The user's phone number or e-mail address.")

    def handle(self, *args: Any, **options: Any) -> None:
        user = find_user(options["identifier"])
        if user is None or not user.is_active:
            raise CommandError("identifier is not the phone number or e-mail address of an active user.")
        purpose = CodePurpose.ADMIN_RESET if user.has_usable_password() else CodePurpose.INVITATION
        [issued_code] = issue_codes([user], purpose)
        self.stdout.write(describe_code(issued_code))
