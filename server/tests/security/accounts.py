"""A user who owns one resource of every kind."""

from types import SimpleNamespace

from deskline.companies.models import Role
from tests.factories import create_number, create_user
from tests.queues.factories import QueueDriver
from tests.rules.factories import create_rule
from tests.security.samples import AUDIO, CONTACT
from tests.support.messaging import open_chat, send_image
from tests.support.uploads import upload_file, upload_greeting
from tests.voicemail.factories import create_voicemail

# Everyone in the company may use these.
COMPANY_RESOURCES = {"coworker", "queue", "track"}


def create_account(calls, company):
    """The user is an administrator, so that no refusal is due to the role."""
    user, coworker = create_user(company, role=Role.ADMIN), create_user(company)
    number = create_number(user, is_primary=True, allows_sms=True)
    mobile = calls.create_mobile(user)
    client = mobile.client
    calls.hang_up(calls.call_from_trunk(number.e164))
    call = start_conference(calls, mobile, number)
    thread = open_chat(client, coworker)
    tracks = upload_file(client, "/company-audio/hold-music", AUDIO).json["holdMusic"]
    company.contact_center_enabled = True
    queue = QueueDriver(calls, company, "Support", f"5{user.extension}")
    queue.sign_in(mobile)
    ids = {
        "call": call["id"],
        "contact": client.post("/contacts", json=CONTACT).json["id"],
        "coworker": str(coworker.id),
        "device": str(mobile.device.id),
        "greeting": upload_greeting(client)["id"],
        "message": send_image(client, thread).json["id"],
        "number": number.e164,
        "participant": next(item["id"] for item in call["participants"] if not item["isSelf"]),
        "queue": queue.id,
        "record": mobile.list_records()[0]["id"],
        "rule": create_rule(client)["id"],
        "thread": thread["id"],
        "track": next(track["id"] for track in tracks if track["selected"]),
        "voicemail": str(create_voicemail(user).id),
    }
    return SimpleNamespace(client=client, mobile=mobile, ids=ids)


def start_conference(calls, mobile, number):
    calls.call_from_trunk(number.e164)
    call = mobile.act(mobile.answer(), "conference", to="+12025550144")
    calls.answer(calls.find_channel_id("+12025550144"))
    return mobile.get_call(call)
