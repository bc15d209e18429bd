from flask import Flask

import aangan.accounts.routes
import aangan.admin.routes
import aangan.air_kits.routes
import aangan.assistant.routes
import aangan.catalog.routes
import aangan.estimates.routes
import aangan.favorites.routes
import aangan.health
import aangan.media.routes
import aangan.moodboards.generation_routes
import aangan.moodboards.routes
import aangan.quotes.routes
import aangan.vendors.routes

BLUEPRINTS = (
    aangan.accounts.routes.blueprint,
    aangan.admin.routes.blueprint,
    aangan.air_kits.routes.blueprint,
    aangan.assistant.routes.blueprint,
    aangan.catalog.routes.blueprint,
    aangan.estimates.routes.blueprint,
    aangan.favorites.routes.blueprint,
    aangan.health.blueprint,
    aangan.media.routes.blueprint,
    aangan.moodboards.generation_routes.blueprint,
    aangan.moodboards.routes.blueprint,
    aangan.quotes.routes.blueprint,
    aangan.vendors.routes.blueprint,
)


def register_blueprints(app: Flask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
