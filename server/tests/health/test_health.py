def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_telephony_outage_is_reported_but_stays_ready(anonymous_client, gateways):
    gateways.telephony.remote.stop_engine()

    response = anonymous_client.get("/ready")

    assert response.status_code == 200
    assert response.json == {"database": True, "broker": True, "telephony": False}


def test_redis_outage_is_not_ready(app, anonymous_client, monkeypatch, tmp_path):
    monkeypatch.setattr(app.extensions["settings"], "redis_url", f"unix://{tmp_path}/absent")

    response = anonymous_client.get("/ready")

    assert (response.status_code, response.json["broker"]) == (503, False)
