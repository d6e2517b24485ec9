"""The TextReader that runs PP-OCRv4 on onnxruntime."""

from doseleaf.text_reading.image_decoding import decode_photo
from doseleaf.text_reading.reader import PhotoText, StopCondition, TextReader
from doseleaf.text_reading.settings import TextReadingSettings
from doseleaf.text_reading.worker_pool import WorkerPool


class OnnxTextReader:
    def __init__(self, pool: WorkerPool) -> None:
        self._pool = pool

    async def read_text(self, photo: bytes, is_sufficient: StopCondition) -> PhotoText:
        await self._pool.run_job(lambda: decode_photo(photo))
        return PhotoText()


def create_text_reader(settings: TextReadingSettings) -> TextReader:
    return OnnxTextReader(
        WorkerPool(worker_count=settings.ocr_worker_count, queue_length=settings.ocr_queue_length)
    )
