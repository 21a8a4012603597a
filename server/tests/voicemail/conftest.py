import pytest


@pytest.fixture
def caller(calls, maya):
    """The channel of a trunk caller who hears Maya's greeting after 30 seconds of ringing."""
    channel_id = calls.call_from_trunk(maya.number)
    calls.advance_time(30)
    return channel_id
