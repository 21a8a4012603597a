from datetime import UTC, datetime, timedelta

import pytest

from deskline.companies.models import DestinationType, NumberAssignment
from deskline.contacts.checksum import DIRECTORY_CACHE_TTL_SEC, compute_contacts_checksum
from deskline.contacts.models import PersonalContact
from deskline.contacts.names import find_contact_name
from tests.factories import add_row, create_company, create_number, create_user
from tests.support.query_log import record_queries


def create_contact(owner, name="Elena Marsh", e164="+14155550142"):
    numbers = [{"label": "Work", "e164": e164, "extension": None}]
    return add_row(PersonalContact(owner_id=owner.id, name=name, numbers=numbers))


def test_directory_has_only_the_companys_active_users(user, sign_in):
    create_user(user.company, is_active=False)
    create_user(create_company())

    items = sign_in(user).get("/contacts").json["items"]

    assert [(item["presenceUserId"], item["extension"]) for item in items] == [
        (str(user.id), user.extension)
    ]


def test_directory_entry_has_direct_lines_but_no_shared_or_text_lines(user, sign_in):
    direct_line = create_number(user)
    create_number(user, destination_type=DestinationType.COMPANY_GREETING, destination_id=None)
    create_number(user)
    user.number_assignments[-1].allows_voice = False
    former_coworker = create_user(user.company, is_active=False)
    add_row(NumberAssignment(user=former_coworker, number=create_number(user)))

    [entry] = sign_in(user).get("/contacts").json["items"]

    assert [number["e164"] for number in entry["numbers"]] == [direct_line.e164]


def test_pages_cover_each_contact_once(user, sign_in):
    rows = [user, *(create_user(user.company) for _ in range(4))]
    rows += [create_contact(user) for _ in range(4)]
    client = sign_in(user)

    pages = [client.get("/contacts?limit=2").json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get(f"/contacts?limit=2&cursor={cursor}").json)

    listed_ids = [item["id"] for page in pages for item in page["items"]]
    assert listed_ids == sorted(str(row.id) for row in rows)


def test_list_query_count_is_bounded(user, sign_in):
    for _ in range(10):
        create_number(create_user(user.company))
        create_contact(user)
    client = sign_in(user)

    with record_queries() as statements:
        client.get("/contacts")

    assert len(statements) <= 5


@pytest.mark.parametrize(
    "change",
    [
        lambda user: create_user(user.company),
        lambda user: setattr(user, "display_name", "Renamed"),
        lambda user: setattr(user, "is_active", False),
        create_number,
    ],
)
def test_checksum_changes_with_the_directory(user, clock, change):
    checksum = compute_contacts_checksum(user)

    change(user)
    clock.advance_time(timedelta(seconds=DIRECTORY_CACHE_TTL_SEC))

    assert compute_contacts_checksum(user) != checksum


def test_checksum_changes_at_once_with_a_personal_contact(user):
    checksum = compute_contacts_checksum(user)

    create_contact(user)

    assert compute_contacts_checksum(user) != checksum


def test_coworkers_share_the_directory_checksum(user, clock):
    coworker = create_user(user.company)
    clock.set_current_time(datetime(2027, 1, 11, tzinfo=UTC))
    compute_contacts_checksum(user)

    with record_queries() as statements:
        compute_contacts_checksum(coworker)

    assert len(statements) == 1


def test_checksum_ignores_a_coworkers_contacts(user, sign_in):
    coworker = create_user(user.company)
    checksum = compute_contacts_checksum(user)

    create_contact(coworker)

    assert sign_in(user).get("/contacts/checksum").json == {"checksum": checksum}


def test_directory_name_wins_over_a_personal_name(user):
    coworker = create_user(user.company, display_name="Daniel Reyes")
    e164 = create_number(coworker).e164
    create_contact(user, "Dan", e164)

    assert find_contact_name(user, e164) == "Daniel Reyes"
    assert find_contact_name(user, coworker.extension) == "Daniel Reyes"


def test_personal_name_is_visible_only_to_its_owner(user):
    create_contact(user)

    assert find_contact_name(user, "+14155550142") == "Elena Marsh"
    assert find_contact_name(create_user(user.company), "+14155550142") is None


def test_another_companys_direct_line_has_no_name(user):
    e164 = create_number(create_user(create_company())).e164

    assert find_contact_name(user, e164) is None
