import pytest
from pydantic import ValidationError

from deskline.core.schemas import RequestSchema


class NoteRequest(RequestSchema):
    text: str


@pytest.mark.parametrize("text", ["a\0b", "a\ud800b"], ids=["nul", "lone_surrogate"])
def test_request_rejects_unstorable_text(text):
    with pytest.raises(ValidationError):
        NoteRequest(text=text)


def test_request_accepts_astral_characters():
    assert NoteRequest(text="🚀").text == "🚀"
