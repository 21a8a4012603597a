import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskline.messages.terms import extract_terms, matches_terms
from tests.factories import create_number, create_user
from tests.support.messaging import REMOTE_NUMBER, open_chat, post_inbound_sms, send_text


def search(client, query, **parameters):
    return client.get("/threads/search", query_string={"query": query, **parameters}).json


@pytest.mark.parametrize("query", ["CAFE", "sam oak", "ill", "会議", "oak & !"])
def test_text_matches_by_word_prefix(client, thread, query):
    text = "I’ll bring the oak samples to the café 明日の会議"
    send_text(client, thread, text)
    send_text(client, thread, "Something else")

    assert [item["message"]["text"] for item in search(client, query)["items"]] == [text]


@pytest.mark.parametrize("query", ["jose alv", "front"])
def test_chat_matches_by_member_name_or_title(client, user, coworker, query):
    group = open_chat(client, coworker, create_user(user.company), title="Front desk")
    send_text(client, group, "Hello")

    [result] = search(client, query)["items"]
    assert (result["thread"]["id"], result["message"]) == (group["id"], None)


@pytest.mark.parametrize("query", ["elena", "(202) 555"])
def test_sms_matches_by_contact_name_or_number(client, user, query):
    contact = {"name": "Elena Marsh", "numbers": [{"label": "Work", "e164": REMOTE_NUMBER}]}
    assert client.post("/contacts", json=contact).status_code == 201
    post_inbound_sms(client, create_number(user, allows_sms=True), "Hello")

    [result] = search(client, query)["items"]
    assert result["thread"]["toNumber"] == REMOTE_NUMBER


def test_other_users_threads_never_match(client, user, thread, sign_in):
    send_text(client, thread, "José")

    assert search(sign_in(create_user(user.company)), "jose")["items"] == []


def test_text_matches_are_paged(client, thread):
    for index in range(3):
        send_text(client, thread, f"invoice {index}")

    cursor = search(client, "invoice", limit=2)["nextCursor"]

    [result] = search(client, "invoice", cursor=cursor)["items"]
    assert result["message"]["text"] == "invoice 0"


@given(st.text())
def test_terms_are_alphanumeric_and_match_their_text(text):
    terms = extract_terms(text)

    assert all(term.isalnum() for term in terms)
    assert matches_terms(text, terms)
