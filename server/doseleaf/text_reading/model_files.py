"""Loads the PP-OCRv4 files (PaddleOCR, Apache-2.0) and verifies their checksums."""

import hashlib
from pathlib import Path

DETECTOR_FILE = "ch_PP-OCRv4_det_infer.onnx"
RECOGNIZER_FILE = "ch_PP-OCRv4_rec_infer.onnx"
CHARACTER_FILE = "ppocr_keys_v1.txt"

SHA256_BY_FILE = {
    DETECTOR_FILE: "30a86f5731181461d08021402766601e4302a9b9b9666be8aff402696339cdff",
    RECOGNIZER_FILE: "06b3e6af6c59a1ba5d53790ed8c2e4b2de389870b6cf5a97f349f3412cb269c0",
    CHARACTER_FILE: "28b2362ad4ab2dc38769aa72feb535e3a9ddb3fd2a7585a05920e6393b1dc7f7",
}


def read_model_file(model_directory: Path, file_name: str) -> bytes:
    path = model_directory / file_name
    content = path.read_bytes()
    checksum = hashlib.sha256(content).hexdigest()
    if checksum != SHA256_BY_FILE[file_name]:
        raise ValueError(f"{path} has SHA-256 {checksum}, expected {SHA256_BY_FILE[file_name]}.")
    return content
