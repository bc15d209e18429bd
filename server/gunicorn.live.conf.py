"""The live-update process, which serves /socket.io: `gunicorn -c gunicorn.live.conf.py`."""

wsgi_app = "aangan.live.wsgi:app"
bind = "127.0.0.1:8001"
# A socket stays open as long as the app does, so each gets a greenlet instead of a thread.
worker_class = "gevent"
workers = 1
worker_connections = 5000
# Sockets never finish by themselves. Clients reconnect and refetch.
graceful_timeout = 2
control_socket_disable = True
