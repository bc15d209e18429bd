"""The entry point of the live-update process. API workers never load the Socket.IO packages."""

from aangan.live.server import init_live_updates
from aangan.wsgi import app

init_live_updates(app)
