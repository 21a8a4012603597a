"""Connects the company greeting and the hold music to call control."""

from deskline.calls.hooks import hooks
from deskline.companies.models import DestinationType
from deskline.company_audio.automation import (
    COMPANY_GREETING,
    CompanyGreetingAutomation,
    create_greeting_destination,
)
from deskline.company_audio.queries import get_hold_music_url

hooks.get_hold_music_url = lambda company: get_hold_music_url(company.id)
hooks.number_destinations[DestinationType.COMPANY_GREETING] = create_greeting_destination
hooks.automations[COMPANY_GREETING] = CompanyGreetingAutomation()
