"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

import gc

from gunicorn.workers.base import Worker

wsgi_app = "wsgi:app"
bind = "127.0.0.1:8000"
# Each worker listens itself, so that the kernel spreads the sockets evenly among them.
reuse_port = True
# The application must load after gevent's patching, so preload_app stays off.
worker_class = "gevent"
worker_connections = 10_000
# Must exceed the proxy's idle timeout. It is short because shutdown waits for idle connections.
keepalive = 4
graceful_timeout = 20
# It needs a writable home directory, which the image's user lacks.
control_socket_disable = True


def post_worker_init(worker: Worker) -> None:
    # Imported here, because the master process must not load the application before patching.
    import gevent

    from deskline.production.shutdown import close_sockets_on_shutdown

    close_sockets_on_shutdown(lambda: worker.alive)
    # It is only for debugging, and keeps a stack trace for each of a socket's four greenlets.
    gevent.config.track_greenlet_tree = False
    # A full collection pauses every socket, so make it rare and skip the application's objects.
    gc.freeze()
    gc.set_threshold(20_000)
