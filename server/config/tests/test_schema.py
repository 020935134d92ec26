import yaml
from django.conf import settings


def test_operation_with_an_id_in_its_path_documents_404():
    """A path whose id is not a UUID matches no route."""
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text(encoding="utf-8"))["paths"]
    operations = [operation for path, methods in paths.items() if "{" in path for operation in methods.values()]

    assert {"404" in operation["responses"] for operation in operations} == {True}
