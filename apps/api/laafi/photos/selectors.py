from laafi.atms.models import Atm
from laafi.core.errors import ApiError, ErrorCode


def read_photo(*, atm: Atm, is_current_version: bool) -> bytes:
    not_found = ApiError(ErrorCode.NOT_FOUND, f"atm_id={atm.id} has no public photo")
    # The version is random, and only staff responses give that of a retired ATM.
    if not atm.photo or not (atm.active or is_current_version):
        raise not_found
    try:
        with atm.photo.open() as file:
            return bytes(file.read())
    except FileNotFoundError:
        # A concurrent replacement deletes the file after the row was read.
        raise not_found from None
