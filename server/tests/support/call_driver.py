"""Drives calls in tests: the apps over REST, the other phones through the fake gateway."""

from datetime import timedelta

from deskline.calls.worker import CallWorker
from deskline.devices.service import create_desk_phone, create_mobile_device
from tests.factories import create_number, create_user
from tests.support.api_client import ApiClient, run_isolated

CALLER_NUMBER = "+12025550142"


class CallDriver:
    """Every method lets the call worker finish before it returns."""

    def __init__(self, app, gateway, clock):
        self.app = app
        self.gateway = gateway
        self.remote = gateway.remote
        self.clock = clock
        self.worker = CallWorker(app)
        self.run_worker()

    def run_worker(self):
        run_isolated(self._process_pending_work)

    def restart_worker(self):
        """Replace the worker, losing the events that it has not processed."""
        self.remote.drop_events()
        self.worker = CallWorker(self.app)
        self.run_worker()

    def audit_engine(self):
        run_isolated(self.worker.audit_engine)
        self.run_worker()

    def advance_time(self, seconds):
        self.clock.advance_time(timedelta(seconds=seconds))
        self.run_worker()

    def create_mobile(self, user, device=None):
        return Mobile(self, user, device)

    def create_desk_phone(self, user):
        device = create_desk_phone(user, "Desk phone")
        self.run_worker()
        return device

    def create_employee(self, company, extension, name):
        """Return the mobile of a new user, whose direct line is `mobile.number`."""
        user = create_user(company, extension=extension, display_name=name)
        number = create_number(user, is_primary=True)
        mobile = self.create_mobile(user)
        mobile.number = number.e164
        return mobile

    def call_from_trunk(self, to_number, from_number=CALLER_NUMBER):
        """Return the caller's channel ID."""
        return self.act(self.remote.call_from_trunk, from_number, to_number)

    def call_from_desk(self, device, text):
        return self.act(self.remote.call_from_endpoint, device.sip_username, text)

    def answer(self, channel_id):
        self.act(self.remote.answer, channel_id)
        return channel_id

    def hang_up(self, channel_id, *cause):
        self.act(self.remote.hang_up, channel_id, *cause)

    def finish_playbacks(self):
        self.act(self.remote.finish_playbacks)

    def act(self, remote_action, *args, **kwargs):
        """Run a method of `remote`, then the worker."""
        result = remote_action(*args, **kwargs)
        self.run_worker()
        return result

    def find_channel_id(self, number_or_device):
        """Return the newest live channel to an external number or of a device, or None."""
        key = getattr(number_or_device, "sip_username", number_or_device)
        channels = reversed(self.remote.list_channels())
        return next(
            (item.id for item in channels if key in (item.endpoint_id, item.dialed_number)), None
        )

    def get_audible_ids(self, channel_id):
        return self.remote.get_audible_channel_ids(channel_id)

    def get_sound(self, channel_id):
        """Return the name of the audio file that the channel hears, or None."""
        url = self.remote.get_audible_url(channel_id)
        return url and url.rsplit("/", 1)[1].removesuffix(".wav")

    def is_engine_idle(self):
        return not self.gateway.list_channels() and not self.gateway.list_bridges()

    def _process_pending_work(self):
        self._process_events()
        self.worker.process_deadlines()
        self._process_events()

    def _process_events(self):
        while event := self.gateway.receive_event(0):
            self.worker.process_event(event)
            self.worker.process_changes()


class Mobile:
    """A signed-in app. Like the real one, it joins whenever a response has a new token."""

    def __init__(self, driver, user, device=None):
        self.driver = driver
        self.user = user
        self.device = device or create_mobile_device(user)
        self.client = ApiClient(driver.app, self.device)
        self.join_token = None
        self.channel_id = None
        driver.run_worker()

    def request(self, path, method="POST", **body):
        """Return the response, whatever its status."""
        response = self.client.open(path, method=method, json=body)
        join = response.json.get("join")
        if join and join["token"] != self.join_token:
            self.join(join["token"])
        self.driver.run_worker()
        return response

    def join(self, token):
        self.join_token = token
        self.channel_id = self.driver.remote.call_from_endpoint(self.device.sip_username, token)

    def dial(self, to, **body):
        response = self.request("/calls", to=to, **body)
        assert response.status_code == 201, response.json
        return self.get_call(response.json)

    def act(self, call, action, **body):
        response = self.request(f"/calls/{call['id']}/{action}", **body)
        assert response.status_code == 200, response.json
        return self.get_call(call)

    def answer(self, **body):
        [call] = [call for call in self.list_calls() if call["state"] == "ringing"]
        return self.act(call, "answer", **body)

    def get_call(self, call):
        return self.client.get(f"/calls/{call['id']}").json

    def list_calls(self):
        return self.client.get("/calls").json["items"]

    def list_records(self):
        return self.client.get("/history").json["items"]

    def list_timeline_titles(self):
        """Return the timeline of the newest call record."""
        record = self.client.get(f"/history/{self.list_records()[0]['id']}").json
        return [entry["title"] for entry in record["timeline"]]
