"""Random actions of apps, phones and the clock, with crashes and undelivered events between."""

from collections import Counter

from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    rule,
)
from sqlalchemy import select

from deskline.calls.models import Call, Party
from deskline.core.database import db
from deskline.gateways.telephony import HangupCause
from deskline.history.models import CallRecord
from tests.factories import create_company

EXTENSIONS = ("201", "202", "203")
OUTSIDE_NUMBERS = tuple(f"+1415555016{digit}" for digit in range(4))

indexes = st.integers(0, 23)
actions = st.sampled_from(
    [
        *(("answer", {"endCurrent": end_current}) for end_current in (False, True)),
        *((name, {}) for name in ("end", "hold", "resume", "complete", "cancel-transfer")),
        *(("move", {"to": device_type}) for device_type in ("desk", "mobile")),
        ("dtmf", {"digits": "1"}),
    ]
)


def select_item(items, index):
    return items[index % len(items)]


class CallMachine(RuleBasedStateMachine):
    """A subclass adds the initial state, and may extend `dial_targets` and `business_numbers`."""

    def __init__(self, calls):
        super().__init__()
        self.calls = calls
        self.company = create_company()
        self.mobiles = [calls.create_employee(self.company, name, name) for name in EXTENSIONS]
        self.desks = [calls.create_desk_phone(mobile.user) for mobile in self.mobiles[:2]]
        self.dial_targets = [*EXTENSIONS, *OUTSIDE_NUMBERS, "*11", "999"]
        self.business_numbers = [mobile.number for mobile in self.mobiles]

    @rule(index=indexes, target_index=indexes)
    def dial(self, index, target_index):
        select_item(self.mobiles, index).request("/calls", to=self.get_target(target_index))

    @rule(index=indexes, target_index=indexes)
    def dial_from_desk(self, index, target_index):
        self.calls.call_from_desk(select_item(self.desks, index), self.get_target(target_index))

    @rule(index=indexes)
    def call_from_trunk(self, index):
        self.calls.call_from_trunk(
            select_item(self.business_numbers, index), select_item(OUTSIDE_NUMBERS, index)
        )

    @rule(index=indexes, action=actions)
    def run_action(self, index, action):
        self.request_action(index, *action)

    @rule(index=indexes, target_index=indexes, mode=st.sampled_from(["blind", "attended"]))
    def transfer(self, index, target_index, mode):
        self.request_action(index, "transfer", {"to": self.get_target(target_index), "mode": mode})

    @rule(index=indexes, target_indexes=st.lists(indexes, min_size=1, max_size=6, unique=True))
    def add_parties(self, index, target_indexes):
        for target_index in target_indexes:
            self.request_action(index, "conference", {"to": self.get_target(target_index)})

    @rule(
        index=indexes, event=st.sampled_from(["answer", "answer", "hold", "resume", *HangupCause])
    )
    def queue_remote_event(self, index, event):
        """The worker sees the event only after the next request, which thus races with it."""
        remote = self.calls.remote
        if not (channels := remote.list_channels()):
            return
        channel_id = select_item(channels, index).id
        if isinstance(event, HangupCause):
            remote.hang_up(channel_id, event)
        elif event == "answer":
            remote.answer(channel_id)
        else:
            remote.set_hold(channel_id, is_held=event == "hold")

    @rule()
    def answer_mobiles_and_complete_transfers(self):
        for state, action in (("ringing", "answer"), ("transferring", "complete")):
            for mobile in self.mobiles:
                for call in mobile.list_calls():
                    if call["state"] == state:
                        mobile.request(f"/calls/{call['id']}/{action}")

    @rule()
    def answer_all_phones(self):
        for channel in self.calls.remote.list_channels():
            self.calls.answer(channel.id)

    @rule(seconds=st.sampled_from([11, 31]))
    def advance_time(self, seconds):
        self.calls.advance_time(seconds)

    @rule()
    def restart_worker(self):
        self.calls.restart_worker()

    def get_target(self, index):
        return select_item(self.dial_targets, index)

    def request_action(self, index, name, body):
        parties = [party for call in self.list_live_calls() for party in call.live_parties]
        if parties := [party for party in parties if party.is_local_user]:
            party = select_item(parties, index)
            mobile = self.mobiles[EXTENSIONS.index(party.number)]
            response = mobile.request(f"/calls/{party.id}/{name}", **body)
            assert response.status_code in (200, 409, 422)

    def list_live_calls(self):
        statement = select(Call).filter_by(company_id=self.company.id, ended_at=None)
        calls = db.session.scalars(statement).unique()
        return sorted(calls, key=lambda call: call.parties[0].started_at)

    @invariant()
    def check_calls(self):
        live_calls = self.list_live_calls()
        listener_counts = Counter()
        for call in live_calls:
            minimum_count = 1 if call.automation or call.pending_destination else 2
            assert minimum_count <= len(call.live_parties) <= 6
            user_ids = [party.user_id for party in call.live_parties if party.user_id]
            assert len(user_ids) == len(set(user_ids))
            for party in call.live_parties:
                assert party.ringing_legs if party.state == "ringing" else party.connected_leg
                if party.connected_leg and not party.is_held:
                    listener_counts[party.connected_leg.channel_id] += 1
        assert set(listener_counts.values()) <= {1}
        self.check_engine(live_calls)

    def check_engine(self, live_calls):
        """The parties who are not held hear each other and nobody else, and nothing is orphaned."""
        listeners = {str(call.id): set() for call in live_calls}
        channel_ids = set()
        for party in (party for call in live_calls for party in call.live_parties):
            legs = [leg for leg in party.legs if leg.state != "ended" and leg.channel]
            channel_ids |= {leg.channel.engine_id for leg in legs}
            if party.connected_leg and not party.is_held:
                listeners[str(party.call_id)].add(party.connected_leg.channel.engine_id)
        engine_ids = {channel.id for channel in self.calls.gateway.list_channels()}
        members = {bridge.id: bridge.channel_ids for bridge in self.calls.gateway.list_bridges()}
        assert engine_ids <= channel_ids
        assert members.keys() <= listeners.keys()
        for call_id, listener_ids in listeners.items():
            expected_ids = listener_ids & engine_ids
            member_ids = members.get(call_id, set())
            assert (
                member_ids == expected_ids if len(expected_ids) > 1 else member_ids <= expected_ids
            )

    def teardown(self):
        for channel in self.calls.remote.list_channels():
            self.calls.hang_up(channel.id)
        self.calls.advance_time(31)
        assert self.list_live_calls() == []
        assert self.calls.is_engine_idle()
        user_ids = [mobile.user.id for mobile in self.mobiles]
        parties = select(Party.first_call_id, Party.user_id).where(Party.user_id.in_(user_ids))
        records = select(CallRecord.call_id, CallRecord.user_id).where(
            CallRecord.user_id.in_(user_ids)
        )
        assert sorted(db.session.execute(records)) == sorted(db.session.execute(parties.distinct()))
