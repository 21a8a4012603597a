"""Connects queues to call control and to the revocation of devices."""

from deskline.calls.changes import get_change_set
from deskline.calls.hooks import hooks
from deskline.calls.signals import user_calls_changed
from deskline.calls.values import Destination
from deskline.companies.models import BusinessNumber, Company, DestinationType, User
from deskline.core.database import db
from deskline.devices.models import Device
from deskline.devices.queries import list_active_devices
from deskline.devices.signals import device_revoked
from deskline.queues.agents import record_finished_call
from deskline.queues.automation import QUEUE, QueueAutomation, create_queue_destination
from deskline.queues.distribution import list_due_distributions
from deskline.queues.members import sign_out_of_queues
from deskline.queues.models import Agent, Queue
from deskline.queues.queries import find_queue, list_memberships


def find_extension_destination(company: Company, digits: str) -> Destination | None:
    queue = find_queue(company.id, digits)
    return create_queue_destination(queue) if queue else None


def find_number_destination(number: BusinessNumber) -> Destination | None:
    queue = db.session.get(Queue, number.destination_id)
    return create_queue_destination(queue) if queue else None


@user_calls_changed.connect
def handle_finished_calls(user: User) -> None:
    queue_ids = {
        party.queue_id
        for party in get_change_set().ended_parties
        if party.user_id == user.id and party.is_local_user and party.answered_at
    }
    if not queue_ids or not user.company.contact_center_enabled:
        return
    if agent := db.session.get(Agent, user.id):
        needs_wrap_up = any(
            member.is_signed_in and member.queue_id in queue_ids
            for member in list_memberships(user.id)
        )
        record_finished_call(agent, needs_wrap_up=needs_wrap_up)


@device_revoked.connect
def sign_out_unreachable_agent(device: Device) -> None:
    if not list_active_devices([device.user_id]):
        sign_out_of_queues(device.user)


hooks.automations[QUEUE] = QueueAutomation()
hooks.find_extension = find_extension_destination
hooks.number_destinations[DestinationType.QUEUE] = find_number_destination
hooks.pollers.append(list_due_distributions)
