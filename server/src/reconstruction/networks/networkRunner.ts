import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type * as OnnxRuntime from 'onnxruntime-node';

const BUNDLED_NETWORK_DIRECTORY = fileURLToPath(new URL('../../../models', import.meta.url));
/** Leaves the other cores of a large host to concurrent jobs. */
const MAX_THREAD_COUNT = 4;
const SESSION_OPTIONS: OnnxRuntime.InferenceSession.SessionOptions = {
  intraOpNumThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
  // The pattern is allocated in addition to the arena, and gains no speed here.
  enableMemPattern: false,
  extra: { session: { intra_op: { allow_spinning: '0' } } },
};

interface NetworkInput {
  data: Float32Array;
  dimensions: number[];
}

/** Runs `<name>.onnx` and returns its outputs by name. Blocks the event loop while it runs. */
export type NetworkRunner = (
  name: 'view' | 'shape',
  inputs: Record<string, NetworkInput>
) => Promise<Record<string, Float32Array>>;

/**
 * The only import of onnxruntime. It is dynamic because the native library sends telemetry unless
 * ORT_DISABLE_TELEMETRY is set before it initialises.
 */
function importRuntime(): Promise<typeof OnnxRuntime> {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}

/** Calls `useRunner` with a runner that loads each network on first use, then frees their memory. */
export async function withNetworkRunner<Result>(
  useRunner: (runNetwork: NetworkRunner) => Promise<Result>,
  networkDirectory = BUNDLED_NETWORK_DIRECTORY
): Promise<Result> {
  const { InferenceSession, Tensor } = await importRuntime();
  const sessions = new Map<string, OnnxRuntime.InferenceSession>();
  const runNetwork: NetworkRunner = async (name, inputs) => {
    const filePath = path.join(networkDirectory, `${name}.onnx`);
    const session =
      sessions.get(name) ?? (await InferenceSession.create(filePath, SESSION_OPTIONS));
    sessions.set(name, session);
    const feeds = Object.fromEntries(
      Object.entries(inputs).map(([key, { data, dimensions }]) => [
        key,
        new Tensor(data, dimensions),
      ])
    );
    const outputs = await session.run(feeds);
    return Object.fromEntries(
      Object.entries(outputs).map(([key, tensor]) => [key, tensor.data as Float32Array])
    );
  };
  try {
    return await useRunner(runNetwork);
  } finally {
    for (const session of sessions.values()) await session.release();
  }
}
