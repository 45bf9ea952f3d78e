"""The accepted file types, judged by content, and their size limits."""

from collections.abc import AsyncIterator

import filetype
from fastapi import HTTPException, status

from app.limits import MAX_IMAGE_BYTES, MAX_PDF_BYTES, format_byte_count

MAX_BYTES_BY_MEDIA_TYPE = {
    "image/jpeg": MAX_IMAGE_BYTES,
    "image/png": MAX_IMAGE_BYTES,
    "application/pdf": MAX_PDF_BYTES,
}
SIGNATURE_BYTES = 8192  # As much as `filetype` inspects.


async def validate_file_stream(chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
    """Pass `chunks` through, and raise as soon as the type or the size is unacceptable."""
    signature = b""
    async for chunk in chunks:
        signature += chunk
        if len(signature) >= SIGNATURE_BYTES:
            break
    media_type = filetype.guess_mime(signature)
    if media_type not in MAX_BYTES_BY_MEDIA_TYPE:
        raise HTTPException(status.HTTP_415_UNSUPPORTED_MEDIA_TYPE, "file must be JPEG, PNG or PDF")

    byte_count = len(signature)
    check_file_size(media_type, byte_count)
    yield signature
    async for chunk in chunks:
        byte_count += len(chunk)
        check_file_size(media_type, byte_count)
        yield chunk


def check_file_size(media_type: str, byte_count: int) -> None:
    max_bytes = MAX_BYTES_BY_MEDIA_TYPE[media_type]
    if byte_count > max_bytes:
        raise HTTPException(
            status.HTTP_413_CONTENT_TOO_LARGE,
            f"file of type {media_type} must be at most {format_byte_count(max_bytes)}",
        )
