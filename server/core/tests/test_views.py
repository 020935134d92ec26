import pytest


@pytest.mark.django_db
def test_health_needs_no_token(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_unknown_route_answers_in_json(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json()) == (404, {"code": "notFound"})


@pytest.mark.parametrize(("method", "path"), [("get", "/sync/pull"), ("post", "/sync/push"), ("post", "/auth/logout")])
def test_route_needs_a_token(client, method, path):
    response = getattr(client, method)(path)

    assert (response.status_code, response.json()) == (401, {"code": "unauthorized"})


def test_response_forbids_caching(client):
    assert client.post("/auth/refresh", {}, content_type="application/json")["Cache-Control"] == "no-store"
