"""Fictional advisors, clients and deposits, dated relative to today."""
