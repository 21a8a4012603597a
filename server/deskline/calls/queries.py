"""Lookups of call rows. To change what they return, call them inside `change_calls`."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, literal_column, select
from sqlalchemy.orm import joinedload

from deskline.calls.models import Call, Channel, ChannelStatus, Leg, LegState, Party
from deskline.calls.states import CallState
from deskline.core.database import db
from deskline.core.errors import NotFoundError

# Literals, because a prepared statement cannot use a partial index through a bound parameter.
IS_LIVE_PARTY: ColumnElement[bool] = Party.state != literal_column(f"'{CallState.ENDED}'")
IS_LIVE_CHANNEL: ColumnElement[bool] = Channel.status != literal_column(f"'{ChannelStatus.ENDED}'")


def select_busy_user_ids(*, include_ringing: bool) -> Select[UUID | None]:
    """Select the users who are on a call, for use in `IN` and `NOT IN` conditions."""
    statement = select(Party.user_id).where(
        Party.user_id.is_not(None), IS_LIVE_PARTY, ~Party.is_forwarded
    )
    return statement if include_ringing else statement.where(Party.state != CallState.RINGING)


_IS_USER_PARTY = Party.user_id == bindparam("user_id")
_IS_LIVE_LEG = Leg.state != LegState.ENDED

# One query returns the IDs of the matching parties and loads their whole calls.
_PARTIES = (
    select(Call, Party.id)
    .join(Call.parties)
    .options(
        joinedload(Call.parties)
        .joinedload(Party.legs)
        .joinedload(Leg.channel)
        .joinedload(Channel.legs)
        .lazyload("*")
    )
    .order_by(Party.started_at)
)
_USER_PARTY = _PARTIES.where(_IS_USER_PARTY, Party.id == bindparam("party_id"), ~Party.is_forwarded)
_DIALED_PARTY = _PARTIES.where(_IS_USER_PARTY, Party.idempotency_key == bindparam("key"))
_LIVE_PARTIES = _PARTIES.where(_IS_USER_PARTY, IS_LIVE_PARTY, ~Party.is_forwarded)
_CHANNEL_PARTIES = _PARTIES.where(
    Party.legs.any((Leg.channel_id == bindparam("channel_id")) & _IS_LIVE_LEG)
)
_LIVE_PARTY_COUNT = select(func.count()).where(_IS_USER_PARTY, IS_LIVE_PARTY, ~Party.is_forwarded)
_BUSY_DEVICE_IDS = (
    select(Leg.device_id).join(Party).where(_IS_USER_PARTY, IS_LIVE_PARTY, _IS_LIVE_LEG)
)
_MOBILE_CHANNEL = select(Channel).where(
    Channel.device_id == bindparam("device_id"), IS_LIVE_CHANNEL
)
_ON_CALL_USER_ID = select_busy_user_ids(include_ringing=False).where(_IS_USER_PARTY).limit(1)


def _load_parties(statement: Select[Call, UUID], **parameters: object) -> list[Party]:
    rows = db.session.execute(statement, parameters).unique().all()
    # Reading party.call keeps the call in the session, which refers to rows only weakly.
    parties = {party.id: party for call, _ in rows for party in call.parties if party.call}
    return [parties[party_id] for _, party_id in rows]


def get_user_party(user_id: UUID, party_id: UUID) -> Party:
    parties = _load_parties(_USER_PARTY, user_id=user_id, party_id=party_id)
    if not parties:
        raise NotFoundError("This call has ended.")
    return parties[0]


def find_dialed_party(user_id: UUID, idempotency_key: str) -> Party | None:
    return next(iter(_load_parties(_DIALED_PARTY, user_id=user_id, key=idempotency_key)), None)


def list_live_parties(user_id: UUID) -> list[Party]:
    return _load_parties(_LIVE_PARTIES, user_id=user_id)


def list_channel_parties(channel_id: UUID) -> list[Party]:
    """Return the parties that have a live leg on the channel, which this also loads."""
    return _load_parties(_CHANNEL_PARTIES, channel_id=channel_id)


def count_live_parties(user_id: UUID) -> int:
    return db.session.scalars(_LIVE_PARTY_COUNT, {"user_id": user_id}).one()


def count_forwarded_parties(user_id: UUID) -> int:
    statement = select(func.count()).where(
        Party.user_id == user_id, IS_LIVE_PARTY, Party.is_forwarded
    )
    return db.session.scalars(statement).one()


def count_external_transfers(user_id: UUID) -> int:
    """Count the live calls that the user has left and that now connect only external parties."""
    external_call_ids = (
        select(Party.call_id)
        .where(IS_LIVE_PARTY)
        .group_by(Party.call_id)
        .having(func.count() > 1, func.count(Party.user_id) == 0)
    )
    statement = select(func.count(Party.call_id.distinct())).where(
        Party.user_id == user_id, Party.call_id.in_(external_call_ids)
    )
    return db.session.scalars(statement).one()


def list_busy_device_ids(user_id: UUID) -> set[UUID | None]:
    """Return the user's devices that ring or carry a call."""
    return set(db.session.scalars(_BUSY_DEVICE_IDS, {"user_id": user_id}))


def find_linked_party(party: Party) -> Party | None:
    return db.session.get(Party, party.linked_party_id) if party.linked_party_id else None


def find_mobile_channel(device_id: UUID) -> Channel | None:
    return db.session.scalar(_MOBILE_CHANNEL, {"device_id": device_id})


def is_user_on_call(user_id: UUID) -> bool:
    return db.session.scalar(_ON_CALL_USER_ID, {"user_id": user_id}) is not None
