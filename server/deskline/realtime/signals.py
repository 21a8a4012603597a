from blinker import Signal

socket_connected = Signal("Sent by a Device, in a transaction, when it opens a socket.")
heartbeat_received = Signal("Sent by a Device, in a transaction, for each of its heartbeats.")
