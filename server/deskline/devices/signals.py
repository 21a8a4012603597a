from blinker import Signal

device_revoked = Signal("Sent by a Device inside the transaction that revokes it.")
