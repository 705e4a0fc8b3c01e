import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import openApi from '../../openapi.json';
import { createDraft, createPublishedBuild, PHOTOS_BY_ANGLE } from '../support/buildFactories.js';
import { createCollection, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function listFieldNames({ $ref = '', properties = {} } = {}) {
  return Object.keys(
    $ref ? openApi.components.schemas[$ref.split('/').at(-1)].properties : properties
  );
}

const OPERATIONS = Object.entries(openApi.paths)
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      parameters,
      bodyFields: listFieldNames(requestBody?.content['application/json']?.schema),
      hasBinaryBody: Boolean(requestBody?.content['application/octet-stream']),
    }))
  )
  .filter(({ parameters, bodyFields }) => parameters.length + bodyFields.length > 0);

const arbitraryValue = fc.oneof(
  fc.constantFrom(
    '',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    'x'.repeat(3000),
    -1,
    2 ** 31,
    1e300,
    null,
    [],
    ['\0']
  ),
  fc.uuid(),
  fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' })
);

/** Returns a valid value for each required field, so that the one replaced field decides. */
async function createValidFields(user, { path, hasBinaryBody }) {
  const createBuild = hasBinaryBody ? createDraft : createPublishedBuild;
  const record = await (path.startsWith('/collections') ? createCollection : createBuild)(
    server,
    user
  );
  return {
    id: path === '/builds' ? randomUUID() : record.id,
    buildId: record.id,
    buildIds: [record.id],
    collectionId: null,
    handle: user.handle,
    displayName: 'Mira',
    name: 'Shelf',
    title: 'Cottage',
    theme: 'city',
    slug: 'city',
    angles: ['front', 'back'],
    angle: 'front',
    uploadId: randomUUID(),
    offset: 0,
    totalBytes: PHOTOS_BY_ANGLE.front.length,
    axis: 'width',
    centimeters: 10,
    showPhotos: true,
    allowExport: true,
    reason: 'spam',
    code: 'code',
    codeVerifier: 'verifier',
    redirectUri: 'brickorbit://auth',
  };
}

function sendOperation(user, { method, path, parameters, bodyFields, hasBinaryBody }, fields) {
  const pickFields = (names) =>
    Object.fromEntries(Object.entries(fields).filter(([name]) => names.includes(name)));
  const queryNames = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => name);
  const url = path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(String(fields[name]).toWellFormed())
  );
  const jsonBody = bodyFields.length > 0 ? pickFields(bodyFields) : undefined;
  const query = new URLSearchParams(pickFields(queryNames));
  return server.sendRequest(
    user,
    method,
    `${url}?${query}`,
    hasBinaryBody ? PHOTOS_BY_ANGLE.front : jsonBody
  );
}

describe('an arbitrary value in any one field', () => {
  it.each(OPERATIONS)('causes no 5xx in $method $path', async (operation) => {
    const user = await createUser(server, { plan: 'master', isModerator: true });
    const validFields = await createValidFields(user, operation);
    const fieldNames = [...operation.parameters.map(({ name }) => name), ...operation.bodyFields];

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fieldNames), arbitraryValue, async (name, value) => {
        const response = await sendOperation(user, operation, { ...validFields, [name]: value });

        expect(response.statusCode).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 8 * fieldNames.length }
    );
  });
});
