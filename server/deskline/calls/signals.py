"""Signals of call control. Receivers run inside its transaction, by default under the lock."""

from blinker import Signal

user_calls_changed = Signal("The sender, a User, has dialed, answered or left a call.")
call_missed = Signal("The sender, a CallRecord, was written as missed.")
recording_finished = Signal(
    "The recording that the sender names can be fetched. Its call may have ended; no lock is held."
)
