"""The conditions for sending an SMS."""

from deskline.companies.models import Company
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.errors import ConflictError, InvalidInputError
from deskline.dialing.limits import check_number_allowed
from deskline.dialing.numbers import normalize_number
from deskline.messages.models import Message, MessageStatus, Thread
from deskline.messages.service import set_status
from deskline.messages.threads import lock_thread


def check_recipient_allowed(number: str, company: Company) -> None:
    """Apply the toll limits of calls. A short code or a sender name cannot be answered."""
    if normalize_number(number, company.region) != number:
        raise InvalidInputError("number_not_allowed", "This sender can’t receive replies.")
    try:
        check_number_allowed(number, company)
    except InvalidInputError as error:
        raise InvalidInputError(
            "number_not_allowed", "Your company doesn’t allow texts to this number."
        ) from error


def check_sms_allowed(thread: Thread) -> None:
    number, remote_number = thread.get_sms_numbers()
    if get_gateways().sms is None:
        raise ConflictError("sms_unavailable", "Texting isn’t set up. Ask your administrator.")
    if thread.is_opted_out:
        raise ConflictError("opted_out", "This number has opted out of your texts.")
    check_recipient_allowed(remote_number, number.company)


def requeue_sms(thread: Thread, message: Message) -> bool:
    """Return False unless `message` had failed, so that a repeated Retry submits it once."""
    lock_thread(thread)
    db.session.refresh(message)
    if message.status is not MessageStatus.FAILED:
        return False
    check_sms_allowed(thread)
    set_status(thread, message, MessageStatus.SENDING)
    return True
