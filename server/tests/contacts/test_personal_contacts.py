import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskline.contacts import service
from deskline.contacts.numbers import parse_contact_number
from deskline.contacts.schemas import ContactNumberRequest
from tests.factories import create_user


def build_body(*numbers, **values):
    entries = [{"label": "Work", "e164": number} for number in numbers or ["4155550142"]]
    return {"name": "Elena Marsh", "numbers": entries} | values


def list_personal_contacts(client):
    return [item for item in client.get("/contacts").json["items"] if item["source"] == "personal"]


def test_created_contact_is_listed(client, user):
    response = client.post(
        "/contacts", json=build_body(name=" Elena  Marsh ", email=" e@x.example")
    )

    assert response.status_code == 201
    assert list_personal_contacts(client) == [
        {
            "id": response.json["id"],
            "ownerId": str(user.id),
            "source": "personal",
            "name": "Elena Marsh",
            "extension": None,
            "numbers": [{"label": "Work", "e164": "+14155550142", "extension": None}],
            "email": "e@x.example",
            "presenceUserId": None,
        }
    ]


@pytest.mark.parametrize(
    ("text", "expected_e164", "expected_extension"),
    [
        ("(415) 555-0142", "+14155550142", None),
        ("1.415.555.0142", "+14155550142", None),
        ("\u202a+1 415‑555‑0142\u202c", "+14155550142", None),
        ("+44 (0)20 7946 0018", "+442079460018", None),
        ("011 44 20 7946 0018", "+442079460018", None),
        ("415 555 0142 x12", "+14155550142", "12"),
        ("(415) 555-0142, Ext. 305", "+14155550142", "305"),
    ],
)
def test_number_is_normalized(text, expected_e164, expected_extension):
    number = parse_contact_number(ContactNumberRequest(label="Work", e164=text), "US")

    assert number == {"label": "Work", "e164": expected_e164, "extension": expected_extension}


@given(st.text("0123456789+()-. x,", min_size=1, max_size=20).filter(str.strip))
def test_normalized_number_parses_to_itself(text):
    number = parse_contact_number(ContactNumberRequest(label="Work", e164=text), "US")

    if number:
        request = ContactNumberRequest(label="Work", e164=number["e164"])
        assert parse_contact_number(request, "US")["e164"] == number["e164"]


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        (build_body("", name="  "), ["name", "numbers.0.e164"]),
        (build_body(name="x" * 101), ["name"]),
        (build_body(numbers=[]), ["numbers"]),
        (build_body(email="elena@"), ["email"]),
        (build_body("555-0142", "4155550142", "abc"), ["numbers.0.e164", "numbers.2.e164"]),
    ],
)
def test_invalid_contact_is_refused_with_its_fields(client, body, expected_fields):
    response = client.post("/contacts", json=body)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, expected_fields)
    assert list_personal_contacts(client) == []


def test_update_replaces_the_numbers(client):
    contact_id = client.post("/contacts", json=build_body()).json["id"]

    client.put(f"/contacts/{contact_id}", json=build_body("4155550157", "4155550158"))

    [contact] = list_personal_contacts(client)
    assert [number["e164"] for number in contact["numbers"]] == ["+14155550157", "+14155550158"]


def test_delete_removes_the_contact(client):
    contact_id = client.post("/contacts", json=build_body()).json["id"]

    assert client.delete(f"/contacts/{contact_id}").status_code == 204
    assert list_personal_contacts(client) == []


def test_changes_are_announced_only_to_the_owner(client, user, socket_events):
    coworker = create_user(user.company)
    contact_id = client.post("/contacts", json=build_body()).json["id"]
    client.delete(f"/contacts/{contact_id}")

    assert socket_events.list_payloads("contact", user) == [{"id": contact_id}] * 2
    assert socket_events.list_payloads("contact", coworker) == []


def test_coworker_cannot_read_or_change_a_contact(client, user, sign_in):
    path = f"/contacts/{client.post('/contacts', json=build_body()).json['id']}"
    coworker_client = sign_in(create_user(user.company))

    assert list_personal_contacts(coworker_client) == []
    assert coworker_client.put(path, json=build_body()).status_code == 404
    assert coworker_client.delete(path).status_code == 404


def test_directory_entry_is_read_only(client, user):
    assert client.put(f"/contacts/{user.id}", json=build_body()).status_code == 404
    assert client.delete(f"/contacts/{user.id}").status_code == 404


def test_contact_count_is_limited(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_CONTACT_COUNT", 1)
    client.post("/contacts", json=build_body())

    assert client.post("/contacts", json=build_body()).json["code"] == "too_many_contacts"
