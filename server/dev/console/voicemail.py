"""Simulates a caller who leaves a voicemail."""

from uuid import UUID, uuid4

from pydantic import Field, field_validator

from deskline.companies.models import Company, User
from deskline.core.clock import get_current_time
from deskline.core.dependencies import get_gateways
from deskline.core.queries import get_or_404
from deskline.core.schemas import RequestSchema, Schema
from deskline.dialing.numbers import is_extension, normalize_number
from deskline.gateways.asterisk.gateway import AsteriskGateway
from deskline.media.audio import Audio, encode_wav
from deskline.voicemail.models import PendingRecording
from deskline.voicemail.recordings import create_voicemail
from deskline.voicemail.tasks import enqueue_processing
from dev.accounts import SEED_DOMAIN
from dev.console.calls import ChannelPath
from dev.console.framework import Panel, create_console_blueprint, require_fake
from dev.console.phones import get_remote_parties, list_phones
from dev.seeds.directory import PEOPLE
from dev.speech.samples import MESSAGES, load_sample
from dev.transcription import FakeTranscriptionGateway

blueprint = create_console_blueprint("voicemail")


class SpeakRequest(RequestSchema):
    sample: str = "quote"
    has_transcript: bool = True

    @field_validator("sample")
    @classmethod
    def require_known_sample(cls, sample: str) -> str:
        if sample not in MESSAGES:
            raise ValueError(f"sample must be one of {list(MESSAGES)}, got {sample!r}")
        return sample


class LeaveVoicemailRequest(SpeakRequest):
    domain: str = SEED_DOMAIN
    extension: str
    from_number: str = Field(default="+14155550157", alias="from")


class LeftVoicemail(Schema):
    id: UUID
    text: str


@blueprint.post("/voicemail")
def leave_voicemail(body: LeaveVoicemailRequest) -> LeftVoicemail:
    """Deliver a message at once, without a call."""
    user = get_or_404(
        User, User.company.has(Company.domain == body.domain), User.extension == body.extension
    )
    number = body.from_number
    pending = PendingRecording(
        user=user,
        user_id=user.id,
        call_id=uuid4(),
        from_number=number if is_extension(number) else normalize_number(number, "US") or "",
        created_at=get_current_time(),
    )
    voicemail = create_voicemail(pending, _prepare_speech(body))
    enqueue_processing(voicemail.id)
    return LeftVoicemail(id=voicemail.id, text=MESSAGES[body.sample].text)


@blueprint.post("/calls/channels/<id>/speak")
def speak_and_hang_up(path: ChannelPath, body: SpeakRequest) -> None:
    """Leave a message on a channel that is being recorded."""
    get_remote_parties().speak(path.id, encode_wav(_prepare_speech(body)))
    get_remote_parties().hang_up(path.id)


def _prepare_speech(request: SpeakRequest) -> Audio:
    audio = load_sample(request.sample)
    if not request.has_transcript:
        # One more silent sample makes the audio unknown to the fake gateway.
        return Audio(audio.pcm + bytes(2))
    gateway = require_fake(get_gateways().transcription, FakeTranscriptionGateway)
    gateway.register_text(encode_wav(audio), MESSAGES[request.sample].text)
    return audio


def get_panel_context() -> dict[str, object]:
    has_asterisk = isinstance(get_gateways().telephony, AsteriskGateway)
    phones = [] if has_asterisk else list_phones(SEED_DOMAIN)
    return {
        "people": PEOPLE,
        "messages": MESSAGES,
        "recorded_phones": [phone for phone in phones if phone.is_recording],
    }


PANELS = [Panel("voicemail", "Voicemail", get_panel_context, order=20)]
