"""The automation that keeps a caller in a queue, with hold music."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from deskline.calls import automations
from deskline.calls.endings import end_call
from deskline.calls.hooks import Automation, hooks
from deskline.calls.models import Call, Party
from deskline.calls.values import AutomatedDestination
from deskline.companies.models import Company
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.queues.agents import record_missed_offer
from deskline.queues.models import Agent, Queue, QueueEntry, QueueMember
from deskline.queues.publishing import publish_queue
from deskline.queues.unanswered import record_abandoned_call, send_to_voicemail

QUEUE = "queue"
IS_QUEUE_OPEN = Queue.company.has(Company.contact_center_enabled) & exists().where(
    QueueMember.queue_id == Queue.id, QueueMember.is_signed_in
)


def create_queue_destination(queue: Queue) -> AutomatedDestination:
    return AutomatedDestination(
        number=queue.extension,
        name=f"{queue.name} queue",
        automation_name=QUEUE,
        data={"queue_id": str(queue.id)},
    )


class QueueAutomation(Automation):
    def on_start(self, call: Call) -> None:
        statement = select(Queue, IS_QUEUE_OPEN).filter_by(
            id=UUID(automations.get_data(call)["queue_id"])
        )
        queue, is_open = db.session.execute(statement).first() or (None, False)
        if queue is None:
            # The queue was removed while the caller's mobile was joining.
            end_call(call)
            return
        call.queue_id, call.queue_name = queue.id, queue.name
        if not is_open:
            send_to_voicemail(call, queue)
            return
        automations.play_audio(call, hooks.get_hold_music_url(call.company), is_looped=True)
        overflows_at = get_current_time() + timedelta(seconds=queue.max_wait_sec)
        db.session.add(QueueEntry(call_id=call.id, queue=queue, overflows_at=overflows_at))
        publish_queue(queue)

    def on_offer_answered(self, call: Call, party: Party) -> None:
        db.session.get_one(Agent, party.user_id).missed_offer_count = 0

    def on_offer_missed(self, call: Call, party: Party) -> None:
        record_missed_offer(db.session.get_one(Agent, party.user_id))

    def on_stop(self, call: Call) -> None:
        if entry := db.session.get(QueueEntry, call.id):
            queue, entered_at = entry.queue, entry.entered_at
            db.session.delete(entry)
            publish_queue(queue)
            if call.ended_at:
                record_abandoned_call(call, queue, entered_at)
