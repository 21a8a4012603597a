"""The dev console, which simulates the external systems.

A module here may define `blueprint` (routes under /dev) and `PANELS` (cards on the page).
"""
