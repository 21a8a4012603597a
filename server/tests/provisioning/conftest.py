import shlex

import pytest

from tests.factories import create_company
from tests.support.api_client import run_isolated


@pytest.fixture
def company(app):
    return create_company(domain="acme.example")


@pytest.fixture
def run_command(app):
    def invoke_command(command_line, stdin=None):
        def invoke_in_context():
            with app.app_context():
                runner = app.test_cli_runner()
                return runner.invoke(
                    args=shlex.split(command_line), input=stdin, catch_exceptions=False
                )

        return run_isolated(invoke_in_context)

    return invoke_command
