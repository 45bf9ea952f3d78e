"""Streams one field of a multipart body.

FastAPI's `UploadFile` receives the whole body before the token, the file type or the size of an
image can be checked.
"""

from collections.abc import AsyncIterator

from fastapi import HTTPException, Request, status
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header


class InvalidMultipartError(HTTPException):
    def __init__(self, detail: str) -> None:
        super().__init__(status.HTTP_400_BAD_REQUEST, detail)


class FieldExtractor:
    """Picks the content of the field `field_name` out of consecutive chunks of a body."""

    def __init__(self, boundary: bytes, field_name: str) -> None:
        self.is_complete = False
        self._field_name = field_name.encode()
        self._is_inside_field = False
        self._header_name = bytearray()
        self._header_value = bytearray()
        self._content = bytearray()
        self._parser = MultipartParser(
            boundary,
            {
                "on_header_field": self._append_header_name,
                "on_header_value": self._append_header_value,
                "on_header_end": self._finish_header,
                "on_part_data": self._append_content,
                "on_part_end": self._finish_part,
            },
        )

    def extract_content(self, body_chunk: bytes) -> bytes:
        self._content.clear()
        self._parser.write(body_chunk)
        return bytes(self._content)

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _finish_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            _, options = parse_options_header(bytes(self._header_value))
            self._is_inside_field = options.get(b"name") == self._field_name
            if self._is_inside_field and self.is_complete:
                raise InvalidMultipartError("multipart body must contain only one file")
        self._header_name.clear()
        self._header_value.clear()

    def _append_content(self, data: bytes, start: int, end: int) -> None:
        if self._is_inside_field:
            self._content += data[start:end]

    def _finish_part(self) -> None:
        if self._is_inside_field:
            self.is_complete = True
        self._is_inside_field = False


async def stream_field(request: Request, field_name: str) -> AsyncIterator[bytes]:
    content_type, options = parse_options_header(request.headers.get("content-type"))
    if content_type.lower() != b"multipart/form-data" or b"boundary" not in options:
        raise InvalidMultipartError("Content-Type must be multipart/form-data with a boundary")
    try:
        extractor = FieldExtractor(options[b"boundary"], field_name)
        async for body_chunk in request.stream():
            yield extractor.extract_content(body_chunk)
    except FormParserError as error:
        raise InvalidMultipartError(f"multipart body is malformed: {error}") from error
    if not extractor.is_complete:
        raise InvalidMultipartError(f"multipart field '{field_name}' is missing or truncated")
