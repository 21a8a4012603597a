"""Lookups of call rows. To change what they return, call them inside `change_calls`."""

from uuid import UUID

from sqlalchemy import ColumnElement, ColumnExpressionArgument, Select, func, literal_column, select
from sqlalchemy.orm import joinedload

from deskline.calls.models import Call, Channel, ChannelStatus, Leg, LegState, Party
from deskline.calls.states import CallState
from deskline.core.database import db
from deskline.core.errors import NotFoundError

# Literals, because a prepared statement cannot use a partial index through a bound parameter.
IS_LIVE_PARTY: ColumnElement[bool] = Party.state != literal_column(f"'{CallState.ENDED}'")
IS_LIVE_CHANNEL: ColumnElement[bool] = Channel.status != literal_column(f"'{ChannelStatus.ENDED}'")


def list_parties(*conditions: ColumnExpressionArgument[bool]) -> list[Party]:
    """Return the matching parties, with their whole calls loaded by the same query."""
    statement = select(Call, Party.id).join(Call.parties).where(*conditions)
    channel_legs = (
        joinedload(Call.parties)
        .joinedload(Party.legs)
        .joinedload(Leg.channel)
        .joinedload(Channel.legs)
    )
    statement = statement.options(channel_legs.lazyload("*")).order_by(Party.started_at)
    rows = db.session.execute(statement).unique().all()
    # Reading party.call keeps the call in the session, which refers to rows only weakly.
    parties = {party.id: party for call, _ in rows for party in call.parties if party.call}
    return [parties[party_id] for _, party_id in rows]


def find_party(*conditions: ColumnExpressionArgument[bool]) -> Party | None:
    return next(iter(list_parties(*conditions)), None)


def get_user_party(user_id: UUID, party_id: UUID) -> Party:
    party = find_party(Party.id == party_id, Party.user_id == user_id, ~Party.is_forwarded)
    if party is None:
        raise NotFoundError("This call has ended.")
    return party


def list_live_parties(user_id: UUID) -> list[Party]:
    return list_parties(Party.user_id == user_id, IS_LIVE_PARTY, ~Party.is_forwarded)


def count_live_parties(user_id: UUID) -> int:
    statement = select(func.count()).where(
        Party.user_id == user_id, IS_LIVE_PARTY, ~Party.is_forwarded
    )
    return db.session.scalars(statement).one()


def count_forwarded_parties(user_id: UUID) -> int:
    statement = select(func.count()).where(
        Party.user_id == user_id, IS_LIVE_PARTY, Party.is_forwarded
    )
    return db.session.scalars(statement).one()


def count_outside_transfers(user_id: UUID) -> int:
    """Count the live calls that the user has left and that now connect only outside numbers."""
    outside_call_ids = (
        select(Party.call_id)
        .where(IS_LIVE_PARTY)
        .group_by(Party.call_id)
        .having(func.count() > 1, func.count(Party.user_id) == 0)
    )
    statement = select(func.count(Party.call_id.distinct())).where(
        Party.user_id == user_id, Party.call_id.in_(outside_call_ids)
    )
    return db.session.scalars(statement).one()


def list_busy_device_ids(user_id: UUID) -> set[UUID | None]:
    """Return the user's devices that ring or carry a call."""
    statement = select(Leg.device_id).join(Party).where(Party.user_id == user_id, IS_LIVE_PARTY)
    return set(db.session.scalars(statement.where(Leg.state != LegState.ENDED)))


def find_linked_party(party: Party) -> Party | None:
    return db.session.get(Party, party.linked_party_id) if party.linked_party_id else None


def find_mobile_channel(device_id: UUID) -> Channel | None:
    return db.session.scalar(select(Channel).where(Channel.device_id == device_id, IS_LIVE_CHANNEL))


def select_busy_user_ids(*, include_ringing: bool) -> Select[UUID | None]:
    """Select the users who are on a call, for use in `IN` and `NOT IN` conditions."""
    statement = select(Party.user_id).where(
        Party.user_id.is_not(None), IS_LIVE_PARTY, ~Party.is_forwarded
    )
    return statement if include_ringing else statement.where(Party.state != CallState.RINGING)


def is_user_on_call(user_id: UUID) -> bool:
    statement = select_busy_user_ids(include_ringing=False).where(Party.user_id == user_id)
    return db.session.scalar(statement.limit(1)) is not None
