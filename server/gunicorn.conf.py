"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

wsgi_app = "wsgi:app"
bind = "127.0.0.1:8000"
# The application must load after gevent's patching, so preload_app stays off.
worker_class = "gevent"
worker_connections = 10_000
# Longer than the proxy keeps an idle connection, so that it never reuses a closed one.
keepalive = 130
graceful_timeout = 20
