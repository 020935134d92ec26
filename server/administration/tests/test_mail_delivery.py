import smtplib
from unittest import mock

import pytest
from django.core.mail.backends.locmem import EmailBackend
from kombu.exceptions import OperationalError
from kombu.transport.redis import Channel as RedisChannel

from accounts.tests.factories import UserFactory
from administration.codes import issue_codes, revoke_codes
from administration.models import CodePurpose
from administration.tasks import send_code_mails
from administration.tests.helpers import accept_invitation


@pytest.fixture
def smtp_errors(monkeypatch, settings):
    """A list of the exceptions that the next sends raise, in order."""
    # An eager task then runs each retry at once, instead of raising Retry.
    settings.CELERY_TASK_EAGER_PROPAGATES = False
    errors = []
    send_messages = EmailBackend.send_messages

    def send_or_fail(backend, messages):
        if errors:
            raise errors.pop(0)
        return send_messages(backend, messages)

    monkeypatch.setattr(EmailBackend, "send_messages", send_or_fail)
    return errors


def build_task_argument(*users):
    return {str(issued.user.id): issued.code for issued in issue_codes(users, CodePurpose.ADMIN_RESET)}


def test_mail_is_retried_after_connection_failures(worker, smtp_errors, mailoutbox):
    smtp_errors.extend([ConnectionRefusedError(), smtplib.SMTPServerDisconnected()])

    send_code_mails.delay(build_task_argument(worker))

    assert [mail.to for mail in mailoutbox] == [["sunita@example.org"]]


def test_retry_omits_the_mails_already_sent(worker, smtp_errors, mailoutbox):
    smtp_errors.append(smtplib.SMTPRecipientsRefused({}))

    send_code_mails.delay(build_task_argument(worker, UserFactory(email="rekha@example.org")))

    assert sorted(mail.to[0] for mail in mailoutbox) == ["rekha@example.org", "sunita@example.org"]


def test_task_stops_after_22_retries(worker, smtp_errors):
    smtp_errors.extend([ConnectionRefusedError()] * 30)

    send_code_mails.delay(build_task_argument(worker))

    assert len(smtp_errors) == 7


def test_retry_delay_stays_below_the_visibility_timeout_of_the_broker(worker, smtp_errors):
    smtp_errors.extend([ConnectionRefusedError()] * 30)

    with mock.patch.object(send_code_mails, "retry", wraps=send_code_mails.retry) as retry:
        send_code_mails.delay(build_task_argument(worker))

    assert max(call.kwargs["countdown"] for call in retry.call_args_list) < RedisChannel.visibility_timeout


def test_revoked_code_is_not_mailed(worker, mailoutbox):
    codes_by_user_id = build_task_argument(worker)
    revoke_codes(worker)

    send_code_mails.delay(codes_by_user_id)

    assert mailoutbox == []


def test_failure_log_holds_neither_address_nor_code(worker, smtp_errors, caplog):
    smtp_errors.extend([smtplib.SMTPRecipientsRefused({worker.email: (550, b"Unknown mailbox")})] * 23)
    codes_by_user_id = build_task_argument(worker)

    send_code_mails.delay(codes_by_user_id)

    assert "failed after 22 retries" in caplog.text
    assert worker.email not in caplog.text
    assert codes_by_user_id[str(worker.id)] not in caplog.text


def test_administrator_gets_the_code_while_the_broker_is_unreachable(admin_client, details, monkeypatch):
    def refuse_connection(*args, **kwargs):
        raise OperationalError

    monkeypatch.setattr(send_code_mails, "apply_async", refuse_connection)

    assert accept_invitation(admin_client.post("/users", details).json()).status_code == 200
