from contextvars import Context

from flask.testing import FlaskClient

from deskline.auth.tokens import create_tokens
from deskline.core.database import db
from deskline.core.transactions import commit_transaction


def run_isolated(function, *args, **kwargs):
    """Call `function` with no application context, so that it opens its own session."""
    commit_transaction()
    try:
        return Context().run(function, *args, **kwargs)
    finally:
        db.session.expire_all()


class ApiClient(FlaskClient):
    """Runs each request in its own application context and transaction, as in production."""

    def __init__(self, app, device=None):
        super().__init__(app, app.response_class, use_cookies=False)
        self.device = device
        if device:
            self.tokens = create_tokens(device)
            self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.tokens.access_token}"

    def open(self, *args, **kwargs):
        return run_isolated(super().open, *args, **kwargs)
