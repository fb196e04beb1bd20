"""Temporary tables that hold a file's rows, so that MySQL compares and merges them in bulk."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import groupby, islice
from typing import Any, TypeVar

import sqlalchemy as sa

from repbook.database import Base, create_key_type, db
from repbook.imports.bulk_insert import insert_batches
from repbook.imports.report import ErrorLog, FileReport, InputError
from repbook.imports.table_reader import Record

# MariaDB stops reading an IN list as index ranges at 1,000 values, and a key has up to two.
KEY_BATCH_SIZE = 400

Item = TypeVar("Item")


def split_batches(items: Iterable[Item], size: int = KEY_BATCH_SIZE) -> Iterator[list[Item]]:
    iterator = iter(items)
    while batch := list(islice(iterator, size)):
        yield batch


class StagingTable:
    """Rows bound for `model`'s table, matched to its stored rows by `key_names`.

    A new row gets all of `value_names`. A stored row keeps its values for `insert_only_names`.
    The table lasts until the session's connection closes.
    """

    def __init__(
        self,
        model: type[Base],
        key_names: Sequence[str],
        value_names: Sequence[str],
        insert_only_names: Iterable[str] = (),
    ) -> None:
        self._key_names = key_names
        self._names = [*key_names, *value_names]
        self._updated_names = sorted(set(value_names).difference(insert_only_names))
        self.stored = Base.metadata.tables[model.__tablename__]
        self.staged = sa.Table(
            f"staged_{self.stored.name}_by_{key_names[-1]}",
            sa.MetaData(),
            *(sa.Column(name, _get_exact_type(self.stored.c[name])) for name in self._names),
            sa.Column("line_number", sa.Integer),
            sa.PrimaryKeyConstraint(*key_names, "line_number"),
            prefixes=["TEMPORARY"],
        )
        self.staged.create(db.session.connection())
        self.has_same_key = sa.and_(
            *(self.stored.c[name] == self.staged.c[name] for name in key_names)
        )
        self.has_same_values = sa.and_(
            *(
                self.stored.c[name].is_not_distinct_from(self.staged.c[name])
                for name in self._updated_names
            )
        )
        self._outer_join = self.staged.outerjoin(self.stored, self.has_same_key)
        self._is_new = self.stored.c[key_names[0]].is_(None)

    def add_batches(self, batches: Iterable[Sequence[Record]]) -> None:
        insert_batches(db.session.connection(), self.staged, batches)

    def remove_duplicates(self, key_label: str, report: FileReport, error_log: ErrorLog) -> None:
        """Keep the first row of each key. A repeat is a skip if identical, or else an error."""
        key_columns = [self.staged.c[name] for name in self._key_names]
        repeated_keys = sa.select(*key_columns).group_by(*key_columns).having(sa.func.count() > 1)
        for keys in split_batches(db.session.execute(repeated_keys)):
            rows = db.session.execute(
                sa.select(self.staged)
                .where(sa.tuple_(*key_columns).in_(keys))
                .order_by(*self.staged.primary_key)
            )
            line_numbers = []
            for _, (first_row, *repeats) in groupby(rows, lambda row: row[: len(key_columns)]):
                for row in repeats:
                    line_numbers.append(row.line_number)
                    if row[:-1] == first_row[:-1]:
                        report.skips_by_reason["repeats an earlier row"].add_line(row.line_number)
                    else:
                        message = (
                            f"the row has the same {key_label} as line {first_row.line_number}, "
                            "but different values"
                        )
                        error_log.add_error(InputError(report.path, message, row.line_number))
            db.session.execute(
                sa.delete(self.staged).where(
                    key_columns[0].in_({key[0] for key in keys}),
                    self.staged.c.line_number.in_(line_numbers),
                )
            )

    def find_differing_ids(self, id_column: sa.ColumnElement[int]) -> set[int]:
        """Return the values of `id_column` among the changed rows and, if staged, the new ones."""
        statement = (
            sa.select(id_column)
            .select_from(self._outer_join)
            .where(id_column.is_not(None), self._is_new | ~self.has_same_values)
        )
        return set(db.session.scalars(statement.distinct()))

    def count_differences(self, report: FileReport) -> None:
        stored_key = self.stored.c[self._key_names[0]]
        statement = sa.select(
            sa.func.count(),
            sa.func.count(stored_key),
            sa.func.count(sa.case((self.has_same_values, stored_key))),
        ).select_from(self._outer_join)
        row_count, matched_count, report.unchanged_count = db.session.execute(statement).one()
        report.added_count = row_count - matched_count
        report.changed_count = matched_count - report.unchanged_count

    def insert_new_rows(self) -> None:
        new_rows = (
            sa.select(*(self.staged.c[name] for name in self._names))
            .select_from(self._outer_join)
            .where(self._is_new)
        )
        if self.stored.autoincrement_column is not None:
            new_rows = new_rows.order_by(self.staged.c.line_number)
        db.session.execute(sa.insert(self.stored).from_select(self._names, new_rows))

    def update_changed_rows(self) -> None:
        db.session.execute(
            sa.update(self.stored)
            .where(self.has_same_key, ~self.has_same_values)
            .values({name: self.staged.c[name] for name in self._updated_names})
        )


def _get_exact_type(column: sa.Column[Any]) -> sa.types.TypeEngine[Any]:
    """Return the column's type, with a collation under which a change of case is a change."""
    if isinstance(column.type, sa.String) and column.type.length:
        return create_key_type(column.type.length)
    return column.type
