"""The development server: the real application with stand-ins, seed data and test logins."""

DEFAULT_HOST = "127.0.0.1"
DEFAULT_PORT = 5050
