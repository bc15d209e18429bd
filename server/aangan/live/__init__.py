from aangan.live.server import init_live_updates

__all__ = ["init_live_updates"]
