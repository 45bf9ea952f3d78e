import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError
from starlette.websockets import WebSocketDisconnect

from app.database import parse_database_url
from app.main import create_app, create_production_app
from testing.databases import replace_database_name


@pytest.fixture
def environment(monkeypatch, settings):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("MEDIA_DIRECTORY", str(settings.media_directory))
    monkeypatch.setenv("MAIL_FROM", "tap70@example.com")
    monkeypatch.setenv("SMTP_HOST", "smtp.invalid")
    return monkeypatch


@pytest.fixture
def client_without_database(settings, mailer):
    absent_url = replace_database_name(settings.database_url, "tap70_absent_database")
    return TestClient(create_app(settings.model_copy(update={"database_url": absent_url}), mailer))


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SECRET_KEY", "MEDIA_DIRECTORY", "MAIL_FROM", "SMTP_HOST"]
)
def test_server_refuses_to_start_without_a_required_setting(environment, name):
    environment.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()


@pytest.mark.parametrize("secret_key", ["0123456789abcdef", "changeme" * 8])
def test_server_refuses_a_weak_secret_key_without_printing_it(environment, secret_key):
    environment.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="SECRET_KEY must have") as error:
        create_production_app()

    assert secret_key[:8] not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql"])
def test_plain_database_address_selects_psycopg(scheme):
    assert str(parse_database_url(f"{scheme}:///tap70")) == "postgresql+psycopg:///tap70"


def test_health_is_ok_when_the_database_answers(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.parametrize("path", ["/health", "/sync/pull"])
def test_unavailable_database_gives_503(client_without_database, account, path):
    assert client_without_database.get(path, headers=account.headers).status_code == 503


def test_unavailable_database_closes_the_live_socket_with_1013(client_without_database, account):
    with client_without_database.websocket_connect("/sync/live") as socket:
        socket.send_json({"token": account.token})
        with pytest.raises(WebSocketDisconnect) as closure:
            socket.receive_json()

    assert closure.value.code == 1013


def test_server_allows_no_browser_origin(client):
    response = client.get("/health", headers={"Origin": "http://localhost:5173"})

    assert "Access-Control-Allow-Origin" not in response.headers
