"""Schemathesis generates valid and invalid requests for every operation in the OpenAPI document."""

import os

import pytest
import schemathesis
from hypothesis import Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.security.route_table import DOCUMENT, list_parameter_names
from tests.security.samples import list_path_resources
from tests.support.api_client import run_isolated

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def check_operation(operation, mode, account):
    route = operation.label
    # Generated IDs would all end in 404, before the code that reads the rest of the request.
    path_ids = [account.ids[name] for name in list_path_resources(route)]
    path_parameters = dict(zip(list_parameter_names(route, "path"), path_ids, strict=True))
    headers = {"Authorization": f"Bearer {account.client.tokens.access_token}"}

    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate])
    @given(operation.as_strategy(generation_mode=mode))
    def check_case(case):
        case.path_parameters = path_parameters
        case.validate_response(run_isolated(case.call, headers=headers), checks=CHECKS)

    check_case()


@pytest.mark.parametrize("mode", GenerationMode)
def test_no_request_gives_a_server_error_or_an_undocumented_response(app, owner, freeze_data, mode):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.app = app
    schema.config.generation.update(with_security_parameters=False)
    freeze_data()

    for result in schema.get_all_operations():
        operation = result.ok()
        has_input = operation.body or operation.query
        if mode is GenerationMode.POSITIVE or has_input:
            check_operation(operation, mode, owner)
