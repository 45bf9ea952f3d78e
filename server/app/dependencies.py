"""The objects that one worker process shares between its requests."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlalchemy import Engine
from starlette.requests import HTTPConnection

from app.config import Settings
from app.live.listener import ChangeListener
from app.mail import Mailer
from app.media.storage import MediaStorage


@dataclass(frozen=True)
class Services:
    settings: Settings
    engine: Engine
    mailer: Mailer
    media_storage: MediaStorage
    change_listener: ChangeListener


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
