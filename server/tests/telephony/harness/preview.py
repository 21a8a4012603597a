"""Exports the app's browser preview and serves it."""

import os
import subprocess
import threading
from contextlib import contextmanager
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path

ROOT_DIRECTORY = Path(__file__).parents[4]
OUTPUT_DIRECTORY = ROOT_DIRECTORY / "dev" / "dist"
PREVIEW_PORT = 8081
PREVIEW_URL = f"http://127.0.0.1:{PREVIEW_PORT}"
EXPO_ENVIRONMENT = {"EXPO_OFFLINE": "1", "EXPO_NO_TELEMETRY": "1", "EXPO_UNSTABLE_HEADLESS": "1"}


class SinglePageHandler(SimpleHTTPRequestHandler):
    def __init__(self, *arguments):
        super().__init__(*arguments, directory=OUTPUT_DIRECTORY)

    def translate_path(self, path):
        file_path = Path(super().translate_path(path))
        return str(file_path if file_path.is_file() else OUTPUT_DIRECTORY / "index.html")

    def log_message(self, *_arguments):
        """Keep requests out of the test output."""


def export_preview():
    """With SKIP_EXPORT set, keep the previous export, as the end-to-end tests do."""
    if os.environ.get("SKIP_EXPORT"):
        return
    command = ["npx", "expo", "export", "--platform", "web", "--no-minify"]
    subprocess.run(
        [*command, "--output-dir", OUTPUT_DIRECTORY, "dev"],
        cwd=ROOT_DIRECTORY,
        env={**os.environ, **EXPO_ENVIRONMENT},
        stdout=subprocess.DEVNULL,
        check=True,
    )


@contextmanager
def serve_preview():
    export_preview()
    with ThreadingHTTPServer(("127.0.0.1", PREVIEW_PORT), SinglePageHandler) as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield
        server.shutdown()
