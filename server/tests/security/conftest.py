import pytest

from deskline.core import transactions
from deskline.core.database import db
from deskline.core.rate_limits import limiter
from tests.security.accounts import create_account


@pytest.fixture
def owner(calls, company):
    return create_account(calls, company)


@pytest.fixture
def freeze_data(monkeypatch):
    """Return a function after which requests write and roll back, so all see the same data."""

    def flush_and_roll_back():
        db.session.flush()
        transactions.rollback_transaction()

    def replace_commit():
        monkeypatch.setattr(transactions, "commit_transaction", flush_and_roll_back)
        monkeypatch.setattr(limiter, "enabled", False)

    return replace_commit
