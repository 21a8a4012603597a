from blinker import Signal

socket_connected = Signal("Sent by a Device, in a transaction, when it opens a socket.")
heartbeats_received = Signal("Sent by a set of user IDs, in a transaction, for their heartbeats.")
