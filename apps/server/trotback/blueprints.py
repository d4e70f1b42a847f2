"""Every blueprint that the application serves."""

from trotback.accounts import routes as account_routes
from trotback.auth import routes as auth_routes
from trotback.geocoding import routes as geocoding_routes
from trotback.lost_reports import nearby_routes
from trotback.lost_reports import routes as lost_report_routes
from trotback.messaging import finder_routes, inbox_routes
from trotback.notifications import routes as notification_routes
from trotback.operations import routes as operations_routes
from trotback.pets import routes as pet_routes
from trotback.photos import routes as photo_routes
from trotback.profile_reports import routes as profile_report_routes
from trotback.public_profiles import routes as public_profile_routes
from trotback.public_profiles import viewer_routes
from trotback.tags import routes as tag_routes
from trotback.vet import routes as vet_routes
from trotback.web import (
    account_deletion_routes,
    app_link_routes,
    conversation_routes,
    home_routes,
    legal_routes,
    profile_routes,
)
from trotback.web import profile_report_routes as profile_report_page_routes

BLUEPRINTS = [
    account_deletion_routes.blueprint,
    account_routes.blueprint,
    app_link_routes.blueprint,
    auth_routes.blueprint,
    conversation_routes.blueprint,
    finder_routes.blueprint,
    geocoding_routes.blueprint,
    home_routes.blueprint,
    inbox_routes.blueprint,
    lost_report_routes.blueprint,
    nearby_routes.blueprint,
    legal_routes.blueprint,
    notification_routes.blueprint,
    operations_routes.blueprint,
    pet_routes.blueprint,
    photo_routes.blueprint,
    profile_report_page_routes.blueprint,
    profile_report_routes.blueprint,
    profile_routes.blueprint,
    public_profile_routes.blueprint,
    tag_routes.blueprint,
    vet_routes.blueprint,
    viewer_routes.blueprint,
]
