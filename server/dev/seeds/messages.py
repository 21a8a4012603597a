"""Maya's chats and SMS threads."""

from datetime import timedelta

from deskline.companies.models import User
from deskline.core.clock import get_current_time
from deskline.messages.models import MessageStatus, Thread
from deskline.messages.receipts import record_receipt
from deskline.messages.service import MessageContent, append_message, store_image
from deskline.messages.threads import get_membership, open_chat
from deskline.sms.threads import open_sms
from dev.sample_photo import draw_sample_photo
from dev.seeds.company import SeededCompany
from dev.seeds.times import get_sample_time

DAY = 24 * 60
PHOTO = "<photo>"
MEETING = "<meeting>"

# Each entry is its age in minutes, the sender's key (None for the remote number) and the text.
Entry = tuple[int, str | None, str]

CHATS: dict[tuple[str, ...], list[Entry]] = {
    ("priya",): [
        (DAY + 95, "maya", "The spring catalog is at https://harborpine.example/spring"),
        (DAY + 90, "priya", "Got it, thank you!"),
        (4, "priya", "Grace moved her visit to this afternoon."),
        (3, "priya", "Can you take the 2 PM walkthrough?"),
    ],
    ("daniel",): [
        (27, "daniel", PHOTO),
        (27, "daniel", "The new desk is in the showroom."),
        (24, "maya", "Looks great! Shall we walk through it before Elena visits?"),
        (23, "maya", MEETING),
        (19, "daniel", "Works for me. See you there."),
    ],
    ("aisha", "ben", "chloe"): [
        (70, "chloe", "I’m covering the phones until noon."),
        (66, "maya", "Thanks! If Owen calls back, his mobile is (650) 555-0186."),
        (54, "aisha", "The courier is in the lobby"),
    ],
    ("ben",): [(DAY - 120, "maya", "How did the display turn out?"), (DAY - 130, "ben", PHOTO)],
    ("bianca",): [
        (3 * DAY + 70, "maya", "Try signing out and in again."),
        (3 * DAY + 60, "bianca", "Thanks, that fixed it!"),
    ],
}
SMS_THREADS: dict[tuple[str, str], list[Entry]] = {
    ("Main line", "+14155550142"): [
        (40, None, "Hi, is the oak desk ready to see?"),
        (35, "aisha", "It arrived this morning. Maya will suggest a time."),
        (12, "maya", "Would Thursday at 10 suit you?"),
        (7, None, "Perfect, Thursday works for us."),
    ],
    ("Support", "+16285550168"): [
        (DAY + 25, None, "We’re outside with the delivery. Where do we unload?"),
        (DAY + 20, "maya", "Please use the loading dock on 3rd."),
    ],
    ("Sales", "+14155550157"): [
        (3 * DAY + 30, None, "Any news on the walnut samples?"),
        (3 * DAY + 10, "maya", "Samples ship this afternoon."),
    ],
}
# The messages of the last few minutes are unread.
MAX_UNREAD_AGE_MINUTES = 10


def seed_activity(seeded: SeededCompany) -> None:
    maya = seeded.users["maya"]
    for keys, entries in CHATS.items():
        members = [seeded.users[key] for key in keys]
        thread = open_chat(maya, [member.id for member in members], "Front desk team")
        _add_entries(seeded, thread, entries, readers=[maya, *members])
    for (label, remote_number), entries in SMS_THREADS.items():
        thread = open_sms(seeded.numbers[label], remote_number)
        _add_entries(seeded, thread, entries, readers=[maya])


def _add_entries(
    seeded: SeededCompany, thread: Thread, entries: list[Entry], readers: list[User]
) -> None:
    for age_minutes, sender_key, text in entries:
        sender = seeded.users[sender_key] if sender_key else None
        sent_at = get_sample_time(timedelta(minutes=age_minutes))
        message = append_message(thread, sender, _build_content(text), sent_at=sent_at)
        message.status = MessageStatus.DELIVERED
    read_count = sum(age_minutes > MAX_UNREAD_AGE_MINUTES for age_minutes, _, _ in entries)
    for reader in readers:
        record_receipt(get_membership(reader, thread.id), read_count, is_read=True)


def _build_content(text: str) -> MessageContent:
    if text == PHOTO:
        return MessageContent(image=store_image(draw_sample_photo()))
    if text == MEETING:
        starts_at = get_current_time().replace(hour=22, minute=30, second=0) + timedelta(days=2)
        return MessageContent(meeting_title="Showroom review", meeting_starts_at=starts_at)
    return MessageContent(text=text)
