from deskline.gateways.webhooks import has_valid_signature
from tests.telephony.harness.company import ApiUser, parse_response
from tests.telephony.harness.server import API_URL, create_http_client
from tests.waiting import wait_until

DOMAIN = "birch.example"
PASSWORD = "correct horse battery"


def post_anonymously(path, **body):
    with create_http_client(API_URL) as client:
        return client.post(path, json=body)


def accept_invitation(deployment, user_id, email, domain=DOMAIN):
    code = deployment.mailbox.take_code(email)
    response = post_anonymously(
        "/auth/password/reset", domain=domain, userId=user_id, code=code, newPassword=PASSWORD
    )
    return ApiUser(user_id, parse_response(response))


def log_in(user_id):
    response = post_anonymously("/auth/login", domain=DOMAIN, userId=user_id, password=PASSWORD)
    return parse_response(response)


def wait_for_webhook(deployment, relay_name, is_expected):
    """Return the payload of the first matching request, which must have a valid signature."""

    def find_request():
        requests = (item for item in deployment.relay.requests if item.path == f"/{relay_name}")
        return next((item for item in requests if is_expected(item.json)), None)

    request = wait_until(find_request, f"a request to the {relay_name} relay")
    secret = deployment.environment[f"{relay_name.upper()}_WEBHOOK_SECRET"]
    assert has_valid_signature(secret, request)
    return request.json
