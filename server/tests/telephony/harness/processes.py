import contextlib
import os
import signal
import subprocess

from tests.waiting import wait_until

START_TIMEOUT_SEC = 90


class ManagedProcess:
    """A child process that logs to a file and can be killed and started again."""

    def __init__(self, command, log_path, is_ready, *, environment=None, directory=None):
        self.log_path = log_path
        self._command = [str(argument) for argument in command]
        self._is_ready = is_ready
        self._environment = {**os.environ, **(environment or {})}
        self._directory = directory
        self._process = None

    @property
    def pid(self):
        return self._process.pid

    @property
    def is_running(self):
        return self._process is not None and self._process.poll() is None

    def start(self):
        """Start the process unless it is running, and wait until it is ready."""
        start_processes(self)

    def spawn(self):
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                env=self._environment,
                cwd=self._directory,
                start_new_session=True,
            )

    def wait_until_ready(self):
        description = f"{self.log_path.stem} to start"
        wait_until(self._check_ready, description, START_TIMEOUT_SEC, interval_sec=0.1)

    def kill(self):
        """Send SIGKILL to the process and its children, as a crash would end them."""
        if self._process is not None:
            with contextlib.suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
            self._process = None

    def read_log(self):
        return self.log_path.read_text(errors="replace")

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.kill()

    def _check_ready(self):
        if not self.is_running:
            raise RuntimeError(f"{self._command} exited:\n{self.read_log()[-3000:]}")
        return self._is_ready()


def start_processes(*processes):
    """Start those of `processes` that are not running, in parallel, and wait for them."""
    stopped_processes = [process for process in processes if not process.is_running]
    for process in stopped_processes:
        process.spawn()
    for process in stopped_processes:
        process.wait_until_ready()
