from deskline.companies.models import BusinessNumber, DestinationType
from deskline.queues.members import add_member
from deskline.queues.models import Queue
from tests.factories import add_row, create_user, sequence


class QueueDriver:
    """A queue with its own business number and voicemail user."""

    def __init__(self, calls, company, name, extension, **values):
        self.calls = calls
        self.voicemail_user = create_user(company)
        self.row = add_row(
            Queue(
                company=company,
                name=name,
                extension=extension,
                voicemail_user=self.voicemail_user,
                **values,
            )
        )
        self.id = str(self.row.id)
        self.number = f"+1415{3_000_000 + next(sequence)}"
        add_row(
            BusinessNumber(
                company=company,
                e164=self.number,
                label=name,
                destination_type=DestinationType.QUEUE,
                destination_id=self.row.id,
            )
        )

    def sign_in(self, *mobiles):
        for mobile in mobiles:
            add_member(self.row, mobile.user)
            self.set_signed_in(mobile, True)

    def set_signed_in(self, mobile, is_signed_in):
        response = mobile.request(f"/queues/{self.id}/sign-in", "PUT", isSignedIn=is_signed_in)
        assert response.status_code == 200, response.json

    def add_caller(self, *from_number):
        """Return the caller's channel ID."""
        return self.calls.call_from_trunk(self.number, *from_number)

    def get_figures(self, mobile):
        queues = mobile.client.get("/queues").json["items"]
        return next(queue for queue in queues if queue["id"] == self.id)


def get_status(mobile):
    return mobile.client.get("/queues").json["agentStatus"]


def set_status(mobile, state, reason=None):
    response = mobile.request("/queues/agent-status", "PUT", state=state, reason=reason)
    assert response.status_code == 200, response.json


def list_offers(mobile):
    return [call for call in mobile.list_calls() if call["state"] == "ringing"]


def decline_offer(mobile):
    [offer] = list_offers(mobile)
    mobile.act(offer, "decline")
