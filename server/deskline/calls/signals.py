"""Signals of call control. Receivers run inside its transaction, under the company lock."""

from blinker import Signal

user_calls_changed = Signal("A call of the sender, a User, began, was answered or ended.")
call_missed = Signal("The sender, a CallRecord, was written as missed.")
