from deskline.auth.current import get_current_user
from deskline.core.api import create_blueprint
from deskline.notifications import service
from deskline.notifications.schemas import NotificationSettingsRequest, NotificationSettingsSchema

blueprint = create_blueprint("notifications")


@blueprint.get("/notification-settings", responses={200: NotificationSettingsSchema})
def get_notification_settings() -> NotificationSettingsSchema:
    return service.get_notification_settings(get_current_user().id)


@blueprint.patch("/notification-settings", responses={200: NotificationSettingsSchema})
def update_notification_settings(body: NotificationSettingsRequest) -> NotificationSettingsSchema:
    user_id = get_current_user().id
    service.update_notification_settings(user_id, body)
    return service.get_notification_settings(user_id)
