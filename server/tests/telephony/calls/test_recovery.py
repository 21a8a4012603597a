import time

from tests.telephony.calls.steps import HOLD_MUSIC_PATH, connect_call
from tests.telephony.harness.audio import wait_for_conversation
from tests.telephony.harness.network import drop_app_media
from tests.waiting import wait_for_value


def test_call_survives_a_network_drop_of_three_seconds(maya, maya_app, customer):
    connect_call(maya_app, customer)
    call_id = maya.wait_for_call("active")["id"]

    with drop_app_media():
        maya_app.page.context.set_offline(True)
        customer.wait_to_hear()
        time.sleep(3)
    maya_app.page.context.set_offline(False)

    wait_for_conversation(maya_app, customer)
    assert maya.wait_for_call("active")["id"] == call_id


def test_app_rejoins_after_its_channel_is_lost(maya, maya_app, customer, server, gateway):
    connect_call(maya_app, customer)
    [(channel_id,)] = server.query(
        "SELECT engine_id FROM call_channels WHERE device_id = :id", id=maya.session["deviceId"]
    )

    gateway.hang_up_channel(channel_id)

    wait_for_value(lambda: gateway.get_channel(channel_id), None)
    wait_for_conversation(maya_app, customer)
    assert len(gateway.list_channels()) == 2


def test_audio_and_control_survive_a_crash_of_the_api(maya_app, customer, server):
    connect_call(maya_app, customer)

    server.api.kill()
    wait_for_conversation(maya_app, customer)
    server.api.start()

    maya_app.press("Hold")
    customer.wait_to_hear_file(HOLD_MUSIC_PATH)


def test_hold_during_a_crash_of_the_call_worker_applies_after_its_restart(
    maya, maya_app, customer, server
):
    connect_call(maya_app, customer)

    server.call_worker.kill()
    maya_app.press("Hold")
    maya.wait_for_call("held")
    wait_for_conversation(maya_app, customer)
    server.call_worker.start()

    customer.wait_to_hear_file(HOLD_MUSIC_PATH)
    maya_app.press("Hold")
    wait_for_conversation(maya_app, customer)


def test_hang_up_during_a_crash_of_the_call_worker_ends_the_call(company, maya, customer, server):
    desk_phone = company.start_desk_phone("maya")
    connect_call(desk_phone, customer)

    server.call_worker.kill()
    customer.hang_up()
    server.call_worker.start()

    desk_phone.wait_for_hangup()
    maya.wait_for_records("out")


def test_crash_of_asterisk_ends_the_call_with_its_record(
    maya, maya_app, customer, supplier, asterisk
):
    connect_call(maya_app, customer)

    asterisk.kill()
    asterisk.start()

    [record] = maya.wait_for_records("out")
    assert record["endReason"] == "failed"
    connect_call(supplier, maya_app, maya.direct_number)
