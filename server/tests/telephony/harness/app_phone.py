"""The real app in Chromium, with a tone as its microphone."""

import json
import shutil
import time
from pathlib import Path

import numpy as np

from tests.telephony.harness.audio import SAMPLE_RATE, Listener, write_tone
from tests.telephony.harness.preview import PREVIEW_URL
from tests.telephony.harness.processes import START_TIMEOUT_SEC
from tests.telephony.harness.server import API_URL
from tests.waiting import DEFAULT_TIMEOUT_SEC

CHROMIUM_ARGUMENTS = (
    "--autoplay-policy=no-user-gesture-required",
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
)
PROBE_PATH = Path(__file__).with_name("speaker_probe.js")


class AppPhone(Listener):
    def __init__(self, playwright, directory, session, tone, browser_arguments=()):
        self.tone = tone
        tone_path = directory / f"tone-{tone}.wav"
        write_tone(tone_path, tone, duration_sec=10)
        self._screenshot_path = directory / f"app-{tone}.png"
        self._browser = playwright.chromium.launch(
            executable_path=shutil.which("chromium"),
            args=[
                *CHROMIUM_ARGUMENTS,
                *browser_arguments,
                f"--use-file-for-fake-audio-capture={tone_path}",
            ],
        )
        storage = {"dev.apiUrl": API_URL, "dev.session": json.dumps(session)}
        entries = [{"name": name, "value": value} for name, value in storage.items()]
        self.page = self._browser.new_page(
            base_url=PREVIEW_URL,
            viewport={"width": 390, "height": 844},
            locale="en-US",
            reduced_motion="reduce",
            permissions=["microphone"],
            storage_state={"origins": [{"origin": PREVIEW_URL, "localStorage": entries}]},
        )
        self.page.set_default_timeout(START_TIMEOUT_SEC * 1000)
        self.page.add_init_script(path=PROBE_PATH)
        # The phone can be rung once it has registered its push token.
        with self.page.expect_response(lambda item: "pushToken" in (item.request.post_data or "")):
            self.page.goto("/")
        self.page.set_default_timeout(DEFAULT_TIMEOUT_SEC * 1000)

    def press(self, label):
        self.page.get_by_role("button", name=label, exact=True).click()

    def enter_number(self, number):
        self.press("Dialer")
        self.page.get_by_label("Number or extension").fill(number)

    def dial(self, number):
        self.enter_number(number)
        self.press("Call")

    def wait_for_ring(self):
        self.page.get_by_role("button", name="Answer", exact=True).wait_for()

    def answer(self):
        self.press("Answer")

    def pick_contact(self, name):
        self.page.get_by_role("searchbox").filter(visible=True).fill(name)
        self.page.get_by_role("button", name=name).first.click()

    def capture_samples(self, duration_sec):
        time.sleep(duration_sec)
        text = self.page.evaluate(f"readSpeakerSamples({int(duration_sec * SAMPLE_RATE)})")
        return np.array(text.split(), dtype=float) * 32767

    def close(self):
        self.page.screenshot(path=self._screenshot_path)
        self._browser.close()
