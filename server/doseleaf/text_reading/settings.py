"""Settings of the text reader, read from environment variables."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings


class TextReadingSettings(BaseSettings):
    ocr_model_directory: Path = Field(description="Holds the PP-OCRv4 weights and character list.")
    ocr_worker_count: int = Field(default=2, ge=1, description="Photos read at the same time.")
    ocr_thread_count: int = Field(default=2, ge=1, description="onnxruntime threads per photo.")
    ocr_queue_length: int = Field(default=8, ge=0, description="Photos that may wait for a worker.")
