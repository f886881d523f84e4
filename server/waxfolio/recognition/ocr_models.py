"""Load the PP-OCR models that ship in the rapidocr wheel, and adapt them to cards."""

from importlib.resources import files

import numpy as np
import onnx
from onnx import helper, numpy_helper

from waxfolio.recognition.quantization import quantize_pointwise_convolutions

# The recognizer is exported for 48 px. Card text is rarely 32 px high, and time follows height.
RECOGNIZER_HEIGHT = 32
RECOGNIZER_VERTICAL_STRIDE = 16
LAST_LATIN_CHARACTER = "\u017f"
PUNCTUATION = "\u2018\u2019\u201c\u201d\u2013\u2014\u2022\u2122"


def load_classification_model() -> onnx.ModelProto:
    return _load_model("ch_ppocr_mobile_v2.0_cls_mobile.onnx")


def load_detection_model() -> onnx.ModelProto:
    model = _load_model("PP-OCRv6_det_small.onnx")
    _zero_subnormal_weights(model)
    return _approximate_gelu(quantize_pointwise_convolutions(model))


def load_recognition_model() -> tuple[onnx.ModelProto, list[str]]:
    """Return the model and the character of each of its output classes."""
    model = _load_model("PP-OCRv6_rec_small.onnx")
    del model.graph.value_info[:]  # The inferred shapes change below.
    _set_input_height(model, RECOGNIZER_HEIGHT)
    alphabet = _keep_latin_classes(model)
    return _approximate_gelu(quantize_pointwise_convolutions(model)), alphabet


def _load_model(file_name: str) -> onnx.ModelProto:
    return onnx.load_from_string((files("rapidocr") / "models" / file_name).read_bytes())


def _zero_subnormal_weights(model: onnx.ModelProto) -> None:
    """They triple inference time on Intel CPUs and do not affect the output."""
    for tensor in model.graph.initializer:
        if tensor.data_type == onnx.TensorProto.FLOAT:
            weights = numpy_helper.to_array(tensor)
            is_normal = abs(weights) >= np.finfo(np.float32).smallest_normal
            tensor.CopyFrom(numpy_helper.from_array(weights * is_normal, tensor.name))


def _approximate_gelu(model: onnx.ModelProto) -> onnx.ModelProto:
    """The tanh form is within 0.001 of the exact one, and faster."""
    for node in model.graph.node:
        if node.op_type == "Gelu":
            del node.attribute[:]
            node.attribute.append(helper.make_attribute("approximate", "tanh"))
    return model


def _set_input_height(model: onnx.ModelProto, height: int) -> None:
    """Only the pooling that averages the last feature rows depends on the height."""
    model.graph.input[0].type.tensor_type.shape.dim[2].dim_value = height
    pooling = next(node for node in model.graph.node if node.op_type == "AveragePool")
    for attribute in pooling.attribute:
        if attribute.name in ("kernel_shape", "strides"):
            attribute.ints[0] = height // RECOGNIZER_VERTICAL_STRIDE


def _keep_latin_classes(model: onnx.ModelProto) -> list[str]:
    """Drop the other output classes, so that a stylised letter is never read as Chinese."""
    characters = next(entry.value for entry in model.metadata_props if entry.key == "character")
    alphabet = ["", *characters.splitlines(), " "]  # The first class is the CTC blank.
    kept_classes = [
        index
        for index, character in enumerate(alphabet)
        if character <= LAST_LATIN_CHARACTER or character in PUNCTUATION
    ]
    for tensor in model.graph.initializer:
        if tensor.dims[-1:] == [len(alphabet)]:
            weights = numpy_helper.to_array(tensor)[..., kept_classes]
            tensor.CopyFrom(numpy_helper.from_array(weights, tensor.name))
    model.graph.output[0].type.tensor_type.shape.dim[-1].dim_value = len(kept_classes)
    return [alphabet[index] for index in kept_classes]
