export const PHOTO_ANGLES = ['front', 'back', 'left', 'top'] as const;
export type PhotoAngle = (typeof PHOTO_ANGLES)[number];

export const MODEL_QUALITIES = ['standard', 'high', 'max'] as const;
export type ModelQuality = (typeof MODEL_QUALITIES)[number];

export const RECONSTRUCTION_STAGES = ['locating', 'shaping', 'texturing', 'finishing'] as const;
export type ReconstructionStage = (typeof RECONSTRUCTION_STAGES)[number];

export interface InputPhoto {
  angle: PhotoAngle;
  /** An encoded image, in any EXIF orientation and colour space. */
  image: Buffer;
}

export interface ReconstructionInput {
  /** One photo per angle, in any order. `front` and `back` are required. */
  photos: InputPhoto[];
  quality: ModelQuality;
  /** Called as each stage starts. */
  onStage?: (stage: ReconstructionStage) => void;
  /** Holds view.onnx and shape.onnx. The default is server/models. */
  networkDirectory?: string;
}

/** Bounding box in metres: width along X, height along Y, depth along Z. */
export interface ModelDimensions {
  width: number;
  height: number;
  depth: number;
}

export interface ReconstructionResult {
  glb: Buffer;
  usdz: Buffer;
  /** 800 px WebP with alpha. */
  thumbnail: Buffer;
  /** 400 px WebP with alpha. */
  smallThumbnail: Buffer;
  dimensions: ModelDimensions;
  /** The input angles, less a `left` or `top` photo that could not be aligned. */
  usedAngles: PhotoAngle[];
}
