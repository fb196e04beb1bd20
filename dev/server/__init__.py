"""The development server: the real application with stand-ins, seed data and test logins."""
