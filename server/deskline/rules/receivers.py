"""Connects answering rules and their star codes to call control."""

from deskline.audio.library import Sound
from deskline.calls.announcements import create_announcement
from deskline.calls.hooks import hooks
from deskline.calls.values import Destination
from deskline.companies.models import User
from deskline.dialing.targets import FORWARD_STAR_CODE
from deskline.rules.models import StarCodeFeature
from deskline.rules.ring_plan import build_ring_plan, find_current_rule
from deskline.rules.star_codes import disable_feature, enable_do_not_disturb, enable_forwarding


def dial_forwarding_on(user: User, number: str) -> Destination:
    enable_forwarding(user, number)
    return create_announcement(f"*72{number}", "Call forwarding is on", Sound.FORWARDING_ON)


def dial_forwarding_off(user: User, _argument: str) -> Destination:
    disable_feature(user, StarCodeFeature.FORWARD_ALL)
    return create_announcement("*73", "Call forwarding is off", Sound.FORWARDING_OFF)


def dial_do_not_disturb_on(user: User, _argument: str) -> Destination:
    enable_do_not_disturb(user)
    return create_announcement("*78", "Do not disturb is on", Sound.DO_NOT_DISTURB_ON)


def dial_do_not_disturb_off(user: User, _argument: str) -> Destination:
    disable_feature(user, StarCodeFeature.DO_NOT_DISTURB)
    return create_announcement("*79", "Do not disturb is off", Sound.DO_NOT_DISTURB_OFF)


hooks.get_ring_plan = lambda user: build_ring_plan(user, find_current_rule(user))
hooks.star_codes |= {
    FORWARD_STAR_CODE: dial_forwarding_on,
    "*73": dial_forwarding_off,
    "*78": dial_do_not_disturb_on,
    "*79": dial_do_not_disturb_off,
}
