from datetime import datetime
from zoneinfo import ZoneInfo

FORWARD_NUMBER = "+16285550199"
OFFICE_HOURS = {"days": [1, 2, 3, 4, 5], "start": "09:00", "end": "17:00"}
FORWARD = {"action": "forward", "forwardTo": FORWARD_NUMBER}
TUESDAY_MORNING = datetime(2027, 1, 12, 10, tzinfo=ZoneInfo("America/New_York"))


def build_rule(**values):
    return {"name": "Office hours", "action": "simultaneous"} | values


def create_rule(client, **values):
    response = client.post("/rules", json=build_rule(**values))
    assert response.status_code == 201, response.json
    return response.json


def list_rules(client):
    return client.get("/rules").json["items"]
