"""Fixtures that the tests of quotes, notifications and live updates share."""

import pytest

from aangan.enums import Role
from tests.factories import create_user
from tests.quotes.factories import create_quote_request, create_vendor
from tests.support import create_client


@pytest.fixture
def vendor_owner(app):
    return create_user(role=Role.VENDOR, display_name="Imran")


@pytest.fixture
def vendor(vendor_owner):
    return create_vendor(vendor_owner)


@pytest.fixture
def vendor_client(vendor, vendor_owner):
    return create_client(vendor_owner)


@pytest.fixture
def quote_request(user, vendor):
    """A request with status `sent`, from `user` to `vendor`."""
    return create_quote_request(user, vendor)
