import { InferenceSession } from 'onnxruntime-node';

export function createSession(modelPath, threadCount) {
  return InferenceSession.create(modelPath, {
    intraOpNumThreads: threadCount,
    interOpNumThreads: 1,
    graphOptimizationLevel: 'all',
    // Input sizes vary, and a memory pattern would be retained for each one.
    enableMemPattern: false,
    extra: { session: { intra_op: { allow_spinning: '0' }, set_denormal_as_zero: '1' } },
  });
}

/** Runs a model that has one input and one output, and returns the output's values. */
export async function runSession(session, inputTensor) {
  const outputs = await session.run({ [session.inputNames[0]]: inputTensor });
  return outputs[session.outputNames[0]].data;
}
