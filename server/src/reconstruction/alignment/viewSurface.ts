import { createEdgeLines, type EdgeLine } from '../lattice/compareLattice.js';
import type { Vector2, Vector3 } from '../math/vector.js';
import { computeDistanceTransform } from '../raster/distanceTransform.js';
import { blurRaster, downsampleRaster, remapPixels } from '../raster/filters.js';
import { mapRaster, sampleCropMap, sampleCropVector, type FloatRaster } from '../raster/raster.js';
import { findTouchedBorders, type FrameBorder } from '../views/frameBorders.js';
import { getOutline, getPixelCoordinates, listMaskPixels, MASK_THRESHOLD } from '../views/mask.js';
import type { BuildView } from '../views/view.js';

const SAMPLE_COUNT = 320;
/** Multiples of this, modulo 1, cover 0..1 evenly. */
const GOLDEN_RATIO_FRACTION = 0.6180339887;
const NORMAL_BLUR_PIXELS = 2;
const COLOR_BLUR_PIXELS = 1;

/** A view's maps, continued outside the mask with the values of the nearest mask pixel. */
interface SurfaceMaps {
  depth: FloatRaster;
  depthError: FloatRaster;
  normal: FloatRaster;
  color: FloatRaster;
}

export interface SurfaceSample {
  coordinates: Vector2;
  depth: number;
  depthError: number;
  normal: Vector3;
  color: Vector3;
}

/** The lookup maps and sample points of a view. None of them depends on its pose. */
export interface ViewSurface {
  view: BuildView;
  maps: SurfaceMaps;
  /** Distance to the mask in crop coordinates; 0 inside it. */
  maskDistance: FloatRaster;
  samples: SurfaceSample[];
  outline: Vector2[];
  lines: EdgeLine[];
  touchedBorders: FrameBorder[];
}

export function createViewSurface(view: BuildView): ViewSurface {
  const side = view.mapMask.width;
  const { distances, nearestIndices } = computeDistanceTransform(view.mapMask, MASK_THRESHOLD);
  const extendMap = (map: FloatRaster): FloatRaster =>
    remapPixels(map, (index) => nearestIndices[index]);
  const maps = {
    depth: extendMap(view.depth),
    depthError: extendMap(view.depthError),
    normal: blurRaster(extendMap(view.normal), NORMAL_BLUR_PIXELS),
    color: blurRaster(extendMap(downsampleRaster(view.image)), COLOR_BLUR_PIXELS),
  };
  const maskPixels = listMaskPixels(view.mapMask);
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const pixel = maskPixels[Math.floor(((index * GOLDEN_RATIO_FRACTION) % 1) * maskPixels.length)];
    return sampleMaps(maps, getPixelCoordinates(pixel, side));
  });
  const maskDistance = mapRaster(distances, (pixels) => (2 * Math.max(pixels - 0.5, 0)) / side);
  const lines = createEdgeLines(view.segments, view.photo.pixels, view.crop);
  return {
    view,
    maps,
    maskDistance,
    samples,
    outline: getOutline(view.mask),
    lines,
    touchedBorders: findTouchedBorders(view),
  };
}

/** Returns the distance to the mask in crop coordinates, or null where the photo cuts the build off. */
export function getMaskDistance(surface: ViewSurface, u: number, v: number): number | null {
  if (isCutOff(surface, u, v)) return null;
  return sampleCropMap(surface.maskDistance, u, v) + Math.max(Math.abs(u) - 1, Math.abs(v) - 1, 0);
}

/** Whether crop coordinates are on or beyond a border of the photo that the build touches. */
export function isCutOff({ touchedBorders }: ViewSurface, u: number, v: number): boolean {
  return touchedBorders.some(({ line }) => line[0] * u + line[1] * v + line[2] < 0);
}

function sampleMaps(maps: SurfaceMaps, coordinates: Vector2): SurfaceSample {
  const [u, v] = coordinates;
  return {
    coordinates,
    depth: sampleCropMap(maps.depth, u, v),
    depthError: sampleCropMap(maps.depthError, u, v),
    normal: sampleCropVector(maps.normal, u, v),
    color: sampleCropVector(maps.color, u, v),
  };
}
