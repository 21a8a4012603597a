from sqlalchemy import func, select

from deskline.audio.library import DEFAULT_HOLD_MUSIC
from deskline.calls.models import Call, Channel
from deskline.core.database import db
from deskline.gateways.telephony import HangupCause

NUMBER = "+14155550142"


def test_mobile_rejoins_after_network_drop(calls, maya, active):
    calls.hang_up(maya.channel_id, HangupCause.MEDIA_TIMEOUT)
    calls.advance_time(20)
    assert maya.get_call(active.call)["isReconnecting"]

    maya.join_token = None
    assert not maya.act(active.call, "join")["isReconnecting"]
    calls.advance_time(20)
    assert calls.get_audible_ids(active.far_end) == {maya.channel_id}


def test_rejoin_replaces_channel_that_is_still_up(calls, maya, active):
    maya.join(maya.join_token)
    calls.run_worker()

    assert calls.get_audible_ids(active.far_end) == {maya.channel_id}
    assert not maya.get_call(active.call)["isReconnecting"]


def test_call_ends_without_rejoin(calls, maya, active):
    calls.hang_up(maya.channel_id, HangupCause.MEDIA_TIMEOUT)
    calls.advance_time(31)

    assert [record["endReason"] for record in maya.list_records()] == ["failed"]
    assert calls.is_engine_idle()


def test_restart_applies_action_from_downtime(calls, maya, active):
    maya.client.post(f"/calls/{active.call['id']}/hold")
    calls.restart_worker()

    assert calls.get_sound(active.far_end) == DEFAULT_HOLD_MUSIC.id


def test_restart_finds_lost_answer(calls, maya):
    call = maya.dial(NUMBER)
    calls.remote.answer(calls.find_channel_id(NUMBER))
    calls.restart_worker()

    assert maya.get_call(call)["state"] == "active"


def test_restart_finds_lost_hang_up(calls, maya, active):
    calls.remote.hang_up(active.far_end)
    calls.restart_worker()

    assert len(maya.list_records()) == 1
    assert calls.is_engine_idle()


def test_orphans_are_removed(calls, maya):
    calls.gateway.create_bridge("orphan")
    calls.remote.call_from_trunk(NUMBER, maya.number)
    calls.restart_worker()
    calls.audit_engine()

    assert calls.is_engine_idle()


def test_engine_restart_ends_calls_with_records(calls, maya, active):
    calls.act(calls.remote.stop_engine)
    calls.act(calls.remote.start_engine)

    assert [record["endReason"] for record in maya.list_records()] == ["failed"]


def test_calls_end_when_engine_stays_down(calls, maya, active):
    calls.act(calls.remote.stop_engine)
    calls.advance_time(20)
    assert len(maya.list_calls()) == 1

    calls.advance_time(11)
    assert [record["endReason"] for record in maya.list_records()] == ["failed"]


def test_old_call_rows_are_deleted_and_records_stay(calls, maya, active):
    calls.hang_up(active.far_end)
    calls.advance_time(3601)
    calls.audit_engine()

    assert [db.session.scalar(select(func.count(model.id))) for model in (Call, Channel)] == [0, 0]
    assert len(maya.list_records()) == 1
