"""Creates users from the rows of a CSV file."""

import re

from pydantic import ValidationError

from deskline.companies.models import Company, User
from deskline.core.commands import CommandError, describe_validation_error
from deskline.provisioning.csv_table import Row
from deskline.provisioning.inputs import NewUser
from deskline.provisioning.numbers import assign_number, create_number
from deskline.provisioning.users import create_user

DIRECT_LINE_LABEL = "Direct line"
# Spreadsheets mark digits as text with '007 or ="007".
TEXT_MARKER = re.compile(r"""^'|^="|"$""")
ZERO_FRACTION = re.compile(r"([0-9]+)[.,]00?")
# 201.000 is left alone, because it may be 201 or 201000.
GROUPED_DIGITS = re.compile(r"[1-9][0-9]{0,2}(?![.,]000$)([\s'’.,][0-9]{3})+")
SCIENTIFIC_NOTATION = re.compile(r"[0-9.,]+e\+?[0-9]+", re.IGNORECASE)


def import_users(company: Company, rows: list[Row]) -> list[User]:
    """Create a user per row, or raise one error that lists the problems of all rows."""
    if not rows:
        raise CommandError("The file has no users below its header.")
    users, problems = [], []
    for row in rows:
        try:
            users.append(_import_row(company, row))
        except ValidationError as error:
            problems.append(f"Row {row.number}: {describe_validation_error(error)}")
        except CommandError as error:
            problems.append(f"Row {row.number}: {error.message}")
    if problems:
        raise CommandError("\n".join(["No user was imported.", *problems]))
    return users


def remove_number_format(cell: str) -> str:
    """Undo a spreadsheet's formatting of an extension or phone number. Leading zeros stay."""
    text = TEXT_MARKER.sub("", cell)
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CommandError(f"{cell!r} is in scientific notation. Format its column as text.")
    if match := ZERO_FRACTION.fullmatch(text):
        return match[1]
    return re.sub(r"[^0-9]", "", text) if GROUPED_DIGITS.fullmatch(text) else text


def _import_row(company: Company, row: Row) -> User:
    if row.has_extra_cells:
        raise CommandError("It has more cells than the header. Quote any value with a delimiter.")
    values = {
        name: remove_number_format(cell) if name in ("extension", "number") else cell
        for name, cell in row.values.items()
    }
    user = create_user(company, NewUser.model_validate(values))
    if "number" in values:
        number = create_number(company, values["number"], DIRECT_LINE_LABEL, user.extension)
        assign_number(user, number)
    return user
