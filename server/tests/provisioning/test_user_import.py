import csv
import io
import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from deskline.companies.models import User
from deskline.companies.queries import list_caller_ids
from deskline.core.commands import CommandError
from deskline.core.database import db
from deskline.provisioning.csv_table import read_table
from deskline.provisioning.user_import import remove_number_format

HEADER = "user_id,name,email,extension,number\n"
JOSE_ROW = "jose,José Álvarez,jose@acme.example,007,+14155550129\n"
BEN_ROW = "ben,Ben Carver,ben@acme.example,1231,\n"
CLEAN_FILE = HEADER + JOSE_ROW + BEN_ROW
EXPECTED_USERS = [
    ("jose", "José Álvarez", "007", ["+14155550129"]),
    ("ben", "Ben Carver", "1231", []),
]
SAVED_FILES = {
    "clean": CLEAN_FILE,
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "byte order mark and CRLF": "\ufeff" + CLEAN_FILE.replace("\n", "\r\n"),
    "decomposed accents": unicodedata.normalize("NFD", CLEAN_FILE),
    "header wording": "User ID,Full Name,E-Mail,EXT.,Direct line\n" + JOSE_ROW + BEN_ROW,
    "title and blank rows": "Staff; 2027,,,,\n\n" + HEADER + ",,,,\n" + JOSE_ROW + "\n" + BEN_ROW,
    "spaces": CLEAN_FILE.replace(",", " , ").replace("Ben C", "Ben\u00a0 C"),
    "formatted numbers": CLEAN_FILE.replace("+14155550129", "(415) 555-0129")
    .replace("1231", '"1,231"')
    .replace("007", "'007"),
}


@pytest.fixture
def import_file(run_command, company):
    def run_import(content, options=""):
        content_bytes = content if isinstance(content, bytes) else content.encode()
        return run_command(f"user import acme.example - {options}", content_bytes)

    return run_import


def list_users():
    users = db.session.scalars(select(User).order_by(User.extension))
    return [
        (item.username, item.display_name, item.extension, list_caller_ids(item)) for item in users
    ]


@pytest.mark.parametrize("name", SAVED_FILES)
def test_saved_file_reads_like_a_clean_one(import_file, name):
    import_file(SAVED_FILES[name])

    assert list_users() == EXPECTED_USERS


def test_import_invites_each_user(import_file, gateways):
    import_file(CLEAN_FILE)

    assert [email.to for email in gateways.mail.messages] == [
        "jose@acme.example",
        "ben@acme.example",
    ]


def test_dry_run_changes_nothing(import_file, gateways):
    result = import_file(CLEAN_FILE, "--dry-run")

    assert (result.exit_code, list_users(), list(gateways.mail.messages)) == (0, [], [])
    assert "José Álvarez" in result.output


def test_errors_are_listed_by_row_and_nothing_is_imported(import_file, gateways):
    invalid_rows = (
        "\nana,Ana,ana@acme.example,007,\nli,Li,,300,\nmo,Okafor, Maya,m@acme.example,301,x\n"
    )

    result = import_file(CLEAN_FILE + invalid_rows)

    assert result.output.splitlines()[1:] == [
        "Row 5: Extension 007 belongs to José Álvarez.",
        "Row 6: The email is missing.",
        "Row 7: It has more cells than the header. Quote any value with a delimiter.",
    ]
    assert (result.exit_code, list_users(), list(gateways.mail.messages)) == (1, [], [])


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "The file is empty."),
        (HEADER, "no users below its header"),
        (JOSE_ROW, "No header row found."),
        ("name,email\n", "Row 1: The header lacks user_id, extension."),
        ("ext," + HEADER, "more than one extension column"),
        (
            CLEAN_FILE.replace("+14155550129", "1.41556E+10"),
            "Row 2: '1.41556E+10' is in scientific",
        ),
        (CLEAN_FILE.encode("cp1252"), "pass --encoding"),
    ],
)
def test_unreadable_file_names_the_cause(import_file, content, expected_message):
    assert expected_message in import_file(content).output


def test_other_encoding_can_be_named(import_file):
    import_file(CLEAN_FILE.encode("utf-16"), "--encoding utf-16")

    assert list_users() == EXPECTED_USERS


def test_unknown_columns_are_reported(import_file):
    assert "Ignored columns: Mobile" in import_file(CLEAN_FILE.replace("number", "Mobile")).output


@pytest.mark.parametrize(
    ("cell", "expected_text"),
    [
        ('="007"', "007"),
        ("201.0", "201"),
        ("1 201", "1201"),
        ("4,155,550,000", "4155550000"),
        ("201.000", "201.000"),
    ],
)
def test_number_format_is_removed_unless_ambiguous(cell, expected_text):
    assert remove_number_format(cell) == expected_text


@given(
    names=st.lists(st.text('aé ,;|"\n', min_size=1).filter(str.strip), max_size=5),
    delimiter=st.sampled_from(",;\t"),
)
def test_written_cells_are_read_back(names, delimiter):
    output = io.StringIO()
    rows = [["user_id", "name", "email", "extension"], *(["u", name, "e", "01"] for name in names)]
    csv.writer(output, delimiter=delimiter).writerows(rows)

    table = read_table(output.getvalue())

    assert [row.values["name"] for row in table.rows] == [name.strip() for name in names]


@given(st.text('a,;"\r\n\0 '))
def test_text_without_a_header_is_refused(text):
    with pytest.raises(CommandError):
        read_table(text)
