import pytest
import sqlalchemy as sa

from dev.databases import explain_database_error, prepare_database


def test_unreachable_server_is_explained_in_one_line(tmp_path):
    database_url = f"postgresql://ana:hunter2@/deskline?host={tmp_path}"
    with pytest.raises(sa.exc.DBAPIError) as raised:
        prepare_database(database_url)

    [line] = explain_database_error(raised.value, database_url).splitlines()

    assert "Start it, or set DATABASE_URL." in line
    assert "hunter2" not in line


@pytest.mark.parametrize(
    ("cause", "expected_fix"),
    [
        ('connection failed: FATAL:  role "ana" does not exist', "createuser --createdb ana"),
        ("permission denied to create database", 'ALTER ROLE "ana" CREATEDB'),
        ('FATAL:  password authentication failed for user "ana"', "USER:PASSWORD@HOST"),
    ],
)
def test_refusal_names_its_fix(cause, expected_fix):
    error = sa.exc.OperationalError(None, None, Exception(cause))

    assert expected_fix in explain_database_error(error, "postgresql://ana@localhost/deskline")
