from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from deskline.auth.login import CHALLENGE_LIFETIME
from deskline.auth.models import OneTimeCode
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.jobs import schedule_job


@shared_task
def purge_expired_codes() -> None:
    # An expired MFA code can still be resent while its challenge lasts.
    expiry_threshold = get_current_time() - CHALLENGE_LIFETIME
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.expires_at < expiry_threshold))


schedule_job(purge_expired_codes, timedelta(hours=1))
