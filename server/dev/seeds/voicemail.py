"""Maya's voicemail messages."""

from datetime import timedelta

from deskline.contacts.names import find_contact_name
from deskline.core.database import db
from deskline.media.storage import store_audio
from deskline.voicemail.models import TranscriptState, Voicemail, VoicemailFolder
from deskline.voicemail.service import move_voicemail
from dev.seeds.company import SeededCompany
from dev.seeds.times import get_sample_time
from dev.speech.samples import MESSAGES, load_sample

# The sample name, the caller, the age in hours and the folder.
VOICEMAILS = (
    ("quote", "+14155550157", 1.15, VoicemailFolder.INBOX),
    ("delivery", "+16285550168", 1.7, VoicemailFolder.INBOX),
    ("warranty", "+15105550148", 18.3, VoicemailFolder.INBOX),
    ("cover", "212", 22.1, VoicemailFolder.INBOX),
    ("order", "+16505550186", 41.8, VoicemailFolder.INBOX),
    ("dates", "+14155550142", 43.35, VoicemailFolder.INBOX),
    ("workshop", "231", 68.6, VoicemailFolder.INBOX),
    ("dates", "+14155550143", 308.2, VoicemailFolder.SAVED),
    ("delivery", "+16285550168", 331.4, VoicemailFolder.TRASH),
)
MAX_UNREAD_AGE_HOURS = 2


def seed_activity(seeded: SeededCompany) -> None:
    maya = seeded.users["maya"]
    for sample_name, from_number, age_hours, folder in VOICEMAILS:
        voicemail = Voicemail(
            user_id=maya.id,
            from_number=from_number,
            from_name=find_contact_name(maya, from_number),
            received_at=get_sample_time(timedelta(hours=age_hours)),
            wav_file=store_audio(load_sample(sample_name)),
            transcript=MESSAGES[sample_name].text,
            transcript_state=TranscriptState.READY,
            is_read=age_hours > MAX_UNREAD_AGE_HOURS,
        )
        move_voicemail(voicemail, folder)
        db.session.add(voicemail)
