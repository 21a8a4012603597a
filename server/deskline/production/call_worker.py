"""The entry of the call worker: `python -m deskline.production.call_worker`."""

import signal

from deskline.app import create_worker_app
from deskline.calls.worker import CallWorker
from deskline.production.app import create_production_app

if __name__ == "__main__":
    worker = CallWorker(create_production_app(create_worker_app))
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: worker.stop())
    worker.run()
