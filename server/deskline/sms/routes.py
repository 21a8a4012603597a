"""The webhooks that the relay calls. A signature takes the place of an access token."""

from flask import request

from deskline.core.api import allow_anonymous, create_blueprint
from deskline.core.dependencies import get_gateways
from deskline.core.errors import UnauthorizedError
from deskline.media.uploads import accept_upload
from deskline.sms.inbound import receive_receipt, receive_sms
from deskline.sms.schemas import DeliveryReceipt, InboundSms

blueprint = create_blueprint("sms")


@blueprint.before_request
def verify_signature() -> None:
    gateway = get_gateways().sms
    if gateway is None or not gateway.is_authentic_request(request):
        raise UnauthorizedError("invalid_signature", "The signature is missing, wrong or expired.")


@blueprint.post("/webhooks/sms/messages", doc_ui=False)
@allow_anonymous
@accept_upload
def post_inbound_sms(body: InboundSms) -> None:
    receive_sms(body)


@blueprint.post("/webhooks/sms/receipts", doc_ui=False)
@allow_anonymous
def post_delivery_receipt(body: DeliveryReceipt) -> None:
    receive_receipt(body)
