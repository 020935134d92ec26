from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db import transaction

from centres.scope import Scope
from core.errors import ConflictError, ForbiddenError
from core.locks import acquire_locks
from photos.images import validate_image
from photos.models import OwnerType, Photo
from photos.selectors import find_owner_centre_id


def store_photo(scope: Scope, *, key: UUID, owner_type: str, owner_id: UUID, file: UploadedFile) -> bool:
    """Store file under key and return True, or return False if the same owner already has a photo with that key."""
    centre_id = find_owner_centre_id(owner_type, owner_id)
    if centre_id is None:
        raise ConflictError("missingParent")
    is_read_only = scope.is_worker and owner_type == OwnerType.MONITORING_RECORDS
    if is_read_only or not scope.filter_centre_ids([centre_id]):
        raise ForbiddenError
    content_type = validate_image(file)

    with transaction.atomic():
        # A retry can arrive while the first attempt is still being stored.
        acquire_locks([key])
        stored_photo = Photo.objects.filter(key=key).first()
        if stored_photo is None:
            Photo.objects.create(
                key=key,
                owner_type=owner_type,
                owner_id=owner_id,
                centre_id=centre_id,
                file=file,
                content_type=content_type,
                uploaded_by=scope.user,
            )
        elif (stored_photo.owner_type, stored_photo.owner_id) != (owner_type, owner_id):
            raise ForbiddenError
    return stored_photo is None
