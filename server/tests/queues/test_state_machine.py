"""Random calls through queues, answering rules, voicemail and the company greeting together."""

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import initialize, invariant, rule, run_state_machine_as_test
from sqlalchemy import select

from deskline.companies.models import DestinationType
from deskline.core.database import db
from deskline.devices.service import revoke_device
from deskline.queues.automation import QUEUE
from deskline.queues.models import QueueEntry
from deskline.rules.star_codes import enable_forwarding
from tests.factories import create_number
from tests.queues.factories import QueueDriver
from tests.support.call_machine import OUTSIDE_NUMBERS, CallMachine, indexes, select_item

QUEUE_EXTENSION = "500"


class ContactCenterMachine(CallMachine):
    def __init__(self, calls):
        super().__init__(calls)
        self.company.contact_center_enabled = True
        self.queue = QueueDriver(calls, self.company, "Support", QUEUE_EXTENSION, max_wait_sec=40)
        main_number = create_number(
            self.mobiles[0].user,
            destination_type=DestinationType.COMPANY_GREETING,
            destination_id=None,
        )
        self.business_numbers += [self.queue.number, main_number.e164]
        self.dial_targets += [QUEUE_EXTENSION, main_number.e164, "*99201", "*99203", "*78", "*73"]

    @initialize(default_extension=st.sampled_from([QUEUE_EXTENSION, "202"]))
    def start_with_queue_call(self, default_extension):
        self.company.default_extension = default_extension
        self.queue.sign_in(*self.mobiles)
        self.queue.add_caller()
        self.mobiles[0].answer()

    @rule(index=indexes, target_index=indexes)
    def forward_calls(self, index, target_index):
        number = select_item([OUTSIDE_NUMBERS[0], *self.business_numbers], target_index)
        enable_forwarding(select_item(self.mobiles, index).user, number)
        self.calls.run_worker()

    @rule()
    def finish_playbacks(self):
        self.calls.finish_playbacks()

    @rule(index=indexes, digits=st.sampled_from(["202", QUEUE_EXTENSION, "#"]))
    def press_keys(self, index, digits):
        self.request_action(index, "dtmf", {"digits": digits})

    @rule(index=indexes)
    def replace_mobile(self, index):
        mobile = select_item(self.mobiles, index)
        revoke_device(mobile.device)
        self.mobiles[self.mobiles.index(mobile)] = self.calls.create_mobile(mobile.user)

    @rule()
    def toggle_module(self):
        self.company.contact_center_enabled = not self.company.contact_center_enabled
        self.calls.run_worker()

    @invariant()
    def check_queue(self):
        """Exactly the calls that the queue owns have an entry, and each has one offer at most."""
        waiting_calls = [
            call
            for call in self.list_live_calls()
            if call.automation and call.automation.automation_name == QUEUE
        ]
        entry_call_ids = select(QueueEntry.call_id).filter_by(queue_id=self.queue.row.id)
        assert set(db.session.scalars(entry_call_ids)) == {call.id for call in waiting_calls}
        assert all(len(call.live_parties) <= 2 for call in waiting_calls)


def test_random_actions_keep_invariants(calls):
    run_state_machine_as_test(
        lambda: ContactCenterMachine(calls),
        settings=settings(max_examples=4, stateful_step_count=25),
    )
