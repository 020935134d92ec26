import json
from pathlib import Path

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

TEMPLATE_PATH = Path(__file__).parents[1] / "builtin_template.json"


def create_builtin_template(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    template = json.loads(TEMPLATE_PATH.read_bytes())
    apps.get_model("monitoring", "ChecklistTemplate").objects.get_or_create(
        id=template["id"],
        defaults={
            "name": template["name"],
            "name_hindi": template["nameHindi"],
            "version": template["version"],
            "items": template["items"],
        },
    )


class Migration(migrations.Migration):
    dependencies = [("monitoring", "0001_initial")]

    operations = [migrations.RunPython(create_builtin_template, migrations.RunPython.noop)]
