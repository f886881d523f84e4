"""The PP-OCR models that ship in the rapidocr wheel, one stage at a time."""

import math
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, NamedTuple

import cv2
import numpy as np
from rapidocr import RapidOCR

from waxfolio.recognition.geometry import Image, Quad
from waxfolio.recognition.ocr_models import (
    DETECTION_MODEL,
    RECOGNITION_MODEL,
    prepare_detection_model,
    prepare_recognition_model,
)

LINE_HEIGHT = 48
DETECTOR_STRIDE = 32
SINGLE_THREAD_PARAMS = {
    "Global.log_level": "error",
    "EngineConfig.onnxruntime.intra_op_num_threads": 1,
    "EngineConfig.onnxruntime.inter_op_num_threads": 1,
}
STAGE_PARAMS = {
    "Global.use_preprocess_img": False,
    "Global.use_vertical_padding": False,
    # Reusing tensor memory saves a tenth of the time, which otherwise goes to page faults.
    "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
}
DETECTION_PARAMS = {
    "Det.limit_type": "max",
    "Det.limit_side_len": 4096,
    "Det.thresh": 0.2,
    "Det.box_thresh": 0.35,
    "Det.use_dilation": False,
}
# The default pads every line to 320 px, which triples the cost of a short line.
RECOGNITION_PARAMS = {"Rec.rec_img_shape": [3, LINE_HEIGHT, 64]}


class RecognizedText(NamedTuple):
    text: str
    confidence: float


def _load_stage(stage: str, params: dict[str, Any]) -> Any:
    # RapidOCR stores per-call options on the instance, so only an instance with fixed
    # options can be shared between threads.
    enabled_stages = {f"Global.use_{name}": name == stage for name in ("det", "cls", "rec")}
    engine = RapidOCR(params=SINGLE_THREAD_PARAMS | STAGE_PARAMS | enabled_stages | params)
    # RapidOCR loads its model on first use.
    engine(np.zeros((LINE_HEIGHT, LINE_HEIGHT, 3), np.uint8))
    return engine


class OcrEngine:
    def __init__(self) -> None:
        self._classifier = _load_stage("cls", {})
        model_directory = Path(self._classifier.cfg.Global.model_root_dir)
        with TemporaryDirectory() as directory:
            detection_path = Path(directory, DETECTION_MODEL)
            prepare_detection_model(model_directory / DETECTION_MODEL, detection_path)
            self._detector = _load_stage(
                "det", DETECTION_PARAMS | {"Det.model_path": str(detection_path)}
            )
            recognition_path = Path(directory, RECOGNITION_MODEL)
            prepare_recognition_model(model_directory / RECOGNITION_MODEL, recognition_path)
            self._recognizer = _load_stage(
                "rec", RECOGNITION_PARAMS | {"Rec.model_path": str(recognition_path)}
            )

    def detect_lines(self, image: Image, pixel_count: int) -> list[Quad]:
        """Find text lines in `image`, resized to about `pixel_count` pixels."""
        size = np.array([image.shape[1], image.shape[0]], np.float32)
        scale = math.sqrt(pixel_count / size.prod())
        width, height = (
            max(1, round(side * scale / DETECTOR_STRIDE)) * DETECTOR_STRIDE for side in size
        )
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        result = self._detector(cv2.resize(image, (width, height), interpolation=interpolation))
        if result.boxes is None:
            return []
        return [(box * size / (width, height)).astype(np.float32) for box in result.boxes]

    def estimate_inversion(self, line_image: Image) -> float:
        """Return the probability that `line_image` is upside down."""
        label, score = self._classifier(line_image).cls_res[0]
        return float(score if label == "180" else 1 - score)

    def recognize_line(self, line_image: Image) -> RecognizedText:
        result = self._recognizer(line_image)
        return RecognizedText(result.txts[0].strip(), float(result.scores[0]))
