"""The three PP-OCR models, one stage at a time. Every method is thread-safe."""

from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple

import cv2
import numpy as np
import onnx
from onnxruntime import InferenceSession, SessionOptions
from rapidocr.ch_ppocr_det.utils import DBPostProcess

from waxfolio.recognition.geometry import Image, Quad
from waxfolio.recognition.ocr_models import (
    RECOGNIZER_HEIGHT,
    load_classification_model,
    load_detection_model,
    load_recognition_model,
)

LINE_HEIGHT = 48
CLASSIFIER_WIDTH = 192
MIN_RECOGNIZER_WIDTH = 64
DETECTOR_STRIDE = 32
MIDDLE_GREY = (127.5, 127.5, 127.5)
# Lower than the defaults of 0.3 and 0.5, which lose foil stamps and soft print.
MIN_PIXEL_SCORE, MIN_BOX_SCORE = 0.2, 0.35
BOX_EXPANSION = 1.6
BLANK_CLASS = 0
INVERTED_CLASS = 1


class RecognizedText(NamedTuple):
    text: str
    confidence: float


class OcrEngine:
    def __init__(self, thread_count: int = 2) -> None:
        # Separate model runs use a second core fully. The runtime's own threads would add 15 to
        # 50% to the CPU time.
        self.executor = ThreadPoolExecutor(thread_count, "ocr")
        self._detector = _create_session(load_detection_model())
        self._classifier = _create_session(load_classification_model())
        recognition_model, self._alphabet = load_recognition_model()
        self._recognizer = _create_session(recognition_model)
        self._extract_boxes = DBPostProcess(
            thresh=MIN_PIXEL_SCORE, box_thresh=MIN_BOX_SCORE, unclip_ratio=BOX_EXPANSION
        )

    def detect_lines(self, image: Image) -> list[Quad]:
        """Find text lines in `image`, whose sides are multiples of DETECTOR_STRIDE."""
        boxes, _ = self._extract_boxes(_run_model(self._detector, image), image.shape[:2])
        return list(boxes)

    def estimate_inversion(self, line_image: Image) -> float:
        """Return the probability that `line_image` is upside down."""
        padded = _pad_line(line_image[:, :CLASSIFIER_WIDTH], CLASSIFIER_WIDTH)
        return float(_run_model(self._classifier, padded)[0, INVERTED_CLASS])

    def recognize_line(self, line_image: Image) -> RecognizedText:
        size = (line_image.shape[1], RECOGNIZER_HEIGHT)
        resized = cv2.resize(line_image, size, interpolation=cv2.INTER_AREA)
        probabilities = _run_model(self._recognizer, _pad_line(resized, MIN_RECOGNIZER_WIDTH))[0]
        # CTC decoding: a character is a run of one class other than the blank.
        classes = probabilities.argmax(axis=1)
        starts = (classes != BLANK_CLASS) & (np.diff(classes, prepend=BLANK_CLASS) != 0)
        text = "".join(self._alphabet[index] for index in classes[starts]).strip()
        return RecognizedText(text, float(probabilities[starts].max(axis=1).mean()) if text else 0)


def _create_session(model: onnx.ModelProto) -> InferenceSession:
    options = SessionOptions()
    options.intra_op_num_threads = 1
    return InferenceSession(model.SerializeToString(), options)


def _run_model(session: InferenceSession, image: Image) -> np.ndarray:
    """The models take pixel values scaled to [-1, 1]."""
    tensor = cv2.dnn.blobFromImage(image, 1 / 127.5, mean=MIDDLE_GREY)
    return np.asarray(session.run(None, {"x": tensor})[0])


def _pad_line(line_image: Image, min_width: int) -> Image:
    """The models were trained on lines padded with middle grey."""
    padding = max(0, min_width - line_image.shape[1])
    return cv2.copyMakeBorder(line_image, 0, 0, 0, padding, cv2.BORDER_CONSTANT, value=MIDDLE_GREY)
