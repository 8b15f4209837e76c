from laafi.atms.models import Atm
from laafi.core.errors import ApiError, ErrorCode


def read_public_photo(atm: Atm) -> bytes:
    not_found = ApiError(ErrorCode.NOT_FOUND, f"atm_id={atm.id} has no public photo")
    if not (atm.active and atm.photo):
        raise not_found
    try:
        with atm.photo.open() as file:
            return bytes(file.read())
    except FileNotFoundError:
        # A concurrent replacement deletes the file after the row was read.
        raise not_found from None
