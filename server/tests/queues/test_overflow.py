from deskline.audio.library import DEFAULT_HOLD_MUSIC, Sound
from deskline.companies.models import Role
from deskline.gateways.push import PushKind
from tests.queues.factories import set_status
from tests.voicemail.factories import leave_message, list_voicemails


def test_caller_leaves_a_voicemail_after_the_maximum_wait(
    calls, support, maya, waiting_caller, sign_in
):
    calls.advance_time(290)
    assert calls.get_sound(waiting_caller) == DEFAULT_HOLD_MUSIC.id

    calls.advance_time(10)
    leave_message(calls, waiting_caller)

    assert len(list_voicemails(sign_in(support.voicemail_user))) == 1
    assert support.get_figures(maya)["waiting"] == 0


def test_ringing_offer_outlasts_the_maximum_wait(calls, maya, waiting_caller):
    calls.advance_time(290)
    set_status(maya, "ready")

    calls.advance_time(12)
    maya.answer()

    assert calls.get_audible_ids(waiting_caller) == {maya.channel_id}


def test_queue_without_signed_in_agents_goes_straight_to_voicemail(calls, support):
    caller = support.add_caller()

    assert calls.get_sound(caller) == Sound.VOICEMAIL_GREETING
    assert len(calls.remote.get_channel(caller).played_urls) == 1


def test_last_agent_signing_out_sends_waiting_callers_to_voicemail(
    calls, support, maya, waiting_caller
):
    support.set_signed_in(maya, False)

    assert calls.get_sound(waiting_caller) == Sound.VOICEMAIL_GREETING


def test_calls_go_to_voicemail_while_the_module_is_off(calls, company, support, waiting_caller):
    company.contact_center_enabled = False

    new_caller = support.add_caller()

    assert (
        calls.get_sound(waiting_caller) == calls.get_sound(new_caller) == Sound.VOICEMAIL_GREETING
    )


def test_default_user_replaces_a_deactivated_voicemail_user(calls, company, support, maya):
    company.default_extension = maya.user.extension
    support.voicemail_user.is_active = False

    leave_message(calls, support.add_caller())

    assert len(list_voicemails(maya.client)) == 1


def test_administrator_gets_the_message_when_the_default_is_a_queue(
    calls, company, support, daniel
):
    company.default_extension = support.row.extension
    support.voicemail_user.is_active = False
    daniel.user.role = Role.ADMIN

    leave_message(calls, support.add_caller())

    assert len(list_voicemails(daniel.client)) == 1


def test_voicemail_user_is_notified_of_an_overflowed_call(calls, gateways, support):
    mobile = calls.create_mobile(support.voicemail_user)
    registration = {"label": "Phone", "platform": "ios", "pushToken": "token"}
    mobile.request(f"/devices/{mobile.device.id}", "PUT", **registration)

    calls.hang_up(support.add_caller())

    assert [item.message.kind for item in gateways.push.deliveries] == [PushKind.MISSED_CALL]
