"""The authenticated caller of the current request."""

from flask import g

from deskline.companies.models import User
from deskline.devices.models import Device


def get_current_device() -> Device:
    device: Device = g.current_device
    return device


def get_current_user() -> User:
    return get_current_device().user
