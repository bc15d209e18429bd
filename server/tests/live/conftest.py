from tests.quotes.fixtures import quote_request, vendor, vendor_client, vendor_owner

__all__ = ["quote_request", "vendor", "vendor_client", "vendor_owner"]
