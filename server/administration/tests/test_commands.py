import re
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from administration.tests.helpers import redeem_code
from regions.models import Region

ARGUMENTS = ["create_first_administrator", "--name", "Asha Rao", "--region", "Sitapur"]


def run_command(*arguments):
    """Return the code that the command prints."""
    output = StringIO()
    call_command(*arguments, stdout=output)
    return re.search(r"Code: (\d{4} \d{4})", output.getvalue())[1].replace(" ", "")


def test_first_administrator_gets_the_root_region():
    code = run_command(*ARGUMENTS, "--phone", "+91 98765 43210")

    profile = redeem_code("9876543210", code).json()["profile"]

    assert (profile["role"], profile["regionId"]) == ("admin", str(Region.objects.get(name="Sitapur").id))


def test_first_administrator_is_refused_when_users_exist(admin):
    with pytest.raises(CommandError, match="already has users"):
        run_command(*ARGUMENTS, "--phone", "9876543210")


def test_first_administrator_names_an_invalid_option():
    with pytest.raises(CommandError, match="--phone: Expected 10 digits"):
        run_command(*ARGUMENTS, "--phone", "98765")


def test_access_code_resets_the_password_of_an_administrator(admin):
    assert redeem_code(admin.phone, run_command("issue_access_code", admin.phone)).status_code == 200


def test_access_code_is_refused_for_an_unknown_identifier():
    with pytest.raises(CommandError, match="active user"):
        run_command("issue_access_code", "7000000000")
