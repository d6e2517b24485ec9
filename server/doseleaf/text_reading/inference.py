"""Runs a PP-OCRv4 model on one image."""

import numpy as np
import onnxruntime
from cv2.typing import MatLike
from numpy.typing import NDArray


class ImageModel:
    def __init__(self, weights: bytes, thread_count: int) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = thread_count
        # Input sizes vary, so an arena and cached allocation plans would only retain memory.
        options.enable_cpu_mem_arena = False
        options.enable_mem_pattern = False
        # Idle threads would otherwise busy-wait and take CPU time from the event loop.
        options.add_session_config_entry("session.force_spinning_stop", "1")
        self._session = onnxruntime.InferenceSession(
            weights, options, providers=["CPUExecutionProvider"]
        )

    def run_inference(self, image: MatLike) -> NDArray[np.float32]:
        """Returns the output for the BGR `image`, without the batch axis."""
        batch = image.transpose(2, 0, 1)[np.newaxis].astype(np.float32, order="C") / 127.5 - 1
        output: NDArray[np.float32] = self._session.run(None, {"x": batch})[0][0]
        return output
