from dataclasses import asdict, dataclass

from django.core import signing

SIGNING_SALT = "sync.pull.cursor"


@dataclass(frozen=True)
class Cursor:
    scope_version: int
    pulled_at: str
    # The position of the last record sent. centre_id is None in a directory collection.
    collection: str
    centre_id: str | None
    change_time: str
    record_id: str


def encode_cursor(cursor: Cursor) -> str:
    return signing.dumps(asdict(cursor), salt=SIGNING_SALT)


def decode_cursor(text: str, scope_version: int) -> Cursor | None:
    """Return None, which restarts the pull, unless this server issued text for scope_version."""
    try:
        cursor = Cursor(**signing.loads(text, salt=SIGNING_SALT))
    except signing.BadSignature:
        return None
    return cursor if cursor.scope_version == scope_version else None
