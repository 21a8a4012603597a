"""A valid request for each route that takes input. `$name` stands for an ID from accounts.py."""

import json
import re
from io import BytesIO
from string import Template

from tests.security.route_table import is_upload
from tests.support.audio_files import encode_tone
from tests.support.messaging import encode_image

# The resources that a route's path parameters name, by the start of the path.
PATH_RESOURCES = {
    "/calls/{id}/participants/{participant_id}": ("call", "participant"),
    "/calls/{id}": ("call",),
    "/company-audio/hold-music/{id}": ("track",),
    "/contacts/{id}": ("contact",),
    "/devices/{id}": ("device",),
    "/greetings/{id}": ("greeting",),
    "/history/{id}": ("record",),
    "/queues/{id}": ("queue",),
    "/rules/{id}": ("rule",),
    "/threads/{id}/messages/{message_id}": ("thread", "message"),
    "/threads/{id}": ("thread",),
    "/voicemail/{id}": ("voicemail",),
}

ACCOUNT = {"domain": "acme.example", "userId": "ana"}
CHALLENGE = {"challengeId": "00000000-0000-4000-8000-000000000000"}
CONTACT = {"name": "Elena", "numbers": [{"label": "Work", "e164": "+14155550142"}]}
MEETING = {"title": "Review", "startsAt": "2099-01-01T09:00:00Z"}
RULE = {"name": "Away", "action": "voicemail", "greetingId": "$greeting"}
BODIES = {
    "POST /auth/login": ACCOUNT | {"password": "a password"},
    "POST /auth/mfa": CHALLENGE | {"code": "123456"},
    "POST /auth/mfa/resend": CHALLENGE,
    "POST /auth/password/forgot": ACCOUNT,
    "POST /auth/password/reset": ACCOUNT | {"code": "123456", "newPassword": "a new password"},
    "POST /auth/refresh": {"refreshToken": "token"},
    "POST /calls": {"to": "+12025550143", "callerIdUsed": "$number"},
    "POST /calls/{id}/answer": {},
    "POST /calls/{id}/conference": {"to": "+12025550143"},
    "POST /calls/{id}/dtmf": {"digits": "1"},
    "POST /calls/{id}/move": {"to": "desk"},
    "POST /calls/{id}/transfer": {"to": "+12025550143", "mode": "blind"},
    "POST /company-audio/greeting": {"name": "Welcome"},
    "POST /company-audio/hold-music": {"name": "Piano"},
    "PUT /company-audio/hold-music/selection": {"id": "$track"},
    "POST /contacts": CONTACT,
    "PUT /contacts/{id}": CONTACT,
    "PUT /devices/{id}": {"label": "Phone"},
    "POST /greetings": {"name": "Away"},
    "PATCH /greetings/{id}": {"name": "Away"},
    "POST /greetings/{id}/activate": {"ruleId": "$rule"},
    "PATCH /me": {"timeZone": "UTC"},
    "POST /me/password": {"currentPassword": "a password", "newPassword": "a new password"},
    "PATCH /notification-settings": {"chat": False},
    "PUT /presence/status": {"state": "away"},
    "PUT /queues/agent-status": {"state": "notReady", "reason": "Lunch"},
    "POST /queues/agent-status/extend-wrap-up": {"wrapUpEndsAt": "2099-01-01T09:00:00Z"},
    "PUT /queues/{id}/sign-in": {"isSignedIn": True},
    "POST /rules": RULE,
    "PUT /rules/order": {"ruleIds": ["$rule"]},
    "PUT /rules/{id}": RULE,
    "PATCH /rules/{id}": {"enabled": False},
    "POST /threads/chat": {"memberIds": ["$coworker"]},
    "POST /threads/sms": {"fromNumber": "$number", "toNumber": "+12025550143"},
    "POST /threads/{id}/images": {"text": "Look"},
    "POST /threads/{id}/messages": {"meeting": MEETING},
    "POST /threads/{id}/receipts": {"sequence": 1, "isRead": True},
    "PATCH /voicemail/{id}": {"read": True},
}
AUDIO, IMAGE = encode_tone(3), encode_image()


def list_path_resources(route):
    path = route.split()[1]
    return next((names for start, names in PATH_RESOURCES.items() if path.startswith(start)), ())


def list_body_resources(route):
    return Template(json.dumps(BODIES.get(route))).get_identifiers()


def build_body(route, ids):
    return json.loads(Template(json.dumps(BODIES.get(route))).substitute(ids))


def build_path(route, ids):
    path_ids = (ids[name] for name in list_path_resources(route))
    return re.sub(r"{\w+}", lambda _: next(path_ids), route.split()[1])


def send_request(client, route, ids, body=None, **options):
    """Send the route's sample with `ids` in it, or `body` in place of the sample's body."""
    body = body or build_body(route, ids)
    if is_upload(route):
        content = IMAGE if route.endswith("/images") else AUDIO
        options.setdefault("data", body | {"file": (BytesIO(content), "upload")})
    elif body is not None and "data" not in options:
        options["json"] = body
    return client.open(build_path(route, ids), method=route.split()[0], **options)
