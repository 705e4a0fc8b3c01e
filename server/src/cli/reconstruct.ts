import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ReconstructionError } from '../reconstruction/ReconstructionError.js';
import { reconstructModel } from '../reconstruction/reconstructModel.js';
import {
  MODEL_QUALITIES,
  PHOTO_ANGLES,
  type InputPhoto,
  type ModelQuality,
  type PhotoAngle,
} from '../reconstruction/types.js';

const USAGE =
  'Usage: npm --prefix server run reconstruct -- --front FILE --back FILE [--left FILE] [--top FILE] ' +
  `--quality ${MODEL_QUALITIES.join('|')} --output MODEL.glb [--network-directory DIRECTORY]`;

interface PhotoFile {
  angle: PhotoAngle;
  filePath: string;
}

interface CommandOptions {
  photoFiles: PhotoFile[];
  quality: ModelQuality;
  outputPath: string;
  networkDirectory?: string;
}

/** npm runs scripts in the package directory, and sets INIT_CWD to the caller's directory. */
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

function parseOptions(): CommandOptions {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      front: option,
      back: option,
      left: option,
      top: option,
      quality: option,
      output: option,
      'network-directory': option,
    },
  });
  if (!values.front || !values.back || !values.quality || !values.output) {
    throw new Error(`--front, --back, --quality and --output are required\n${USAGE}`);
  }
  const quality = MODEL_QUALITIES.find((name) => name === values.quality);
  if (!quality) throw new Error(`Unknown --quality "${values.quality}"\n${USAGE}`);
  const photoFiles = PHOTO_ANGLES.flatMap((angle) =>
    values[angle] ? [{ angle, filePath: resolvePath(values[angle]) }] : []
  );
  const networkDirectory = values['network-directory'] && resolvePath(values['network-directory']);
  return { photoFiles, quality, outputPath: resolvePath(values.output), networkDirectory };
}

async function readPhoto({ angle, filePath }: PhotoFile): Promise<InputPhoto> {
  try {
    return { angle, image: await readFile(filePath) };
  } catch (cause) {
    throw new Error(`Cannot read the --${angle} file: ${formatError(cause)}`, { cause });
  }
}

async function runCommand({
  photoFiles,
  quality,
  outputPath,
  networkDirectory,
}: CommandOptions): Promise<void> {
  const photos = await Promise.all(photoFiles.map(readPhoto));
  const { glb, dimensions, usedAngles } = await reconstructModel({
    photos,
    quality,
    networkDirectory,
  });
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, glb);

  for (const { angle } of photos) {
    if (!usedAngles.includes(angle))
      console.warn(`The ${angle} photo could not be aligned and was left out`);
  }
  const { width, height, depth } = dimensions;
  const size = [width, height, depth].map((meters) => (meters * 100).toFixed(1)).join(' x ');
  console.log(
    `Wrote ${outputPath}: ${size} cm (width x height x depth), ${(glb.length / 1e6).toFixed(1)} MB`
  );
}

function formatError(error: unknown): string {
  if (error instanceof ReconstructionError) {
    return `${error.code}${error.angle ? ` (${error.angle} photo)` : ''}: ${error.message}`;
  }
  return error instanceof Error ? error.message : String(error);
}

try {
  await runCommand(parseOptions());
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
