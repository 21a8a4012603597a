from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import initialize, run_state_machine_as_test

from deskline.audio.library import Sound
from deskline.calls.announcements import create_announcement
from deskline.calls.hooks import hooks
from deskline.calls.values import RingAction, RingPlan
from tests.support.call_machine import OUTSIDE_NUMBERS, CallMachine, indexes, select_item


class RingPlanMachine(CallMachine):
    @initialize(action=st.sampled_from(RingAction), has_voicemail=st.booleans(), index=indexes)
    def start_with_active_call(self, action, has_voicemail, index):
        forward_to = select_item([OUTSIDE_NUMBERS[0], *self.business_numbers], index)
        plans = {"202": RingPlan(action, forward_to=forward_to)}
        voicemail = create_announcement("202", "Voicemail", Sound.VOICEMAIL_GREETING)
        hooks.get_ring_plan = lambda user: plans.get(user.extension, RingPlan())
        hooks.get_voicemail = lambda user, greeting_id: voicemail if has_voicemail else None
        self.calls.call_from_trunk(self.mobiles[0].number)
        self.mobiles[0].answer()


def test_random_actions_keep_invariants(calls):
    run_state_machine_as_test(
        lambda: RingPlanMachine(calls), settings=settings(max_examples=8, stateful_step_count=25)
    )
