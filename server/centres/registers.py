from datetime import date
from uuid import UUID, uuid5

REGISTER_ID_NAMESPACE = UUID("6f1c2f0e-5b0a-4c57-9d0b-6a1f6e6b9a11")


def derive_register_id(centre_id: UUID, register_date: date) -> UUID:
    """Return the only id that the centre's register of that day may have, so that two devices edit one record."""
    return uuid5(REGISTER_ID_NAMESPACE, f"{centre_id}:{register_date.isoformat()}")
