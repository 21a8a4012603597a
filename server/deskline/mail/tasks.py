from typing import Any

from celery import shared_task

from deskline.core.dependencies import get_gateways
from deskline.gateways.mail import Email


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=10)
def deliver_email(email: dict[str, Any]) -> None:
    get_gateways().mail.send_email(Email.model_validate(email))
