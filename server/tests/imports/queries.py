"""Reading what an import stored or reported."""

from sqlalchemy import select

from repbook.database import db


def list_values(column):
    return db.session.scalars(select(column).order_by(column)).all()


def get_only_row(model):
    return db.session.scalars(select(model)).one()


def get_nonzero_counts(report):
    return {label: count for label, count in report.get_counts().items() if count}


def get_line_numbers(groups_by_message):
    return {message: group.line_numbers for message, group in groups_by_message.items()}
