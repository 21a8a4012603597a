"""A seeded simulation: 30 callers, 5 agents and 2 queues that share three of the agents."""

from collections import Counter
from random import Random

from sqlalchemy import select

from deskline.audio.library import DEFAULT_HOLD_MUSIC, Sound
from deskline.calls.models import Party
from deskline.calls.queries import IS_LIVE_PARTY
from deskline.core.database import db
from tests.queues.factories import QueueDriver, set_status

CALLER_COUNT = 30
STEP_DURATION_SEC = 11
MAX_STEP_COUNT = 60


class Shift:
    def __init__(self, calls, company, seed):
        self.calls = calls
        self.random = Random(seed)
        self.agents = [calls.create_employee(company, f"20{index}", "Agent") for index in range(5)]
        self.queues = [
            QueueDriver(calls, company, "Support", "500", max_wait_sec=90),
            QueueDriver(calls, company, "Sales", "510", max_wait_sec=90),
        ]
        self.queues[0].sign_in(*self.agents[:4])
        self.queues[1].sign_in(*self.agents[1:])
        # By number, in order of arrival: the queue's name and the caller's channel ID.
        self.waiting_callers = {}
        self.outcomes = {}
        self.offered_numbers = set()

    @property
    def arrival_count(self):
        return len(self.waiting_callers) + len(self.outcomes)

    def add_callers(self):
        for _ in range(min(5, CALLER_COUNT - self.arrival_count)):
            queue = self.random.choice(self.queues)
            number = f"+1202555{100 + self.arrival_count:04}"
            self.waiting_callers[number] = (queue.row.name, queue.add_caller(number))

    def abandon_one_call(self):
        if self.waiting_callers and self.random.random() < 0.4:
            number = self.random.choice(list(self.waiting_callers))
            self.calls.hang_up(self.finish_wait(number, "abandoned"))

    def act_as_agent(self, agent):
        [call] = agent.list_calls() or [None]
        choice = self.random.random()
        if call is None:
            if choice < 0.5:
                set_status(agent, "ready")
        elif call["state"] != "ringing":
            agent.act(call, "end")
        elif choice < 0.6:
            agent.act(call, "answer")
            channel_id = self.finish_wait(call["remoteNumber"], "answered")
            assert self.calls.get_audible_ids(channel_id) == {agent.channel_id}
        elif choice < 0.8:
            agent.act(call, "decline")

    def finish_wait(self, number, outcome):
        self.outcomes[number] = outcome
        return self.waiting_callers.pop(number)[1]

    def collect_overflows(self):
        for number, (_, channel_id) in list(self.waiting_callers.items()):
            sound = self.calls.get_sound(channel_id)
            if sound == Sound.VOICEMAIL_GREETING:
                self.calls.hang_up(self.finish_wait(number, "voicemail"))
            else:
                assert sound == DEFAULT_HOLD_MUSIC.id

    def check_offers(self):
        self.collect_overflows()
        statement = select(Party.user_id, Party.remote_number, Party.state)
        parties = db.session.execute(
            statement.where(IS_LIVE_PARTY, Party.user_id.is_not(None))
        ).all()
        assert len({party.user_id for party in parties}) == len(parties)
        assert len({party.remote_number for party in parties}) == len(parties)
        offered_numbers = {party.remote_number for party in parties if party.state == "ringing"}
        for new_number in offered_numbers - self.offered_numbers:
            assert set(self.list_callers_ahead(new_number)) <= offered_numbers
        self.offered_numbers = offered_numbers

    def list_callers_ahead(self, number):
        queue_name = self.waiting_callers[number][0]
        numbers = [key for key, (name, _) in self.waiting_callers.items() if name == queue_name]
        return numbers[: numbers.index(number)]

    def run_step(self):
        self.add_callers()
        self.check_offers()
        self.act_as_agent(self.random.choice(self.agents))
        self.check_offers()
        self.act_as_agent(self.random.choice(self.agents))
        self.check_offers()
        self.abandon_one_call()
        self.check_offers()
        self.calls.advance_time(STEP_DURATION_SEC)
        self.check_offers()

    def restart_worker(self):
        """One waiting caller hangs up while the worker is down."""
        number = next(reversed(self.waiting_callers))
        self.calls.remote.hang_up(self.finish_wait(number, "abandoned"))
        self.calls.restart_worker()
        self.check_offers()


def test_every_caller_is_served_once_and_in_order_across_restarts(calls, company):
    shift = Shift(calls, company, seed=1)

    for step_index in range(MAX_STEP_COUNT):
        shift.run_step()
        if step_index in (2, 6):
            shift.restart_worker()
        if len(shift.outcomes) == CALLER_COUNT:
            break
    for agent in shift.agents:
        for call in agent.list_calls():
            agent.act(call, "end")

    outcome_counts = Counter(shift.outcomes.values())
    assert outcome_counts.total() == CALLER_COUNT
    assert set(outcome_counts) == {"answered", "abandoned", "voicemail"}
    records = [record for agent in shift.agents for record in agent.list_records()]
    assert sorted(record["remote"] for record in records if record["direction"] == "in") == sorted(
        number for number, outcome in shift.outcomes.items() if outcome == "answered"
    )
    assert [queue.get_figures(shift.agents[0])["waiting"] for queue in shift.queues] == [0, 0]
    assert calls.is_engine_idle()
