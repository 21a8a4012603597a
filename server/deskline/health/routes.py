"""Liveness and readiness probes."""

import logging
from collections.abc import Callable
from typing import Literal

from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from deskline.core.api import allow_anonymous, create_blueprint
from deskline.core.database import db
from deskline.core.dependencies import get_gateways, get_settings
from deskline.core.schemas import Schema
from deskline.gateways.telephony import TelephonyUnavailableError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SEC = 2

blueprint = create_blueprint("health")


class HealthSchema(Schema):
    status: Literal["ok"] = "ok"


class ReadinessSchema(Schema):
    database: bool
    broker: bool
    telephony: bool


@blueprint.get("/health", responses={200: HealthSchema})
@allow_anonymous
def get_health() -> HealthSchema:
    return HealthSchema()


@blueprint.get("/ready", responses={200: ReadinessSchema, 503: ReadinessSchema})
@allow_anonymous
def get_readiness() -> tuple[ReadinessSchema, int]:
    """Telephony is reported but does not fail the probe: all else works without it."""
    readiness = ReadinessSchema(
        database=_is_reachable(lambda: db.session.execute(select(1))),
        broker=_is_reachable(_ping_redis),
        telephony=_is_reachable(lambda: get_gateways().telephony.get_channel("readiness")),
    )
    return readiness, 200 if readiness.database and readiness.broker else 503


def _ping_redis() -> None:
    if redis_url := get_settings().redis_url:
        with Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SEC) as client:
            client.ping()


def _is_reachable(probe: Callable[[], object]) -> bool:
    try:
        probe()
    except (SQLAlchemyError, RedisError, TelephonyUnavailableError) as error:
        logger.warning("Readiness probe failed: %s", error)
        return False
    return True
