"""A `PushGateway` that logs registrations and keeps the latest deliveries for replay."""

import logging
from collections import deque
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from deskline.gateways.push import PushMessage, PushTarget

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PushDelivery:
    target: PushTarget
    message: PushMessage
    id: UUID = field(default_factory=uuid4)


class FakePushGateway:
    def __init__(self) -> None:
        self.registered_targets: list[PushTarget] = []
        self.deliveries: deque[PushDelivery] = deque(maxlen=1000)

    def register_token(self, target: PushTarget) -> None:
        logger.info("Registered %s token of device %s", target.token_type, target.device_id)
        self.registered_targets.append(target)

    def unregister_token(self, target: PushTarget) -> None:
        logger.info("Unregistered %s token of device %s", target.token_type, target.device_id)
        self.registered_targets = [item for item in self.registered_targets if item != target]

    def deliver_push(self, target: PushTarget, message: PushMessage) -> None:
        self.deliveries.append(PushDelivery(target, message))
