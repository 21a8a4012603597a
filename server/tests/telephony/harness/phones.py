"""Starts the SIP phones of one test, each with a tone of its own."""

from tests.telephony.harness.audio import TONE_FREQUENCIES
from tests.telephony.harness.baresip import SipPhone
from tests.telephony.harness.network import CARRIER_IP, OFFICE_IP
from tests.waiting import wait_until


class PhoneFactory:
    def __init__(self, directory, carrier, gateway):
        self._directory = directory
        self._carrier = carrier
        self._gateway = gateway
        self._unused_tones = list(TONE_FREQUENCIES)
        self._phones = []

    def allocate_tone(self):
        return self._unused_tones.pop(0)

    def start_outside_phone(self, number, answer_mode="manual"):
        """Start a phone behind the trunk, with the E.164 `number`."""
        phone = self._start_phone(CARRIER_IP, number, f"regint=0;answermode={answer_mode}")
        self._carrier.add_route(number, phone.sip_port)
        return phone

    def start_desk_phone(self, username, password):
        """Start a desk phone and wait for its registration."""
        phone = self._start_phone(OFFICE_IP, username, f"auth_pass={password};regint=600")
        wait_until(lambda: self._gateway.is_endpoint_registered(username), "the registration")
        return phone

    def start_unregistered_phone(self, username, password):
        """Start an office phone that dials with these credentials and sends no REGISTER."""
        return self._start_phone(OFFICE_IP, username, f"auth_pass={password};regint=0")

    def close(self):
        while self._phones:
            self._phones.pop().close()

    def _start_phone(self, ip, username, account_parameters):
        phone = SipPhone(self._directory, ip, username, self.allocate_tone(), account_parameters)
        self._phones.append(phone)
        return phone
