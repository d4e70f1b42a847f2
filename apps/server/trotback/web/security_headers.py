import secrets

from flask import Response, g

SECURITY_HEADERS = {
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self'; connect-src 'self'; form-action 'self'; "
    "style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; base-uri 'none'; "
    "frame-ancestors 'none'"
)


def get_csp_nonce() -> str:
    if "csp_nonce" not in g:
        g.csp_nonce = secrets.token_urlsafe(16)
    nonce: str = g.csp_nonce
    return nonce


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.extend(SECURITY_HEADERS)
    if response.mimetype == "text/html":
        policy = CONTENT_SECURITY_POLICY.format(nonce=get_csp_nonce())
        response.headers["Content-Security-Policy"] = policy
    return response
