"""Maps exceptions to HTTP responses and describes error responses for OpenAPI."""

import logging
from typing import Any

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.requests import ClientDisconnect

from app.schemas import ErrorResponse

logger = logging.getLogger(__name__)

DATABASE_UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)


def describe_errors(descriptions: dict[int, str]) -> dict[int | str, dict[str, Any]]:
    return {
        status_code: {"model": ErrorResponse, "description": description}
        for status_code, description in descriptions.items()
    }


def register_error_handlers(api: FastAPI) -> None:
    api.exception_handler(RequestValidationError)(handle_invalid_request)
    api.exception_handler(ClientDisconnect)(handle_client_disconnect)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        api.exception_handler(error_class)(handle_unavailable_database)


async def handle_invalid_request(_request: Request, error: RequestValidationError) -> Response:
    # FastAPI's handler echoes the input, which can be a password, megabytes long, or not
    # encodable as JSON (NaN, a lone surrogate).
    detail = [{key: item[key] for key in ("type", "loc", "msg")} for item in error.errors()]
    return JSONResponse({"detail": detail}, status.HTTP_422_UNPROCESSABLE_CONTENT)


async def handle_client_disconnect(_request: Request, _error: ClientDisconnect) -> Response:
    # Routine on a mobile link, so it is not logged as a server error.
    return JSONResponse({"detail": "request body is incomplete"}, status.HTTP_400_BAD_REQUEST)


async def handle_unavailable_database(_request: Request, error: Exception) -> Response:
    logger.error("database is unavailable: %s", error)
    return JSONResponse({"detail": "database is unavailable"}, status.HTTP_503_SERVICE_UNAVAILABLE)
