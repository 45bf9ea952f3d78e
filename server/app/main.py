"""Assembles the application. Serve it with `uvicorn --factory app.main:create_production_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from app import health, limits
from app.auth.routes import router as auth_router
from app.body_limit import BodyLimitMiddleware
from app.cache_control import NoStoreMiddleware
from app.config import Settings, SmtpSettings
from app.database import create_database_engine
from app.dependencies import Services
from app.errors import register_error_handlers
from app.live.listener import ChangeListener
from app.live.routes import router as live_router
from app.mail import Mailer, SmtpMailer
from app.media.routes import router as media_router
from app.media.storage import MediaStorage
from app.sync.routes import router as sync_router

GZIP_LEVEL = 1  # Higher levels cost much more time than they save in size.


@asynccontextmanager
async def run_services(api: FastAPI) -> AsyncIterator[None]:
    services: Services = api.state.services
    services.media_storage.prepare_directories()
    async with services.change_listener.run_in_background():
        yield
    services.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes and middleware without services, which is all that OpenAPI needs."""
    api = FastAPI(
        title="Tap70 API",
        version="1.0.0",
        lifespan=run_services,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        docs_url=None,
        redoc_url=None,
    )
    for router in (auth_router, sync_router, live_router, media_router, health.router):
        api.include_router(router)
    register_error_handlers(api)
    api.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=limits.MAX_DEFAULT_BODY_BYTES,
        max_bytes_by_path={
            "/sync/push": limits.MAX_PUSH_BODY_BYTES,
            "/media": limits.MAX_MEDIA_BODY_BYTES,
        },
    )
    api.add_middleware(NoStoreMiddleware)
    api.add_middleware(
        GZipMiddleware,
        compresslevel=GZIP_LEVEL,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf"),
    )
    return api


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    api = create_api()
    api.state.services = Services(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        mailer=mailer,
        media_storage=MediaStorage(settings.media_directory),
        change_listener=ChangeListener(settings.database_url),
    )
    return api


def create_production_app() -> FastAPI:
    return create_app(Settings(), SmtpMailer(SmtpSettings()))
