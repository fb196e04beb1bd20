"""The manual's backup, restored into an empty database and image directory."""

import pytest
from sqlalchemy import make_url

from benchmarks.deployment import Deployment
from distributed_tests import support
from distributed_tests.manual import get_documented_script
from tests.support.database import create_temporary_database


def run_documented_script(heading, deployment, backup_directory):
    url = make_url(deployment.settings["DATABASE_URL"])
    option_path = deployment.directory / "owner.cnf"
    options = url.translate_connect_args(username="user", database=None)
    option_lines = [f'{name}="{value}"\n' for name, value in options.items()]
    option_path.write_text("".join(["[client]\n", *option_lines]))
    variables = [
        f"OWNER_OPTION_FILE={option_path}",
        f"DATABASE_NAME={url.database}",
        f"BACKUP_DIRECTORY={backup_directory}",
    ]
    deployment.run_command(["env", *variables, "sh", "-ec", get_documented_script(heading)])


@pytest.fixture(scope="module")
def deposit(deployment, advisor):
    return support.submit_deposit(support.sign_in(deployment, advisor))


@pytest.fixture(scope="module")
def restored_api(deployment, advisor, deposit, tmp_path_factory):
    """A signed-in client of a deployment that has only the backup and the encryption key."""
    backup_directory = tmp_path_factory.mktemp("backup")
    run_documented_script("Backup", deployment, backup_directory)
    settings = {"DATA_ENCRYPTION_KEY": deployment.settings["DATA_ENCRYPTION_KEY"]}
    with create_temporary_database() as database_url:
        restored = Deployment(database_url, tmp_path_factory.mktemp("restored"), settings=settings)
        run_documented_script("Restore", restored, backup_directory)
        with restored.run_services():
            yield support.sign_in(restored, advisor)


@pytest.mark.parametrize("path", ["/clients", "/deposits"])
def test_restored_data_equals_the_original(api, restored_api, path):
    assert restored_api.get(path).json()["items"] == api.get(path).json()["items"]


def test_restored_images_decrypt(api, restored_api, deposit):
    assert support.read_images(restored_api, deposit) == support.read_images(api, deposit)
