import pytest


@pytest.mark.parametrize(
    ("name", "expected_message"),
    [("  ", "Fill in this field."), ("x" * 61, "Use at most 60 characters.")],
)
def test_length_error_is_worded_for_user(client, name, expected_message):
    response = client.post("/rules", json={"name": name, "action": "voicemail"})

    assert response.json["fieldErrors"] == {"name": expected_message}
