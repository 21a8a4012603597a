from deskline.media.audio import encode_wav
from deskline.media.storage import store_audio
from deskline.voicemail.models import Voicemail
from tests.factories import add_row
from tests.support.audio_files import create_tone

MESSAGE_AUDIO = create_tone(2)


def create_voicemail(user, **values):
    defaults = {"from_number": "+12025550142", "wav_file": store_audio(MESSAGE_AUDIO)}
    return add_row(Voicemail(user_id=user.id, **defaults | values))


def list_voicemails(client, folder="inbox"):
    return client.get("/voicemail", query_string={"folder": folder}).json["items"]


def start_message(calls, channel_id, audio=MESSAGE_AUDIO):
    """Let the greeting and the beep finish, then speak `audio`."""
    calls.finish_playbacks()
    calls.finish_playbacks()
    calls.remote.speak(channel_id, encode_wav(audio))


def leave_message(calls, channel_id, audio=MESSAGE_AUDIO):
    start_message(calls, channel_id, audio)
    calls.hang_up(channel_id)
