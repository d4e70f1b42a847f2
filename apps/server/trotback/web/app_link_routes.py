"""The files by which iOS and Android verify that the app may open this server's tag links."""

from flask import Blueprint, Response, abort, jsonify

from trotback.dependencies import get_settings

# Must equal APP_IDENTIFIER in apps/mobile/app.config.ts.
APP_IDENTIFIER = "app.trotback.mobile"

blueprint = Blueprint("app_links", __name__, url_prefix="/.well-known")


@blueprint.get("/apple-app-site-association")
def get_apple_association() -> Response:
    team_id = get_settings().apple_team_id
    if not team_id:
        abort(404)
    app_ids = [f"{team_id}.{APP_IDENTIFIER}"]
    details = {"appIDs": app_ids, "components": [{"/": "/t/*"}]}
    return jsonify({"applinks": {"details": [details]}, "webcredentials": {"apps": app_ids}})


@blueprint.get("/assetlinks.json")
def get_android_asset_links() -> Response:
    """List each comma-separated fingerprint: Play's signing key differs from the upload key."""
    fingerprints = get_settings().android_cert_fingerprint
    if not fingerprints:
        abort(404)
    target = {
        "namespace": "android_app",
        "package_name": APP_IDENTIFIER,
        "sha256_cert_fingerprints": fingerprints.upper().replace(",", " ").split(),
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
