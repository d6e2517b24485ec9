"""A size-bounded TTL cache in which concurrent loads of one key share a single task."""

import asyncio
from collections.abc import Callable, Coroutine, Hashable
from contextlib import suppress
from typing import Any, Generic, TypeVar

from cachetools import TTLCache

Value = TypeVar("Value")


class SharedCache(Generic[Value]):
    def __init__(
        self, *, max_size: int, ttl_seconds: float, get_size: Callable[[Value], int]
    ) -> None:
        self._values: TTLCache[Hashable, Value] = TTLCache(
            max_size, ttl=ttl_seconds, getsizeof=get_size
        )
        self._pending: dict[Hashable, asyncio.Task[Value]] = {}

    async def get(
        self, key: Hashable, start_load: Callable[[], Coroutine[Any, Any, Value]]
    ) -> Value:
        """Returns the value of `key`, calling `start_load` if it is neither cached nor pending.

        A failed load is not cached. Cancelling a caller does not cancel the load.
        """
        value = self.get_cached(key)
        if value is not None:
            return value
        self.prefetch(key, start_load)
        return await asyncio.shield(self._pending[key])

    def prefetch(self, key: Hashable, start_load: Callable[[], Coroutine[Any, Any, Value]]) -> None:
        """Calls `start_load` if `key` is neither cached nor pending, without waiting for it."""
        if key not in self._values and key not in self._pending:
            self._pending[key] = asyncio.create_task(start_load())
            self._pending[key].add_done_callback(lambda task: self._finish_load(key, task))

    def get_cached(self, key: Hashable) -> Value | None:
        value: Value | None = self._values.get(key)
        return value

    def cancel_pending(self) -> None:
        for task in self._pending.values():
            task.cancel()

    def _finish_load(self, key: Hashable, task: asyncio.Task[Value]) -> None:
        del self._pending[key]
        if task.cancelled() or task.exception() is not None:
            return
        # TTLCache raises ValueError for a value that is larger than the whole cache.
        with suppress(ValueError):
            self._values[key] = task.result()
