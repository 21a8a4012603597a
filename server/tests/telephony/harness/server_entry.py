"""The dev application as two processes: `python -m <this module> api | call-worker`."""

from gevent import monkey

# Patching must precede every import that uses sockets or threads.
monkey.patch_all()

import logging  # noqa: E402
import sys  # noqa: E402

import gevent  # noqa: E402

from deskline.calls.worker import CallWorker  # noqa: E402
from dev.server import bind_server, create_dev_app  # noqa: E402
from dev.settings import DevSettings  # noqa: E402

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
settings = DevSettings()
app = create_dev_app(settings)

if sys.argv[1] == "call-worker":
    CallWorker(app).run()
else:
    # Jobs run here, so that the dev console can read what the fake gateways record.
    gevent.spawn(app.extensions["celery"].WorkController(pool_cls="gevent", concurrency=8).start)
    server = bind_server(settings)
    server.application = app
    server.serve_forever()
