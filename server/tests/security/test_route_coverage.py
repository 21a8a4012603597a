"""These fail for a new route until samples.py covers it."""

import re

from tests.security.route_table import PRIVATE_ROUTES, PUBLIC_ROUTES, ROUTES, get_body_fields
from tests.security.samples import BODIES, list_path_resources


def test_every_public_route_exists():
    assert PUBLIC_ROUTES - set(ROUTES) == set()


def test_every_body_has_a_sample():
    assert {route for route in ROUTES if get_body_fields(route)} == set(BODIES)


def test_every_path_parameter_names_a_resource():
    uncovered_routes = [
        route for route in PRIVATE_ROUTES if route.count("{") != len(list_path_resources(route))
    ]

    assert uncovered_routes == []


def test_every_id_in_a_body_names_a_resource():
    uncovered_fields = [
        (route, name)
        for route in PRIVATE_ROUTES
        for name in get_body_fields(route)
        if re.search(r"(^id|Ids?)$", name) and "$" not in str(BODIES[route].get(name))
    ]

    assert uncovered_fields == []
