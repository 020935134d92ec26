import ast
from pathlib import Path

import pytest
from django.conf import settings

SERVER_DIRECTORY = Path(__file__).parents[2]
PROJECT_APPS = [app for app in settings.INSTALLED_APPS if (SERVER_DIRECTORY / app).is_dir()]


def list_imported_packages(source_path):
    nodes = list(ast.walk(ast.parse(source_path.read_text(encoding="utf-8"))))
    modules = [node.module for node in nodes if isinstance(node, ast.ImportFrom) and node.level == 0]
    modules += [alias.name for node in nodes if isinstance(node, ast.Import) for alias in node.names]
    return [module.split(".")[0] for module in modules]


@pytest.mark.parametrize("app", PROJECT_APPS)
def test_app_imports_no_later_app(app):
    app_directory = SERVER_DIRECTORY / app
    source_paths = [path for path in app_directory.rglob("*.py") if not path.is_relative_to(app_directory / "tests")]
    later_apps = PROJECT_APPS[PROJECT_APPS.index(app) + 1 :]

    imported_packages = {package for path in source_paths for package in list_imported_packages(path)}

    assert imported_packages.intersection(later_apps) == set()
