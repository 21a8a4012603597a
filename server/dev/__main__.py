"""The dev entry: `python -m dev`."""

from gevent import monkey

# Patching must precede every import that uses sockets or threads.
monkey.patch_all()

from dev.server import run_dev_server  # noqa: E402

run_dev_server()
