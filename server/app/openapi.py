"""`python -m app.openapi` writes openapi.json, the source of the app's API types."""

import json
from pathlib import Path

from app.main import create_api

OPENAPI_PATH = Path(__file__).resolve().parents[1] / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
