"""Per-process caching of values derived from the catalog."""

from collections.abc import Callable
from functools import lru_cache, wraps
from typing import TypeVar
from uuid import UUID

from aangan.accounts.access import get_caller

ValueT = TypeVar("ValueT")


def cache_by_catalog_version(load_value: Callable[[], ValueT]) -> Callable[[], ValueT]:
    """Reuse the result of `load_value` until cities, materials, plants or styles change.

    Requires an authenticated request, whose session query reads the version: every process sees
    an edit at once. The result is shared between threads and must not contain ORM instances.
    """

    @lru_cache(maxsize=1)
    def load_for_version(_version: UUID) -> ValueT:
        return load_value()

    @wraps(load_value)
    def get_value() -> ValueT:
        return load_for_version(get_caller().catalog_version)

    return get_value
