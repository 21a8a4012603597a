import pytest

from tests.factories import create_company
from tests.queues.factories import QueueDriver, get_status, set_status
from tests.support.query_log import record_queries


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/queues", None),
        ("PUT", "/queues/{id}/sign-in", {"isSignedIn": True}),
        ("PUT", "/queues/agent-status", {"state": "ready"}),
        ("POST", "/queues/agent-status/extend-wrap-up", None),
    ],
)
def test_routes_are_forbidden_with_the_module_off(company, support, maya, method, path, body):
    support.sign_in(maya)
    company.contact_center_enabled = False

    response = maya.client.open(path.format(id=support.id), method=method, json=body)

    assert (response.status_code, response.json["code"]) == (403, "contact_center_disabled")


def test_user_who_is_no_agent_sees_only_their_companys_queues(calls, support, maya):
    QueueDriver(calls, create_company(contact_center_enabled=True), "Other", "500")

    body = maya.client.get("/queues").json

    assert ([queue["name"] for queue in body["items"]], body["agentStatus"]) == (["Support"], None)


def test_user_who_is_no_agent_cannot_set_a_status(maya):
    assert maya.request("/queues/agent-status", "PUT", state="ready").status_code == 403


def test_sign_in_needs_an_assignment_to_that_queue(support, sales, maya):
    support.sign_in(maya)

    response = maya.request(f"/queues/{sales.id}/sign-in", "PUT", isSignedIn=True)

    assert response.status_code == 404


def test_sign_out_keeps_the_assignment(support, maya):
    support.sign_in(maya)

    support.set_signed_in(maya, False)

    status = get_status(maya)
    assert (status["assignedQueueIds"], status["signedInQueueIds"]) == ([support.id], [])


@pytest.mark.parametrize("body", [{}, {"reason": "  "}, {"reason": "x" * 41}, {"reason": "a\0"}])
def test_not_ready_needs_a_valid_reason(support, maya, body):
    support.sign_in(maya)

    response = maya.request("/queues/agent-status", "PUT", state="notReady", **body)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["reason"])


def test_repeated_status_changes_nothing(support, maya):
    support.sign_in(maya)
    expected_status = get_status(maya)

    set_status(maya, "ready", "Ignored")

    assert get_status(maya) == expected_status


def test_longest_wait_follows_the_first_caller(calls, support, maya):
    support.sign_in(maya)
    first_caller = support.add_caller()
    first_time = support.get_figures(maya)["oldestEnteredAt"]
    support.add_caller()
    assert support.get_figures(maya)["oldestEnteredAt"] == first_time

    calls.hang_up(first_caller)

    assert support.get_figures(maya)["oldestEnteredAt"] > first_time


def test_queue_events_reach_only_the_queues_agents(calls, support, maya, daniel, socket_events):
    support.sign_in(maya)
    socket_events.clear()

    calls.hang_up(support.add_caller())

    arrival, departure = (item["queue"] for item in socket_events.list_payloads("queue", maya.user))
    assert (arrival["waiting"], departure["waiting"]) == (1, 0)
    assert departure["version"] > arrival["version"]
    assert socket_events.list_payloads("queue", daniel.user) == []


def test_status_events_reach_only_that_agent(support, maya, daniel, socket_events):
    support.sign_in(maya, daniel)
    socket_events.clear()

    set_status(maya, "notReady", "Lunch")

    [event] = socket_events.list_payloads("queue", maya.user)
    assert event["agentStatus"] == get_status(maya)
    assert socket_events.list_payloads("queue", daniel.user) == []


def test_query_count_does_not_grow_with_the_queues(calls, company, maya):
    query_counts = []
    for extension in ("500", "510"):
        QueueDriver(calls, company, "Queue", extension).sign_in(maya)
        with record_queries() as queries:
            maya.client.get("/queues")
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]
