from fastapi import APIRouter, Request

from doseleaf.http.input_guard import PHOTO_PATH
from doseleaf.identification.schemas import Identification
from doseleaf.services import ServicesDependency

router = APIRouter()

# An UploadFile parameter would write photos over 1 MB to a temporary file, so the handler reads
# the body itself and the field is declared here.
PHOTO_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["photo"],
                "properties": {"photo": {"type": "string", "format": "binary"}},
            }
        }
    },
}


@router.post(PHOTO_PATH, openapi_extra={"requestBody": PHOTO_REQUEST_BODY})
async def identify_photo(request: Request, services: ServicesDependency) -> Identification:
    """Identifies a product from a JPEG, PNG or WebP photo of at most 10 MB and 40 megapixels."""
    async with services.photo_uploads.receive_photo(request) as photo:
        return await services.photos.identify_photo(photo)
