from fastapi import APIRouter

from doseleaf.identification.schemas import BarcodeRequest, Identification
from doseleaf.services import ServicesDependency

router = APIRouter()


@router.post("/v1/identifications/barcode")
async def identify_barcode(body: BarcodeRequest, services: ServicesDependency) -> Identification:
    return await services.barcodes.identify_barcode(body.code)
