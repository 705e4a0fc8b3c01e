import { mergeLibraryItems } from './libraryItems';
import { createOwnBuild } from '../../../test/factories';

test.each([
  ['uploading', 'draft'],
  ['queued', 'build'],
] as const)('a draft and its %s build are listed once, as the %s', (status, expectedKind) => {
  const items = mergeLibraryItems([createOwnBuild({ id: 'build-1', status })], [{ id: 'build-1' }]);

  expect(items).toMatchObject([{ id: 'build-1', kind: expectedKind }]);
});

test('lists an upload that has no draft on this phone', () => {
  const items = mergeLibraryItems([createOwnBuild({ status: 'uploading' })], []);

  expect(items).toMatchObject([{ kind: 'build', status: 'uploading' }]);
});
