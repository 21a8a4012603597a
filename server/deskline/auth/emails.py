"""The plain-text emails that carry one-time codes."""

from datetime import timedelta

from deskline.auth.models import CodePurpose, OneTimeCode
from deskline.gateways.mail import Email

MFA_BODY = """Hi {user.display_name},

Your sign-in code is {code}. It expires in {minutes} minutes.

If you aren’t signing in to Deskline right now, someone else knows your password. \
Change it in the app, under More.
"""

PASSWORD_RESET_BODY = """Hi {user.display_name},

Your code is {code}. Enter it in the Deskline app within {minutes} minutes to choose a new password.

If you didn’t ask for this, ignore this email. Your password stays the same.
"""

INVITATION_BODY = """Hi {user.display_name},

{company.name} has set up extension {user.extension} for you on Deskline.

Open the Deskline app, tap “I have an invitation”, and enter:

Company domain: {company.domain}
User ID: {user.username}
Your code is {code}.

The code expires in {days} days. After that, “Forgot password?” sends you a new one.
"""

TEMPLATES = {
    CodePurpose.MFA: ("Your Deskline sign-in code", MFA_BODY),
    CodePurpose.PASSWORD_RESET: ("Reset your Deskline password", PASSWORD_RESET_BODY),
    CodePurpose.INVITATION: ("You’re invited to Deskline", INVITATION_BODY),
}


def build_code_email(record: OneTimeCode, code: str, lifetime: timedelta) -> Email:
    subject, template = TEMPLATES[record.purpose]
    body = template.format(
        user=record.user,
        company=record.user.company,
        code=code,
        minutes=lifetime // timedelta(minutes=1),
        days=lifetime.days,
    )
    return Email(to=record.user.email, subject=subject, body=body)
