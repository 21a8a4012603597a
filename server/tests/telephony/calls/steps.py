from deskline.audio.library import DEFAULT_HOLD_MUSIC, get_audio_path
from tests.telephony.harness.audio import wait_for_conversation

HOLD_MUSIC_PATH = get_audio_path(DEFAULT_HOLD_MUSIC.id)


def connect_call(caller, callee, number=None):
    """Call `number`, by default the outside phone `callee`'s own, and wait for two-way audio."""
    caller.dial(number or callee.username)
    answer_call(callee)
    wait_for_conversation(caller, callee)


def answer_call(phone):
    phone.wait_for_ring()
    phone.answer()
