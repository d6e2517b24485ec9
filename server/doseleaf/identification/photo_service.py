"""Identifies a product from a photo of its package."""

from doseleaf.identification.barcode_service import BarcodeService
from doseleaf.identification.name_service import NameService
from doseleaf.identification.photo_upload import PhotoUploads
from doseleaf.identification.schemas import Identification
from doseleaf.text_reading.reader import TextReader


class PhotoService:
    def __init__(
        self, text_reader: TextReader, names: NameService, barcodes: BarcodeService
    ) -> None:
        self.uploads = PhotoUploads()
        self._text_reader = text_reader
        self._names = names
        self._barcodes = barcodes

    async def identify_photo(self, photo: bytes) -> Identification:
        text = await self._text_reader.read_text(photo, lambda lines: False)
        return Identification(
            status="unidentified", reason="blurry" if text.is_blurry else "noProductName"
        )
