import type { Draft } from '~/store/drafts/Draft';
import { type BuildDetails, toBuildDetailsValues } from '~/utils/capture/buildDetails';

export function createBuildDetails(overrides?: Partial<BuildDetails>): BuildDetails {
  return {
    title: 'Race Kart',
    theme: 'technic',
    description: null,
    pieceCount: null,
    setNumber: null,
    collectionId: null,
    ...overrides,
  };
}

/** Defaults to a local draft of the signed-in user, with valid details and no photos. */
export function createDraft(overrides?: Partial<Draft>): Draft {
  return {
    id: 'draft-1',
    accountId: 'user-1',
    createdAt: '2026-01-15T12:00:00.000Z',
    values: toBuildDetailsValues(createBuildDetails()),
    photos: {},
    submission: null,
    mayExistOnServer: false,
    problem: null,
    replacedBuildId: null,
    ...overrides,
  };
}
