import logging
import smtplib
from collections.abc import Iterable
from functools import partial
from typing import Any

from celery import Task, shared_task
from django.core.mail import EmailMessage, get_connection
from django.db import transaction
from kombu.exceptions import OperationalError

from accounts.selectors import find_user
from administration.codes import IssuedCode, compute_digest, issue_codes, select_valid_codes
from administration.mail import build_code_mail
from administration.models import CodePurpose

logger = logging.getLogger(__name__)

# The mails of one task share one SMTP connection.
MAIL_BATCH_SIZE = 50
SMTP_TIMEOUT_SECONDS = 20
# The delay doubles up to its maximum, so the last retry runs about 8.5 hours after the first attempt.
FIRST_RETRY_DELAY_SECONDS = 30
# The Redis broker delivers a task again if it waits longer than the visibility timeout of one hour.
MAX_RETRY_DELAY_SECONDS = 30 * 60
MAX_RETRY_COUNT = 22
# Replaces the task's arguments in Celery's log and events.
REDACTION_OPTIONS: dict[str, Any] = {"argsrepr": "(redacted)"}


def queue_code_mails(issued_codes: Iterable[IssuedCode]) -> None:
    """Once the transaction commits, queue a mail for each user who has an e-mail address."""
    pairs = [(str(issued.user.id), issued.code) for issued in issued_codes if issued.user.email]
    batches = [dict(pairs[index : index + MAIL_BATCH_SIZE]) for index in range(0, len(pairs), MAIL_BATCH_SIZE)]
    transaction.on_commit(partial(_publish_batches, batches))


def _publish_batches(batches: list[dict[str, str]]) -> None:
    try:
        for codes_by_user_id in batches:
            send_code_mails.apply_async((codes_by_user_id,), **REDACTION_OPTIONS)
    except OperationalError:
        # The codes are committed, and the response must still show them to the administrator.
        logger.exception("The broker is unreachable, so code mails were not queued.")


@shared_task(bind=True, max_retries=MAX_RETRY_COUNT)
def send_code_mails(task: "Task[Any, None]", codes_by_user_id: dict[str, str]) -> None:
    """Mail each code that is still valid, and retry only those that the SMTP server did not accept."""
    unsent_user_ids = _send_mails(_build_mails(codes_by_user_id))
    if not unsent_user_ids:
        return
    if task.request.retries >= MAX_RETRY_COUNT:
        logger.error("Code mails to users %s failed after %d retries.", unsent_user_ids, MAX_RETRY_COUNT)
        return
    raise task.retry(
        args=({user_id: codes_by_user_id[user_id] for user_id in unsent_user_ids},),
        countdown=min(FIRST_RETRY_DELAY_SECONDS * 2**task.request.retries, MAX_RETRY_DELAY_SECONDS),
        **REDACTION_OPTIONS,
    )


@shared_task
def send_reset_code(identifier: str) -> None:
    """Look the account up here and not in the request, whose duration would otherwise show whether it exists."""
    user = find_user(identifier)
    # Without a password she is only invited, and a reset code would bypass a revoked invitation.
    if user and user.is_active and user.email and user.has_usable_password():
        queue_code_mails(issue_codes([user], CodePurpose.MAIL_RESET))


def _build_mails(codes_by_user_id: dict[str, str]) -> dict[str, EmailMessage]:
    digests = [compute_digest(user_id, code) for user_id, code in codes_by_user_id.items()]
    access_codes = select_valid_codes().filter(user_id__in=list(codes_by_user_id), digest__in=digests)
    return {
        str(access_code.user_id): build_code_mail(access_code, codes_by_user_id[str(access_code.user_id)])
        for access_code in access_codes.select_related("user")
    }


def _send_mails(mails_by_user_id: dict[str, EmailMessage]) -> list[str]:
    """Return the ids of the users whose mail was not sent. An SMTP error's text can hold an address: never log it."""
    unsent_user_ids = list(mails_by_user_id)
    try:
        with get_connection(timeout=SMTP_TIMEOUT_SECONDS) as connection:
            for user_id, mail in mails_by_user_id.items():
                try:
                    connection.send_messages([mail])
                    unsent_user_ids.remove(user_id)
                except (smtplib.SMTPRecipientsRefused, smtplib.SMTPDataError) as error:
                    logger.warning("The SMTP server refused the mail to user %s: %s.", user_id, type(error).__name__)
    except OSError as error:
        logger.warning("The SMTP connection failed: %s.", type(error).__name__)
    return unsent_user_ids
