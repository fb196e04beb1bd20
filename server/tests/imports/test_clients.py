import pytest

from repbook.clients.models import Client
from repbook.imports.report import ImportRefusedError
from tests.imports.queries import get_line_numbers, get_nonzero_counts, get_only_row
from tests.support.factories import create_advisor, create_client

HEADER = "client_id,rep_code,full_name"


@pytest.fixture(autouse=True)
def advisor(app):
    return create_advisor(rep_code="R1")


def test_new_client_is_stored_with_contact_details(import_text):
    import_text("clients", f'{HEADER},phone,state,zip\nK-9,R1,"Núñez, Inés",555-0100,MA,02139')

    client = get_only_row(Client)
    assert (client.full_name, client.phone, client.zip) == ("Núñez, Inés", "555-0100", "02139")


def test_change_of_case_alone_is_a_change(client, import_text):
    report = import_text("clients", f"{HEADER}\nK-1,R1,MORGAN REYES")

    assert (client.full_name, get_nonzero_counts(report)) == ("MORGAN REYES", {"changed": 1})


@pytest.mark.parametrize(
    ("text", "expected"),
    [(f"{HEADER}\nK-2,R1,Kim Ito", "555-0100"), (f"{HEADER},phone\nK-2,R1,Kim Ito,", None)],
)
def test_only_a_present_column_can_clear_a_value(advisor, import_text, text, expected):
    client = create_client(advisor, external_id="K-2", phone="555-0100")

    import_text("clients", text)

    assert client.phone == expected


def test_reassigned_client_is_gone_for_the_old_advisor(api, client, import_text):
    create_advisor(rep_code="R2")

    import_text("clients", f"{HEADER}\nK-1,R2,Morgan Reyes")

    assert api.get(f"/clients/{client.id}").status_code == 404


def test_reassignment_increments_the_old_and_the_new_advisor(advisor, client, import_text):
    advisors = [advisor, create_advisor(rep_code="R2"), create_advisor()]

    import_text("clients", f"{HEADER}\nK-1,R2,Morgan Reyes")

    assert [advisor.data_version for advisor in advisors] == [1, 1, 0]


def test_identical_repeated_row_is_skipped(import_text):
    report = import_text("clients", HEADER + "\nK-9,R1,Kim Ito" * 3)

    assert get_line_numbers(report.skips_by_reason) == {"repeats an earlier row": [3, 4]}


@pytest.mark.parametrize(
    ("rows", "cause"),
    [
        ("K-9,R7,Kim Ito,,", "'R7' belongs to no advisor"),
        ("K-9,R1,,,", "full_name: '' is empty"),
        (f"K-9,R1,{'x' * 201},,", "longer than 200 characters"),
        ("K-9,R1,Kim Ito,MA,2139", "'2139' has lost its leading zeros"),
        ("42,R1,Kim Ito,,", "'42' has lost its leading zeros"),
        ("K-9,R1,Kim Ito,,\nK-9,R1,Lee Ito,,", "line 3: the row has the same client_id as line 2"),
    ],
)
def test_invalid_client_is_refused(advisor, import_text, rows, cause):
    create_client(advisor, external_id="0042")

    with pytest.raises(ImportRefusedError, match=cause):
        import_text("clients", f"{HEADER},state,zip\n{rows}")
