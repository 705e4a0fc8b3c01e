import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import type { PhotoAngle } from '../src/reconstruction/types.js';
import type { BuildRow } from '../src/shared/database/tables/builds.js';

type SampleDetails = Pick<BuildRow, 'title' | 'theme' | 'setNumber' | 'pieceCount' | 'description'>;

/** The keys are the directories of samples/. */
export const SAMPLES = {
  'small-cottage': {
    title: 'Small Cottage',
    theme: 'creator',
    setNumber: '31009',
    pieceCount: 260,
    description: 'The first set we built together. The roof has survived two house moves.',
  },
  'cherry-bonsai': {
    title: 'Cherry Blossom Bonsai',
    theme: 'botanicals',
    setNumber: '10281',
    pieceCount: 729,
    description: 'The only plant in the flat that flowers all year.',
  },
  'fiat-500': {
    title: 'Fiat 500',
    theme: 'creator',
    setNumber: '10271',
    pieceCount: 869,
    description: 'A weekend well spent. Hardly a straight line on it.',
  },
  'mining-truck': {
    title: 'Mining Truck',
    theme: 'technic',
    setNumber: '42035',
    pieceCount: 342,
    description: 'Working steering and a tipping bed.',
  },
  'rocket-ride': {
    title: 'Space Rocket Ride',
    theme: 'ideas',
    setNumber: '40335',
    pieceCount: 142,
    description: 'Turn the handle and it rocks, just like the one outside the supermarket.',
  },
  'rainbow-house': {
    title: 'Rainbow House',
    theme: 'original',
    setNumber: null,
    pieceCount: 163,
    description: 'Designed by our six-year-old, who wanted every colour in the box.',
  },
  'arc-de-triomphe': {
    title: 'Arc de Triomphe',
    theme: 'architecture',
    setNumber: '21036',
    pieceCount: 348,
    description: 'A souvenir from Paris, built on the train home.',
  },
  'cement-mixer': {
    title: 'Cement Mixer',
    theme: 'city',
    setNumber: '60018',
    pieceCount: 201,
    description: 'On its way to the new station site.',
  },
  convertible: {
    title: 'Cool Convertible',
    theme: 'friends',
    setNumber: '3183',
    pieceCount: 97,
    description: null,
  },
  'santa-fe-locomotive': {
    title: 'Santa Fe Super Chief',
    theme: 'other',
    setNumber: '10020',
    pieceCount: 409,
    description: 'Found at a car boot sale and restored brick by brick.',
  },
  'robot-friend': {
    title: 'Robot Friend',
    theme: 'original',
    setNumber: null,
    pieceCount: 48,
    description: 'Made from leftovers. He guards the biscuit tin.',
  },
  'fire-chief-car': {
    title: 'Fire Chief Car',
    theme: 'city',
    setNumber: '60001',
    pieceCount: 60,
    description: null,
  },
} satisfies Record<string, SampleDetails>;

export type SampleName = keyof typeof SAMPLES;

export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];
export const sampleNameSchema = z.enum(SAMPLE_NAMES);

export function readSamplePhoto(name: SampleName, angle: PhotoAngle): Promise<Buffer> {
  return readFile(new URL(`samples/${name}/${angle}.jpg`, import.meta.url));
}
