"""Creation, update and removal of queues."""

from sqlalchemy import exists, select

from deskline.companies.models import BusinessNumber, Company, User
from deskline.core.commands import CommandError
from deskline.core.database import db
from deskline.core.transactions import acquire_advisory_lock
from deskline.provisioning.companies import lock_company
from deskline.provisioning.extensions import change_extension, check_extension_available
from deskline.provisioning.inputs import NewQueue, QueueChanges
from deskline.queues.members import remove_member
from deskline.queues.models import Queue, QueueEntry
from deskline.queues.publishing import publish_queue
from deskline.queues.queries import find_queue, list_members


def lock_queue(domain: str, extension: str) -> Queue:
    """Return the queue, with its company's call control blocked until the transaction ends."""
    company = lock_company(domain)
    acquire_advisory_lock(company.id)
    queue = find_queue(company.id, extension)
    if queue is None:
        raise CommandError(f"{company.domain} has no queue on extension {extension}.")
    return queue


def create_queue(company: Company, values: NewQueue, voicemail_user: User) -> Queue:
    check_extension_available(company, values.extension)
    queue = Queue(company=company, voicemail_user=voicemail_user, **values.model_dump())
    db.session.add(queue)
    db.session.flush()
    return queue


def update_queue(queue: Queue, changes: QueueChanges, voicemail_user: User | None) -> None:
    if changes.extension:
        change_extension(queue, changes.extension)
    changes.apply_to(queue)
    queue.voicemail_user = voicemail_user or queue.voicemail_user
    publish_queue(queue)


def remove_queue(queue: Queue) -> None:
    """Call records keep the queue's name."""
    if number := db.session.scalar(select(BusinessNumber).filter_by(destination_id=queue.id)):
        raise CommandError(f"{number.e164} rings this queue. Change it with: number update")
    if queue.company.default_extension == queue.extension:
        raise CommandError("This queue is the default extension. Change it with: company update")
    if db.session.scalar(select(exists().where(QueueEntry.queue_id == queue.id))):
        raise CommandError("Callers are waiting in this queue. Try again when it is empty.")
    for member in list_members(queue):
        remove_member(member)
    db.session.delete(queue)
