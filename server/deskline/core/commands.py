"""What the `flask` administration commands share."""

from collections.abc import Iterable, Sequence
from typing import Any

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from deskline.core.transactions import transaction


class CommandError(click.ClickException):
    """A refusal. Its message is for the operator."""


class CommandGroup(AppGroup):
    """Runs each of its commands in one transaction, and reports invalid input as an error."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            with transaction():
                return super().invoke(ctx)
        except ValidationError as error:
            raise CommandError(describe_validation_error(error)) from error


def describe_validation_error(error: ValidationError) -> str:
    return " ".join(_describe_problem(dict(problem)) for problem in error.errors())


def print_table(header: Sequence[str], rows: Iterable[Sequence[str]]) -> None:
    lines = [header, *rows]
    widths = [max(map(len, column)) for column in zip(*lines, strict=True)]
    for line in lines:
        click.echo("  ".join(map(str.ljust, line, widths)).rstrip())


def _describe_problem(problem: dict[str, Any]) -> str:
    name = str(problem["loc"][0]).replace("_", " ")
    if problem["type"] == "missing":
        return f"The {name} is missing."
    reason = problem["msg"].removeprefix("Value error, ").removesuffix(".")
    return f"Invalid {name} {problem['input']!r}: {reason}."
