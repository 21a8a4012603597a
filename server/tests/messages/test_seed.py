from dev.seeds.company import create_company
from dev.seeds.messages import seed_activity


def test_sample_threads_are_listed_with_three_unread_messages(app, sign_in):
    seeded = create_company("sample.example", None)
    seed_activity(seeded)

    page = sign_in(seeded.users["maya"]).get("/threads").json

    assert (len(page["items"]), page["unreadCount"]) == (8, 3)
