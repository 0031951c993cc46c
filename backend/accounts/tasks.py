import logging

from celery import shared_task

from accounts.codes import delete_expired_codes, generate_code
from accounts.emails import build_sign_in_email
from accounts.models import SignInCode

logger = logging.getLogger(__name__)


# smtplib's exceptions derive from OSError.
@shared_task(autoretry_for=(OSError,), max_retries=3, retry_backoff=2)
def send_sign_in_code(sign_in_code_id: str) -> None:
    """Generate and mail a code. Task arguments reach the broker and the logs, so the code is created here."""
    sign_in_code = SignInCode.objects.filter(pk=sign_in_code_id).first()
    if sign_in_code is None:
        # The account was deleted while the task was queued.
        return
    message = build_sign_in_email(sign_in_code.email, generate_code(sign_in_code), sign_in_code.language)
    try:
        message.send()
    except OSError as error:
        logger.warning("Sending the mail for SignInCode %s failed: %s", sign_in_code_id, type(error).__name__)
        raise


@shared_task
def purge_sign_in_codes() -> None:
    delete_expired_codes()
