from deskline.auth.current import get_current_user
from deskline.companies.profile import serialize_user
from deskline.companies.schemas import UpdateProfileRequest, UserSchema
from deskline.companies.time_zones import TimeZoneList, list_city_time_zones
from deskline.core.api import create_blueprint

blueprint = create_blueprint("profile")


@blueprint.get("/me", responses={200: UserSchema})
def get_profile() -> UserSchema:
    return serialize_user(get_current_user())


@blueprint.patch("/me", responses={200: UserSchema})
def update_profile(body: UpdateProfileRequest) -> UserSchema:
    user = get_current_user()
    user.time_zone = body.time_zone
    return serialize_user(user)


@blueprint.get("/time-zones", responses={200: TimeZoneList})
def list_time_zones() -> TimeZoneList:
    return list_city_time_zones()
