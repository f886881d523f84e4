"""Run a model's pointwise convolutions, which take most of its time, on 8-bit integers."""

import math
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnx
from onnx import helper, numpy_helper, version_converter
from onnxruntime import GraphOptimizationLevel, InferenceSession, SessionOptions

# From this version on, GELU is a single operator.
OPSET_VERSION = 21
# Smaller layers save less than the conversion of their input costs.
MIN_WEIGHT_COUNT = 10_000
# With 8-bit weights, the sums would saturate on processors without VNNI.
MAX_WEIGHT = 63


def quantize_pointwise_convolutions(model: onnx.ModelProto) -> onnx.ModelProto:
    """Inputs are scaled on each run, so that no calibration data is needed."""
    model = _fold_constants(model)
    graph = model.graph
    weights = {tensor.name: tensor for tensor in graph.initializer}
    nodes: list[onnx.NodeProto] = []
    for node in graph.node:
        if node.op_type == "Conv" and _is_large_pointwise_kernel(weights[node.input[1]]):
            nodes += _convert_to_matrix_product(node, weights[node.input[1]])
        else:
            nodes.append(node)
    del graph.node[:], graph.value_info[:]
    graph.node.extend(nodes)
    return model


def _fold_constants(model: onnx.ModelProto) -> onnx.ModelProto:
    """Let the runtime merge biases and normalizations into their convolutions."""
    with TemporaryDirectory() as directory:
        options = SessionOptions()
        options.intra_op_num_threads = 1
        options.graph_optimization_level = GraphOptimizationLevel.ORT_ENABLE_BASIC
        options.optimized_model_filepath = str(Path(directory, "model.onnx"))
        converted = version_converter.convert_version(model, OPSET_VERSION)
        InferenceSession(converted.SerializeToString(), options)
        return onnx.load(options.optimized_model_filepath)


def _is_large_pointwise_kernel(kernel: onnx.TensorProto) -> bool:
    return bool(kernel.dims[2:] == [1, 1]) and math.prod(kernel.dims) >= MIN_WEIGHT_COUNT


def _convert_to_matrix_product(
    convolution: onnx.NodeProto, kernel: onnx.TensorProto
) -> list[onnx.NodeProto]:
    """Replace the values of `kernel`, and return the nodes that stand for `convolution`."""
    matrix = numpy_helper.to_array(kernel)[:, :, 0, 0].T
    scales = abs(matrix).max(axis=0, initial=1e-12) / MAX_WEIGHT
    kernel.CopyFrom(numpy_helper.from_array((matrix / scales).round().astype(np.int8), kernel.name))

    source, _, *bias = convolution.input
    output = convolution.output[0]
    scales_name, pixels_name, product_name = (f"{output}.{n}" for n in ("scales", "in", "out"))
    # The runtime cancels the transpositions between consecutive products.
    return [
        helper.make_node("Constant", [], [scales_name], value_floats=scales.tolist()),
        helper.make_node("Transpose", [source], [pixels_name], perm=[0, 2, 3, 1]),
        helper.make_node(
            "DynamicQuantizeMatMul",
            [pixels_name, kernel.name, scales_name, "", *bias],
            [product_name],
            domain="com.microsoft",
        ),
        helper.make_node("Transpose", [product_name], [output], perm=[0, 3, 1, 2]),
    ]
