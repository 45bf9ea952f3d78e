"""Carries change signals between worker processes through PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.database import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

CHANNEL = "tap70_changes"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30


def publish_change(session: Session, owner_id: UUID) -> None:
    """Wake the owner's subscribers in all workers when the transaction commits."""
    session.execute(select(func.pg_notify(CHANNEL, str(owner_id))))


class ChangeListener:
    """Holds one LISTEN connection for all live sockets of a worker process."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_owner: defaultdict[str, set[asyncio.Event]] = defaultdict(set)
        self._listening = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnects())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @asynccontextmanager
    async def subscribe(self, owner_id: UUID) -> AsyncIterator[asyncio.Event]:
        """Yield an event that is set by every change of the owner from now on."""
        await self._listening.wait()
        owner_key = str(owner_id)
        event = asyncio.Event()
        self._events_by_owner[owner_key].add(event)
        try:
            yield event
        finally:
            self._events_by_owner[owner_key].remove(event)
            if not self._events_by_owner[owner_key]:
                del self._events_by_owner[owner_key]

    async def _listen_with_reconnects(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed, reconnecting: %s", error)
            self._listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while there was no connection are lost, so wake everyone.
            for events in self._events_by_owner.values():
                set_events(events)
            self._listening.set()
            async for notification in connection.notifies():
                set_events(self._events_by_owner.get(notification.payload, ()))


def set_events(events: Iterable[asyncio.Event]) -> None:
    for event in events:
        event.set()
