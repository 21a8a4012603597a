from deskline.auth.current import get_current_user
from deskline.core.api import create_blueprint
from deskline.presence import queries, service
from deskline.presence.schemas import (
    PresenceList,
    PresenceQuery,
    PresenceSchema,
    StatusRequest,
    StatusSchema,
)

blueprint = create_blueprint("presence")


@blueprint.get("/presence", responses={200: PresenceList})
def list_presences(query: PresenceQuery) -> PresenceList:
    """List the company's presence. A user who has never connected is omitted."""
    return queries.list_presences(get_current_user().company_id, query.since)


@blueprint.get("/presence/status", responses={200: StatusSchema})
def get_status() -> StatusSchema:
    return service.get_status(get_current_user())


@blueprint.put("/presence/status", responses={200: PresenceSchema})
def set_status(body: StatusRequest) -> PresenceSchema:
    presence = service.set_status(get_current_user(), body.state, body.note)
    return PresenceSchema.model_validate(presence)
