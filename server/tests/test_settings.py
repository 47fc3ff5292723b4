import os
import subprocess
import sys

import pytest
from pydantic import ValidationError

from app.settings import ApiSettings
from dev.databases import SERVER_DIRECTORY
from dev.settings import DevSettings
from tests.support import SECRET_KEY

VALID_ENVIRONMENT = {"DATABASE_URL": "postgresql://localhost/unused", "SECRET_KEY": SECRET_KEY}


def run_production_entry(environment):
    code = "import sys, app.main, app.worker, app.cli; print('dev' in sys.modules)"
    return subprocess.run(
        [sys.executable, "-c", code],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize("name", VALID_ENVIRONMENT)
def test_production_refuses_to_start_without_a_required_setting(name):
    result = run_production_entry(VALID_ENVIRONMENT | {name: ""})

    assert result.returncode == 1
    assert f"{name.lower()}\n  Field required" in result.stderr


def test_production_imports_nothing_from_dev():
    assert run_production_entry(VALID_ENVIRONMENT).stdout == "False\n"


@pytest.mark.parametrize(
    "secret_key",
    [
        SECRET_KEY[:31],
        "ab" * 32,
        "please-change-this-before-going-live",
        DevSettings.model_fields["secret_key"].default.get_secret_value(),
    ],
)
def test_weak_secret_key_is_rejected(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        ApiSettings(database_url="postgresql://localhost/unused", secret_key=secret_key)


def test_settings_error_does_not_print_the_value():
    with pytest.raises(ValidationError) as error:
        ApiSettings(database_url="mysql://user:hunter2@localhost/unused", secret_key=SECRET_KEY)

    assert "hunter2" not in str(error.value)
