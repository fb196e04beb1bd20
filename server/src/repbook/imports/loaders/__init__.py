"""One module per file kind: its rules, and how its rows merge with the stored ones."""
