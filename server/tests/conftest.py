import psycopg
import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from app.config import Settings
from app.main import create_app
from testing.databases import create_temporary_database, migrate_database
from testing.server_process import SECRET_KEY, start_server
from tests.support import FakeMailer, connect_to, register_account

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=100,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def database(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        media_directory=tmp_path_factory.mktemp("media"),
        bcrypt_rounds=4,
    )


@pytest.fixture(scope="session")
def mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def client(settings, mailer):
    with TestClient(create_app(settings, mailer)) as test_client:
        yield test_client


@pytest.fixture
def account(client):
    return register_account(client)


@pytest.fixture
def other_account(client):
    return register_account(client)


@pytest.fixture(scope="session")
def server(settings):
    """A real uvicorn server with two workers, on the same database and files as `client`."""
    with start_server(settings.database_url, settings.media_directory, worker_count=2) as process:
        yield process


@pytest.fixture
def server_account(server):
    with connect_to(server) as server_client:
        yield register_account(server_client)
