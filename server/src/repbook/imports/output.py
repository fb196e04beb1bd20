"""An import's report as the text that the CLI prints."""

from collections.abc import Iterator

from repbook.imports.report import FileReport, ImportReport, LineGroup, Mismatch


def format_report(report: ImportReport) -> Iterator[str]:
    for file_report in report.files_by_kind.values():
        yield from _format_file_report(file_report)
    if report.ignored_paths:
        yield f"Ignored files: {', '.join(path.name for path in report.ignored_paths)}"
    if report.mismatches:
        count = len(report.mismatches)
        yield f"Accounts whose positions and cash do not match their total: {count:,}"
        largest_first = sorted(report.mismatches, key=lambda mismatch: -abs(mismatch.difference))
        yield from map(_format_mismatch, largest_first)


def _format_file_report(report: FileReport) -> Iterator[str]:
    counts = ", ".join(f"{count:,} {label}" for label, count in report.get_counts().items())
    yield f"{report.path.name}: {counts}"
    for reason, group in report.skips_by_reason.items():
        yield f"  Skipped {_format_lines(group)}: {reason}"
    for message, group in report.warnings.items():
        yield f"  Check {_format_lines(group)}: {message}"
    if report.ignored_columns:
        yield f"  Ignored columns: {', '.join(map(repr, report.ignored_columns))}"


def _format_lines(group: LineGroup) -> str:
    noun = "line" if group.count == 1 else "lines"
    unlisted_count = group.count - len(group.line_numbers)
    suffix = f" and {unlisted_count:,} more" if unlisted_count else ""
    return f"{noun} {', '.join(map(str, sorted(group.line_numbers)))}{suffix}"


def _format_mismatch(mismatch: Mismatch) -> str:
    return (
        f"  {mismatch.account_label}: total {mismatch.balance_total:,.2f}, "
        f"positions and cash {mismatch.computed_total:,.2f}, difference {mismatch.difference:,.2f}"
    )
