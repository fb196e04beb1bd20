import re

from distributed_tests.manual import MANUAL_TEXT, get_documented_script
from repbook.settings import Settings


def mask_numbers(command):
    return re.sub(r"\d+", "N", command)


def test_deployment_runs_the_documented_commands(deployment):
    services = deployment.instances[0], deployment.worker, deployment.beat
    commands = "".join(" ".join(service.command) + "\n" for service in services)

    assert mask_numbers(commands) == mask_numbers(get_documented_script("Processes"))


def test_every_setting_is_documented():
    names = [name.upper() for name in Settings.model_fields]

    assert [name for name in names if f"`{name}`" not in MANUAL_TEXT] == []
