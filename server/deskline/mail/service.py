from deskline.core.jobs import DEFAULT_QUEUE, SLOW_QUEUE
from deskline.core.transactions import run_after_commit
from deskline.gateways.mail import Email
from deskline.mail.tasks import deliver_email


def send_email(email: Email, *, is_bulk: bool = False) -> None:
    """Deliver `email` in a job, after the commit. Bulk mail never delays a sign-in code."""
    arguments = (email.model_dump(mode="json"),)
    queue = SLOW_QUEUE if is_bulk else DEFAULT_QUEUE
    run_after_commit(lambda: deliver_email.apply_async(arguments, queue=queue))
