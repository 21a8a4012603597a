"""Conversion between hang-up causes and the Q.850 codes that Asterisk uses."""

from deskline.gateways.telephony import HangupCause

CODE_BY_CAUSE = {
    HangupCause.NOT_FOUND: 1,
    HangupCause.NORMAL: 16,
    HangupCause.BUSY: 17,
    HangupCause.NO_ANSWER: 19,
    HangupCause.DECLINED: 21,
    HangupCause.ANSWERED_ELSEWHERE: 26,
    HangupCause.UNAVAILABLE: 34,
    HangupCause.MEDIA_TIMEOUT: 44,
}
_CAUSE_BY_CODE = {code: cause for cause, code in CODE_BY_CAUSE.items()} | {
    0: HangupCause.NORMAL,
    18: HangupCause.NO_ANSWER,
    28: HangupCause.NOT_FOUND,
    31: HangupCause.NORMAL,
    127: HangupCause.NORMAL,
}


def parse_cause(code: int) -> HangupCause:
    return _CAUSE_BY_CODE.get(code, HangupCause.UNAVAILABLE)
