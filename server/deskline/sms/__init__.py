"""What is particular to SMS: shared numbers, the carrier, and opt-outs."""
