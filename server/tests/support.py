"""Test doubles and a signed-in API client."""

import json
import re
from dataclasses import dataclass
from uuid import uuid4

import httpx2
from tenacity import retry, retry_if_not_result, stop_after_delay, wait_fixed

PASSWORD = "correct horse battery"
JPEG = b"\xff\xd8\xff\xe0" + b"jpeg content"
PNG = b"\x89PNG\r\n\x1a\n" + b"\0" * 32
PDF = b"%PDF-1.7\n" + b"pdf content"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
MULTIPART_START = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n'
)
MULTIPART_END = b"\r\n--boundary--\r\n"
TIMEOUT_SECONDS = 30


class FakeMailer:
    def __init__(self):
        self.mails = []

    def send_mail(self, mail):
        self.mails.append(mail)

    def get_mails_to(self, recipient):
        return [mail for mail in self.mails if mail.recipient == recipient]

    def get_last_code(self, recipient):
        return re.search(r"\b\d{8}\b", self.get_mails_to(recipient)[-1].body).group()


@dataclass
class Account:
    client: httpx2.Client
    email: str
    user_id: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def get(self, path, **options):
        return self.client.get(path, headers=self.headers, **options)

    def post(self, path, headers=None, **options):
        return self.client.post(path, headers=self.headers | (headers or {}), **options)

    def push(self, *records):
        response = post_json(self.client, "/sync/push", {"records": records}, self.headers)
        return response.raise_for_status().json()["results"]

    def pull_page(self, **parameters):
        return self.get("/sync/pull", params=parameters).raise_for_status().json()

    def pull_all(self, **parameters):
        records = []
        while True:
            page = self.pull_page(**parameters)
            records += page["records"]
            parameters["since"] = page["nextCursor"]
            if not page["hasMore"]:
                return records

    def upload(self, content):
        return self.post("/media", files={"file": ("upload", content)})

    def upload_and_get_key(self, content):
        return self.upload(content).raise_for_status().json()["remoteKey"]

    def log_in(self, password=PASSWORD):
        return self.client.post("/auth/login", json={"email": self.email, "password": password})

    def delete(self, password=PASSWORD):
        return self.post("/auth/delete-account", json={"password": password})


def post_json(client, path, body, headers=None):
    """Unlike the client's own encoder, `json.dumps` lets NaN and lone surrogates through."""
    headers = {"Content-Type": "application/json"} | (headers or {})
    return client.post(path, content=json.dumps(body), headers=headers)


def create_email():
    return f"{uuid4().hex}@example.com"


def register_account(client):
    email = create_email()
    response = client.post("/auth/register", json={"email": email, "password": PASSWORD})
    session = response.raise_for_status().json()
    return Account(client, email, session["userId"], session["token"])


def connect_to(server):
    return httpx2.Client(base_url=server.base_url, timeout=TIMEOUT_SECONDS, trust_env=False)


def get_statuses(results):
    return [result["status"] for result in results]


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


@retry(
    retry=retry_if_not_result(bool), stop=stop_after_delay(TIMEOUT_SECONDS), wait=wait_fixed(0.02)
)
def wait_until(predicate):
    return predicate()
