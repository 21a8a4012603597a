from tests.telephony.harness.company import ApiUser, parse_response
from tests.telephony.harness.manual import list_shell_blocks
from tests.telephony.production.steps import DOMAIN, accept_invitation, log_in, post_anonymously


def test_commands_of_the_manual_provision_a_company_that_takes_calls(deployment, customer):
    [commands] = list_shell_blocks("administration.md", "A first company")
    for command in commands:
        deployment.run_command(command)
    ana = accept_invitation(deployment, "ana.ruiz", "ana@acme.example", "acme.example")

    customer.dial("+13125550100")
    customer.wait_for_answer()
    customer.press_keys("#")

    call = ana.wait_for_call("ringing")
    assert (call["remoteNumber"], call["lineLabel"]) == (customer.username, "Main line")


def test_invited_user_sets_a_password_and_signs_in_with_an_emailed_code(deployment, account):
    email = f"zoe@{DOMAIN}"
    deployment.run_command(
        f"flask user add {DOMAIN} zoe --name 'Zoë Hart' --email {email} --extension 240 --mfa"
    )

    accept_invitation(deployment, "zoe", email)

    challenge_id = log_in("zoe")["challengeId"]
    code = deployment.mailbox.take_code(email)
    session = parse_response(post_anonymously("/auth/mfa", challengeId=challenge_id, code=code))
    assert ApiUser("zoe", session).get("/me")["displayName"] == "Zoë Hart"
