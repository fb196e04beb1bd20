from textwrap import dedent

import pytest

from repbook.imports.run import ImportOptions
from repbook.imports.service import import_files
from tests.support.factories import create_account, create_client


@pytest.fixture
def client(advisor):
    return create_client(advisor, external_id="K-1")


@pytest.fixture
def account(client):
    return create_account(client, "00441122")


@pytest.fixture
def other_account(client):
    return create_account(client, "Z9003344")


@pytest.fixture
def write_file(tmp_path):
    """Return a function that saves indented text as KIND.csv and returns its path."""

    def save_text(kind, text):
        path = tmp_path / f"{kind}.csv"
        path.write_text(dedent(text).lstrip("\n"), encoding="utf-8")
        return path

    return save_text


@pytest.fixture
def import_text(app, write_file):
    """Return a function that imports text as one file and returns that file's report."""

    def run_import(kind, text, **options):
        report = import_files({kind: write_file(kind, text)}, ImportOptions(**options))
        return report.files_by_kind[kind]

    return run_import
