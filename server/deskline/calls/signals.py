"""Signals of call control. Receivers run inside its transaction, by default under the lock."""

from blinker import Signal

user_calls_changed = Signal("A call of the sender, a User, began, was answered or ended.")
call_missed = Signal("The sender, a CallRecord, was written as missed.")
recording_finished = Signal(
    "The recording that the sender names can be fetched. Its call may have ended; no lock is held."
)
