"""Identification by typed name."""

from fastapi import APIRouter

from doseleaf.identification.schemas import Identification, NameRequest
from doseleaf.services import ServicesDependency

router = APIRouter()


@router.post("/v1/identifications/name")
async def identify_name(request: NameRequest, services: ServicesDependency) -> Identification:
    """Finds products by name, maker, strength and form, or by a typed NDC or UPC."""
    return await services.names.identify_name(request)
