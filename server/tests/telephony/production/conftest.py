from types import SimpleNamespace

import pytest

from tests.telephony.harness.company import ApiUser
from tests.telephony.harness.deployment import run_deployment
from tests.telephony.production.steps import DOMAIN, accept_invitation, log_in
from tests.waiting import wait_for_value

NUMBER = "+13125550127"
USERS_CSV = f"""user_id,name,email,extension,number
ben,Ben Carver,ben@{DOMAIN},0231,{NUMBER}
"""


@pytest.fixture(scope="package")
def deployment(shared_asterisk, tmp_path_factory):
    shared_asterisk.start()
    with run_deployment(shared_asterisk, tmp_path_factory.mktemp("production")) as deployment:
        yield deployment


@pytest.fixture(scope="package")
def account(deployment):
    """Ben, who has a password, a number for calls and texts, and a desk phone."""
    run_command = deployment.run_command
    run_command(f"flask company create {DOMAIN} --name Birch --region US --time-zone UTC")
    run_command(f"flask user import {DOMAIN} -", stdin=USERS_CSV)
    run_command(f"flask number assign {DOMAIN} {NUMBER} ben --sms")
    output = run_command(f"flask desk-phone add {DOMAIN} ben")
    sip_settings = dict(line.split(": ") for line in output.splitlines())
    accept_invitation(deployment, "ben", f"ben@{DOMAIN}")
    credentials = (sip_settings["Username"], sip_settings["Password"])
    return SimpleNamespace(number=NUMBER, desk_phone_credentials=credentials)


@pytest.fixture
def ben(account, phones):
    """A new sign-in. The next test starts only when his calls are over."""
    ben = ApiUser("ben", log_in("ben"))
    yield ben
    phones.close()
    wait_for_value(ben.list_calls, [])


@pytest.fixture
def customer(phones):
    return phones.start_outside_phone("+12025550142")
