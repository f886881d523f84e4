import numpy as np
import pytest
from onnx import TensorProto, helper, numpy_helper
from onnxruntime import InferenceSession

from waxfolio.recognition.quantization import quantize_pointwise_convolutions

CHANNEL_COUNT = 128
RANDOM = np.random.default_rng(0)


def build_convolution_model(*, has_bias):
    shapes = {"kernel": (CHANNEL_COUNT, CHANNEL_COUNT, 1, 1)}
    if has_bias:
        shapes["bias"] = (CHANNEL_COUNT,)
    weights = [
        numpy_helper.from_array(RANDOM.normal(size=shape).astype(np.float32), name)
        for name, shape in shapes.items()
    ]
    source, result = (
        helper.make_tensor_value_info(name, TensorProto.FLOAT, [1, CHANNEL_COUNT, 3, 5])
        for name in "xy"
    )
    node = helper.make_node("Conv", ["x", *shapes], ["y"])
    graph = helper.make_graph([node], "convolution", [source], [result], weights)
    return helper.make_model(graph, opset_imports=[helper.make_opsetid("", 11)], ir_version=10)


def run_model(model, tensor):
    return InferenceSession(model.SerializeToString()).run(None, {"x": tensor})[0]


def test_pointwise_convolution_is_replaced():
    model = quantize_pointwise_convolutions(build_convolution_model(has_bias=True))

    assert "Conv" not in {node.op_type for node in model.graph.node}


@pytest.mark.parametrize("has_bias", [True, False])
def test_quantized_output_is_close_to_the_original(has_bias):
    model = build_convolution_model(has_bias=has_bias)
    tensor = RANDOM.normal(size=(1, CHANNEL_COUNT, 3, 5)).astype(np.float32)
    expected = run_model(model, tensor)

    errors = run_model(quantize_pointwise_convolutions(model), tensor) - expected

    assert errors.std() < 0.03 * expected.std()
