import uuid

from deskline.gateways.telephony import (
    CallerId,
    ChannelAnswered,
    ChannelArrived,
    EndpointKind,
    EngineConnected,
    SipEndpoint,
    TrunkDestination,
)
from tests.waiting import wait_until

BUSINESS_NUMBER = "+12025550100"
OUTSIDE_NUMBER = "+14155550142"
SECOND_OUTSIDE_NUMBER = "+14155550143"


def create_id():
    return uuid.uuid4().hex


class GatewayDriver:
    """The gateway under test, with phones that are either fakes or baresip."""

    def __init__(self, gateway, phones, audio_url):
        self.gateway = gateway
        self.phones = phones
        self.events = []
        self._audio_url = audio_url
        self.wait_for_event(EngineConnected)

    def get_audio_url(self, name):
        return f"{self._audio_url}/{name}.wav"

    def wait_for_event(self, event_type, **fields):
        """Remove and return the first event of `event_type` that has these field values."""

        def find_event():
            while received_event := self.gateway.receive_event(0.01):
                self.events.append(received_event)
            for event in self.events:
                if isinstance(event, event_type) and fields.items() <= vars(event).items():
                    return event
            return None

        event = wait_until(find_event, f"{event_type.__name__} with {fields}")
        self.events.remove(event)
        return event

    def start_desk_phone(self):
        endpoint = SipEndpoint(f"desk-{create_id()}", EndpointKind.DESK, "secret", BUSINESS_NUMBER)
        self.gateway.provision_endpoint(endpoint)
        return self.phones.start_desk_phone(endpoint.id, endpoint.password)

    def ring_outside_phone(self, number=OUTSIDE_NUMBER):
        phone, channel_id = self.phones.start_outside_phone(number), create_id()
        self.gateway.create_channel(channel_id, TrunkDestination(number), CallerId(BUSINESS_NUMBER))
        phone.wait_for_ring()
        return phone, channel_id

    def connect_outside_phone(self, number=OUTSIDE_NUMBER):
        phone, channel_id = self.ring_outside_phone(number)
        phone.answer()
        self.wait_for_event(ChannelAnswered, channel_id=channel_id)
        return phone, channel_id

    def receive_trunk_call(self):
        phone = self.phones.start_outside_phone(OUTSIDE_NUMBER)
        phone.dial(BUSINESS_NUMBER)
        return phone, self.wait_for_event(ChannelArrived).channel_id

    def create_bridge(self, *channel_ids):
        bridge_id = create_id()
        self.gateway.create_bridge(bridge_id)
        for channel_id in channel_ids:
            self.gateway.add_to_bridge(bridge_id, channel_id)
        return bridge_id
