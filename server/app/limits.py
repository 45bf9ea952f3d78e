"""Size limits of the API. Text lengths count Unicode code points."""

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72  # The input limit of bcrypt.

MAX_NAME_LENGTH = 200
MAX_NOTES_LENGTH = 5_000
MAX_READING_COUNT = 10_000

MAX_PUSH_RECORD_COUNT = 2_000
MAX_PULL_RECORD_COUNT = 1_000
MAX_PULL_PAGE_BYTES = 256 * KILOBYTE

MAX_IMAGE_BYTES = 15 * MEGABYTE
MAX_PDF_BYTES = 100 * MEGABYTE

MAX_DEFAULT_BODY_BYTES = 16 * KILOBYTE
MAX_PUSH_BODY_BYTES = 10 * MEGABYTE
MAX_MEDIA_BODY_BYTES = MAX_PDF_BYTES + 16 * KILOBYTE  # The margin is for the multipart headers.


def format_byte_count(byte_count: int) -> str:
    if byte_count >= MEGABYTE:
        return f"{byte_count // MEGABYTE} MB"
    return f"{byte_count // KILOBYTE} KB"
