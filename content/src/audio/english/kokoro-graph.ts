import onnxProto from 'onnx-proto';

const { ModelProto, TensorProto } = onnxProto.onnx;

export const DURATION_OUTPUT_NAME = '/encoder/Clip_output_0';

/**
 * Extends the interface of the published graph, leaving its weights unchanged: `speed` has one value
 * per token, and the predicted durations are an output.
 */
export function extendKokoroGraph(modelBytes: Uint8Array): Uint8Array {
  const model = ModelProto.decode(modelBytes);
  const { graph } = model;
  if (!graph?.node || !graph.input || !graph.output) throw new Error('modelBytes has no ONNX graph');

  const type = { tensorType: { elemType: TensorProto.DataType.FLOAT } };
  graph.input = graph.input.filter(({ name }) => name !== 'speed');
  graph.input.push({ name: 'speed', type });
  graph.output.push({ name: DURATION_OUTPUT_NAME, type });
  return ModelProto.encode(model).finish();
}
