from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints

from deskline.core.schemas import RequestSchema, Schema
from deskline.greetings.schemas import GreetingName, GreetingSchema
from deskline.media.schemas import AudioSchema
from deskline.media.uploads import UploadForm

MAX_TRACK_NAME_LENGTH = 255


class TrackSource(StrEnum):
    LIBRARY = "library"
    UPLOAD = "upload"


class CompanyGreetingForm(UploadForm):
    name: GreetingName = "Welcome message"


class HoldMusicForm(UploadForm):
    name: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_TRACK_NAME_LENGTH)
    ] = Field(default="", description="By default, the name of the file.")

    def get_track_name(self) -> str:
        file_name = (self.file.filename or "").replace("\0", "")[:MAX_TRACK_NAME_LENGTH]
        return self.name or file_name or "Uploaded track"


class SelectHoldMusicRequest(RequestSchema):
    id: str


class HoldMusicSchema(AudioSchema):
    id: str
    name: str
    selected: bool
    source: TrackSource
    artist: str | None = None
    size_bytes: int | None = Field(default=None, description="The size of the uploaded file.")


class CompanyAudioSchema(Schema):
    greeting: GreetingSchema | None
    built_in_greeting: AudioSchema = Field(description="Plays while `greeting` is null.")
    hold_music: list[HoldMusicSchema]
