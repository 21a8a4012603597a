from deskline.core.jobs import enqueue_job
from deskline.gateways.mail import Email
from deskline.mail.tasks import deliver_email


def send_email(email: Email) -> None:
    """Deliver `email` in a job, after the current transaction commits."""
    enqueue_job(deliver_email, email.model_dump(mode="json"))
