"""gunicorn's configuration for the API. gunicorn reads this file from the working directory."""

from aangan.settings import ProductionSettings, load_settings

REQUEST_THREAD_COUNT = 8

# Loaded in the master process, so an invalid setting stops the start with one message.
_settings = load_settings(ProductionSettings)

wsgi_app = "aangan.wsgi:app"
bind = "127.0.0.1:8000"
workers = 2
worker_class = "gthread"
# Stalled model calls can never occupy the threads that serve other requests.
threads = REQUEST_THREAD_COUNT + _settings.assistant_max_concurrent_calls
# A restart lets model calls in progress finish.
graceful_timeout = int(_settings.assistant_timeout_seconds) + 5
# The default socket path would be shared with the live-update process.
control_socket_disable = True

# Method and path only: no query string, header or body, hence no token, code or message text.
accesslog = "-"
access_log_format = '%(t)s "%(m)s %(U)s" status=%(s)s bytes=%(B)s duration_ms=%(M)s'
