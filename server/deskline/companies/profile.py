"""The signed-in user's view of their own account."""

from deskline.companies.emergency import list_emergency_numbers
from deskline.companies.models import Company, NumberAssignment, User
from deskline.companies.queries import list_caller_ids, list_number_assignments
from deskline.companies.schemas import BusinessNumberSchema, CompanySchema, UserSchema
from deskline.devices.queries import list_desk_phones


def serialize_user(user: User) -> UserSchema:
    caller_ids = list_caller_ids(user)
    return UserSchema(
        id=user.id,
        domain=user.company.domain,
        user_id=user.username,
        extension=user.extension,
        display_name=user.display_name,
        email=user.email,
        role=user.role,
        time_zone=user.time_zone,
        mfa_enabled=user.mfa_enabled,
        business_numbers=caller_ids,
        primary_caller_id=next(iter(caller_ids), None),
        numbers=[_serialize_number(assignment) for assignment in list_number_assignments(user)],
        contact_center_enabled=user.company.contact_center_enabled,
        has_desk_phone=bool(list_desk_phones(user)),
        company=_serialize_company(user.company),
    )


def _serialize_number(assignment: NumberAssignment) -> BusinessNumberSchema:
    return BusinessNumberSchema(
        e164=assignment.number.e164,
        label=assignment.number.label,
        allows_voice=assignment.allows_voice,
        allows_sms=assignment.allows_sms,
        is_primary=assignment.is_primary,
    )


def _serialize_company(company: Company) -> CompanySchema:
    return CompanySchema(
        name=company.name,
        region=company.region,
        time_zone=company.time_zone,
        emergency_numbers=list(list_emergency_numbers(company.region)),
    )
