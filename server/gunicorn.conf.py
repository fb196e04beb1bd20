"""Settings that gunicorn reads when it starts in this directory."""

wsgi_app = "repbook.wsgi:app"

# An open socket occupies a thread of a threaded worker, but only a greenlet of this one.
worker_class = "gevent"
# Per worker. Open sockets count against it, and at the limit the worker accepts no request.
worker_connections = 10_000

# Seconds. Longer than a proxy's usual 60, so that it never reuses a connection that is closing.
keepalive = 75
# Seconds. The app abandons a request after 15, and open sockets always use up this time.
graceful_timeout = 15

# Instances on one host would otherwise share the control socket's default path.
control_socket_disable = True
