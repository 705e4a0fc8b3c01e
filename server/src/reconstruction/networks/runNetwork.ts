import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import type * as OnnxRuntime from 'onnxruntime-node';

export type NetworkName = 'view' | 'shape';

export interface NetworkInput {
  data: Float32Array;
  dimensions: number[];
}

/** The networks are too small to gain from more threads. */
const MAX_THREAD_COUNT = 4;

const sessions = new Map<NetworkName, Promise<OnnxRuntime.InferenceSession>>();

/**
 * The only import of onnxruntime. It is dynamic because the native library sends telemetry unless
 * ORT_DISABLE_TELEMETRY is set before it initialises.
 */
function importRuntime(): Promise<typeof OnnxRuntime> {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}

async function createSession(name: NetworkName): Promise<OnnxRuntime.InferenceSession> {
  const { InferenceSession } = await importRuntime();
  const modelPath = fileURLToPath(new URL(`../../../models/${name}.onnx`, import.meta.url));
  return InferenceSession.create(modelPath, {
    intraOpNumThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
    // The arena would keep the shape network's 400 MB of activations during texturing.
    enableCpuMemArena: name === 'view',
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
}

/** Runs `models/<name>.onnx`, which is loaded on first use. Blocks the event loop while it runs. */
export async function runNetwork(
  name: NetworkName,
  inputs: Record<string, NetworkInput>
): Promise<Record<string, Float32Array>> {
  const { Tensor } = await importRuntime();
  const session = sessions.get(name) ?? createSession(name);
  sessions.set(name, session);
  const feeds = Object.fromEntries(
    Object.entries(inputs).map(([key, { data, dimensions }]) => [key, new Tensor(data, dimensions)])
  );
  const outputs = await (await session).run(feeds);
  return Object.fromEntries(
    Object.entries(outputs).map(([key, tensor]) => [key, tensor.data as Float32Array])
  );
}
