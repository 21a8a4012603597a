"""Phones on the fake gateway, with the interface of the baresip phones in tests/telephony."""

from deskline.gateways.telephony import ChannelState, HangupCause


class FakePhone:
    def __init__(self, remote, username, *, is_outside):
        self.username = username
        self._remote = remote
        self._is_outside = is_outside
        self._channel = None

    @property
    def received_keys(self):
        return self._channel.received_dtmf

    def dial(self, number):
        call = self._remote.call_from_trunk if self._is_outside else self._remote.call_from_endpoint
        self._channel = self._remote.get_channel(call(self.username, number))

    def wait_for_ring(self):
        channels = self._remote.list_channels()
        [self._channel] = [item for item in channels if item.dialed_number == self.username]
        return self._channel.caller_id.number, self._channel.caller_id.name

    def answer(self):
        self._remote.answer(self._channel.id)

    def wait_for_ringback(self):
        assert self._channel.has_ringback

    def wait_for_answer(self):
        assert self._channel.state is ChannelState.ANSWERED

    def hang_up(self):
        is_rejection = not self._channel.is_inbound and self._channel.state is ChannelState.RINGING
        cause = HangupCause.BUSY if is_rejection else HangupCause.NORMAL
        self._remote.hang_up(self._channel.id, cause)

    def wait_for_hangup(self):
        assert self._channel.hangup_cause is not None

    def press_keys(self, digits):
        self._remote.press_keys(self._channel.id, digits)

    def hold(self):
        self._remote.set_hold(self._channel.id, is_held=True)

    def resume(self):
        self._remote.set_hold(self._channel.id, is_held=False)

    def wait_to_hear(self, *speakers):
        expected_ids = {speaker._channel.id for speaker in speakers}
        assert self._remote.get_audible_channel_ids(self._channel.id) == expected_ids

    def wait_to_hear_file(self, wav_path):
        assert self._remote.get_audible_url(self._channel.id).endswith(f"/{wav_path.name}")


class FakePhoneFactory:
    def __init__(self, remote):
        self._remote = remote

    def start_outside_phone(self, number):
        return FakePhone(self._remote, number, is_outside=True)

    def start_desk_phone(self, username, _password):
        return FakePhone(self._remote, username, is_outside=False)
