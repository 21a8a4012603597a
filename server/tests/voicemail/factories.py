from deskline.media.storage import store_audio
from deskline.voicemail.models import Voicemail
from tests.factories import add_row
from tests.support.audio_files import create_tone


def create_voicemail(user, **values):
    defaults = {"from_number": "+12025550142", "wav_file": store_audio(create_tone(2))}
    return add_row(Voicemail(user_id=user.id, **defaults | values))


def list_voicemails(client, folder="inbox"):
    return client.get("/voicemail", query_string={"folder": folder}).json["items"]
