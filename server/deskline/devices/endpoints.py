"""Keeps the telephony engine's SIP endpoints in step with the device rows."""

import logging
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from deskline.companies.queries import list_caller_ids
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.transactions import run_after_commit
from deskline.devices.models import Device, DeviceType
from deskline.gateways.telephony import EndpointKind, SipEndpoint, TelephonyUnavailableError

logger = logging.getLogger(__name__)


def schedule_endpoint_sync(device: Device) -> None:
    """Sync directly after the commit, because the device may call at once; else retry in a job."""

    def sync_or_enqueue() -> None:
        try:
            sync_endpoint(device)
        except TelephonyUnavailableError:
            logger.warning("Telephony engine unavailable; deferring sync of device %s", device.id)
            retry_endpoint_sync.delay(str(device.id))

    run_after_commit(sync_or_enqueue)


@shared_task(autoretry_for=(TelephonyUnavailableError,), retry_backoff=True, max_retries=20)
def retry_endpoint_sync(device_id: str) -> None:
    sync_endpoint(db.session.get_one(Device, UUID(device_id)))


def sync_all_endpoints() -> int:
    """Provision every unrevoked device, for an engine that lost its data. Return their count."""
    devices = db.session.scalars(select(Device).where(Device.revoked_at.is_(None))).all()
    for device in devices:
        sync_endpoint(device)
    return len(devices)


def sync_endpoint(device: Device) -> None:
    telephony = get_gateways().telephony
    if device.revoked_at:
        telephony.remove_endpoint(device.sip_username)
        return
    caller_ids = list_caller_ids(device.user) if device.type is DeviceType.DESK else []
    telephony.provision_endpoint(
        SipEndpoint(
            id=device.sip_username,
            kind=EndpointKind(device.type),
            password=device.sip_password,
            emergency_caller_id=next(iter(caller_ids), None),
        )
    )


def is_desk_phone_registered(device: Device) -> bool:
    try:
        return get_gateways().telephony.is_endpoint_registered(device.sip_username)
    except TelephonyUnavailableError:
        return False
