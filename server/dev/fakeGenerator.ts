import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { z } from 'zod';

import type { GenerationRequest, ModelGenerator } from '../src/jobs/worker/ModelGenerator.js';
import {
  RECONSTRUCTION_ERROR_CODES,
  ReconstructionError,
} from '../src/reconstruction/ReconstructionError.js';
import {
  PHOTO_ANGLES,
  RECONSTRUCTION_STAGES,
  type ReconstructionResult,
} from '../src/reconstruction/types.js';
import { getFakeModel } from './fakeModel.js';

export const generatorSettingsSchema = z.object({
  mode: z.enum(['real', 'fake', 'fail', 'hold']),
  /** The duration of a `fake` or `fail` attempt, divided among the stages. */
  delayMs: z.int().min(0).optional(),
  /** The stage that a `hold` attempt reports. */
  stage: z.enum(RECONSTRUCTION_STAGES).optional(),
  /** The `ReconstructionError` of `fail`. Without it, both attempts throw an internal error. */
  failure: z
    .object({ code: z.enum(RECONSTRUCTION_ERROR_CODES), angle: z.enum(PHOTO_ANGLES).nullish() })
    .optional(),
});

type GeneratorSettings = z.infer<typeof generatorSettingsSchema>;

export interface SwitchableGenerator {
  generateModel: ModelGenerator;
  /** The user's held attempts continue with the new settings. */
  configureUser(userId: string, settings: GeneratorSettings): void;
}

export async function generateFakeModel(
  { onStage, signal }: GenerationRequest,
  { mode, delayMs = 0, failure }: GeneratorSettings = { mode: 'fake' }
): Promise<ReconstructionResult> {
  for (const stage of RECONSTRUCTION_STAGES) {
    onStage?.(stage);
    await setTimeout(delayMs / RECONSTRUCTION_STAGES.length, undefined, { signal });
  }
  if (mode !== 'fail') return getFakeModel();
  const message = 'The fake generator has mode fail';
  throw failure
    ? new ReconstructionError(failure.code, failure.angle ?? null, message)
    : new Error(message);
}

/** Uses `generateRealModel` for every user who has no other settings. */
export function createSwitchableGenerator(generateRealModel: ModelGenerator): SwitchableGenerator {
  const settingsByUserId = new Map<string, GeneratorSettings>();
  const settingsChanges = new EventEmitter().setMaxListeners(0);

  const generateModel: ModelGenerator = async (request) => {
    const settings = settingsByUserId.get(request.ownerId) ?? { mode: 'real' };
    if (settings.mode === 'real') return generateRealModel(request);
    if (settings.mode !== 'hold') return generateFakeModel(request, settings);
    request.onStage?.(settings.stage ?? 'shaping');
    await once(settingsChanges, request.ownerId, { signal: request.signal });
    return generateModel(request);
  };

  return {
    generateModel,
    configureUser(userId, settings) {
      settingsByUserId.set(userId, settings);
      settingsChanges.emit(userId);
    },
  };
}
