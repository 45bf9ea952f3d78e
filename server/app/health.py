"""The health check for load balancers and monitoring."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import ServicesDependency
from app.errors import describe_errors
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors({503: "The database does not answer"}))
def get_health(services: ServicesDependency) -> HealthResponse:
    with services.engine.connect() as connection:
        connection.execute(select(1))
    return HealthResponse(status="ok")
