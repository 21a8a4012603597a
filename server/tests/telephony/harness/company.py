"""A fresh copy of the seeded company, and its users' view of the API."""

from tests.telephony.harness.server import API_URL, create_http_client
from tests.waiting import wait_for_value, wait_until


def parse_response(response):
    assert response.is_success, f"{response.request.url}: {response.status_code} {response.text}"
    return response.json() if response.content else None


class ApiUser:
    """A user who is signed in on one mobile. `http` carries that mobile's token."""

    def __init__(self, name, session):
        self.name = name
        self.session = session
        self.http = create_http_client(API_URL, session["accessToken"])

    def get(self, path):
        return parse_response(self.http.get(path))

    def post(self, path, **body):
        return parse_response(self.http.post(path, json=body))

    def list_calls(self):
        return self.get("/calls")["items"]

    def list_records(self):
        return self.get("/history")["items"]

    def wait_for_call(self, state):
        def find_call():
            return next((call for call in self.list_calls() if call["state"] == state), None)

        return wait_until(find_call, f"a call of {self.name} in state {state}")

    def wait_for_records(self, *expected_directions):
        """Wait until no call is live and the history has these directions, newest first."""
        wait_for_value(self.list_calls, [])
        wait_for_value(
            lambda: tuple(record["direction"] for record in self.list_records()),
            expected_directions,
        )
        return self.list_records()


class Employee(ApiUser):
    """A user of the seeded company."""

    def __init__(self, server, profile):
        account = {"domain": profile["domain"], "userId": profile["userId"]}
        session = parse_response(server.console.post("/sessions", json=account))
        super().__init__(profile["displayName"], session)
        self.id = profile["id"]
        self.extension = profile["extension"]
        self.numbers = {number["label"]: number["e164"] for number in profile["numbers"]}
        self.direct_number = self.numbers["Direct line"]


class Company:
    """Users go by lower-case first name. maya, aisha and ben have desk phones."""

    def __init__(self, server, phones):
        self._server = server
        self._phones = phones
        self._employees = []
        company = parse_response(server.console.post("/companies", json={}))
        self.id = company["id"]
        self.main_number = company["mainNumber"]
        self._profiles = company["users"]

    def sign_in(self, first_name):
        self._employees.append(Employee(self._server, self._profiles[first_name]))
        return self._employees[-1]

    def end_calls(self):
        """End the calls of the signed-in users, which outlive a closed app by 30 s."""
        for employee in self._employees:
            for call in employee.list_calls():
                employee.post(f"/calls/{call['id']}/end")

    def start_desk_phone(self, first_name):
        [credentials] = self._server.query(
            "SELECT sip_username, sip_password FROM devices"
            " WHERE user_id = :user_id AND sip_username LIKE 'desk-%'",
            user_id=self._profiles[first_name]["id"],
        )
        return self._phones.start_desk_phone(*credentials)
