"""The dev console, which plays the outside world.

A module here may define `blueprint` (routes under /dev) and `PANELS` (cards on the page).
"""
