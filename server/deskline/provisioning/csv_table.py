"""Reads the user table of a CSV file, as spreadsheets save it."""

import csv
import io
import re
from dataclasses import dataclass

from deskline.core.commands import CommandError

DELIMITERS = ",;\t|"
REQUIRED_COLUMNS = ("user_id", "name", "email", "extension")
COLUMN_ALIASES = {
    "user_id": ("userid", "username", "login"),
    "name": ("name", "displayname", "fullname"),
    "email": ("email", "emailaddress"),
    "extension": ("extension", "ext"),
    "role": ("role",),
    "mfa": ("mfa", "mfaenabled"),
    "time_zone": ("timezone",),
    "number": ("number", "businessnumber", "directnumber", "directline"),
}
COLUMN_BY_ALIAS = {alias: column for column, aliases in COLUMN_ALIASES.items() for alias in aliases}


@dataclass(frozen=True)
class Row:
    # As a spreadsheet numbers it.
    number: int
    # The non-empty cells of the known columns.
    values: dict[str, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_columns: list[str]


def read_table(text: str) -> Table:
    records, header_index = _locate_header(text)
    header = records[header_index]
    columns = [_identify_column(cell) for cell in header]
    _check_columns(columns, header_index + 1)
    rows = [
        Row(
            number=index + 1,
            values={
                name: cell for name, cell in zip(columns, record, strict=False) if name and cell
            },
            has_extra_cells=any(record[len(columns) :]),
        )
        for index, record in enumerate(records)
        if index > header_index and any(record) and record != header
    ]
    ignored_columns = [
        cell for cell, name in zip(header, columns, strict=True) if cell and not name
    ]
    return Table(rows, ignored_columns)


def _locate_header(text: str) -> tuple[list[list[str]], int]:
    """Return the records and the header's index, for the delimiter that finds the most columns."""
    candidates = [
        (records, index)
        for records in (_split_records(text, delimiter) for delimiter in DELIMITERS)
        for index in range(len(records))
    ]
    if not candidates:
        raise CommandError("The file is empty.")
    return max(candidates, key=lambda candidate: _count_columns(candidate[0][candidate[1]]))


def _split_records(text: str, delimiter: str) -> list[list[str]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        return [[cell.strip() for cell in record] for record in reader]
    except csv.Error as error:
        raise CommandError(f"Line {reader.line_num} is not valid CSV: {error}.") from error


def _identify_column(cell: str) -> str | None:
    return COLUMN_BY_ALIAS.get(re.sub(r"[\W_]", "", cell.casefold()))


def _count_columns(record: list[str]) -> int:
    return len({_identify_column(cell) for cell in record} - {None})


def _check_columns(columns: list[str | None], row_number: int) -> None:
    if not any(columns):
        raise CommandError(f"No header row found. It must name {', '.join(REQUIRED_COLUMNS)}.")
    if missing_columns := [name for name in REQUIRED_COLUMNS if name not in columns]:
        raise CommandError(f"Row {row_number}: The header lacks {', '.join(missing_columns)}.")
    for name in COLUMN_ALIASES:
        if columns.count(name) > 1:
            raise CommandError(f"Row {row_number}: The header has more than one {name} column.")
