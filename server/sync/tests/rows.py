from sync.registry import WRITABLE_COLLECTIONS


def build_row(collection_name, record):
    """Return an unsaved row from a record in its API shape, server-set fields included."""
    collection = WRITABLE_COLLECTIONS[collection_name]
    values = {field.source: record[name] for name, field in collection.fields.items() if name in record}
    get_model_field = collection.model._meta.get_field
    return collection.model(**{source: get_model_field(source).to_python(value) for source, value in values.items()})
