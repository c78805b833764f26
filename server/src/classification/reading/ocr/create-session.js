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
