"""The application's routes, as `METHOD /path/{parameter}`, and their OpenAPI descriptions."""

from flask_openapi3.utils import parse_rule

from deskline.app import create_api
from deskline.openapi import build_openapi_document

DOCUMENT = build_openapi_document()
ROUTES = sorted(
    f"{method} {parse_rule(rule.rule)}"
    for rule in create_api().url_map.iter_rules()
    for method in rule.methods - {"HEAD", "OPTIONS"}
)
PUBLIC_ROUTES = {
    # A signature takes the place of the token.
    "GET /internal/media/{signature}/{id}.wav",
    "GET /media/{id}.{extension}",
    "POST /webhooks/sms/messages",
    "POST /webhooks/sms/receipts",
    # Open to anyone.
    "GET /health",
    "GET /ready",
    "GET /sounds/{name}.wav",
    "POST /auth/login",
    "POST /auth/mfa",
    "POST /auth/mfa/resend",
    "POST /auth/password/forgot",
    "POST /auth/password/reset",
    "POST /auth/refresh",
}
PRIVATE_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES]


def get_operation(route):
    method, path = route.split()
    return DOCUMENT["paths"].get(path, {}).get(method.lower(), {})


def get_body_fields(route):
    """Return the JSON Schema of each field of the route's body, by name."""
    for content in get_operation(route).get("requestBody", {}).get("content", {}).values():
        name = content["schema"]["$ref"].rpartition("/")[2]
        return DOCUMENT["components"]["schemas"][name]["properties"]
    return {}


def list_parameter_names(route, location):
    parameters = get_operation(route).get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == location]


def is_upload(route):
    return "file" in get_body_fields(route)
