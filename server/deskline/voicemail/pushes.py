"""Push notifications for new voicemail and missed calls."""

from deskline.companies.models import User
from deskline.core.database import db
from deskline.dialing.numbers import format_number
from deskline.gateways.push import PushKind, PushMessage
from deskline.history.models import CallRecord
from deskline.history.values import EndReason
from deskline.push.service import send_push_to_users
from deskline.queues.models import QueueEntry
from deskline.voicemail.models import Voicemail


def send_voicemail_push(user: User, voicemail: Voicemail) -> None:
    minutes, seconds = divmod(voicemail.wav_file.duration_sec, 60)
    message = PushMessage(
        kind=PushKind.VOICEMAIL,
        title=voicemail.from_name or format_number(voicemail.from_number, user.company.region),
        body=f"New voicemail · {minutes}:{seconds:02}",
        route=f"/voicemail/{voicemail.id}",
    )
    send_push_to_users([user.id], message)


def send_missed_call_push(record: CallRecord) -> None:
    # The user knows about a declined call, and a queue passes a missed offer to another agent.
    is_queue_offer = record.queue_id and db.session.get(QueueEntry, record.call_id)
    if record.end_reason is EndReason.DECLINED or is_queue_offer:
        return
    region = db.session.get_one(User, record.user_id).company.region
    source = record.queue_name or record.line_label
    message = PushMessage(
        kind=PushKind.MISSED_CALL,
        title=record.remote_name or format_number(record.remote, region),
        body=f"Missed call on {source}" if source else "Missed call",
        route=f"/history/{record.id}",
    )
    send_push_to_users([record.user_id], message)
