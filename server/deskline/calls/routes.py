from collections.abc import Callable
from typing import TypeVarTuple

from deskline.auth.current import get_current_device, get_current_user
from deskline.calls import answering, conferences, endings, holding, moves, schemas, transfers
from deskline.calls.changes import change_calls
from deskline.calls.dial import dial_from_mobile
from deskline.calls.join import build_join
from deskline.calls.models import Party
from deskline.calls.queries import get_user_party, list_live_parties
from deskline.calls.schemas import CallSchema
from deskline.calls.states import InvalidCallStateError
from deskline.calls.views import build_call_view
from deskline.core.api import create_blueprint
from deskline.core.idempotency import IdempotencyHeaders
from deskline.core.schemas import IdPath
from deskline.devices.models import DeviceType

Arguments = TypeVarTuple("Arguments")

blueprint = create_blueprint("calls")


@blueprint.get("/calls", responses={200: schemas.CallList})
def list_calls() -> schemas.CallList:
    parties = list_live_parties(get_current_user().id)
    return schemas.CallList(items=[build_call_view(party) for party in parties])


@blueprint.get("/calls/<uuid:id>", responses={200: CallSchema})
def get_call(path: IdPath) -> CallSchema:
    return build_call_view(get_user_party(get_current_user().id, path.id))


@blueprint.post("/calls", responses={201: CallSchema})
def dial_call(body: schemas.DialRequest, header: IdempotencyHeaders) -> tuple[CallSchema, int]:
    device = get_current_device()
    with change_calls(device.user.company_id):
        party = dial_from_mobile(device, body.to, body.caller_id_used, header.idempotency_key)
    return _build_view_with_join(party), 201


@blueprint.post("/calls/<uuid:id>/answer", responses={200: CallSchema})
def answer_call(path: IdPath, body: schemas.AnswerRequest) -> CallSchema:
    party = _run_action(path, answering.answer_on_mobile, get_current_device(), body.end_current)
    return _build_view_with_join(party)


@blueprint.post("/calls/<uuid:id>/join", responses={200: CallSchema})
def rejoin_call(path: IdPath) -> CallSchema:
    view = _build_view_with_join(get_user_party(get_current_user().id, path.id))
    if view.join is None:
        raise InvalidCallStateError("This call isn’t on this phone.")
    return view


@blueprint.post("/calls/<uuid:id>/decline", responses={200: CallSchema})
def decline_call(path: IdPath) -> CallSchema:
    return build_call_view(_run_action(path, endings.decline_call))


@blueprint.post("/calls/<uuid:id>/end", responses={200: CallSchema})
def end_call(path: IdPath) -> CallSchema:
    return build_call_view(_run_action(path, endings.hang_up))


@blueprint.post("/calls/<uuid:id>/hold", responses={200: CallSchema})
def hold_call(path: IdPath) -> CallSchema:
    return build_call_view(_run_action(path, holding.hold_call))


@blueprint.post("/calls/<uuid:id>/resume", responses={200: CallSchema})
def resume_call(path: IdPath) -> CallSchema:
    return build_call_view(_run_action(path, holding.resume_call))


@blueprint.post("/calls/<uuid:id>/dtmf", responses={200: CallSchema})
def send_dtmf(path: IdPath, body: schemas.DtmfRequest) -> CallSchema:
    return build_call_view(_run_action(path, holding.send_dtmf, body.digits))


@blueprint.post("/calls/<uuid:id>/transfer", responses={200: CallSchema})
def transfer_call(path: IdPath, body: schemas.TransferRequest) -> CallSchema:
    action = transfers.transfer_blind if body.mode == "blind" else transfers.start_consult
    return build_call_view(_run_action(path, action, get_current_user(), body.to))


@blueprint.post("/calls/<uuid:id>/complete", responses={200: CallSchema})
def complete_transfer(path: IdPath) -> CallSchema:
    return build_call_view(_run_action(path, transfers.complete_transfer))


@blueprint.post("/calls/<uuid:id>/cancel-transfer", responses={200: CallSchema})
def cancel_transfer(path: IdPath) -> CallSchema:
    return build_call_view(_run_action(path, transfers.cancel_consult))


@blueprint.post("/calls/<uuid:id>/conference", responses={200: CallSchema})
def add_participant(path: IdPath, body: schemas.ConferenceRequest) -> CallSchema:
    party = _run_action(path, conferences.add_to_conference, get_current_user(), body.to)
    return build_call_view(party)


@blueprint.delete(
    "/calls/<uuid:id>/participants/<uuid:participant_id>", responses={200: CallSchema}
)
def remove_participant(path: schemas.ParticipantPath) -> CallSchema:
    party = _run_action(path, conferences.remove_from_conference, path.participant_id)
    return build_call_view(party)


@blueprint.post("/calls/<uuid:id>/move", responses={200: CallSchema})
def move_call(path: IdPath, body: schemas.MoveRequest) -> CallSchema:
    if body.to is DeviceType.DESK:
        return build_call_view(_run_action(path, moves.move_to_desk))
    return _build_view_with_join(_run_action(path, moves.move_to_mobile, get_current_device()))


@blueprint.post("/calls/<uuid:id>/cancel-move", responses={200: CallSchema})
def cancel_move(path: IdPath) -> CallSchema:
    return build_call_view(_run_action(path, moves.cancel_move))


def _run_action(
    path: IdPath, action: Callable[[Party, *Arguments], None], *arguments: *Arguments
) -> Party:
    user = get_current_user()
    with change_calls(user.company_id):
        party = get_user_party(user.id, path.id)
        action(party, *arguments)
    return party


def _build_view_with_join(party: Party) -> CallSchema:
    view = build_call_view(party)
    view.join = build_join(party, get_current_device())
    return view
