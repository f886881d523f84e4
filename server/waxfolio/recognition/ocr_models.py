"""Load-time preparation of the PP-OCR models that ship in the rapidocr wheel."""

from pathlib import Path

import numpy as np
import onnx
from onnx import numpy_helper

DETECTION_MODEL = "PP-OCRv6_det_small.onnx"
RECOGNITION_MODEL = "PP-OCRv6_rec_small.onnx"
LAST_LATIN_CHARACTER = "\u017f"
PUNCTUATION = "\u2018\u2019\u201c\u201d\u2013\u2014\u2022\u2122"


def prepare_detection_model(source: Path, destination: Path) -> None:
    """Zero the subnormal weights, which triple inference time on Intel CPUs for no output."""
    model = onnx.load(source)
    for tensor in model.graph.initializer:
        if tensor.data_type == onnx.TensorProto.FLOAT:
            weights = numpy_helper.to_array(tensor)
            is_normal = abs(weights) >= np.finfo(np.float32).smallest_normal
            tensor.CopyFrom(numpy_helper.from_array(weights * is_normal, tensor.name))
    onnx.save(model, destination)


def prepare_recognition_model(source: Path, destination: Path) -> None:
    """Keep the Latin output classes, so that a stylised letter is never read as Chinese."""
    model = onnx.load(source)
    alphabet = next(entry for entry in model.metadata_props if entry.key == "character")
    characters = alphabet.value.splitlines()
    latin_indexes = [
        index
        for index, character in enumerate(characters)
        if character <= LAST_LATIN_CHARACTER or character in PUNCTUATION
    ]
    alphabet.value = "\n".join(characters[index] for index in latin_indexes)

    # The classes are the CTC blank, the alphabet and the space.
    class_count = len(characters) + 2
    kept_classes = [0, *(index + 1 for index in latin_indexes), class_count - 1]
    for tensor in model.graph.initializer:
        if tensor.dims[-1:] == [class_count]:
            weights = numpy_helper.to_array(tensor)[..., kept_classes]
            tensor.CopyFrom(numpy_helper.from_array(weights, tensor.name))
    model.graph.output[0].type.tensor_type.shape.dim[-1].dim_value = len(kept_classes)
    del model.graph.value_info[:]
    onnx.save(model, destination)
