import os

wsgi_app = "config.wsgi:application"
bind = "127.0.0.1:8000"

# A model call occupies a thread for up to 15 s while using no CPU. Connections are not spread evenly over workers, so
# each worker has enough threads for the whole expected load.
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
threads = 100

# Longer than AI_TIMEOUT_SECONDS, so that a restart lets model calls finish or be refunded.
graceful_timeout = 20
