import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type * as OnnxRuntime from 'onnxruntime-node';

const BUNDLED_NETWORK_DIRECTORY = fileURLToPath(new URL('../../../models', import.meta.url));
/** Leaves the other cores of a large host to concurrent jobs. */
const MAX_THREAD_COUNT = 4;

interface NetworkInput {
  data: Float32Array;
  dimensions: number[];
}

/** Runs `<name>.onnx` and returns its outputs by name. Blocks the event loop while it runs. */
export type NetworkRunner = (
  name: 'view' | 'shape',
  inputs: Record<string, NetworkInput>
) => Promise<Record<string, Float32Array>>;

/** By file path. A network is loaded on first use and kept for the life of the process. */
const sessions = new Map<string, Promise<OnnxRuntime.InferenceSession>>();

/**
 * The only import of onnxruntime. It is dynamic because the native library sends telemetry unless
 * ORT_DISABLE_TELEMETRY is set before it initialises.
 */
function importRuntime(): Promise<typeof OnnxRuntime> {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}

export function createNetworkRunner(networkDirectory = BUNDLED_NETWORK_DIRECTORY): NetworkRunner {
  return async (name, inputs) => {
    const { InferenceSession, Tensor } = await importRuntime();
    const filePath = path.join(networkDirectory, `${name}.onnx`);
    const session =
      sessions.get(filePath) ??
      InferenceSession.create(filePath, {
        intraOpNumThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
        // An arena would keep the shape network's activations in memory during texturing.
        enableCpuMemArena: name === 'view',
        extra: { session: { intra_op: { allow_spinning: '0' } } },
      });
    sessions.set(filePath, session);
    const feeds = Object.fromEntries(
      Object.entries(inputs).map(([key, { data, dimensions }]) => [
        key,
        new Tensor(data, dimensions),
      ])
    );
    const outputs = await (await session).run(feeds);
    return Object.fromEntries(
      Object.entries(outputs).map(([key, tensor]) => [key, tensor.data as Float32Array])
    );
  };
}
