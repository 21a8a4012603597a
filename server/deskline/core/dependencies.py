"""What an entry point hands to the application."""

from dataclasses import dataclass

from flask import current_app

from deskline.settings import Settings


@dataclass(frozen=True)
class Gateways:
    """The application's interfaces to external systems."""


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
