import pytest

from tests.support import PASSWORD, create_email


def test_pull_response_is_not_cacheable(account):
    response = account.get("/sync/pull").raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"


def test_registration_response_is_not_cacheable(client):
    response = client.post("/auth/register", json={"email": create_email(), "password": PASSWORD})

    assert response.raise_for_status().headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("password", [PASSWORD, "wrong password"])
def test_login_response_is_not_cacheable(account, password):
    assert account.log_in(password).headers["Cache-Control"] == "no-store"
