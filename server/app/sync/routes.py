"""Push and pull."""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from app.auth.dependencies import INVALID_TOKEN_RESPONSE, CurrentUser
from app.dependencies import ServicesDependency
from app.errors import describe_errors
from app.limits import MAX_PULL_RECORD_COUNT
from app.schemas import Timestamp
from app.sync.pull import INITIAL_CURSOR, read_page, render_page
from app.sync.push import apply_push
from app.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"], responses=INVALID_TOKEN_RESPONSE)


@router.post("/push", responses=describe_errors({413: "The body is too large"}))
def push_records(
    body: PushRequest, user: CurrentUser, services: ServicesDependency
) -> PushResponse:
    """Stores records in one transaction. A bad record rejects only itself."""
    return apply_push(services.engine, user.id, body.records)


@router.get("/pull", response_model=PullResponse)
def pull_records(
    user: CurrentUser,
    services: ServicesDependency,
    since: Annotated[
        Timestamp | None, Query(description="The previous `nextCursor`; absent for everything.")
    ] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PULL_RECORD_COUNT)] = MAX_PULL_RECORD_COUNT,
) -> Response:
    """Returns the next page of changed records. A page also ends near 256 KB of JSON."""
    page = read_page(services.engine, user.id, since or INITIAL_CURSOR, limit)
    return Response(render_page(page), media_type="application/json")
