import { resizeModel } from '../../reconstruction/modelFiles/resizeModel.js';
import { handleParentCall } from '../../shared/childProcess.js';

// The entry point of the child process that `resizeInChildProcess` starts for one model.

export interface ResizeInput {
  glb: Buffer;
  scaleFactor: number;
}

// A received buffer starts at any byte offset, and the GLB reader needs a 4-byte aligned copy.
handleParentCall(({ glb, scaleFactor }: ResizeInput) =>
  resizeModel(new Uint8Array(glb), scaleFactor)
);
