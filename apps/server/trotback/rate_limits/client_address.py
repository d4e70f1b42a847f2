from ipaddress import IPv4Address, IPv6Network, ip_address

from flask import request

# An IPv6 subscriber controls a whole /64.
IPV6_PREFIX_LENGTH = 64


def get_client_address_key() -> str:
    """Return the rate limit subject of this request: its IPv4 address or IPv6 /64."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "invalid"
    if isinstance(address, IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))
