from blinker import Signal

heartbeats_received = Signal("Sent by a set of user IDs, in a transaction, for their heartbeats.")
