from flask import Flask

import aangan.accounts.routes
import aangan.air_kits.routes
import aangan.catalog.routes
import aangan.estimates.routes
import aangan.favorites.routes
import aangan.health
import aangan.media.routes
import aangan.moodboards.routes

BLUEPRINTS = (
    aangan.accounts.routes.blueprint,
    aangan.air_kits.routes.blueprint,
    aangan.catalog.routes.blueprint,
    aangan.estimates.routes.blueprint,
    aangan.favorites.routes.blueprint,
    aangan.health.blueprint,
    aangan.media.routes.blueprint,
    aangan.moodboards.routes.blueprint,
)


def register_blueprints(app: Flask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
