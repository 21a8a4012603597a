"""All call state: a call has parties, a party has legs, and a leg uses a channel."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskline.calls.states import CallState
from deskline.calls.values import (
    AudioState,
    AutomatedDestination,
    Destination,
    Line,
    Playback,
    Recording,
    RingPlan,
)
from deskline.companies.models import Company, User
from deskline.core.database import Entity
from deskline.core.json_columns import TypedJson
from deskline.devices.models import Device
from deskline.gateways.telephony import CallerId, HangupCause
from deskline.history.values import EndReason, Timeline

HAS_DEADLINE = text("deadline_at IS NOT NULL")


class CallDirection(StrEnum):
    IN = "in"
    OUT = "out"


class LegState(StrEnum):
    RINGING = "ringing"
    CONNECTED = "connected"
    ENDED = "ended"


class ChannelKind(StrEnum):
    MOBILE = "mobile"
    INBOUND = "inbound"
    OUTBOUND = "outbound"


class ChannelStatus(StrEnum):
    JOINING = "joining"
    REJOINING = "rejoining"
    DIALING = "dialing"
    EARLY_MEDIA = "earlyMedia"
    UP = "up"
    ENDED = "ended"


class Call(Entity):
    """One conversation. Its ID is also the ID of its bridge."""

    __tablename__ = "calls"
    __table_args__ = (
        Index(None, "deadline_at", postgresql_where=HAS_DEADLINE),
        Index("ix_calls_unreleased", "ended_at", postgresql_where=text("NOT is_bridge_released")),
    )

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    ended_at: Mapped[datetime | None] = mapped_column(index=True)
    is_bridge_released: Mapped[bool] = mapped_column(default=False)
    # Dialed once the caller's mobile has joined.
    pending_destination: Mapped[Destination | None] = mapped_column(TypedJson(Destination))
    queue_id: Mapped[UUID | None]
    queue_name: Mapped[str | None]
    # The automation that owns the call, with its audio and its deadline.
    automation: Mapped[AutomatedDestination | None] = mapped_column(TypedJson(AutomatedDestination))
    playback: Mapped[Playback | None] = mapped_column(TypedJson(Playback))
    recording: Mapped[Recording | None] = mapped_column(TypedJson(Recording))
    deadline_at: Mapped[datetime | None]

    company: Mapped[Company] = relationship(lazy="joined", innerjoin=True)
    parties: Mapped[list["Party"]] = relationship(
        back_populates="call", lazy="joined", order_by="Party.started_at"
    )

    @property
    def live_parties(self) -> list["Party"]:
        return [party for party in self.parties if party.state is not CallState.ENDED]

    @property
    def is_conference(self) -> bool:
        return len(self.live_parties) > 2


class Party(Entity):
    """A user or an external number in a call. The API's `Call` is a user's party."""

    __tablename__ = "call_parties"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "deadline_at", postgresql_where=HAS_DEADLINE),
        Index("ix_call_parties_live", "user_id", postgresql_where=text("state <> 'ended'")),
    )

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id", ondelete="CASCADE"), index=True)
    # Identifies the call record; a completed attended transfer changes `call_id`.
    first_call_id: Mapped[UUID]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    number: Mapped[str]
    name: Mapped[str | None]
    state: Mapped[CallState]
    version: Mapped[int]
    direction: Mapped[CallDirection]
    remote_number: Mapped[str]
    remote_name: Mapped[str | None]
    line: Mapped[Line | None] = mapped_column(TypedJson(Line))
    queue_id: Mapped[UUID | None]
    queue_name: Mapped[str | None]
    idempotency_key: Mapped[str | None]
    is_host: Mapped[bool] = mapped_column(default=False)
    # The party's only leg is an external number, so the user's devices ignore the call.
    is_forwarded: Mapped[bool] = mapped_column(default=False)
    # Set while the mobiles ring and the desk phones are still to follow.
    pending_ring_plan: Mapped[RingPlan | None] = mapped_column(TypedJson(RingPlan))
    voicemail: Mapped[AutomatedDestination | None] = mapped_column(TypedJson(AutomatedDestination))
    # Links a transferring party and the same user's party in the consult call, in both directions.
    linked_party_id: Mapped[UUID | None]
    # The end of the ringing, or of an unanswered move.
    deadline_at: Mapped[datetime | None]
    started_at: Mapped[datetime]
    answered_at: Mapped[datetime | None]
    held_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[EndReason | None]
    timeline: Mapped[Timeline] = mapped_column(TypedJson(Timeline))

    call: Mapped[Call] = relationship(back_populates="parties")
    user: Mapped[User | None] = relationship(lazy="joined")
    legs: Mapped[list["Leg"]] = relationship(back_populates="party", lazy="joined")

    @property
    def other_parties(self) -> list["Party"]:
        return [party for party in self.call.live_parties if party is not self]

    @property
    def ringing_legs(self) -> list["Leg"]:
        return [leg for leg in self.legs if leg.state is LegState.RINGING]

    @property
    def connected_leg(self) -> "Leg | None":
        return next((leg for leg in self.legs if leg.state is LegState.CONNECTED), None)

    @property
    def is_held(self) -> bool:
        return self.state in (CallState.HELD, CallState.TRANSFERRING)

    @property
    def is_local_user(self) -> bool:
        return self.user_id is not None and not self.is_forwarded


class Channel(Entity):
    """An audio connection. A mobile has one at most, which all of its legs share."""

    __tablename__ = "call_channels"
    __table_args__ = (
        Index(None, "deadline_at", postgresql_where=HAS_DEADLINE),
        Index("ix_call_channels_live", "device_id", postgresql_where=text("status <> 'ended'")),
        Index("ix_call_channels_changed", "id", postgresql_where=text("version > applied_version")),
    )

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
    kind: Mapped[ChannelKind]
    status: Mapped[ChannelStatus]
    # The engine's ID of the channel; None before a join and after the engine reports its end.
    engine_id: Mapped[str | None] = mapped_column(unique=True)
    join_token: Mapped[str | None]
    dialed_number: Mapped[str | None]
    caller_id: Mapped[CallerId | None] = mapped_column(TypedJson(CallerId))
    hangup_cause: Mapped[HangupCause | None]
    deadline_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None] = mapped_column(index=True)
    # The desired state. Call control increments `version` with every change.
    audio: Mapped[AudioState] = mapped_column(TypedJson(AudioState))
    playback_id: Mapped[str | None]
    pending_dtmf: Mapped[str] = mapped_column(default="")
    version: Mapped[int]
    # The state that the call worker last applied; `applied_audio` is None until it has done so.
    applied_audio: Mapped[AudioState | None] = mapped_column(TypedJson(AudioState))
    applied_version: Mapped[int] = mapped_column(default=0)
    # Set after a failed command or a restart, when `applied_audio` may name the wrong bridge.
    needs_bridge_check: Mapped[bool] = mapped_column(default=False)

    device: Mapped[Device | None] = relationship()
    legs: Mapped[list["Leg"]] = relationship(back_populates="channel")

    @property
    def live_legs(self) -> list["Leg"]:
        return [leg for leg in self.legs if leg.state is not LegState.ENDED]


class Leg(Entity):
    """One device or external number of a party. A ringing mobile has no channel yet."""

    __tablename__ = "call_legs"

    party_id: Mapped[UUID] = mapped_column(
        ForeignKey("call_parties.id", ondelete="CASCADE"), index=True
    )
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id"))
    channel_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("call_channels.id", ondelete="SET NULL"), index=True
    )
    state: Mapped[LegState]

    party: Mapped[Party] = relationship(back_populates="legs")
    device: Mapped[Device | None] = relationship(lazy="joined")
    channel: Mapped[Channel | None] = relationship(back_populates="legs", lazy="joined")

    @property
    def is_move_target(self) -> bool:
        return self.state is LegState.RINGING and self.party.state is not CallState.RINGING
