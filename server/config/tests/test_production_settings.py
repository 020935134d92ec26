"""Runs the entry points in new processes, as an operator does. None of them opens a connection."""

import secrets
import subprocess
import sys

import pytest
from django.conf import settings

ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "bagiya.example.org",
    "DATABASE_URL": "postgres:///bagiya",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
}


def run_python(*args, environment):
    return subprocess.run(
        [sys.executable, *args], cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_production_settings_pass_the_deployment_checks():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING", environment=ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_server_refuses_to_start_with_an_empty_required_variable(name):
    result = run_python("-c", "import config.asgi", environment=ENVIRONMENT | {name: ""})

    assert result.returncode == 1
    assert f"Missing environment variables: {name}." in result.stderr


@pytest.mark.parametrize("args", [["manage.py", "migrate"], ["-m", "celery", "--app", "config", "report"]])
def test_command_without_variables_does_not_fall_back_to_development_settings(args):
    result = run_python(*args, environment={})

    assert result.returncode == 1
    assert "Missing environment variables: SECRET_KEY, ALLOWED_HOSTS, DATABASE_URL, REDIS_URL." in result.stderr
