"""Reads the bearer secret that identifies a registration."""

import hashlib
import re
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from doseleaf.reminders.errors import InvalidSecretError

SECRET_PATTERN = re.compile("[0-9a-fA-F]{64}")

_bearer_scheme = HTTPBearer(auto_error=False, description="64 random hexadecimal characters.")


async def get_secret_hash(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if authorization is None or not SECRET_PATTERN.fullmatch(authorization.credentials):
        raise InvalidSecretError(
            "Authorization must be a bearer token of 64 hexadecimal characters."
        )
    # The secret has 256 random bits, so it needs neither a salt nor a slow hash.
    return hashlib.sha256(bytes.fromhex(authorization.credentials)).hexdigest()


SecretHash = Annotated[str, Depends(get_secret_hash)]
