"""Upload and download of photos, logos and reports."""

import re
from io import BufferedRandom
from typing import Annotated
from uuid import UUID

import filetype
from aiofiles.threadpool import wrap as wrap_async
from fastapi import APIRouter, HTTPException, Path, Request, status
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from app.auth.dependencies import INVALID_TOKEN_RESPONSE, CurrentUser, InvalidTokenError
from app.auth.users import lock_user
from app.dependencies import Services, ServicesDependency
from app.errors import describe_errors
from app.media.file_types import MAX_BYTES_BY_MEDIA_TYPE, validate_file_stream
from app.media.multipart import stream_field
from app.media.storage import MEDIA_KEY_PATTERN
from app.schemas import ApiModel

router = APIRouter(prefix="/media", tags=["media"], responses=INVALID_TOKEN_RESPONSE)

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}


class MediaResponse(ApiModel):
    remote_key: str


@router.post(
    "",
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}},
        }
    },
    responses=describe_errors(
        {
            400: "The multipart body is malformed or has no field `file`",
            413: "The file is too large",
            415: "The file is not a JPEG, PNG or PDF",
        }
    ),
)
async def upload_media(
    request: Request, user: CurrentUser, services: ServicesDependency
) -> MediaResponse:
    """The same bytes give the same key, so an upload can be repeated."""
    with services.media_storage.open_upload_file() as upload_file:
        writer = wrap_async(upload_file)
        async for chunk in validate_file_stream(stream_field(request, "file")):
            await writer.write(chunk)
        key = await run_in_threadpool(store_upload, services, user.id, upload_file)
    return MediaResponse(remote_key=key)


def store_upload(services: Services, owner_id: UUID, upload_file: BufferedRandom) -> str:
    # The lock keeps a concurrent account deletion from leaving this file behind.
    with Session(services.engine) as session, session.begin():
        if lock_user(session, owner_id) is None:
            raise InvalidTokenError
        return services.media_storage.store_file(owner_id, upload_file)


@router.get(
    "/{remoteKey}",
    response_class=FileResponse,
    responses={
        200: {"content": {name: {"schema": BINARY_SCHEMA} for name in MAX_BYTES_BY_MEDIA_TYPE}},
        **describe_errors({404: "The user has no file with this key"}),
    },
)
def download_media(
    key: Annotated[str, Path(alias="remoteKey")], user: CurrentUser, services: ServicesDependency
) -> FileResponse:
    path = services.media_storage.get_path(user.id, key)
    if not re.fullmatch(MEDIA_KEY_PATTERN, key) or not path.is_file():
        raise HTTPException(status.HTTP_404_NOT_FOUND, "no file has this remoteKey")
    return FileResponse(
        path,
        media_type=filetype.guess_mime(path),
        headers={"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"},
    )
