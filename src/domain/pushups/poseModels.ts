/** Runs one inference. The output tensors are valid only until the next call. */
export type RunModel = (
  input: Float32Array<ArrayBuffer>,
) => Promise<Float32Array[]>;

/** The two BlazePose models, independent of the runtime that executes them. */
export type PoseModels = { runDetector: RunModel; runLandmarker: RunModel };

/** Returns `outputs[outputIndex]`. Throws unless it has `expectedLength` values. */
export function getOutputTensor(
  outputs: Float32Array[],
  outputIndex: number,
  expectedLength: number,
): Float32Array {
  const tensor = outputs[outputIndex];
  if (tensor?.length !== expectedLength) {
    throw new Error(
      `Model output ${outputIndex} has length ${tensor?.length}, expected ${expectedLength}`,
    );
  }
  return tensor;
}
