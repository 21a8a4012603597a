"""Random actions of apps, phones and the clock, with crashes and undelivered events between."""

from collections import Counter

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from deskline.audio.library import Sound
from deskline.calls.announcements import create_announcement
from deskline.calls.hooks import hooks
from deskline.calls.models import Call, Party
from deskline.calls.values import RingAction, RingPlan
from deskline.core.database import db
from deskline.gateways.telephony import HangupCause
from deskline.history.models import CallRecord
from tests.factories import create_company

EXTENSIONS = ("201", "202", "203")
OUTSIDE_NUMBERS = tuple(f"+1415555016{digit}" for digit in range(4))

indexes = st.integers(0, 11)
targets = st.sampled_from((*EXTENSIONS, *OUTSIDE_NUMBERS, "*11", "999"))
actions = st.sampled_from(
    [
        *(("answer", {"endCurrent": end_current}) for end_current in (False, True)),
        *((name, {}) for name in ("end", "hold", "resume", "complete", "cancel-transfer")),
        *(("move", {"to": device_type}) for device_type in ("desk", "mobile")),
        ("dtmf", {"digits": "1"}),
    ]
)


def pick(items, index):
    return items[index % len(items)]


class CallMachine(RuleBasedStateMachine):
    def __init__(self, calls):
        super().__init__()
        self.calls = calls
        self.company = create_company()
        self.mobiles = [calls.create_employee(self.company, name, name) for name in EXTENSIONS]
        self.desks = [calls.create_desk_phone(mobile.user) for mobile in self.mobiles[:2]]

    @initialize(action=st.sampled_from(RingAction), has_voicemail=st.booleans(), index=indexes)
    def start_with_active_call(self, action, has_voicemail, index):
        forward_to = pick([OUTSIDE_NUMBERS[0], *(mobile.number for mobile in self.mobiles)], index)
        plans = {"202": RingPlan(action, forward_to=forward_to)}
        voicemail = create_announcement("202", "Voicemail", Sound.VOICEMAIL_GREETING)
        hooks.get_ring_plan = lambda user: plans.get(user.extension, RingPlan())
        hooks.get_voicemail = lambda user, greeting_id: voicemail if has_voicemail else None
        self.calls.call_from_trunk(self.mobiles[0].number)
        self.mobiles[0].answer()

    @rule(index=indexes, target_text=targets)
    def dial(self, index, target_text):
        pick(self.mobiles, index).request("/calls", to=target_text)

    @rule(index=indexes, target_text=targets)
    def dial_from_desk(self, index, target_text):
        self.calls.call_from_desk(pick(self.desks, index), target_text)

    @rule(index=indexes)
    def call_from_trunk(self, index):
        self.calls.call_from_trunk(pick(self.mobiles, index).number, pick(OUTSIDE_NUMBERS, index))

    @rule(index=indexes, action=actions)
    def run_action(self, index, action):
        self.request_action(index, *action)

    @rule(index=indexes, target_text=targets, mode=st.sampled_from(["blind", "attended"]))
    def transfer(self, index, target_text, mode):
        self.request_action(index, "transfer", {"to": target_text, "mode": mode})

    @rule(index=indexes, target_texts=st.lists(targets, min_size=1, max_size=6, unique=True))
    def add_parties(self, index, target_texts):
        for text in target_texts:
            self.request_action(index, "conference", {"to": text})

    @rule(
        index=indexes, event=st.sampled_from(["answer", "answer", "hold", "resume", *HangupCause])
    )
    def queue_remote_event(self, index, event):
        """The worker sees the event only after the next request, which thus races with it."""
        remote = self.calls.remote
        if not (channels := remote.list_channels()):
            return
        channel_id = pick(channels, index).id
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

    def request_action(self, index, name, body):
        parties = [party for call in self.list_live_calls() for party in call.live_parties]
        if parties := [party for party in parties if party.is_local_user]:
            party = pick(parties, index)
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


def test_random_actions_keep_invariants(calls):
    run_state_machine_as_test(
        lambda: CallMachine(calls), settings=settings(max_examples=8, stateful_step_count=25)
    )
