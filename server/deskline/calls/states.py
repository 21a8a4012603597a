"""The states of a party, and the one table of allowed transitions."""

from enum import StrEnum, auto

from deskline.core.errors import ConflictError


class CallState(StrEnum):
    DIALING = "dialing"
    RINGING = "ringing"
    ACTIVE = "active"
    HELD = "held"
    TRANSFERRING = "transferring"
    # Never stored: the API reports it for an active party with two or more others.
    CONFERENCED = "conferenced"
    ENDED = "ended"


class Action(StrEnum):
    ANSWER = auto()
    DECLINE = auto()
    CONNECT = auto()
    HOLD = auto()
    RESUME = auto()
    SEND_DTMF = auto()
    ADD_PARTY = auto()
    REMOVE_PARTY = auto()
    START_MOVE = auto()
    BLIND_TRANSFER = auto()
    START_CONSULT = auto()
    CANCEL_CONSULT = auto()
    COMPLETE_TRANSFER = auto()
    END = auto()


TRANSITIONS: dict[CallState, dict[Action, CallState]] = {
    CallState.DIALING: {
        Action.CONNECT: CallState.ACTIVE,
        Action.END: CallState.ENDED,
    },
    CallState.RINGING: {
        Action.ANSWER: CallState.ACTIVE,
        Action.DECLINE: CallState.ENDED,
        Action.END: CallState.ENDED,
    },
    CallState.ACTIVE: {
        Action.HOLD: CallState.HELD,
        Action.SEND_DTMF: CallState.ACTIVE,
        Action.ADD_PARTY: CallState.ACTIVE,
        Action.REMOVE_PARTY: CallState.ACTIVE,
        Action.START_MOVE: CallState.ACTIVE,
        Action.BLIND_TRANSFER: CallState.ENDED,
        Action.START_CONSULT: CallState.TRANSFERRING,
        Action.END: CallState.ENDED,
    },
    CallState.HELD: {
        Action.RESUME: CallState.ACTIVE,
        Action.REMOVE_PARTY: CallState.HELD,
        Action.START_MOVE: CallState.HELD,
        Action.BLIND_TRANSFER: CallState.ENDED,
        Action.START_CONSULT: CallState.TRANSFERRING,
        Action.END: CallState.ENDED,
    },
    CallState.TRANSFERRING: {
        Action.CANCEL_CONSULT: CallState.ACTIVE,
        Action.COMPLETE_TRANSFER: CallState.ENDED,
        Action.END: CallState.ENDED,
    },
    CallState.ENDED: {},
}


class InvalidCallStateError(ConflictError):
    def __init__(self, message: str = "That isn’t possible on this call right now.") -> None:
        super().__init__("invalid_call_state", message)


def check_action_allowed(state: CallState, action: Action) -> None:
    if state is CallState.ENDED:
        raise InvalidCallStateError("This call has ended.")
    if action not in TRANSITIONS[state]:
        raise InvalidCallStateError


def get_next_state(state: CallState, action: Action) -> CallState:
    check_action_allowed(state, action)
    return TRANSITIONS[state][action]
