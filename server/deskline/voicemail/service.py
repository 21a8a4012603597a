"""Changes to stored voicemail messages."""

from uuid import UUID

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.events import publish_to_users
from deskline.media.storage import delete_media
from deskline.voicemail.models import TRASH_RETENTION, Voicemail, VoicemailFolder
from deskline.voicemail.schemas import VoicemailChange, VoicemailEvent


def lock_voicemail(voicemail_id: UUID) -> Voicemail | None:
    """Return the current row, locked against other changes and the purge."""
    return db.session.get(
        Voicemail, voicemail_id, with_for_update={"of": Voicemail}, populate_existing=True
    )


def move_voicemail(voicemail: Voicemail, folder: VoicemailFolder) -> None:
    if folder is VoicemailFolder.TRASH:
        voicemail.purge_at = voicemail.purge_at or get_current_time() + TRASH_RETENTION
    else:
        voicemail.purge_at = None
        voicemail.restore_folder = folder
    voicemail.folder = folder


def purge_voicemail(voicemail: Voicemail) -> None:
    db.session.delete(voicemail)
    delete_media(voicemail.wav_file)
    if voicemail.mp3_file:
        delete_media(voicemail.mp3_file)
    publish_change(voicemail, VoicemailChange.PURGED)


def publish_change(voicemail: Voicemail, change: VoicemailChange = VoicemailChange.UPDATED) -> None:
    publish_to_users(VoicemailEvent(id=voicemail.id, change=change), [voicemail.user_id])
