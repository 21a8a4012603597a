"""The rate limiter. Its counters are in Redis, so all API processes share them."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

limiter = Limiter(get_remote_address, key_prefix="deskline")


def init_rate_limits(app: Flask, storage_url: str) -> None:
    app.config.update(RATELIMIT_STORAGE_URI=storage_url, RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True)
    limiter.init_app(app)
