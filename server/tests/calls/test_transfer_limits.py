import pytest

from deskline.calls import transfers

TARGET_NUMBER = "+14155550177"


@pytest.fixture(params=["blind", "attended"])
def transfer(request, calls, maya):
    """Return a function that transfers a call of Maya's and returns the last response."""

    def transfer_call(call, to=TARGET_NUMBER):
        response = maya.request(f"/calls/{call['id']}/transfer", to=to, mode=request.param)
        is_blind = request.param == "blind"
        return response if is_blind else maya.request(f"/calls/{call['id']}/complete")

    return transfer_call


@pytest.fixture
def next_call(calls, maya, active, transfer, monkeypatch):
    """An external call that Maya answers after her transfers have reached the limit."""
    monkeypatch.setattr(transfers, "MAX_EXTERNAL_TRANSFERS_PER_USER", 1)
    assert transfer(active.call).status_code == 200
    calls.call_from_trunk(maya.number, "+12025550199")
    return maya.answer()


def test_external_transfer_over_the_limit_is_refused(maya, next_call, transfer):
    response = transfer(next_call)

    assert (response.status_code, response.json["code"]) == (409, "too_many_transfers")
    assert maya.get_call(next_call)["endedAt"] is None


def test_ended_transfer_does_not_count(calls, active, next_call, transfer):
    calls.hang_up(active.far_end)

    assert transfer(next_call).status_code == 200


def test_limit_does_not_apply_to_an_extension(daniel, next_call, transfer):
    assert transfer(next_call, to="204").status_code == 200
